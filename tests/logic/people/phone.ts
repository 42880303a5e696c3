import { calls, notes, tasks } from "@/drizzle/schema";
import { createAddressBook } from "@/lib/contacts/address-book.device";
import { readDirectory } from "@/lib/contacts/directory";
import { createContactEngine } from "@/lib/contacts/engine";
import { identifyParty } from "@/lib/contacts/party";
import { foldText } from "@/lib/text/fold";
import { createSimulatedAddressBook } from "@/preview/address-book";
import { testContext } from "@/tests/support/database";
import { testHandset } from "@/tests/support/handset";

export const MARA = { givenName: "Mara", familyName: "Quill", phones: ["(202) 555-0143"] };
export const TOM = { givenName: "Tom", familyName: "Abara", phones: ["+1 202 555 0177"] };

/** The real engine and adapter over the simulated address book, with contacts allowed and mirrored. */
export async function phoneWith(addressBook) {
  const handset = testHandset();
  const book = createSimulatedAddressBook(handset);
  const state = { region: "US", hidden: false };
  const context = { ...testContext(handset), region: () => state.region };
  const { db, now, newId } = context;
  const engine = createContactEngine({
    ...context,
    addressBook: createAddressBook(book.api),
    isHidden: () => state.hidden,
    onBookChange: () => engine.refresh(),
  });
  handset.permissions.set("contacts", "granted");
  await book.controls.setContacts(addressBook);
  await engine.refresh();

  const partyOf = (number) => identifyParty(db, number, state.region);

  /** Each row is a minute newer than the last. */
  async function add(table, number, words, columns) {
    await handset.advance(60_000);
    const party = await partyOf(number);
    const searchText = foldText(`${words} ${party.name ?? ""}`);
    const row = { id: newId(), ...party, searchText, startedAt: now(), createdAt: now(), updatedAt: now(), ...columns };
    await db.insert(table).values(row);
    return row;
  }

  return {
    handset,
    db,
    engine,
    state,
    partyOf,
    setContacts: book.controls.setContacts,
    directory: () => readDirectory(db),
    names: async () => (await readDirectory(db)).map(({ name }) => name),
    addCall: (number, columns) => add(calls, number, "", { direction: "in", durationSec: 60, ...columns }),
    addNote: (number, text, columns) => add(notes, number, text, { text, ...columns }),
    addTask: (number, title, columns) =>
      add(tasks, number, title, { title, type: "todo", priority: "normal", status: "open", ...columns }),
  };
}
