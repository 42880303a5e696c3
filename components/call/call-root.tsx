import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useLayoutEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RootProviders } from "@/components/root-providers";
import { ErrorGuard } from "@/components/ui/error-guard";
import { SafeAreaRoot } from "@/components/ui/safe-area";
import { CALL_NAVY, PALETTE } from "@/constants/palette";
import { useLiveCalls } from "@/hooks/use-live-calls";
import { byUrgency } from "@/lib/calls/lines";
import { telecom } from "@/runtime/phone/telecom";
import { showToast } from "@/runtime/toast";

import { BareCall } from "./bare-call";
import { CallEnded } from "./call-ended";
import { OngoingCall } from "./ongoing-call";
import { RingingCall } from "./ringing-call";

const BACKDROP = [CALL_NAVY, PALETTE.dark.neutrals.page] as const;

function CallStage() {
  const snapshot = useLiveCalls();
  const [call, ...others] = byUrgency(snapshot.calls);
  if (!call) return snapshot.ended && <CallEnded call={snapshot.ended} />;
  if (call.state === "ringing") return <RingingCall key={call.id} call={call} others={others} />;
  return <OngoingCall call={call} others={others} snapshot={snapshot} />;
}

function CallScreen() {
  const { top, bottom } = useSafeAreaInsets();
  // Both roots share the toast. The app's last one would cover Answer, and could name a task over the lock screen.
  useLayoutEffect(() => showToast(null), []);
  useEffect(() => void telecom.callScreenDrawn(), []);
  return (
    <LinearGradient colors={BACKDROP} locations={[0, 0.7]} style={{ flex: 1, paddingTop: top, paddingBottom: bottom }}>
      <View role="region" aria-label="Call screen" className="flex-1">
        <ErrorGuard fallback={<BareCall />}>
          <CallStage />
        </ErrorGuard>
      </View>
    </LinearGradient>
  );
}

/** The second React root. It has no router, so the lock screen exposes nothing but the call. */
export function CallRoot() {
  return (
    <SafeAreaRoot>
      <RootProviders scheme="dark" isCallRoot>
        <CallScreen />
      </RootProviders>
    </SafeAreaRoot>
  );
}
