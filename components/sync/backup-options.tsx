import { useState } from "react";

import { OptionGroup, OptionLink } from "@/components/ui/options";
import { useAction } from "@/hooks/use-action";
import { useRestore, type Drive } from "@/hooks/use-sync";
import { syncEngine } from "@/runtime/sync";

import { CodeEntrySheet } from "./code-entry-sheet";
import { RecoveryCodeSheet } from "./recovery-code-sheet";
import { RestoreSheet } from "./restore-sheet";

/** Free, with or without Premium. */
export function BackupOptions({ drive }: { drive?: Drive }) {
  const [showingCode, setShowingCode] = useState(false);
  const save = useAction(syncEngine.saveToFile);
  const { locked, opened, start, open, confirm, cancel } = useRestore();

  return (
    <>
      <OptionGroup title="Backup">
        <OptionLink
          icon="key"
          tone="warning"
          label="Recovery code"
          hint="Note it down: no backup opens without it."
          onPress={() => setShowingCode(true)}
        />
        <OptionLink
          icon="save-alt"
          tone="success"
          label="Save a backup file"
          hint="Encrypted, to any drive or app."
          onPress={save.run}
        />
      </OptionGroup>
      <OptionGroup title="Restore" footnote="You see what a backup holds before it replaces anything.">
        {drive?.signedIn && (
          <OptionLink
            icon="settings-backup-restore"
            tone="violet"
            label={drive.host ? "Restore from the drive" : "Restore this phone’s copy"}
            onPress={() => start("drive")}
          />
        )}
        <OptionLink icon="folder-open" tone="violet" label="Restore from a file" onPress={() => start("file")} />
      </OptionGroup>
      {showingCode && <RecoveryCodeSheet onClose={() => setShowingCode(false)} />}
      {locked && (
        <CodeEntrySheet
          explanation="This backup needs the recovery code of the phone that made it."
          onSubmit={(code) => open(locked, code)}
          onClose={cancel}
        />
      )}
      {opened && <RestoreSheet manifest={opened.backup.manifest} onConfirm={confirm} onClose={cancel} />}
    </>
  );
}
