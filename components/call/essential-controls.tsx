import { View } from "react-native";

import { useSettled } from "@/hooks/use-settled";
import type { LiveCall } from "@/modules/telecom/types";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure } from "@/runtime/toast";

import { RoundButton } from "./round-button";

export function AnswerButtons({ call }: { call: LiveCall }) {
  const decline = () => telecom.decline(call.id, null).catch(showFailure);
  const answer = () => telecom.answer(call.id).catch(showFailure);
  return (
    <View className="w-full flex-row justify-between px-8">
      <RoundButton label="Decline" icon="call-end" tone="error" onPress={decline} />
      <RoundButton label="Answer" icon="call" tone="success" onPress={answer} />
    </View>
  );
}

/**
 * It appears where the Dialer's Call button was, and stays put when the next line takes over. So it waits a moment in
 * both cases, or the second half of a double tap would hang up.
 */
export function EndCallButton({ call, size }: { call: LiveCall; size?: number }) {
  const settled = useSettled(call.id, call.direction === "in");
  return (
    <RoundButton
      label="End call"
      icon="call-end"
      tone="error"
      size={size}
      disabled={!settled}
      onPress={() => telecom.hangUp(call.id).catch(showFailure)}
    />
  );
}
