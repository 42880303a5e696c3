import { handset, simulatedAddressBook } from "@/preview/phone";

export const contactsApi = simulatedAddressBook.api;
export const openAppSettings = () => handset.grantInSystemSettings("contacts");
