import { keepPreviousData } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { calls, contacts, notes, summaries, tasks } from "@/drizzle/schema";
import { searchEverything } from "@/lib/search/engine";
import { searchTermsOf } from "@/lib/search/terms";
import { db } from "@/runtime/context";

import { useRecords } from "./use-records";
import { useHomeRegion } from "./use-region";

const TYPING_PAUSE_MS = 120;

/** Searches at each pause in typing, and shows the last results meanwhile. Its data is null while nothing is typed. */
export function useSearch(typed: string) {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const terms = searchTermsOf(settled, useHomeRegion());
  return useRecords(
    ["search", terms],
    [contacts, calls, tasks, notes, summaries],
    async () => terms && searchEverything(db, terms),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
