import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";

import type { SqlConnection } from "./types";

export async function openSqlite(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync("call-manager.db");
  return {
    exec: (sql) => sqlite.execAsync(sql),
    async query(sql, params) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
        return await result.getAllAsync();
      } finally {
        // Finalising a failed statement fails too, and would hide the real error.
        await statement.finalizeAsync().catch(() => {});
      }
    },
  };
}
