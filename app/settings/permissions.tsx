import { PermissionRow } from "@/components/onboarding/permission-row";
import { PROBLEM_WORDING } from "@/components/reminders/problems";
import { OptionGroup } from "@/components/ui/options";
import { Page, ScrollBody } from "@/components/ui/screen";
import { LoadingState } from "@/components/ui/states";
import { useMirrorStatus } from "@/hooks/use-contacts";
import { useContactsPrompt } from "@/hooks/use-contacts-prompt";
import { usePhoneAccess } from "@/hooks/use-phone-access";
import { useReminderProblems } from "@/hooks/use-reminders";
import { telecom } from "@/runtime/phone/telecom";
import { grantPermission, retryRole } from "@/runtime/phone-access";
import { reminderEngine } from "@/runtime/reminders";

function CallPermissions() {
  const access = usePhoneAccess();
  const contactsAllowed = useMirrorStatus().access === "granted";
  const contactsPrompt = useContactsPrompt();
  if (!access) return <LoadingState />;
  return (
    <OptionGroup title="Calls">
      <PermissionRow
        icon="dialpad"
        label="Default phone app"
        hint="Shows your calls and asks for a note after each."
        granted={access.roleHeld}
        grant={retryRole}
      />
      <PermissionRow
        icon="sim-card"
        label="Phone"
        hint="Places calls on either SIM."
        granted={access.phone.granted}
        grant={() => grantPermission("phone")}
      />
      <PermissionRow
        icon="history"
        label="Call log"
        hint={access.roleHeld ? "Fills gaps in Recents." : "Only the default phone app may ask for it."}
        granted={access.callLog.granted}
        grant={access.roleHeld ? () => grantPermission("callLog") : undefined}
      />
      <PermissionRow
        icon="fullscreen"
        label="Full-screen calls"
        hint="Shows a ringing call over the lock screen."
        granted={access.fullScreenAllowed}
        grant={() => telecom.openSystemSettings("full-screen")}
      />
      <PermissionRow
        icon="people"
        label="Contacts"
        hint="Shows names in place of numbers."
        granted={contactsAllowed}
        grant={async () => contactsPrompt?.action.onPress()}
      />
    </OptionGroup>
  );
}

const REMINDER_PERMISSIONS = [
  { problem: "permission", hint: "Shows incoming calls and callback reminders." },
  { problem: "inexact", hint: "Lets a reminder ring on the minute." },
] as const;

function ReminderPermissions() {
  const problems = useReminderProblems();
  if (!problems) return <LoadingState />;
  return (
    <OptionGroup title="Reminders" footnote="The microphone is asked for when you first dictate a note.">
      {REMINDER_PERMISSIONS.map(({ problem, hint }) => (
        <PermissionRow
          key={problem}
          icon={PROBLEM_WORDING[problem].icon}
          label={PROBLEM_WORDING[problem].label}
          hint={hint}
          granted={!problems.includes(problem)}
          grant={() => reminderEngine.resolve(problem)}
        />
      ))}
    </OptionGroup>
  );
}

export default function PermissionsPage() {
  return (
    <Page title="Permissions">
      <ScrollBody>
        <CallPermissions />
        <ReminderPermissions />
      </ScrollBody>
    </Page>
  );
}
