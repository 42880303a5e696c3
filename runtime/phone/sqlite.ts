import { openSqlite } from "@/lib/database/sqlite.device";
import type { SqlConnection } from "@/lib/database/types";

export async function openConnection(): Promise<SqlConnection> {
  const connection = await openSqlite();
  await connection.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
  return connection;
}
