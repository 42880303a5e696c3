import { useState } from "react";
import { View } from "react-native";

import { Keypad } from "@/components/dialer/keypad";
import { Text } from "@/components/ui/text";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure } from "@/runtime/toast";

const SHOWN_DIGITS = 16;

/** The digits are often a PIN, so they live only as long as this keypad is open. */
export function TonePad({ callId }: { callId: string }) {
  const [sent, setSent] = useState("");
  function send(key: string) {
    telecom.sendTone(callId, key).catch(showFailure);
    setSent((before) => (before + key).slice(-SHOWN_DIGITS));
  }
  return (
    <View className="items-center">
      <Text allowFontScaling={false} className="h-11 text-[28px] font-light leading-[36px] tracking-[1px]">
        {sent}
      </Text>
      <Keypad keyClassName="bg-ink/10" onKey={send} />
    </View>
  );
}
