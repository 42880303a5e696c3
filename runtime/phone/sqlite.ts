import { ON_PHONE_PRAGMAS } from "@/lib/database/pragmas";
import { openSqlite } from "@/lib/database/sqlite.device";
import type { SqlConnection } from "@/lib/database/types";

export async function openConnection(): Promise<SqlConnection> {
  const connection = await openSqlite();
  await connection.exec(ON_PHONE_PRAGMAS);
  return connection;
}
