import { is } from "drizzle-orm";
import { SQLiteTable } from "drizzle-orm/sqlite-core";

import * as schema from "@/drizzle/schema";

/** Taken from the schema, so that neither an erase nor a backup can forget a new table. */
export const ALL_TABLES = Object.values<unknown>(schema).filter((value) => is(value, SQLiteTable));
