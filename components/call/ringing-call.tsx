import { useState } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { cn } from "@/components/ui/cn";
import { Text } from "@/components/ui/text";
import { useRoomy } from "@/hooks/use-roomy";
import { useTapShield } from "@/hooks/use-tap-shield";
import { fateOnAnswer } from "@/lib/calls/lines";
import type { LiveCall } from "@/modules/telecom/types";

import { CallerHeading } from "./caller-heading";
import { CallerHistory } from "./caller-history";
import { AnswerButtons } from "./essential-controls";
import { LineRow } from "./line-row";
import { ReplySheet } from "./reply-sheet";
import { SimTag } from "./sim-tag";

const FATES = { held: "Goes on hold if you answer", ended: "Ends if you answer", unchanged: "On hold" };

export function RingingCall({ call, others }: { call: LiveCall; others: LiveCall[] }) {
  const roomy = useRoomy();
  const [replying, setReplying] = useState(false);
  useTapShield();
  const waiting = others.length > 0;
  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName={cn("items-center gap-3 px-5 pb-3", roomy ? "pt-14" : "pt-5")}>
        <View className="mb-2 min-h-6 flex-row items-center gap-2">
          <Text variant="label" className="text-muted">
            {waiting ? "Call waiting" : "Incoming call"}
          </Text>
          <SimTag slot={call.simSlot} />
        </View>
        <CallerHeading caller={call} avatarSize={roomy ? 110 : waiting ? undefined : 84} />
        {others.map((line) => {
          const fate = fateOnAnswer(line, others);
          return (
            <LineRow key={line.id} line={line} canHangUp={line.state !== "ending"}>
              <Text variant="detail" className={cn(fate === "ended" && "text-warning-ink")}>
                {FATES[fate]}
              </Text>
            </LineRow>
          );
        })}
        <CallerHistory call={call} />
      </ScrollView>
      <View className={cn("items-center pt-2", roomy ? "gap-9 pb-14" : "gap-4 pb-5")}>
        {call.canDeclineWithMessage && (
          <Button
            label="Reply with a message"
            icon="sms"
            look="tinted"
            tone="slate"
            className="rounded-full px-5"
            onPress={() => setReplying(true)}
          />
        )}
        <AnswerButtons call={call} />
      </View>
      {replying && <ReplySheet callId={call.id} onClose={() => setReplying(false)} />}
    </>
  );
}
