import { View } from "react-native";

import type { LiveCall } from "@/modules/telecom/types";
import { telecom } from "@/runtime/phone/telecom";

import { RoundButton } from "./round-button";

export function EssentialControls({ call }: { call: LiveCall }) {
  if (call.state !== "ringing") {
    return <RoundButton label="End call" icon="call-end" tone="error" onPress={() => telecom.hangUp(call.id)} />;
  }
  return (
    <View className="w-full flex-row justify-between px-8">
      <RoundButton label="Decline" icon="call-end" tone="error" onPress={() => telecom.decline(call.id, null)} />
      <RoundButton label="Answer" icon="call" tone="success" onPress={() => telecom.answer(call.id)} />
    </View>
  );
}
