import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

/** While `guarded`, Back waits in `asking` until the user picks `leave` or `stay`. */
export function useLeaveGuard(guarded: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(guarded, ({ data }) => setHeld(data.action));
  return { asking: held !== null, leave: () => held && navigation.dispatch(held), stay: () => setHeld(null) };
}
