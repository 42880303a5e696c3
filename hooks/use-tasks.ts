import { keepPreviousData } from "@tanstack/react-query";

import { contacts, tasks } from "@/drizzle/schema";
import type { Party } from "@/lib/contacts/party";
import { countOverdueCallbacks, openCallbacksTo, readTask } from "@/lib/tasks/queries";
import { db } from "@/runtime/context";

import { useRecords } from "./use-records";
import { useNow } from "./use-time";

/** Null once the task has been deleted. */
export function useTask(id: string) {
  return useRecords(["task", id], [tasks, contacts], () => readTask(db, id));
}

export function useOpenCallbacksTo({ contactId, numberKey }: Pick<Party, "contactId" | "numberKey">) {
  return useRecords(["open-callbacks", contactId, numberKey], [tasks, contacts], () =>
    openCallbacksTo(db, { contactId, numberKey }),
  );
}

export function useOverdueCallbackCount(): number {
  const now = useNow();
  const overdue = useRecords(["overdue-callbacks", now.getTime()], [tasks], () => countOverdueCallbacks(db, now), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return overdue.data ?? 0;
}
