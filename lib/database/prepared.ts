import { sql } from "drizzle-orm";

import type { Queries } from "./types";

/**
 * drizzle takes longer to write a query's SQL than SQLite takes to run it. This writes a query once for each database
 * and shape, with `sql.placeholder` for its values. A shape is whatever changes the SQL itself, such as a list's length.
 */
export function prepared<Shape extends (string | number | boolean)[], Query>(
  build: (db: Queries, ...shape: Shape) => { prepare(): Query },
) {
  const byDatabase = new WeakMap<Queries, Record<string, Query>>();
  return (db: Queries, ...shape: Shape): Query => {
    const byShape = byDatabase.get(db) ?? {};
    byDatabase.set(db, byShape);
    return (byShape[shape.join()] ??= build(db, ...shape).prepare());
  };
}

/** Placeholders for a list, named by position, so that spreading the list among the values fills them. */
export const placeholders = (length: number) => Array.from({ length }, (_, index) => sql.placeholder(`${index}`));
