import { Banner } from "@/components/ui/banner";
import { useAction } from "@/hooks/use-action";
import { useReminderProblems } from "@/hooks/use-reminders";
import { reminderEngine } from "@/runtime/reminders";

import { PROBLEM_WORDING } from "./problems";

/** The worst thing in a reminder's way, with the button that mends it. Nothing when all is well. */
export function ReminderWarning({ className }: { className?: string }) {
  const problem = useReminderProblems()?.[0];
  const resolve = useAction(reminderEngine.resolve);
  if (!problem) return null;
  const { title, message, fix } = PROBLEM_WORDING[problem];
  const action = { label: fix, onPress: () => void resolve.run(problem) };
  return <Banner icon="notifications-off" title={title} message={message} action={action} className={className} />;
}
