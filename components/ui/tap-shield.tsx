import type { ReactNode } from "react";
import { Platform, Pressable, View } from "react-native";
import { useStore } from "zustand";

import { shieldedSpot, thumbLanded, thumbLifted } from "@/hooks/use-tap-shield";

const THUMB = 56;

/** Android sends touches, and a mouse does not. */
const WATCH =
  Platform.OS === "web"
    ? { onPointerDown: thumbLanded, onPointerUp: thumbLifted }
    : { onTouchStart: thumbLanded, onTouchEnd: thumbLifted };

function Patch() {
  const spot = useStore(shieldedSpot, (state) => state.spot);
  if (!spot) return null;
  const place = { left: spot.pageX - THUMB / 2, top: spot.pageY - THUMB / 2, width: THUMB, height: THUMB };
  return <Pressable aria-hidden tabIndex={-1} className="absolute web:fixed" style={place} />;
}

/** Fills a window and follows the thumb in it. It covers only the shielded spot, so every other control stays live. */
export function TapShield({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" {...WATCH}>
      {children}
      <Patch />
    </View>
  );
}
