import { BackupOptions } from "@/components/sync/backup-options";
import { DriveOptions } from "@/components/sync/drive-options";
import { SyncFailure } from "@/components/sync/sync-failure";
import { SyncProgress } from "@/components/sync/sync-progress";
import { Page, ScrollBody } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { useDrive, useIsSyncBusy } from "@/hooks/use-sync";

export default function SyncRoute() {
  const drive = useDrive();
  const busy = useIsSyncBusy();
  return (
    <Page title="Cloud sync and backup" footer={busy && <SyncProgress />}>
      <ScrollBody>
        <SyncFailure />
        <Loaded query={drive}>{(found) => <DriveOptions {...found} onSignedOut={drive.refetch} />}</Loaded>
        <BackupOptions drive={drive.data} />
      </ScrollBody>
    </Page>
  );
}
