import { AppState } from "react-native";

import { liveCalls } from "../live-calls";

/** True for the call screen too, since both roots share one app state. */
export const isInForeground = () => AppState.currentState === "active";

const isAppInView = () => isInForeground() && !liveCalls.getState().callScreenShowing;

/** Not for the call screen: a ringing call must not wait behind a contact refresh or a sync. */
export function onForeground(listener: () => unknown): () => void {
  let wasInView = isAppInView();
  function check() {
    const arrived = isAppInView() && !wasInView;
    wasInView = isAppInView();
    if (arrived) listener();
  }
  const subscription = AppState.addEventListener("change", check);
  const unsubscribe = liveCalls.subscribe(check);
  return () => {
    subscription.remove();
    unsubscribe();
  };
}
