import { integer, text } from "drizzle-orm/sqlite-core";

export const instant = () => integer({ mode: "timestamp_ms" });
export const flag = () => integer({ mode: "boolean" }).notNull().default(false);
export const list = <Item>() => text({ mode: "json" }).$type<Item[]>().notNull().default([]);

/** Every row that syncs has these. The newer `updatedAt` wins a merge. */
export const synced = () => ({ id: text().primaryKey(), updatedAt: instant().notNull() });

/** Who a row is about. Most callers are not saved, so it stands without a contact. */
export const party = () => ({
  /** As dialled or received. Null when withheld. */
  number: text(),
  /** The same for every way of writing one number. */
  numberKey: text(),
  /** Holds on this phone only, and is mended whenever the mirror changes. */
  contactId: text(),
  /** The name when the row was written. A linked contact's present name comes first. */
  name: text(),
});

/** The row's words after `foldText`, for search. */
export const searchText = () => text().notNull().default("");
