import { desc, eq, sql } from "drizzle-orm";

import { contacts, tasks } from "@/drizzle/schema";
import { prepared } from "@/lib/database/prepared";
import type { Queries } from "@/lib/database/types";
import { readTask, selectNamedTasks, unfinished } from "@/lib/tasks/queries";

import { isFavourite } from "./choices";
import { identifyParty, isAbout, partyOfContact, SOMEONE, type Someone } from "./party";

/** What a link to the contact page can hold. */
export interface PersonAddress {
  contactId?: string;
  number?: string;
  /** The task whose reminder led here. */
  taskId?: string;
}

const contactById = prepared((db) => {
  const { id, name, company, phones, photoUri } = contacts;
  return db
    .select({ id, name, company, phones, photoUri, isFavourite })
    .from(contacts)
    .where(eq(id, SOMEONE.contactId));
});

async function readContact(db: Queries, contactId: string | null | undefined) {
  return contactId ? contactById(db).get({ contactId }) : undefined;
}

export type ShownContact = NonNullable<Awaited<ReturnType<typeof readContact>>>;

/** A reminder can outlive its contact, and then its own number serves. Null when nothing says who is meant. */
export async function readPerson(db: Queries, address: PersonAddress, region: string | undefined) {
  const task = address.taskId ? await readTask(db, address.taskId) : null;
  const caller = await identifyParty(db, task?.number ?? address.number ?? null, region);
  const contact = (await readContact(db, address.contactId)) ?? (await readContact(db, caller.contactId)) ?? null;
  if (!contact && !caller.numberKey) return null;

  const party = contact ? partyOfContact(contact, caller) : caller;
  return {
    party,
    contact,
    numberKeys: (contact?.phones ?? [party]).flatMap(({ numberKey }) => numberKey ?? []),
    /** A callback dials the number and SIM of the call that it came from. */
    toDial: task?.number ? { number: task.number, simSlot: task.simSlot } : { number: party.number },
  };
}

export type Person = NonNullable<Awaited<ReturnType<typeof readPerson>>>;

const tasksOfSomeone = prepared((db) =>
  selectNamedTasks(db)
    .where(isAbout(tasks, SOMEONE))
    .orderBy(desc(unfinished()), sql`iif(${unfinished()}, ${tasks.dueAt}, null) nulls last`, desc(tasks.updatedAt))
    .limit(sql.placeholder("limit")),
);

/** What is still to do comes first, soonest at the top, and then what was done most lately. */
export const tasksAbout = (db: Queries, party: Someone, limit: number) => tasksOfSomeone(db).all({ ...party, limit });
