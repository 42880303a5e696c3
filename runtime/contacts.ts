import { createAddressBook } from "@/lib/contacts/address-book.device";
import { createContactEngine } from "@/lib/contacts/engine";

import { context } from "./context";
import { homeRegion, locale } from "./locale";
import { contactsApi } from "./phone/contacts";
import { afterEachResume } from "./resume";
import { settings } from "./settings";

/** An account's sync reports each contact that it writes. */
const SETTLE_MS = 200;
let settling: ReturnType<typeof setTimeout> | undefined;

function refreshSoon(): void {
  clearTimeout(settling);
  settling = setTimeout(() => contactEngine.refresh(), SETTLE_MS);
}

export const contactEngine = createContactEngine({
  ...context,
  addressBook: createAddressBook(contactsApi),
  isHidden: () => settings.get().contactsHidden,
  onBookChange: refreshSoon,
});

export function startContacts(): void {
  const conditions = () => `${homeRegion()} ${settings.get().contactsHidden}`;
  let mirroredUnder = conditions();
  for (const store of [locale, settings.store]) {
    store.subscribe(() => {
      if (mirroredUnder !== conditions()) void contactEngine.refresh();
      mirroredUnder = conditions();
    });
  }
  afterEachResume(contactEngine.refresh);
  void contactEngine.refresh();
}
