import { router } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { requestedScreen, screenInView } from "@/runtime/navigation";

export function useRequestedScreen(): void {
  const path = useStore(requestedScreen, (state) => state.path);
  useEffect(() => {
    if (!path) return;
    requestedScreen.setState({ path: null });
    if (screenInView.getState().givesWayTo?.(path)) router.replace(path);
    else router.navigate(path);
  }, [path]);
}
