import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one statement, and returns its rows as arrays. */
  query(sql: string, params: unknown[]): Promise<unknown[][]>;
  /** Runs a script. */
  exec(sql: string): Promise<void>;
}

/** drizzle's own `transaction` is hidden: on one connection it would roll back a neighbour's write. */
export type Queries = Omit<SqliteRemoteDatabase, "transaction" | "batch">;

export interface Database extends Queries {
  /** Holds the connection from BEGIN to COMMIT. Use only `tx` inside: the database itself would wait for ever. */
  atomically<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>;
  /** Reports the names of the tables written, after each commit. */
  onChange(listener: (tables: ReadonlySet<string>) => void): () => void;
}
