import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { OptionGroup, OptionInfo, OptionSwitch } from "@/components/ui/options";
import { LoadingState } from "@/components/ui/states";
import { useAction } from "@/hooks/use-action";
import { useReminderProblems } from "@/hooks/use-reminders";
import { changeSettings, useSetting } from "@/hooks/use-settings";
import { Refusal } from "@/lib/failure";
import { TEST_DELAY_SECONDS } from "@/lib/reminders/engine";
import { REPEAT_MINUTES } from "@/lib/reminders/plan";
import { PROBLEMS, type Problem } from "@/lib/reminders/types";
import { reminderEngine } from "@/runtime/reminders";
import { showToast } from "@/runtime/toast";

import { PROBLEM_WORDING } from "./problems";

function HealthRow({ problem, failing }: { problem: Problem; failing: boolean }) {
  const { label, icon, healthy, message, fix } = PROBLEM_WORDING[problem];
  const resolve = useAction(reminderEngine.resolve);
  const trailing = failing ? (
    <Button label={fix} name={`${fix}: ${label}`} look="tinted" tone="warning" onPress={() => resolve.run(problem)} />
  ) : (
    <Icon name="check-circle" tone="success" />
  );
  const tone = failing ? "warning" : "primary";
  return <OptionInfo icon={icon} tone={tone} label={label} hint={failing ? message : healthy} trailing={trailing} />;
}

async function sendTest() {
  if ((await reminderEngine.sendTest()) === "denied") throw new Refusal("Turn reminders on above, then try again.");
  showToast({ message: `It will ring in ${TEST_DELAY_SECONDS} seconds. Try it with the screen off.` });
}

export function ReminderHealth() {
  const problems = useReminderProblems();
  const repeat = useSetting("repeatReminders");
  const test = useAction(sendTest);
  if (!problems) return <LoadingState />;
  return (
    <>
      <OptionGroup
        title={problems.length === 0 ? "Ready to ring" : "Needs attention"}
        footnote="Do Not Disturb silences reminders. After a force stop, none rings until you open the app again."
      >
        {PROBLEMS.map((problem) => (
          <HealthRow key={problem} problem={problem} failing={problems.includes(problem)} />
        ))}
      </OptionGroup>
      <OptionGroup title="Unanswered reminders">
        <OptionSwitch
          icon="repeat"
          tone="violet"
          label="Alert a second time"
          hint={`High-priority reminders ring again after ${REPEAT_MINUTES} minutes`}
          on={repeat}
          onChange={(repeatReminders) => changeSettings({ repeatReminders })}
        />
      </OptionGroup>
      <Button label="Send a test reminder" icon="notifications-active" busy={test.pending} onPress={test.run} />
    </>
  );
}
