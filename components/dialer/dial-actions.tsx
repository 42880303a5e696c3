import { Pressable, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { vibrateKey } from "@/runtime/haptics";
import { changeEntry, clearEntry, pasteEntry } from "@/runtime/keypad-entry";
import { showFailure } from "@/runtime/toast";

import { useKeySize } from "./keypad";

function backspace() {
  changeEntry((digits) => digits.slice(0, -1));
  vibrateKey();
}

/** The row under the keypad: Paste, Call and Backspace. */
export function DialActions({ onCall }: { onCall: () => void }) {
  const size = Math.min(72, useKeySize() + 4);
  return (
    <View className="flex-row justify-center pt-1" style={{ paddingBottom: size - 48 }}>
      <IconButton
        icon="content-paste"
        label="Paste"
        tone="slate"
        className="w-[100px]"
        onPress={() => pasteEntry().catch(showFailure)}
      />
      <IconButton
        icon="call"
        label="Call"
        look="solid"
        tone="success"
        size={size}
        className="w-[100px]"
        onPress={onCall}
      />
      <Pressable
        role="button"
        aria-label="Backspace"
        accessibilityHint="Hold to clear the number"
        onPress={backspace}
        onLongPress={clearEntry}
        className="w-[100px] select-none items-center justify-center active:opacity-50"
      >
        <Icon name="backspace" tone="slate" size={24} />
      </Pressable>
    </View>
  );
}
