import bundle from "@/drizzle/migrations/migrations";
import { Refusal } from "@/lib/failure";

import { inTransaction } from "./transaction";
import type { SqlConnection } from "./types";

const scripts: string[] = Object.values(bundle.migrations);

export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query("PRAGMA user_version", []);
  const version = Number(row?.[0]);
  if (version > scripts.length) {
    throw new Refusal("Your data was saved by a newer version of Call Manager. Update the app to open it.");
  }

  // Rebuilding a table with foreign keys on would delete the rows that point at it.
  await connection.exec("PRAGMA foreign_keys = OFF");
  for (const [step, script] of scripts.entries()) {
    if (step < version) continue;
    await inTransaction(connection, () => connection.exec(`${script};\nPRAGMA user_version = ${step + 1}`));
  }
  // Without secure_delete, a deleted note's words stay in the file's free pages.
  await connection.exec("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
}
