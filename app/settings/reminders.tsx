import { ReminderHealth } from "@/components/reminders/reminder-health";
import { Page, ScrollBody } from "@/components/ui/screen";

export default function ReminderSettingsRoute() {
  return (
    <Page title="Reminders">
      <ScrollBody>
        <ReminderHealth />
      </ScrollBody>
    </Page>
  );
}
