import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/palette";
import type { TaskType } from "@/lib/tasks/types";

export const TASK_TYPES: Record<TaskType, { word: string; icon: IconName; tone: Tone }> = {
  callback: { word: "Callback", icon: "phone-callback", tone: "primary" },
  followup: { word: "Follow-up", icon: "update", tone: "violet" },
  todo: { word: "To-do", icon: "checklist", tone: "teal" },
};

export const TYPE_CHOICES = (Object.keys(TASK_TYPES) as TaskType[]).map((value) => ({
  value,
  label: TASK_TYPES[value].word,
}));
