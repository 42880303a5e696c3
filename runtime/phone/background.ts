import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";

export const SYNC_TASK = "daily-sync";

/** Android treats this as a minimum, so asking once a day would drift towards every other day. */
const CHECK_EVERY_MINUTES = 3 * 60;

export function wakeForSync(wanted: boolean): Promise<void> {
  return wanted
    ? registerTaskAsync(SYNC_TASK, { minimumInterval: CHECK_EVERY_MINUTES })
    : unregisterTaskAsync(SYNC_TASK);
}
