import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { contactChoices, contactNumbers, contacts, tasks } from "@/drizzle/schema";
import { readFavourites, readSpeedDials } from "@/lib/contacts/choices";
import { readDirectory } from "@/lib/contacts/directory";
import { identifyParty, type Party } from "@/lib/contacts/party";
import { readPerson, tasksAbout, type PersonAddress } from "@/lib/contacts/person";
import { contactEngine } from "@/runtime/contacts";
import { db } from "@/runtime/context";

import { useLiveOptions, useRecords } from "./use-records";
import { useHomeRegion } from "./use-region";

/** Who holds a number: a contact, or the bare number. */
export function useParty(number: string | null) {
  const region = useHomeRegion();
  return useRecords(["party", number, region], [contacts, contactNumbers], () => identifyParty(db, number, region));
}

export function usePerson(address: PersonAddress) {
  const region = useHomeRegion();
  const tables = [contacts, contactNumbers, contactChoices, tasks];
  return useRecords(["person", address, region], tables, () => readPerson(db, address, region));
}

export function useTasksAbout({ contactId, numberKey }: Party, limit: number) {
  const read = () => tasksAbout(db, { contactId, numberKey }, limit);
  return useRecords(["tasks-about", contactId, numberKey, limit], [tasks, contacts], read, {
    placeholderData: keepPreviousData,
  });
}

export function useDirectory() {
  return useQuery({
    queryKey: ["directory"],
    queryFn: ({ signal }) => readDirectory(db, signal),
    ...useLiveOptions([contacts]),
    // Comparing thousands of entries with the last read would stall a frame.
    structuralSharing: false,
    gcTime: Infinity,
  });
}

export const useFavourites = () => useRecords(["favourites"], [contacts, contactChoices], () => readFavourites(db));
export const useSpeedDials = () => useRecords(["speed-dials"], [contacts, contactChoices], () => readSpeedDials(db));

export const useMirrorStatus = () => useStore(contactEngine.status);

/** True once Android has said that contacts may not be read. Lists then show numbers only. */
export const useNumbersOnly = () => useStore(contactEngine.status, ({ access }) => (access ?? "granted") !== "granted");

/** Gives the name to show for a record. Its stored name gives way to its number while contacts may not be read. */
export function useShownName() {
  const numbersOnly = useNumbersOnly();
  return ({ name, number }: Pick<Party, "name" | "number">) => (numbersOnly && number ? null : name);
}
