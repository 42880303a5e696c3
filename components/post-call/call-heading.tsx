import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { CallFacts } from "@/components/calls/call-facts";
import { LabelChips } from "@/components/labels/label-chips";
import { PartyHeading } from "@/components/notes/party-heading";
import { EmptyState } from "@/components/ui/states";
import type { ShownCall } from "@/lib/calls/records";
import type { Party } from "@/lib/contacts/party";
import { callEngine } from "@/runtime/calls";
import { showFailure } from "@/runtime/toast";

/** Who, how long, which SIM, and the call's labels to toggle. */
export function CallHeading({ call, children }: { call: ShownCall; children?: ReactNode }) {
  // Quick taps build on each other, and not on a row that is still being written.
  const [tapped, setTapped] = useState<string[] | null>(null);

  function label(ids: string[]) {
    setTapped(ids);
    callEngine.setLabels(call.id, ids).catch((error: unknown) => {
      setTapped(null);
      showFailure(error);
    });
  }

  return (
    <View className="-mb-2">
      <PartyHeading party={call}>
        <CallFacts call={call} />
        {children}
      </PartyHeading>
      <View className="-mx-4 mt-0.5">
        <LabelChips selected={tapped ?? call.labelIds} onChange={label} />
      </View>
    </View>
  );
}

/** As tall as `CallHeading`, so that no chip moves under the thumb when the call's facts arrive. */
export function EarlyHeading({ party }: { party: Party }) {
  return (
    <View className="pb-[42px]">
      <PartyHeading party={party} />
    </View>
  );
}

export function NoSuchCall() {
  return (
    <EmptyState
      icon="phone-disabled"
      tone="slate"
      title="This call is not here"
      message="It may have been erased. Your other calls are in Recents."
    />
  );
}
