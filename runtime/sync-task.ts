import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { syncIfDue } from "./daily-sync";
import { finishErase } from "./erase";
import { SYNC_TASK } from "./phone/background";
import { settings } from "./settings";

// Android can start the app for this task alone, so it is defined as the bundle loads.
defineTask(SYNC_TASK, async () => {
  await settings.loaded;
  await finishErase();
  await syncIfDue();
  return BackgroundTaskResult.Success;
});
