import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Settings } from "@/lib/settings/types";
import { settings } from "@/runtime/settings";
import { showFailure } from "@/runtime/toast";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(settings.store, (state) => state[key]);
}

export function changeSettings(change: Partial<Settings>): Promise<void> {
  return settings.update(change).catch(showFailure);
}

export function useSettingsLoaded(): boolean {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => void settings.loaded.then(() => setLoaded(true)), []);
  return loaded;
}
