import { drizzle } from "drizzle-orm/sqlite-proxy";

import { Refusal } from "@/lib/failure";
import { createQueue } from "@/lib/queue";

import { migrate } from "./migrate";
import { inTransaction } from "./transaction";
import type { Database, Queries, SqlConnection } from "./types";

const WRITTEN_TABLE = /^\s*(?:insert (?:or \w+ )?into|update|delete from)\s+["`]?(\w+)/i;
const CANNOT_OPEN = "Your notes and tasks could not be opened, and have been left as they are. Calls still work.";

type Turn = <Result>(work: (connection: SqlConnection, written: Set<string>) => Promise<Result>) => Promise<Result>;

function queriesThrough(turn: Turn): Queries {
  return drizzle((sql, params, method) =>
    turn(async (connection, written) => {
      const rows = await connection.query(sql, params);
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      if (table) written.add(table);
      // drizzle wants `undefined` for a `get` that found nothing, though its type says otherwise.
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    }),
  );
}

/** One connection behind one queue. It opens on first use, and tries again on the next if that fails. */
export function createDatabase(open: () => Promise<SqlConnection>): Database {
  const enqueue = createQueue();
  const listeners = new Set<(tables: ReadonlySet<string>) => void>();
  let opened: SqlConnection | undefined;
  let migrated = false;

  async function connect(): Promise<SqlConnection> {
    try {
      opened ??= await open();
      if (!migrated) await migrate(opened);
      migrated = true;
      return opened;
    } catch (cause) {
      throw cause instanceof Refusal ? cause : new Refusal(CANNOT_OPEN, { cause });
    }
  }

  const turn: Turn = (work) =>
    enqueue(async () => {
      const written = new Set<string>();
      const result = await work(await connect(), written);
      if (written.size > 0) for (const listener of listeners) listener(written);
      return result;
    });

  return Object.assign(queriesThrough(turn), {
    atomically: <Result>(work: (tx: Queries) => Promise<Result>) =>
      turn((connection, written) =>
        inTransaction(connection, () => work(queriesThrough((statement) => statement(connection, written)))),
      ),
    onChange(listener: (tables: ReadonlySet<string>) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  });
}
