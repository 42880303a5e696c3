import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useLiveCalls } from "@/hooks/use-live-calls";
import { byUrgency } from "@/lib/calls/lines";

import { AnswerButtons, EndCallButton } from "./essential-controls";

/** What is left if the call screen fails to draw: enough to take the call or end it. */
export function BareCall() {
  const [call] = byUrgency(useLiveCalls().calls);
  if (!call) return null;
  return (
    <View className="flex-1 items-center justify-between py-20">
      <Text variant="display" className="px-6 text-center">
        {call.name ?? call.number ?? "Unknown"}
      </Text>
      {call.state === "ringing" ? <AnswerButtons call={call} /> : <EndCallButton call={call} />}
    </View>
  );
}
