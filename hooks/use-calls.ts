import { useStore } from "zustand";

import { calls, contacts } from "@/drizzle/schema";
import { readCall, readWriteUpQueue } from "@/lib/calls/records";
import { db } from "@/runtime/context";
import { phoneAccess } from "@/runtime/phone-access";

import { useRecords } from "./use-records";

/** Its data is null when there is no such call. */
export const useCall = (id: string) => useRecords(["call", id], [calls, contacts], () => readCall(db, id));

/** The calls not yet written up, newest first. */
export const useWriteUpQueue = () => useRecords(["write-up-queue"], [calls, contacts], () => readWriteUpQueue(db));

/** By slot. Empty without the phone permission. */
export const useSims = () => useStore(phoneAccess, (state) => state.sims);

/** Null until it has been read. */
export const usePhoneAccess = () => useStore(phoneAccess, (state) => state.access);
