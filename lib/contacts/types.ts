export interface ContactPhone {
  /** As the address book has it. */
  number: string;
  /** "mobile", "work" or the owner's own word. */
  label: string | null;
}

/** One person or firm in the phone's address book. A missing part is an empty string. */
export interface AddressBookEntry {
  /** Android's most lasting handle on a contact, though a merge or a sync can still change it. */
  lookupKey: string;
  displayName: string;
  givenName: string;
  familyName: string;
  company: string;
  phones: ContactPhone[];
  photoUri: string | null;
  starred: boolean;
}

/** "blocked" means that Android will not prompt again, so only its settings can grant it. */
export type ContactAccess = "granted" | "askable" | "blocked";

export interface AddressBook {
  access(): Promise<ContactAccess>;
  requestAccess(): Promise<ContactAccess>;
  readAll(): Promise<AddressBookEntry[]>;
  /** Throws without access. */
  watch(listener: () => void): () => void;
  /** Opens the system's editor on a new contact, and settles when it closes. */
  offerToSave(number: string): Promise<void>;
}
