import { usePathname } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ErrorGuard } from "@/components/ui/error-guard";
import { Sheet } from "@/components/ui/sheet";
import { useSetting } from "@/hooks/use-settings";
import { TopOffset } from "@/hooks/use-top-offset";
import { byUrgency } from "@/lib/calls/lines";
import { postCallOpened } from "@/runtime/call-watch";
import { callPlacer } from "@/runtime/calls";
import { liveCalls } from "@/runtime/live-calls";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure, toasts } from "@/runtime/toast";

import { HandOffBar, ReturnBar } from "./call-bars";
import { SimChoices } from "./sim-choices";

/** Clears the notifications that the screen in view has made needless, and keeps toasts off the keypad. */
function RouteWatch() {
  const path = usePathname();
  useEffect(() => {
    toasts.setState({ overKeypad: path === "/" });
    const [, screen, callId] = path.split("/");
    if (screen === "post-call" && callId) postCallOpened(callId);
    if (screen !== "recents") return;
    // Again on leaving, for the calls missed while it was open.
    const clearMissed = () => void telecom.clearMissedCalls().catch(showFailure);
    clearMissed();
    return clearMissed;
  }, [path]);
  return null;
}

function SimSheet() {
  const question = useStore(callPlacer.store, (state) => state.simQuestion);
  if (!question) return null;
  return (
    <Sheet title="Call with" onClose={() => question.answer(null)}>
      <SimChoices sims={question.sims} onPick={({ slot }) => question.answer(slot)} />
    </Sheet>
  );
}

/** What calling adds around every screen of the app. */
export function CallChrome({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const call = useStore(liveCalls, (snapshot) => (snapshot.callScreenShowing ? null : byUrgency(snapshot.calls)[0]));
  const handedOff = useSetting("handedOffNumber");
  const [barHeight, setBarHeight] = useState(0);
  return (
    <>
      <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
        <ErrorGuard fallback={null}>
          {call ? (
            <ReturnBar call={call} top={insets.top} />
          ) : (
            handedOff && <HandOffBar number={handedOff} top={insets.top} />
          )}
        </ErrorGuard>
      </View>
      <SafeAreaInsetsContext value={call || handedOff ? { ...insets, top: 0 } : insets}>
        <TopOffset value={barHeight}>{children}</TopOffset>
      </SafeAreaInsetsContext>
      <SimSheet />
      <RouteWatch />
    </>
  );
}
