import { sql } from "drizzle-orm";

import { contacts, type Contact } from "@/drizzle/schema";
import type { Queries } from "@/lib/database/types";
import { pause } from "@/lib/pause";

export type DirectoryEntry = Omit<Contact, "lookupKey" | "fingerprint" | "starred">;

const PAGE_SIZE = 500;

/** SQLite writes each page as one JSON text, which Hermes parses far faster than drizzle maps rows. */
function pageAfter(last: DirectoryEntry | undefined) {
  return sql`
    select json_group_array(json_object(
      'id', id, 'name', name, 'company', company, 'phones', json(phones), 'photoUri', photoUri,
      'sortKey', sortKey, 'nameKeys', nameKeys, 'numberForms', numberForms, 'searchText', searchText))
    from (
      select * from ${contacts} where (sortKey, id) > (${last?.sortKey ?? ""}, ${last?.id ?? ""})
      order by sortKey, id limit ${PAGE_SIZE})`;
}

/** Every contact in order, for the list, the picker and the keypad. It is read in pages, so that no key press waits. */
export async function readDirectory(db: Queries, signal?: AbortSignal): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  while (!signal?.aborted) {
    const [json] = await db.get<[string]>(pageAfter(entries[entries.length - 1]));
    const page = JSON.parse(json) as DirectoryEntry[];
    entries.push(...page);
    if (page.length < PAGE_SIZE) break;
    await pause();
  }
  return entries;
}
