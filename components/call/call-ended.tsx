import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { stopwatch } from "@/lib/time/durations";
import type { EndedCall } from "@/modules/telecom/types";
import { telecom } from "@/runtime/phone/telecom";

import { CallerHeading } from "./caller-heading";

/** The post-call screen may not show over the lock screen, so this offers to unlock and go there. */
export function CallEnded({ call }: { call: EndedCall }) {
  const addNote = useAction(() => telecom.openApp(`/post-call/${call.id}`));
  const close = useAction(() => telecom.closeCallScreen());
  return (
    <View className="flex-1 px-5">
      <View className="flex-1 items-center justify-center gap-3">
        <CallerHeading caller={call} avatarSize={96} />
        <Text variant="label" className="text-muted">
          {call.connected ? `Call ended · ${stopwatch(call.durationSec)}` : "Call ended"}
        </Text>
      </View>
      {/* Clear of where End call was, so that a double tap presses neither. */}
      <View className="gap-2 pb-40">
        <Button label="Add note" icon="edit-note" onPress={addNote.run} />
        <Button label="Not now" look="plain" tone="slate" onPress={close.run} />
      </View>
    </View>
  );
}
