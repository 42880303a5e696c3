import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod/v3";

import type { Task } from "@/drizzle/schema";
import { partyOf, type Party } from "@/lib/contacts/party";
import { inOneHour } from "@/lib/tasks/quick-times";
import { DEFAULT_PRIORITY, PLAIN_CALLBACK, taskRules, type TaskFields } from "@/lib/tasks/types";
import { context } from "@/runtime/context";
import { taskEngine } from "@/runtime/tasks";

import { useAction } from "./use-action";

export type TaskFormValues = TaskFields & Party;

const optionalText = z.string().nullable();
const linkRules = z.object({ numberKey: optionalText, contactId: optionalText, name: optionalText });

function firstValues(task: Task | null, party: Party): TaskFormValues {
  if (task) return { title: task.title, type: task.type, priority: task.priority, dueAt: task.dueAt, ...partyOf(task) };
  const type = party.number ? "callback" : "todo";
  const title = party.number ? PLAIN_CALLBACK : "";
  return { title, type, priority: DEFAULT_PRIORITY[type], dueAt: inOneHour(context.now()), ...party };
}

/** The form for a new task about `party`, or for a saved `task`. */
export function useTaskForm(task: Task | null, party: Party, onSaved: () => void) {
  // Chosen now, so that a second tap on Save cannot make a second task.
  const [id] = useState(() => task?.id ?? context.newId());
  const [first] = useState(() => firstValues(task, party));
  const [earlierCallback, setEarlierCallback] = useState<Task | null>(null);
  const rules = taskRules(context.now, task && first.dueAt).and(linkRules);
  const form = useForm<TaskFormValues>({
    resolver: standardSchemaResolver(rules),
    defaultValues: first,
  });

  async function store() {
    const values = form.getValues();
    // A time left alone is not sent, or it would undo a snooze made while the form was open.
    const dueAt = values.dueAt?.getTime() === first.dueAt?.getTime() ? undefined : values.dueAt;
    await (task ? taskEngine.update(id, { ...values, dueAt }) : taskEngine.create({ ...values, id }));
    onSaved();
  }

  const save = useAction(() =>
    form.handleSubmit(async (values) => {
      const isNewCallback =
        values.type === "callback" && (task?.type !== "callback" || task.numberKey !== values.numberKey);
      const open = isNewCallback ? await taskEngine.openCallbacksTo(values) : [];
      const earlier = open.find((other) => other.id !== id);
      if (earlier) setEarlierCallback(earlier);
      else await store();
    })(),
  );

  const moveEarlier = useAction(async (earlierId: string) => {
    const { dueAt, priority } = form.getValues();
    const title = form.getFieldState("title").isDirty || task ? form.getValues("title") : undefined;
    await taskEngine.update(earlierId, { dueAt, priority, title });
    if (task) await taskEngine.remove(id);
    onSaved();
  });

  return {
    form,
    save,
    earlierCallback,
    moveEarlier,
    keepBoth: useAction(store),
    dismissEarlier: () => setEarlierCallback(null),
  };
}
