import { useLocalSearchParams } from "expo-router";

import { TaskForm } from "@/components/tasks/task-form";
import { Page } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { usePerson } from "@/hooks/use-contacts";
import { NOBODY } from "@/lib/contacts/party";

export default function NewTaskPage() {
  const { contactId, number } = useLocalSearchParams<{ contactId?: string; number?: string }>();
  const person = usePerson({ contactId, number });
  if (person.data !== undefined) return <TaskForm task={null} party={person.data?.party ?? NOBODY} />;
  return (
    <Page title="New task">
      <Loaded query={person}>{() => null}</Loaded>
    </Page>
  );
}
