import { simulatedAddressBook } from "@/preview/phone";

export const contactsApi = simulatedAddressBook.api;
