import { useEffect } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { RootProviders } from "@/components/root-providers";
import { Text } from "@/components/ui/text";
import { byUrgency } from "@/lib/calls/lines";
import { liveCalls } from "@/runtime/live-calls";
import { telecom } from "@/runtime/phone/telecom";

import { EssentialControls } from "./essential-controls";

/** The second React root. It has no router, so the lock screen exposes nothing but the call. */
export function CallRoot() {
  const [call] = byUrgency(useStore(liveCalls, (state) => state.calls));
  useEffect(() => void telecom.callScreenDrawn(), []);
  return (
    <SafeAreaProvider>
      <RootProviders scheme="dark">
        {call && (
          <View className="flex-1 items-center justify-between py-20">
            <Text variant="display">{call.name ?? call.number ?? "Unknown"}</Text>
            <EssentialControls call={call} />
          </View>
        )}
      </RootProviders>
    </SafeAreaProvider>
  );
}
