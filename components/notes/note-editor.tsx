import { useDeferredValue } from "react";
import { View } from "react-native";

import { SummaryCard } from "@/components/summary/summary-card";
import { TaskRow } from "@/components/tasks/task-row";
import { Card, CardList, SectionLabel } from "@/components/ui/card";
import { ErrorGuard } from "@/components/ui/error-guard";
import { useNotePlan } from "@/hooks/use-note-plan";
import type { OpenDraft } from "@/lib/notes/drafts";

import { ActionItems } from "./action-items";
import { CallbackSection, type CallbackOptions } from "./callback-section";
import { NoteComposer } from "./note-composer";
import { TemplateChips } from "./template-chips";

interface NoteEditorProps extends CallbackOptions {
  draft: OpenDraft;
  /** Just after a call the two taps come first. Later, the words do. */
  justEnded?: boolean;
}

/** Everything that a note has, for the post-call screen, a call's page and a note with no call. */
export function NoteEditor({ draft, justEnded = false, ...options }: NoteEditorProps) {
  const view = useNotePlan(draft);
  const { callId } = view.note;
  // What lies below the fold waits for the second frame.
  const drawRest = useDeferredValue(true, false);
  const callback = <CallbackSection draft={draft} view={view} {...options} />;
  const items = view.plan.items.length > 0 && <ActionItems draft={draft} view={view} />;
  // After a call, a task that already shows as the callback or as an action item is not listed again.
  const inSight = [view.plan.callback, ...view.plan.items.map(({ task }) => task)];
  const listed = justEnded ? view.tasks.filter((task) => !inSight.includes(task)) : view.tasks;

  return (
    <>
      <View>
        <SectionLabel>Outcome</SectionLabel>
        <TemplateChips draft={draft} />
      </View>
      {justEnded && callback}
      <NoteComposer draft={draft} />
      {drawRest && (
        <ErrorGuard>
          {callId ? (
            <SummaryCard draft={draft} callId={callId} justEnded={justEnded}>
              {items}
            </SummaryCard>
          ) : (
            items && <Card>{items}</Card>
          )}
        </ErrorGuard>
      )}
      {!justEnded && callback}
      {drawRest && (
        <CardList
          title={callId ? "Tasks from this call" : "Tasks from this note"}
          items={listed}
          draw={(task) => <TaskRow task={task} />}
        />
      )}
    </>
  );
}
