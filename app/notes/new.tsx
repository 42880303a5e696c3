import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { context } from "@/runtime/context";

/** Gives the note its id before a word is typed, so that a reload comes back to the same note. */
export default function NewNoteRoute() {
  const about = useLocalSearchParams<{ contactId?: string; number?: string }>();
  const [id] = useState(context.newId);
  return <Redirect href={{ pathname: "/notes/[id]", params: { ...about, id } }} />;
}
