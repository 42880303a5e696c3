import { useState } from "react";
import { View } from "react-native";

import { QuickTimeChips } from "@/components/reminders/quick-time-chips";
import { ReminderWarning } from "@/components/reminders/reminder-warning";
import { ScheduleSheet } from "@/components/reminders/schedule-sheet";
import { TimeChoice } from "@/components/reminders/time-choice";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SectionLabel } from "@/components/ui/card";
import type { Task } from "@/drizzle/schema";
import { useAction } from "@/hooks/use-action";
import type { NoteView } from "@/hooks/use-note-plan";
import { useOpenCallbacksTo } from "@/hooks/use-tasks";
import { useDateWords } from "@/hooks/use-time";
import type { Undo } from "@/lib/notes/callbacks";
import type { OpenDraft } from "@/lib/notes/drafts";
import { isOwnCall } from "@/lib/notes/plan";
import { noteEngine } from "@/runtime/note-engine";

import { EarlierCallback } from "./earlier-callback";

export interface CallbackOptions {
  /** An outgoing call that nobody answered: the time chips move the callback that it was for. */
  unanswered?: boolean;
  /** Opens with the date and time sheet up. */
  startPicking?: boolean;
}

export function CallbackSection({
  draft,
  view,
  unanswered,
  startPicking,
}: { draft: OpenDraft; view: NoteView } & CallbackOptions) {
  const { callback, writtenTime, items } = view.plan;
  const { moment } = useDateWords();
  const [picking, setPicking] = useState(startPicking ?? false);
  const [last, setLast] = useState<{ undo: Undo } | null>(null);
  const [kept, setKept] = useState<string[]>([]);
  const open = useOpenCallbacksTo(view.note.party).data ?? [];
  const earlier = open.find(
    ({ id, noteId }) => noteId !== view.note.id && !kept.includes(id) && view.tasks.every((own) => own.id !== id),
  );
  const dueAt = callback?.dueAt ?? items.find((planned) => planned.armed && isOwnCall(planned))?.dueAt ?? null;

  const set = useAction(async (at: Date, moved?: Task) => {
    setPicking(false);
    // A second tap on the same chip would leave Undo with nothing to undo.
    if (!moved && at.getTime() === callback?.dueAt?.getTime()) return;
    setLast({ undo: await (moved ? noteEngine.moveEarlier(draft, moved, at) : noteEngine.setCallback(draft, at)) });
  });
  const undo = useAction(async () => {
    setLast(null);
    await last?.undo();
  });

  if (!view.note.party.number) {
    const message = view.note.callId
      ? "The number was withheld, so it cannot be called back."
      : "There is no number to call back.";
    return <Banner tone="slate" icon="phone-disabled" message={message} />;
  }

  const written = writtenTime && (
    <TimeChoice
      label="As written"
      time={moment(writtenTime)}
      on={writtenTime.getTime() === dueAt?.getTime()}
      onPress={() => set.run(writtenTime)}
      className="grow basis-[45%]"
    />
  );
  const custom = (
    <Button
      label="Schedule callback"
      icon={writtenTime ? undefined : "event"}
      look="tinted"
      onPress={() => setPicking(true)}
      className="grow basis-[45%] px-2"
    />
  );

  return (
    <View className="gap-2">
      {/* Above the times, or a small phone would hide the question behind Save. */}
      {earlier && (
        <EarlierCallback
          key={earlier.id}
          task={earlier}
          newTime={unanswered && !callback ? null : dueAt}
          onMove={(at) => set.run(at, earlier)}
          onKeep={() => setKept([...kept, earlier.id])}
        />
      )}
      <SectionLabel>
        {unanswered && earlier && !callback ? "No answer. Move the callback to" : "When to call back"}
      </SectionLabel>
      <QuickTimeChips onPick={(at) => set.run(at)} selected={dueAt} before={written} after={custom} />
      {callback && (
        <Banner
          tone="success"
          icon="alarm-on"
          title={callback.title}
          message={callback.dueAt ? `Callback set for ${moment(callback.dueAt)}` : "Pick a time for it."}
          action={last ? { label: "Undo", onPress: undo.run } : undefined}
        />
      )}
      {dueAt && <ReminderWarning />}
      {picking && (
        <ScheduleSheet
          title="Schedule callback"
          initial={dueAt}
          onPick={(at) => set.run(at)}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
