import { randomUUID } from "node:crypto";
import Sqlite from "libsql";

import { createDatabase } from "@/lib/database/engine";

export function libsqlConnection(sqlite) {
  return {
    exec: async (sql) => void sqlite.exec(sql),
    async query(sql, params) {
      const statement = sqlite.prepare(sql);
      if (statement.columns().length > 0) return statement.raw().all(params);
      statement.run(params);
      return [];
    },
  };
}

/** The app's own database layer over real SQLite, in memory unless a file is named. */
export function testDatabase(file = ":memory:") {
  const sqlite = new Sqlite(file);
  return Object.assign(
    createDatabase(async () => libsqlConnection(sqlite)),
    { sqlite },
  );
}

/** An `EngineContext` on the handset's clock and region. */
export function testContext(handset, db = testDatabase()) {
  return { db, now: () => new Date(handset.now()), newId: () => randomUUID(), region: () => handset.region };
}
