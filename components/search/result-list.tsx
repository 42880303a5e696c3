import { ContactRow } from "@/components/contacts/contact-row";
import { CallRow } from "@/components/recents/call-row";
import { TaskRow } from "@/components/tasks/task-row";
import { section, SectionedList } from "@/components/ui/sectioned-list";
import { EmptyState } from "@/components/ui/states";
import { useDateWords } from "@/hooks/use-time";
import type { SearchResults } from "@/lib/search/engine";

import { WritingRow } from "./writing-row";

export function ResultList({ results }: { results: SearchResults }) {
  const { terms, contacts, calls, tasks, reminders, writings } = results;
  const { day } = useDateWords();
  const rows = [
    ...section("Contacts", contacts, (contact) => <ContactRow contact={contact} fragments={terms.fragments} />),
    ...section("Calls", calls, (call) => <CallRow call={call} day={day(call.startedAt)} />),
    ...section("Tasks", tasks, (task) => <TaskRow task={task} />),
    ...section("Reminders", reminders, (task) => <TaskRow task={task} />),
    ...section("Summaries/Notes", writings, (writing) => (
      <WritingRow writing={writing} terms={terms} day={day(writing.createdAt)} />
    )),
  ];
  if (rows.length === 0) {
    return (
      <EmptyState icon="search-off" title="Nothing found" message="Try fewer words, or part of a name or number." />
    );
  }
  return <SectionedList key={terms.text} rows={rows} />;
}
