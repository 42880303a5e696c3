import { router } from "expo-router";
import { Pressable, View } from "react-native";

import { CallStatus } from "@/components/call/call-status";
import { Button, IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useParty } from "@/hooks/use-contacts";
import { useHomeRegion } from "@/hooks/use-region";
import { changeSettings } from "@/hooks/use-settings";
import { useTone } from "@/hooks/use-theme";
import { callerInBrief } from "@/lib/calls/lines";
import { NOBODY } from "@/lib/contacts/party";
import type { LiveCall } from "@/modules/telecom/types";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure } from "@/runtime/toast";

/** Leads back to the call screen. `top` is the status bar's height. */
export function ReturnBar({ call, top }: { call: LiveCall; top: number }) {
  const { fill, onFill } = useTone(call.state === "held" ? "warning" : "success");
  const who = callerInBrief(call, useHomeRegion());
  return (
    <Pressable
      role="button"
      onPress={() => telecom.showCallScreen().catch(showFailure)}
      className="active:opacity-80"
      style={{ backgroundColor: fill, paddingTop: top }}
    >
      <View className="min-h-12 flex-row items-center gap-2 px-5">
        <Icon name="phone-in-talk" size={20} color={onFill} />
        <Text variant="name" numberOfLines={1} className="flex-1 text-on-success">
          Return to call · {who}
        </Text>
        <CallStatus call={call} className="text-on-success" />
        <Icon name="chevron-right" size={20} color={onFill} />
      </View>
    </Pressable>
  );
}

/** Another phone app took the call, so there is no record and no post-call screen. A note can still be kept. */
export function HandOffBar({ number, top }: { number: string; top: number }) {
  const party = useParty(number).data ?? NOBODY;
  const who = callerInBrief({ name: party.name, number }, useHomeRegion());
  const { tint } = useTone("primary");
  const dismiss = () => changeSettings({ handedOffNumber: null });
  function addNote() {
    void dismiss();
    const params = { number, ...(party.contactId && { contactId: party.contactId }) };
    router.navigate({ pathname: "/notes/new", params });
  }
  return (
    <View role="status" className="flex-row items-center pl-5 pr-1" style={{ backgroundColor: tint, paddingTop: top }}>
      <Text variant="detail" numberOfLines={2} className="flex-1 text-ink">
        You called {who}
      </Text>
      <Button label="Add note" look="plain" onPress={addNote} className="px-3" />
      <IconButton icon="close" label="Dismiss" tone="slate" onPress={dismiss} />
    </View>
  );
}
