import { labels, type Label } from "@/drizzle/schema";
import { labelEngine } from "@/runtime/labels";

import { useRecords } from "./use-records";

const NONE: Label[] = [];

export const useLabelsQuery = () => useRecords(["labels"], [labels], () => labelEngine.list());

/** In the user's order. Empty while loading or unreadable, since no call should wait for a label. */
export const useLabels = (): Label[] => useLabelsQuery().data ?? NONE;
