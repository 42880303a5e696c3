import AsyncStorage from "@react-native-async-storage/async-storage";

import { createDrafts } from "@/lib/notes/drafts";
import { createNoteRows } from "@/lib/notes/rows";

import { context } from "./context";

export const drafts = createDrafts({ rows: createNoteRows(context), storage: AsyncStorage, now: context.now });

export const eraseDrafts = () => drafts.erase();
