import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { showFailure } from "@/runtime/toast";

/** Runs when the user leaves the screen by any kind of Back, but not when another screen covers it. */
export function useLeaving(leave: () => Promise<unknown>): void {
  const navigation = useNavigation();
  const onLeave = useEffectEvent(() => void leave().catch(showFailure));
  useEffect(() => navigation.addListener("beforeRemove", () => onLeave()), [navigation]);
}
