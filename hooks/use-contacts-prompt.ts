import { describeFailure } from "@/lib/failure";
import { contactEngine } from "@/runtime/contacts";
import { openAppSettings } from "@/runtime/phone/contacts";

import { useAction } from "./use-action";
import { useMirrorStatus } from "./use-contacts";
import { changeSettings, useSetting } from "./use-settings";

/** Why the phone's contacts are not on show, and the one step that mends it. Null when they are. */
export function useContactsPrompt() {
  const { access, error } = useMirrorStatus();
  const hidden = useSetting("contactsHidden");
  const grant = useAction(async () => {
    await changeSettings({ contactsHidden: false });
    await (access === "blocked" ? openAppSettings() : contactEngine.requestAccess());
  });

  if (access === "askable" || access === "blocked") {
    const where = access === "blocked" ? " under Permissions in Android's settings" : "";
    return {
      title: "Showing numbers only",
      message: `To see names, allow access to contacts${where}. They stay on this phone.`,
      action: { label: "Allow contacts", onPress: grant.run },
    };
  }
  if (hidden) {
    return {
      title: "No contacts",
      message: "This app's copy was erased. Your phone's own contacts are untouched.",
      action: { label: "Show my contacts", onPress: grant.run },
    };
  }
  if (!error) return null;
  return {
    title: "Contacts could not be read",
    message: `Contacts may be out of date. ${describeFailure(error)}`,
    action: { label: "Try again", onPress: contactEngine.refresh },
  };
}
