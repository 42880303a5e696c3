import type { SummaryMode } from "@/lib/summary/types";

import { createLocalDictation } from "@/lib/dictation/dictation.local";

import { createSimulatedAddressBook } from "./address-book";
import { createSimulatedDrive } from "./drive";
import { createHandset } from "./handset";
import { createSimulatedReminders } from "./reminders";
import { createSimulatedSecureStore } from "./secure-store";
import { createSimulatedTelecom } from "./telecom";

/** The browser's one simulated phone: the handset, then a stand-in for each native module. */
export const handset = createHandset({
  storage: localStorage,
  region: new Intl.Locale(navigator.language).maximize().region,
});

export const simulatedAddressBook = createSimulatedAddressBook(handset);
export const simulatedTelecom = createSimulatedTelecom(handset, simulatedAddressBook.lookUp);
export const simulatedReminders = createSimulatedReminders(handset);
export const simulatedSecureStore = createSimulatedSecureStore(handset);
export const localDictation = createLocalDictation({
  isDenied: () => handset.permissions.status("microphone") === "denied",
  request: () => handset.permissions.request("microphone"),
});
export const simulatedDrive = createSimulatedDrive(handset);
export const summaryService = handset.keep<{ mode: SummaryMode }>("summary-service", { mode: "working" });
