import type { SqlConnection } from "./types";

export async function inTransaction<Result>(connection: SqlConnection, work: () => Promise<Result>): Promise<Result> {
  await connection.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.exec("COMMIT");
    return result;
  } catch (error) {
    // SQLite has already rolled back after a full disk, and that second error would hide the first.
    await connection.exec("ROLLBACK").catch(() => {});
    throw error;
  }
}
