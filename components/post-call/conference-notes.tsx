import { NoteRow } from "@/components/notes/note-row";
import { CardList } from "@/components/ui/card";
import { useOtherConferenceNotes } from "@/hooks/use-notes";
import type { ShownCall } from "@/lib/calls/records";

/** What was written on a conference's other lines, before the merge or after someone left. */
export function ConferenceNotes({ call }: { call: ShownCall }) {
  const others = useOtherConferenceNotes(call).data ?? [];
  return <CardList title="Also noted in this conference" items={others} draw={(note) => <NoteRow note={note} />} />;
}
