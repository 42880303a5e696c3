import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useFormState } from "react-hook-form";

import { Button, IconButton } from "@/components/ui/button";
import { Card, SectionLabel } from "@/components/ui/card";
import { goBack, Page, ScrollBody } from "@/components/ui/screen";
import { ConfirmSheet, Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { Task } from "@/drizzle/schema";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useTaskForm } from "@/hooks/use-task-form";
import { useDateWords } from "@/hooks/use-time";
import type { Party } from "@/lib/contacts/party";

import { ContactField, DueField, TitleField, TypeFields } from "./task-fields";

function Origin({ task: { context, callId } }: { task: Task }) {
  if (!context && !callId) return null;
  return (
    <Card className="gap-2">
      <SectionLabel>Where it came from</SectionLabel>
      {context && <Text className="border-l-2 border-primary pl-3">{context}</Text>}
      {callId && (
        <Button look="tinted" icon="notes" label="Open the call" onPress={() => router.navigate(`/calls/${callId}`)} />
      )}
    </Card>
  );
}

/** Edits `task`, or makes a new one about `party`. */
export function TaskForm({ task, party }: { task: Task | null; party: Party }) {
  const [finished, setFinished] = useState(false);
  const { form, save, earlierCallback, moveEarlier, keepBoth, dismissEarlier } = useTaskForm(task, party, () =>
    setFinished(true),
  );
  const { isDirty } = useFormState({ control: form.control });
  const guard = useLeaveGuard(isDirty && !finished);
  const { remove } = useTaskActions();
  const { moment } = useDateWords();
  useEffect(() => void (finished && goBack()), [finished]);

  const deleteButton = task && (
    <IconButton
      icon="delete-outline"
      tone="error"
      label="Delete task"
      onPress={async () => setFinished((await remove(task.id)) ?? false)}
    />
  );
  return (
    <Page
      title={task ? "Edit task" : "New task"}
      actions={deleteButton}
      footer={<Button label="Save" icon="check" onPress={save.run} />}
    >
      <ScrollBody className="gap-4">
        <TitleField form={form} />
        <ContactField form={form} />
        <DueField form={form} />
        <TypeFields form={form} />
        {task && <Origin task={task} />}
      </ScrollBody>

      {earlierCallback?.dueAt && (
        <Sheet title="A callback is already set" onClose={dismissEarlier}>
          <Text className="text-muted">
            {earlierCallback.title} · {moment(earlierCallback.dueAt)}
          </Text>
          <Button label="Move it to the new time" onPress={() => moveEarlier.run(earlierCallback.id)} />
          <Button look="tinted" label="Keep both" onPress={keepBoth.run} />
        </Sheet>
      )}
      {guard.asking && (
        <ConfirmSheet
          title="Discard your changes?"
          confirmLabel="Discard"
          destructive
          onConfirm={guard.leave}
          onClose={guard.stay}
        >
          They have not been saved.
        </ConfirmSheet>
      )}
    </Page>
  );
}
