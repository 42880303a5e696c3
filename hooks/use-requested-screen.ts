import { router } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";

import { requestedScreen } from "@/runtime/navigation";

export function useRequestedScreen(): void {
  const path = useStore(requestedScreen, (state) => state.path);
  useEffect(() => {
    if (!path) return;
    requestedScreen.setState({ path: null });
    router.navigate(path);
  }, [path]);
}
