import { useLayoutEffect } from "react";
import { createStore } from "zustand/vanilla";

import { DOUBLE_TAP_MS } from "./use-settled";

/** A slow phone can take this long to show what a tap did, with the second tap waiting behind it. */
const CAUSED_WITHIN_MS = 1000;

interface Spot {
  pageX: number;
  pageY: number;
}

/** Where taps are ignored just now. Both React roots share it, since a tap in one can uncover the other. */
export const shieldedSpot = createStore<{ spot: Spot | null }>(() => ({ spot: null }));

let lastTap: (Spot & { at: number }) | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

export function thumbLanded(): void {
  lastTap = null;
}

export function thumbLifted({ nativeEvent: { pageX, pageY } }: { nativeEvent: Spot }): void {
  lastTap = { pageX, pageY, at: performance.now() };
}

/** For when something new may come under the thumb: the second half of a double tap must not press it. */
export function shieldLastTap(): void {
  if (!lastTap || performance.now() - lastTap.at > CAUSED_WITHIN_MS) return;
  shieldedSpot.setState({ spot: lastTap });
  clearTimeout(timer);
  timer = setTimeout(() => shieldedSpot.setState({ spot: null }), DOUBLE_TAP_MS);
}

/** Shields the last tap as `scene` comes into view, changes and goes. `false` is out of view. */
export function useTapShield(scene: string | boolean = true): void {
  useLayoutEffect(() => {
    if (!scene) return;
    shieldLastTap();
    return shieldLastTap;
  }, [scene]);
}
