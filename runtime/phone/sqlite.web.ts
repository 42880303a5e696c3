import { openSqlite } from "@/lib/database/sqlite.device";
import type { SqlConnection } from "@/lib/database/types";
import { Refusal } from "@/lib/failure";

/** Long enough for a page that is reloading to let go. */
const LOCK_WAIT_MS = 2000;

let claimed = false;

/** The browser lets one tab hold the database file, so the first keeps a lock for as long as it lives. */
function claimDatabase(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request("call-manager.db", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(new Refusal("Call Manager is open in another browser tab. Close that one, then try again.")));
  });
}

export async function openConnection(): Promise<SqlConnection> {
  if (!claimed) await claimDatabase();
  claimed = true;
  return openSqlite();
}
