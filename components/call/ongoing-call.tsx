import { useState } from "react";
import { ScrollView, View } from "react-native";

import { LiveNoteSheet } from "@/components/notes/live-note-sheet";
import { IconButton } from "@/components/ui/button";
import { cn } from "@/components/ui/cn";
import { ErrorGuard } from "@/components/ui/error-guard";
import { useRoomy } from "@/hooks/use-roomy";
import { useTapShield } from "@/hooks/use-tap-shield";
import { isConference } from "@/lib/calls/lines";
import type { CallSnapshot, LiveCall } from "@/modules/telecom/types";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure } from "@/runtime/toast";

import { CallControls } from "./call-controls";
import { PostDialPrompt, SimPrompt } from "./call-prompts";
import { CallStatus } from "./call-status";
import { CallerHeading } from "./caller-heading";
import { CallerHistory } from "./caller-history";
import { EndCallButton } from "./essential-controls";
import { LineRow } from "./line-row";
import { RoundButton } from "./round-button";
import { SimTag } from "./sim-tag";
import { TonePad } from "./tone-pad";

interface OngoingCallProps {
  call: LiveCall;
  others: LiveCall[];
  snapshot: CallSnapshot;
}

function People({ call, others }: Omit<OngoingCallProps, "snapshot">) {
  return (
    <>
      {others.map((line) => (
        <LineRow key={line.id} line={line} canHangUp={line.state !== "ending"}>
          <CallStatus call={line} className="text-[13px] leading-[18px]" />
        </LineRow>
      ))}
      {call.participants.map((person) => (
        <LineRow key={person.id} line={person} canHangUp />
      ))}
    </>
  );
}

export function OngoingCall({ call, others, snapshot }: OngoingCallProps) {
  const roomy = useRoomy();
  // A panel belongs to the call that it was opened for, so that a note or a PIN never reaches the next line.
  const [opened, setOpened] = useState<{ panel: "keypad" | "note"; callId: string } | null>(null);
  const panel = opened?.callId === call.id ? opened.panel : null;
  const close = () => setOpened(null);
  useTapShield(`${call.id} ${panel} ${others.length} ${call.participants.length}`);

  const crowded = others.length > 0 || isConference(call) || call.postDialWait !== null;
  const avatarSize = panel === "keypad" || crowded ? undefined : roomy ? 96 : 64;
  const buttonSize = roomy ? 72 : 60;
  const noteNumber = call.participants.find(({ id }) => id === call.id)?.number ?? call.number;

  return (
    <>
      <View className="flex-row items-center justify-between pl-1 pr-4">
        <IconButton
          icon="expand-more"
          tone="slate"
          label="Minimise"
          onPress={() => telecom.closeCallScreen().catch(showFailure)}
        />
        <SimTag slot={call.simSlot} />
      </View>
      <ScrollView tabIndex={0} contentContainerClassName={cn("items-center gap-2 px-5 pb-3", roomy && "gap-3 pt-2")}>
        <CallerHeading caller={call} avatarSize={avatarSize} />
        <CallStatus call={call} />
        {call.postDialWait !== null && <PostDialPrompt callId={call.id} digits={call.postDialWait} />}
        {panel !== "keypad" && (
          <>
            <People call={call} others={others} />
            <CallerHistory call={call} />
          </>
        )}
      </ScrollView>

      <View className={cn("items-center pt-2", roomy ? "gap-6 pb-12" : "gap-2 pb-3")}>
        {call.state === "choosing-sim" ? (
          <SimPrompt callId={call.id} />
        ) : panel === "keypad" ? (
          <TonePad callId={call.id} />
        ) : (
          <CallControls
            call={call}
            snapshot={snapshot}
            onOpen={(next) => setOpened({ panel: next, callId: call.id })}
          />
        )}
        <View className="flex-row gap-1">
          <View className="w-24" />
          <EndCallButton call={call} size={buttonSize} />
          <View className="w-24">
            {panel === "keypad" && <RoundButton label="Hide keypad" icon="dialpad" size={buttonSize} onPress={close} />}
          </View>
        </View>
      </View>

      {panel === "note" && (
        <ErrorGuard fallback={null}>
          <LiveNoteSheet callId={call.id} number={noteNumber} onClose={close} />
        </ErrorGuard>
      )}
    </>
  );
}
