import { useState } from "react";
import { View } from "react-native";

import { cn } from "@/components/ui/cn";
import type { IconName } from "@/components/ui/icon";
import { OptionGroup, OptionLink } from "@/components/ui/options";
import { Sheet } from "@/components/ui/sheet";
import { useRoomy } from "@/hooks/use-roomy";
import type { AudioRoute, CallSnapshot, LiveCall } from "@/modules/telecom/types";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure } from "@/runtime/toast";

import { RoundButton } from "./round-button";

const ROUTES: Record<AudioRoute, { label: string; icon: IconName }> = {
  earpiece: { label: "Phone", icon: "phone-in-talk" },
  speaker: { label: "Speaker", icon: "volume-up" },
  bluetooth: { label: "Bluetooth", icon: "bluetooth-audio" },
  headset: { label: "Headset", icon: "headset" },
};

/** A speaker switch, which becomes a choice once there is a third place for the sound to go. */
function AudioButton({ snapshot: { route, routes }, size }: { snapshot: CallSnapshot; size: number }) {
  const [choosing, setChoosing] = useState(false);
  function choose(next: AudioRoute) {
    setChoosing(false);
    telecom.setRoute(next).catch(showFailure);
  }

  if (routes.length <= 2) {
    const other = routes.find((candidate) => candidate !== route) ?? route;
    return <RoundButton {...ROUTES.speaker} size={size} on={route === "speaker"} onPress={() => choose(other)} />;
  }
  return (
    <>
      <RoundButton {...ROUTES[route]} size={size} on={route !== "earpiece"} onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title="Sound" onClose={() => setChoosing(false)}>
          <OptionGroup>
            {routes.map((choice) => (
              <OptionLink
                key={choice}
                {...ROUTES[choice]}
                value={choice === route ? "In use" : undefined}
                onPress={() => choose(choice)}
              />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </>
  );
}

interface CallControlsProps {
  call: LiveCall;
  snapshot: CallSnapshot;
  onOpen: (panel: "keypad" | "note") => void;
}

export function CallControls({ call, snapshot, onOpen }: CallControlsProps) {
  const roomy = useRoomy();
  const size = roomy ? 68 : 52;
  const { id, state } = call;
  const held = state === "held";
  return (
    <View className={cn(roomy ? "gap-5" : "gap-2")}>
      <View className="flex-row gap-1">
        <RoundButton
          label="Mute"
          icon="mic-off"
          size={size}
          on={snapshot.muted}
          onPress={() => telecom.setMuted(!snapshot.muted).catch(showFailure)}
        />
        <RoundButton label="Keypad" icon="dialpad" size={size} disabled={held} onPress={() => onOpen("keypad")} />
        <AudioButton snapshot={snapshot} size={size} />
      </View>
      <View className="flex-row gap-1">
        {call.canMerge ? (
          <RoundButton
            label="Merge"
            icon="call-merge"
            size={size}
            onPress={() => telecom.merge(id).catch(showFailure)}
          />
        ) : (
          <RoundButton
            label="Add call"
            icon="add-call"
            size={size}
            disabled={!snapshot.canAddCall}
            onPress={() => telecom.openApp("/").catch(showFailure)}
          />
        )}
        {call.canSwap ? (
          <RoundButton label="Swap" icon="swap-calls" size={size} onPress={() => telecom.swap(id).catch(showFailure)} />
        ) : (
          <RoundButton
            label="Hold"
            icon="pause"
            size={size}
            on={held}
            disabled={!held && !call.canHold}
            onPress={() => telecom.setHeld(id, !held).catch(showFailure)}
          />
        )}
        <RoundButton
          label="Note"
          icon="edit-note"
          size={size}
          disabled={call.isEmergency}
          onPress={() => onOpen("note")}
        />
      </View>
    </View>
  );
}
