import type { Contact, ContactQuery, ExistingContact, PermissionResponse } from "expo-contacts";

import type { AddressBook, AddressBookEntry, ContactAccess } from "./types";

/** `lookupKey` is there at run time, though the library's types leave it out. */
export type NativeContact = Omit<ExistingContact, "contactType"> & { lookupKey?: string };
type Permission = Pick<PermissionResponse, "granted" | "canAskAgain">;

/** The part of expo-contacts that the app uses. */
export interface ContactsApi {
  getPermissionsAsync(): Promise<Permission>;
  requestPermissionsAsync(): Promise<Permission>;
  getContactsAsync(query: ContactQuery): Promise<{ data: NativeContact[] }>;
  addContactsChangeListener(listener: () => void): { remove(): void };
  presentFormAsync(contactId: null, contact: Contact): Promise<unknown>;
}

/** With no display name the library joins the first and last names, and spells a missing one "null". */
function displayNameOf({ name, firstName, lastName }: NativeContact): string {
  return name === `${firstName ?? null} ${lastName ?? null}` ? "" : name;
}

function toEntry(contact: NativeContact): AddressBookEntry {
  return {
    lookupKey: contact.lookupKey ?? contact.id,
    displayName: displayNameOf(contact),
    givenName: contact.firstName ?? "",
    familyName: contact.lastName ?? "",
    company: contact.company ?? "",
    phones: (contact.phoneNumbers ?? []).map(({ number = "", label }) => ({
      number,
      label: label && label !== "unknown" ? label : null,
    })),
    photoUri: contact.image?.uri ?? null,
    starred: contact.isFavorite ?? false,
  };
}

function toAccess({ granted, canAskAgain }: Permission): ContactAccess {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "blocked";
}

export function createAddressBook(api: ContactsApi): AddressBook {
  return {
    access: async () => toAccess(await api.getPermissionsAsync()),
    requestAccess: async () => toAccess(await api.requestPermissionsAsync()),
    async readAll() {
      // Each page would read and sort the whole book again, so there is only one.
      const { data } = await api.getContactsAsync({ fields: ["phoneNumbers", "image", "isFavorite"], pageSize: 0 });
      return data.map(toEntry);
    },
    watch(listener) {
      const subscription = api.addContactsChangeListener(listener);
      return () => subscription.remove();
    },
    async offerToSave(number) {
      await api.presentFormAsync(null, {
        contactType: "person",
        name: "",
        phoneNumbers: [{ number, label: "mobile" }],
      });
    },
  };
}
