import { syncsDaily } from "@/lib/sync/schedule";

import { wakeForSync } from "./phone/background";
import { clock } from "./phone/clock";
import { afterEachResume } from "./resume";
import { settings } from "./settings";
import { syncEngine } from "./sync";
import { showFailure } from "./toast";

/** The switch is read first, so that the sync code never loads for someone who has it off. */
export async function syncIfDue(): Promise<void> {
  if (syncsDaily(settings.get())) await syncEngine.syncIfDue();
}

function followSwitch(): void {
  wakeForSync(syncsDaily(settings.get())).catch(showFailure);
  void syncIfDue();
}

export function startDailySync(): void {
  settings.store.subscribe((next, before) => syncsDaily(next) !== syncsDaily(before) && followSwitch());
  afterEachResume(() => void syncIfDue());
  clock.onJump(() => void syncIfDue());
  followSwitch();
}
