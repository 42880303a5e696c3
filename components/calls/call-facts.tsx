import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/palette";
import type { CallRecord } from "@/drizzle/schema";
import { simName } from "@/lib/calls/sims";
import { stopwatch } from "@/lib/time/durations";

export const DIRECTIONS: Record<CallRecord["direction"], { word: string; icon: IconName; tone: Tone }> = {
  in: { word: "Incoming", icon: "call-received", tone: "success" },
  out: { word: "Outgoing", icon: "call-made", tone: "primary" },
  missed: { word: "Missed", icon: "call-missed", tone: "error" },
  rejected: { word: "Declined", icon: "block", tone: "warning" },
};

type Facts = Pick<CallRecord, "direction" | "durationSec" | "connected" | "simSlot" | "isConference">;

export function lengthOf({ connected, durationSec, direction }: Facts): string | null {
  if (connected) return stopwatch(durationSec);
  return direction === "out" ? "No answer" : null;
}

/** "Outgoing · 4:32 · SIM 2", after the direction's icon. */
export function CallFacts({ call, withoutLength }: { call: Facts; withoutLength?: boolean }) {
  const { word, icon, tone } = DIRECTIONS[call.direction];
  const facts = [
    call.isConference ? "Conference" : word,
    !withoutLength && lengthOf(call),
    call.simSlot !== null && simName(call.simSlot),
  ];
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} tone={tone} size={15} />
      <Text variant="detail" numberOfLines={1} className="shrink">
        {facts.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
