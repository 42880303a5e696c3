import { AppState } from "react-native";

import { liveCalls } from "./live-calls";

/** Reports whatever takes the user from the screen without their leaving it: a call, the lock or another app. */
export function onInterruption(listener: () => unknown): () => void {
  const appState = AppState.addEventListener("change", (state) => state !== "active" && listener());
  const unsubscribe = liveCalls.subscribe((now, before) => {
    if (now.calls.length !== before.calls.length || (now.locked && !before.locked)) listener();
  });
  return () => {
    appState.remove();
    unsubscribe();
  };
}
