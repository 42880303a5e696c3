import { useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";

import { calls, contacts, notes, tasks } from "@/drizzle/schema";
import { nextCursor, readRecents, type CallCursor, type Caller, type ListedCall } from "@/lib/recents/queries";
import { db } from "@/runtime/context";

import { useLiveOptions } from "./use-records";

const joinPages = ({ pages }: InfiniteData<ListedCall[]>) => pages.flat();

/** Every call, or one caller's, newest first. */
export function useRecents(caller?: Caller) {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ["recents", caller],
    queryFn: ({ pageParam }) => readRecents(db, pageParam, caller),
    initialPageParam: null as CallCursor | null,
    getNextPageParam: nextCursor,
    select: joinPages,
    structuralSharing: false,
    ...useLiveOptions([calls, contacts, notes, tasks]),
  });

  /** A read that is under way may be catching up with a write, so it finishes first. */
  async function loadMore() {
    if (hasNextPage) await fetchNextPage({ cancelRefetch: false });
  }

  return { data, error, refetch, loadMore };
}
