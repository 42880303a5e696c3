import { PermissionRow } from "@/components/onboarding/permission-row";
import { OptionGroup } from "@/components/ui/options";
import { Page, ScrollBody } from "@/components/ui/screen";
import { LoadingState } from "@/components/ui/states";
import { useMirrorStatus } from "@/hooks/use-contacts";
import { useContactsPrompt } from "@/hooks/use-contacts-prompt";
import { usePhoneAccess } from "@/hooks/use-phone-access";
import { telecom } from "@/runtime/phone/telecom";
import { grantPermission, retryRole } from "@/runtime/phone-access";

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

export default function PermissionsPage() {
  return (
    <Page title="Permissions">
      <ScrollBody>
        <CallPermissions />
      </ScrollBody>
    </Page>
  );
}
