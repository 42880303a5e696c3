import { startOfMinute } from "date-fns/startOfMinute";
import { useState } from "react";
import { useController, useWatch, type UseFormReturn } from "react-hook-form";
import { Pressable, View } from "react-native";

import { ContactPicker } from "@/components/contacts/contact-picker";
import { QuickTimeChips } from "@/components/reminders/quick-time-chips";
import { ReminderWarning } from "@/components/reminders/reminder-warning";
import { Button, IconButton } from "@/components/ui/button";
import { cn } from "@/components/ui/cn";
import { Field, FIELD_BOX, FieldError, WRAPPING_LINE } from "@/components/ui/field";
import { FormTextField } from "@/components/ui/form-text-field";
import { Icon } from "@/components/ui/icon";
import { MomentFields } from "@/components/ui/moment-fields";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useShownName } from "@/hooks/use-contacts";
import { useHomeRegion } from "@/hooks/use-region";
import type { TaskFormValues } from "@/hooks/use-task-form";
import { NOBODY, type Party } from "@/lib/contacts/party";
import { formatNumber } from "@/lib/numbers/engine";
import { inOneHour } from "@/lib/tasks/quick-times";
import { DEFAULT_PRIORITY, type TaskType } from "@/lib/tasks/types";
import { clock } from "@/runtime/phone/clock";

import { TYPE_CHOICES } from "./task-types";

type FieldProps = { form: UseFormReturn<TaskFormValues> };

const NOBODY_CHOSEN = "Choose a contact or a number";

const PRIORITIES = [
  { value: "high", label: "High" },
  { value: "normal", label: "Normal" },
] as const;

export function TitleField({ form: { control } }: FieldProps) {
  return (
    <FormTextField control={control} name="title" label="Title" placeholder="What needs doing?" {...WRAPPING_LINE} />
  );
}

export function TypeFields({ form }: FieldProps) {
  const type = useController({ control: form.control, name: "type" }).field;
  const priority = useController({ control: form.control, name: "priority" }).field;

  function changeType(next: TaskType) {
    if (priority.value === DEFAULT_PRIORITY[type.value]) priority.onChange(DEFAULT_PRIORITY[next]);
    type.onChange(next);
    form.clearErrors(["number", "dueAt"]);
  }

  return (
    <>
      <Field label="Type">
        <Segmented label="Type" choices={TYPE_CHOICES} value={type.value} onChange={changeType} />
      </Field>
      <Field label="Priority">
        <Segmented label="Priority" choices={PRIORITIES} value={priority.value} onChange={priority.onChange} />
      </Field>
    </>
  );
}

export function ContactField({ form }: FieldProps) {
  const { field, fieldState } = useController({ control: form.control, name: "number" });
  const name = useWatch({ control: form.control, name: "name" });
  const region = useHomeRegion();
  const [picking, setPicking] = useState(false);
  const shownName = useShownName()({ name, number: field.value });
  const who = [shownName, field.value && formatNumber(field.value, region)].filter(Boolean).join(" · ");

  function choose(party: Party) {
    for (const key of ["numberKey", "contactId", "name"] as const) form.setValue(key, party[key]);
    field.onChange(party.number);
    setPicking(false);
  }

  return (
    <Field label="Contact" error={fieldState.error?.message}>
      <View className="flex-row">
        <Pressable
          role="button"
          aria-label={`Contact: ${who || NOBODY_CHOSEN}`}
          onPress={() => setPicking(true)}
          className={cn(
            FIELD_BOX,
            "flex-1 flex-row items-center gap-2 active:opacity-70",
            fieldState.error && "border-error",
          )}
        >
          <Icon name="person" />
          <Text variant="label" numberOfLines={1} className={cn("flex-1", !who && "font-normal text-muted")}>
            {who || NOBODY_CHOSEN}
          </Text>
        </Pressable>
        {who !== "" && (
          <IconButton icon="close" tone="slate" label="Remove the contact" onPress={() => choose(NOBODY)} />
        )}
      </View>
      {picking && <ContactPicker onPick={choose} onClose={() => setPicking(false)} />}
    </Field>
  );
}

export function DueField({ form }: FieldProps) {
  const { field, fieldState } = useController({ control: form.control, name: "dueAt" });

  function change(dueAt: Date | null) {
    field.onChange(dueAt && startOfMinute(dueAt));
    void form.trigger("dueAt");
  }

  if (!field.value) {
    return (
      <View className="gap-1.5">
        <Button look="tinted" icon="alarm-add" label="Add a due time" onPress={() => change(inOneHour(clock.now()))} />
        <FieldError>{fieldState.error?.message}</FieldError>
      </View>
    );
  }
  return (
    <View className="gap-2">
      <MomentFields value={field.value} onChange={change} error={fieldState.error?.message} />
      <QuickTimeChips selected={field.value} onPick={change} />
      <ReminderWarning />
      <Button look="plain" icon="alarm-off" label="No due time" onPress={() => change(null)} />
    </View>
  );
}
