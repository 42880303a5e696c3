import { useState } from "react";

import { OptionLink } from "@/components/ui/options";
import { ConfirmSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { eraseAll } from "@/runtime/erase";
import { showToast } from "@/runtime/toast";

export function EraseOption() {
  const [asking, setAsking] = useState(false);
  const erase = useAction(async () => {
    await eraseAll().finally(() => setAsking(false));
    showToast({ message: "Everything was erased." });
  });

  return (
    <>
      <OptionLink icon="delete-forever" tone="error" label="Erase all data" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Erase all data?"
          confirmLabel="Erase"
          destructive
          busy={erase.pending}
          onConfirm={erase.run}
          onClose={() => erase.pending || setAsking(false)}
        >
          <Text>
            This deletes every call record, note, summary, task, reminder and setting in the app, and your recovery
            code. It cannot be undone.
          </Text>
          <Text className="text-muted">
            The phone’s own contacts and call log stay. So does any backup on your drive or in a file, which will need
            its recovery code: note it first, under Cloud sync and backup.
          </Text>
        </ConfirmSheet>
      )}
    </>
  );
}
