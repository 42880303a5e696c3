import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/palette";
import { contactEngine } from "@/runtime/contacts";
import { requestPhoneAccess } from "@/runtime/phone-access";
import { requestReminderAccess } from "@/runtime/reminders";

export interface Step {
  icon: IconName;
  tone: Tone;
  title: string;
  lead: string;
  points: { icon: IconName; title: string; detail: string }[];
  /** Android's prompts, one after another. The step ends whatever the answers. */
  requests?: (() => Promise<unknown>)[];
  offersLockScreenNotes?: boolean;
}

export const STEPS: [Step, ...Step[]] = [
  {
    icon: "call",
    tone: "primary",
    title: "Keep every promise you make on the phone",
    lead: "Call Manager is a phone app that remembers what each call was about.",
    points: [
      { icon: "edit-note", title: "Two taps after a call", detail: "Save a note and set a callback." },
      { icon: "mic-off", title: "It records no audio", detail: "Summaries are made from your own note." },
      {
        icon: "lock",
        title: "No account, no tracking",
        detail: "Your data stays on this phone unless you switch on AI summaries or sync.",
      },
    ],
  },
  {
    icon: "phone-in-talk",
    tone: "success",
    title: "Make it your phone app",
    lead: "That is how it knows that a call has ended. You can switch back at any time.",
    points: [
      { icon: "dialpad", title: "Default phone app", detail: "To show incoming calls and ask for your note." },
      { icon: "sim-card", title: "Phone", detail: "To place calls on either SIM." },
      { icon: "history", title: "Call log", detail: "To fill gaps in Recents, from now on." },
    ],
    requests: [requestPhoneAccess],
  },
  {
    icon: "notifications-active",
    tone: "violet",
    title: "Never miss a callback",
    lead: "Android asks about each of these. The app still works if you refuse.",
    points: [
      { icon: "people", title: "Contacts", detail: "To show names. They stay on this phone." },
      { icon: "notifications", title: "Notifications", detail: "For incoming calls and callback reminders." },
      { icon: "alarm", title: "Alarms and reminders", detail: "Without it a reminder can be an hour late." },
    ],
    requests: [() => contactEngine.requestAccess(), requestReminderAccess],
  },
  {
    icon: "sticky-note-2",
    tone: "warning",
    title: "Your last note, right there when they ring",
    lead: "While the phone is locked, the call screen only says that there is a note, unless you turn this on.",
    points: [],
    offersLockScreenNotes: true,
  },
];
