import { createStore } from "zustand/vanilla";

/** A route asked for from outside the router, as by a notification. It waits here until the navigator can open it. */
export const requestedScreen = createStore<{ path: string | null }>(() => ({ path: null }));

/** Says whether the screen in view would rather be replaced by `path` than covered by it. */
export const screenInView = createStore<{ givesWayTo?: (path: string) => boolean }>(() => ({}));

export function requestScreen(path: string): void {
  requestedScreen.setState({ path });
}
