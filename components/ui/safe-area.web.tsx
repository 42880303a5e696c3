import type { ReactNode } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The simulated phone's bars lie outside its screen, so there is nothing to measure. */
export function SafeAreaRoot({ children }: { children: ReactNode }) {
  return <SafeAreaInsetsContext value={NO_INSETS}>{children}</SafeAreaInsetsContext>;
}
