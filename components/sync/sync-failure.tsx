import { useState } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheet";
import { needsCode, useSyncFailure, useSyncNow } from "@/hooks/use-sync";
import { BackupFault } from "@/lib/backup/types";
import { describeFailure } from "@/lib/failure";
import { syncEngine } from "@/runtime/sync";

import { CodeEntrySheet } from "./code-entry-sheet";

const UNREADABLE = ["foreign", "cutOff", "damaged"];

/** Why the last sync failed, with the way on: try again, enter the copy's code, or begin a new copy. */
export function SyncFailure() {
  const failure = useSyncFailure();
  const sync = useSyncNow();
  const [sheet, setSheet] = useState<"code" | "afresh" | null>(null);
  const close = () => setSheet(null);

  function wayOn() {
    if (needsCode(failure)) return { label: "Enter code", onPress: () => setSheet("code") };
    if (failure instanceof BackupFault && UNREADABLE.includes(failure.reason)) {
      return { label: "New copy", onPress: () => setSheet("afresh") };
    }
    return { label: "Try again", onPress: () => sync.run(false) };
  }

  function startAfresh() {
    close();
    void sync.run(true);
  }

  return (
    <>
      {failure !== null && (
        <Banner tone="error" icon="sync-problem" message={describeFailure(failure)} action={wayOn()} />
      )}
      {sheet === "code" && (
        <CodeEntrySheet
          explanation="Its records are merged with this phone’s, and its code becomes this phone’s code too."
          onSubmit={(code) => syncEngine.sync({ code }).then(close)}
          onClose={close}
        >
          <Button label="I have lost the code" look="plain" onPress={() => setSheet("afresh")} />
        </CodeEntrySheet>
      )}
      {sheet === "afresh" && (
        <ConfirmSheet title="Begin a new copy?" confirmLabel="Begin" onConfirm={startAfresh} onClose={close}>
          The copy that cannot be opened is kept under another name, and a new one is made from this phone’s data.
        </ConfirmSheet>
      )}
    </>
  );
}
