import { deletions, templates } from "@/drizzle/schema";
import { listTemplates } from "@/lib/templates/engine";
import { db } from "@/runtime/context";

import { useRecords } from "./use-records";

export function useTemplates() {
  return useRecords(["templates"], [templates, deletions], () => listTemplates(db), { gcTime: Infinity });
}
