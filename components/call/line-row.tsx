import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useHomeRegion } from "@/hooks/use-region";
import { callerInBrief } from "@/lib/calls/lines";
import type { LiveCall, Participant } from "@/modules/telecom/types";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure } from "@/runtime/toast";

interface LineRowProps {
  line: LiveCall | Participant;
  canHangUp: boolean;
  children?: ReactNode;
}

/** Another call, or one person of a conference. */
export function LineRow({ line, canHangUp, children }: LineRowProps) {
  const who = callerInBrief(line, useHomeRegion());
  const hangUp = () =>
    ("state" in line ? telecom.hangUp(line.id) : telecom.dropParticipant(line.id)).catch(showFailure);
  return (
    <View className="min-h-14 flex-row items-center gap-3 self-stretch rounded-2xl bg-ink/[0.07] py-1 pl-3 pr-1">
      <Avatar name={line.name} size={36} />
      <View className="flex-1 pr-2">
        <Text variant="name" numberOfLines={1}>
          {who}
        </Text>
        {children}
      </View>
      {canHangUp && (
        <IconButton icon="call-end" tone="error" look="tinted" label={`Hang up on ${who}`} onPress={hangUp} />
      )}
    </View>
  );
}
