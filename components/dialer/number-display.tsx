import { TextInput } from "react-native";
import { useStore } from "zustand";

import { useNeutrals } from "@/hooks/use-theme";
import { afterEdit, formatEntry } from "@/lib/dialer/entry";
import { changeEntry, keypadEntry } from "@/runtime/keypad-entry";
import { homeRegion } from "@/runtime/locale";

/** The type shrinks to keep the whole number within a narrow phone's width. */
const fontSizeFor = (length: number) => (length === 0 ? 20 : Math.max(13, Math.min(36, Math.floor(520 / length))));

/** The only thing that a key redraws. It is a text box for the sake of a hardware keyboard and the system's Paste. */
export function NumberDisplay({ onCall }: { onCall: () => void }) {
  const digits = useStore(keypadEntry, (entry) => entry.digits);
  const shown = formatEntry(digits, homeRegion());
  const { muted } = useNeutrals();
  return (
    <TextInput
      aria-label="Phone number"
      placeholder="Enter a number"
      placeholderTextColor={muted}
      value={shown}
      onChangeText={(edited) => changeEntry((before) => afterEdit(before, shown, edited))}
      onSubmitEditing={onCall}
      showSoftInputOnFocus={false}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      allowFontScaling={false}
      className="h-[52px] px-3 py-0 text-center font-sans font-light text-ink web:outline-none"
      style={{ fontSize: fontSizeFor(shown.length) }}
    />
  );
}
