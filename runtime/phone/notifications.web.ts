import { simulatedReminders } from "@/preview/phone";

export const { notifications, alarms, onBackgroundPress } = simulatedReminders;

simulatedReminders.setInFront(true);
