import { createContext, useContext, useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import { PALETTE, type Scheme, type Tone } from "@/constants/palette";

const TINT_ALPHA: Record<Scheme, string> = { light: "1A", dark: "22" };

export const ActiveScheme = createContext<Scheme>("light");

function watchAppearance(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** The browser's `useColorScheme` subscribes afresh on each render, and so misses a change that its parent hears first. */
export const useSystemScheme = (): Scheme =>
  useSyncExternalStore(watchAppearance, () => (Appearance.getColorScheme() === "dark" ? "dark" : "light"));

export const useScheme = () => useContext(ActiveScheme);
export const useNeutrals = () => PALETTE[useScheme()].neutrals;

/** A tone's colours, with the faint tint that its icon or initial sits on. */
export function useTone(tone: Tone) {
  const scheme = useScheme();
  const swatch = PALETTE[scheme].tones[tone];
  return { ...swatch, tint: swatch.fill + TINT_ALPHA[scheme] };
}
