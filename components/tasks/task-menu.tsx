import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import type { Task } from "@/drizzle/schema";
import { useTaskActions } from "@/hooks/use-task-actions";
import { SNOOZE_MINUTES } from "@/lib/tasks/types";

export function TaskMenu({ task, onClose }: { task: Task; onClose: () => void }) {
  const { snooze, remove } = useTaskActions();
  const closeAfter = (act: () => unknown) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title={task.title} onClose={onClose}>
      {task.status !== "done" && (
        <Field label="Snooze">
          <View className="flex-row gap-2">
            {SNOOZE_MINUTES.map((minutes) => (
              <Button
                key={minutes}
                look="tinted"
                label={`${minutes} min`}
                className="flex-1"
                onPress={closeAfter(() => snooze(task.id, minutes))}
              />
            ))}
          </View>
        </Field>
      )}
      <Button
        look="tinted"
        tone="error"
        icon="delete-outline"
        label="Delete task"
        onPress={closeAfter(() => remove(task.id))}
      />
    </Sheet>
  );
}
