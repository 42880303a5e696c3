import { Pressable } from "react-native";

import { useSettled } from "@/hooks/use-settled";

/**
 * This screen appears under a thumb that may still be on its way to End call: a double tap, or the other side hanging
 * up first. For a moment it ignores taps where that button was, since one would press Save.
 */
export function StrayTapShield() {
  if (useSettled("post-call")) return null;
  return <Pressable aria-hidden tabIndex={-1} className="absolute inset-x-0 bottom-0 h-44" />;
}
