import { calls, contacts } from "@/drizzle/schema";
import { readLatestLabels, readWriteUpQueue } from "@/lib/calls/records";
import { callEngine } from "@/runtime/calls";
import { db } from "@/runtime/context";

import { useRecords } from "./use-records";

/** Its data is null when there is no such call. */
export const useCall = (id: string) => useRecords(["call", id], [calls, contacts], () => callEngine.find(id));

/** The calls not yet written up, newest first. */
export const useWriteUpQueue = () => useRecords(["write-up-queue"], [calls, contacts], () => readWriteUpQueue(db));

export const useLatestLabels = (numberKey: string | null) =>
  useRecords(["latest-labels", numberKey], [calls], async () => (numberKey ? readLatestLabels(db, numberKey) : []));
