import type { ContactsApi, NativeContact } from "@/lib/contacts/address-book.device";
import { numberKeyOf } from "@/lib/numbers/engine";

import type { Handset } from "./handset";
import { createListeners } from "./listeners";

export interface SimulatedContact {
  givenName?: string;
  familyName?: string;
  company?: string;
  phones?: string[];
  starred?: boolean;
  photoUri?: string;
  /** Made from the name when it is left out, so that a rename changes it, as a merge can on Android. */
  lookupKey?: string;
}

const PHONE_LABELS = ["mobile", "work", "home"];
const NO_PERMISSION = "Missing android.permission.READ_CONTACTS permission";

/** Android names a contact after its firm, then its number, when it has no name. */
function displayNameOf({ givenName, familyName, company, phones }: SimulatedContact): string | undefined {
  return [givenName, familyName].filter(Boolean).join(" ") || company || phones?.[0];
}

function toNative(contact: SimulatedContact, position: number): NativeContact {
  return {
    id: String(position + 1),
    lookupKey: contact.lookupKey,
    name: displayNameOf(contact) ?? "null null",
    firstName: contact.givenName || undefined,
    lastName: contact.familyName || undefined,
    company: contact.company,
    phoneNumbers: contact.phones?.map((number, index) => ({ number, label: PHONE_LABELS[index] ?? "other" })),
    image: contact.photoUri ? { uri: contact.photoUri } : undefined,
    isFavorite: contact.starred ?? false,
  };
}

function withLookupKeys(contacts: SimulatedContact[]): SimulatedContact[] {
  const namesakes = new Map<string | undefined, number>();
  return contacts.map((contact) => {
    const name = displayNameOf(contact);
    namesakes.set(name, (namesakes.get(name) ?? 0) + 1);
    return { lookupKey: `${name}.${namesakes.get(name)}`, ...contact };
  });
}

/** Stands in for expo-contacts and for the address book beneath it. */
export function createSimulatedAddressBook({ keep, permissions, region, onPower, resume }: Handset) {
  const store = keep("address-book", { contacts: [] as SimulatedContact[] });
  let changes = createListeners();
  onPower((event) => event === "kill" && (changes = createListeners()));

  const permission = async () => ({
    granted: permissions.has("contacts"),
    canAskAgain: permissions.status("contacts") !== "denied",
  });

  function demandPermission() {
    if (!permissions.has("contacts")) throw new Error(NO_PERMISSION);
  }

  async function setContacts(contacts: SimulatedContact[]) {
    store.setState({ contacts: withLookupKeys(contacts) });
    await changes.emit();
  }

  const api: ContactsApi = {
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      permissions.request("contacts");
      return permission();
    },
    async getContactsAsync() {
      demandPermission();
      return { data: store.getState().contacts.map(toNative) };
    },
    addContactsChangeListener(listener) {
      demandPermission();
      return { remove: changes.add(listener) };
    },
    /** The simulated user types a name into the system's editor, saves it and comes back. */
    async presentFormAsync(_, { phoneNumbers = [] }) {
      demandPermission();
      const phones = phoneNumbers.map(({ number = "" }) => number);
      await setContacts([...store.getState().contacts, { givenName: "New", familyName: "Contact", phones }]);
      await resume();
    },
  };

  /** Android's own look-up of a caller. Comparing the last digits first spares parsing the whole book. */
  function lookUp(number: string) {
    const key = numberKeyOf(number, region);
    if (!key) return null;
    const isSame = (phone: string) =>
      (/[^\d\s()+.-]/.test(phone) || phone.replace(/\D/g, "").endsWith(key.slice(-4))) &&
      numberKeyOf(phone, region) === key;
    const contact = store.getState().contacts.find(({ phones }) => phones?.some(isSame));
    return contact && { name: displayNameOf(contact) ?? number, photoUri: contact.photoUri };
  }

  return { api, lookUp, controls: { setContacts, contacts: () => store.getState().contacts } };
}
