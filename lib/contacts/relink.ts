import { and, inArray, isNotNull, isNull, or, sql, type SQL } from "drizzle-orm";

import { calls, contactChoices, contactNumbers, contacts, notes, tasks } from "@/drizzle/schema";
import type { Queries } from "@/lib/database/types";

type LinkedTable = typeof calls | typeof notes | typeof tasks | typeof contactChoices;

/** The contacts that were just written or removed, with their numbers. */
export interface MirrorChange {
  contactIds: string[];
  numberKeys: string[];
}

const ownersOf = (table: LinkedTable) => sql`
  select owner.id from ${contactNumbers} as held join ${contacts} as owner on owner.id = held.contactId
  where held.numberKey = ${table}.numberKey`;

/** A row with no number can be recognised only by a name that one contact alone has. */
const namesakeOf = (table: LinkedTable) => sql`
  select min(namesake.id) from ${contacts} as namesake where namesake.name = ${table}.name having count(*) = 1`;

async function relinkTable(tx: Queries, table: LinkedTable, change: MirrorChange | undefined) {
  const link = (contactId: SQL, ...conditions: (SQL | undefined)[]) =>
    tx
      .update(table)
      .set({ contactId })
      .where(and(...conditions, sql`${table.contactId} is not ${contactId}`));
  const touched =
    change && or(inArray(table.contactId, change.contactIds), inArray(table.numberKey, change.numberKeys));
  const unlinked = sql`not exists (select 1 from ${contacts} as linked where linked.id = ${table}.contactId)`;
  const owners = ownersOf(table);
  // Of two people who share a number, the row is about the one whose name it has.
  const namedOwners = sql`${owners} and owner.name = ${table}.name`;
  // A call follows its number to a new owner. What the user wrote about someone stays with them.
  const rightful = table === calls ? owners : namedOwners;
  const misplaced = sql`exists (${rightful}) and ${table.contactId} not in (${rightful})`;

  const owner = sql`coalesce((${namedOwners}), (${owners} order by owner.sortKey limit 1))`;
  await link(owner, touched, or(unlinked, misplaced));
  if (table !== calls)
    await link(sql`(${namesakeOf(table)})`, isNull(table.numberKey), isNotNull(table.name), unlinked);
}

/**
 * Points calls, notes, tasks and choices at the contact who now holds their number, or at nobody. It looks at every
 * row unless it is told what changed. A link holds on this phone only, so `updatedAt` stays as it is.
 */
export async function relinkContacts(tx: Queries, change?: MirrorChange): Promise<void> {
  for (const table of [calls, notes, tasks, contactChoices]) await relinkTable(tx, table, change);
}
