import { useState, type ReactElement } from "react";

import { NoteRow } from "@/components/notes/note-row";
import { CallRow } from "@/components/recents/call-row";
import { TaskRow } from "@/components/tasks/task-row";
import { Button } from "@/components/ui/button";
import { section, SectionedList, type SectionRow } from "@/components/ui/sectioned-list";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useTasksAbout } from "@/hooks/use-contacts";
import { useNotesAbout } from "@/hooks/use-notes";
import { useRecents } from "@/hooks/use-recents";
import { useDateWords } from "@/hooks/use-time";
import type { Party } from "@/lib/contacts/party";

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 30;

/** Shows a few, so that the sections below stay in reach. One more is read, to know whether there are more. */
function useShortSection(title: string) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const more: SectionRow = {
    key: `more ${title}`,
    kind: "more",
    draw: () => (
      <Button look="plain" label={`More ${title.toLowerCase()}`} onPress={() => setShown(shown + SHOWN_PER_TAP)} />
    ),
  };
  function rowsOf<Item>(items: Item[] | undefined, draw: (item: Item) => ReactElement) {
    return items ? [...section(title, items.slice(0, shown), draw), ...(items.length > shown ? [more] : [])] : [];
  }
  return { limit: shown + 1, rowsOf };
}

interface PersonHistoryProps {
  party: Party;
  numberKeys: string[];
  header: ReactElement;
}

/** Someone's tasks, notes and calls, below `header`. */
export function PersonHistory({ party, numberKeys, header }: PersonHistoryProps) {
  const { day } = useDateWords();
  const taskSection = useShortSection("Tasks");
  const noteSection = useShortSection("Notes");
  const tasks = useTasksAbout(party, taskSection.limit);
  const notes = useNotesAbout(party, noteSection.limit);
  const calls = useRecents({ contactId: party.contactId, numberKeys });

  const rows = [
    ...taskSection.rowsOf(tasks.data, (task) => <TaskRow task={task} />),
    ...noteSection.rowsOf(notes.data, (note) => <NoteRow note={note} />),
    ...section("Calls", calls.data ?? [], (call) => <CallRow call={call} day={day(call.startedAt)} anonymous />),
  ];
  const footer = (
    <Loaded<unknown> query={[tasks, notes].find(({ data }) => !data) ?? calls}>
      {() => rows.length === 0 && <Text className="p-8 text-center text-muted">No calls, notes or tasks yet.</Text>}
    </Loaded>
  );
  return (
    <SectionedList
      rows={rows}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={calls.loadMore}
    />
  );
}
