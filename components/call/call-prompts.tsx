import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { SimChoices } from "@/components/calls/sim-choices";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure } from "@/runtime/toast";

/** For a call started with no SIM, as from a car. It lists every calling account, with or without a slot. */
export function SimPrompt({ callId }: { callId: string }) {
  const accounts = useQuery({ queryKey: ["calling-accounts", callId], queryFn: () => telecom.getSims() });
  return (
    <View className="self-stretch px-5 pb-4">
      <Loaded query={accounts}>
        {(sims) => (
          <SimChoices sims={sims} onPick={({ accountId }) => telecom.chooseSim(callId, accountId).catch(showFailure)} />
        )}
      </Loaded>
    </View>
  );
}

/** The digits after a wait in the dialled number. */
export function PostDialPrompt({ callId, digits }: { callId: string; digits: string }) {
  const reply = (proceed: boolean) => () => telecom.continuePostDial(callId, proceed).catch(showFailure);
  return (
    <View role="alert" className="gap-2 self-stretch rounded-2xl bg-ink/[0.07] p-3">
      <Text variant="name" numberOfLines={2} className="text-center">
        Send {digits}?
      </Text>
      <View className="flex-row gap-3">
        <Button label="Skip" look="tinted" tone="slate" onPress={reply(false)} className="flex-1" />
        <Button label="Send" onPress={reply(true)} className="flex-1" />
      </View>
    </View>
  );
}
