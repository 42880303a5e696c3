import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { OptionGroup, OptionInfo, OptionLink, OptionSwitch } from "@/components/ui/options";
import { useAction } from "@/hooks/use-action";
import { usePremium } from "@/hooks/use-premium";
import { changeSettings, useSetting } from "@/hooks/use-settings";
import { useIsSyncBusy, useSyncNow, type Drive } from "@/hooks/use-sync";
import { useDateWords } from "@/hooks/use-time";
import { syncEngine } from "@/runtime/sync";

const LOCAL_NOTICE =
  "No drive is set up in this version, so the copy is on this phone only. To keep one elsewhere, save a backup file.";

function useStatus(onDrive: boolean): string {
  const lastSyncAt = useSetting("lastSyncAt");
  const { moment } = useDateWords();
  if (lastSyncAt === null) return onDrive ? "Not synced yet" : "No copy made yet";
  return `${onDrive ? "Last synced" : "Last copy"}: ${moment(new Date(lastSyncAt))}`;
}

export function DriveOptions({ host, account, signedIn, onSignedOut }: Drive & { onSignedOut: () => unknown }) {
  const paid = usePremium();
  const daily = useSetting("syncEnabled");
  const status = useStatus(host !== undefined);
  const busy = useIsSyncBusy();
  const sync = useSyncNow();
  const signIn = useAction(async () => account && syncEngine.signIn(account));
  const signOut = useAction(async () => {
    await syncEngine.stop();
    await changeSettings({ syncEnabled: false });
    await account?.signOut();
    onSignedOut();
  });

  function mainAction() {
    if (!signedIn) return { label: "Sign in", onPress: signIn.run };
    if (!paid) return { label: "Sync with Premium", onPress: () => router.navigate("/paywall") };
    return { label: "Sync now", onPress: () => sync.run(false) };
  }

  return (
    <OptionGroup title="Sync" footnote={host ? "Encrypted on this phone, so the drive cannot read it." : LOCAL_NOTICE}>
      <OptionInfo icon={host ? "cloud" : "smartphone"} label={host ?? "This phone only"} hint={status}>
        <Button {...mainAction()} disabled={busy} />
      </OptionInfo>
      {paid && signedIn && (
        <OptionSwitch
          icon="sync"
          tone="teal"
          label="Daily sync"
          hint="Once a day, never during a call."
          on={daily}
          onChange={(syncEnabled) => changeSettings({ syncEnabled })}
        />
      )}
      {account && signedIn && <OptionLink icon="logout" tone="slate" label="Sign out" onPress={signOut.run} />}
    </OptionGroup>
  );
}
