import type { IconName } from "@/components/ui/icon";
import type { Problem } from "@/lib/reminders/types";

interface Wording {
  /** The setting's name on the health page. */
  label: string;
  icon: IconName;
  healthy: string;
  title: string;
  message: string;
  fix: string;
}

export const PROBLEM_WORDING: Record<Problem, Wording> = {
  permission: {
    label: "Notifications",
    icon: "notifications",
    healthy: "Allowed",
    title: "Reminders cannot ring",
    message: "Notifications are off. Tasks are still saved.",
    fix: "Turn on",
  },
  "high-channel": {
    label: "High-priority reminders",
    icon: "priority-high",
    healthy: "Switched on",
    title: "Callbacks cannot ring",
    message: "High-priority reminders are off in Android's settings.",
    fix: "Turn on",
  },
  restricted: {
    label: "Background activity",
    icon: "battery-std",
    healthy: "Not restricted",
    title: "Reminders may not ring",
    message: "This app's battery use is restricted.",
    fix: "Change",
  },
  inexact: {
    label: "Alarms and reminders",
    icon: "alarm",
    healthy: "Reminders ring on the minute",
    title: "Reminders may be late",
    message: "Without exact alarms, by up to an hour.",
    fix: "Allow",
  },
  "normal-channel": {
    label: "Other reminders",
    icon: "low-priority",
    healthy: "Switched on",
    title: "Some reminders cannot ring",
    message: "Normal-priority reminders are off in Android's settings.",
    fix: "Turn on",
  },
};
