import { tapVibration } from "./phone/haptics";
import { settings } from "./settings";

/** One key's vibration, at the strength set in Settings. */
export function vibrateKey(): void {
  const level = settings.get().hapticLevel;
  if (level !== 0) void tapVibration(level);
}
