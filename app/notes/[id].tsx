import { useLocalSearchParams } from "expo-router";

import { NoteScreen } from "@/components/notes/note-screen";

export default function NoteRoute() {
  const { id, contactId, number } = useLocalSearchParams<{ id: string; contactId?: string; number?: string }>();
  return <NoteScreen key={id} subject={{ id, callId: null, contactId, number }} />;
}
