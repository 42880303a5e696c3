import { usePathname } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";

import { Sheet } from "@/components/ui/sheet";
import { postCallOpened } from "@/runtime/call-watch";
import { callPlacer } from "@/runtime/calls";
import { telecom } from "@/runtime/phone/telecom";
import { showFailure } from "@/runtime/toast";

import { SimChoices } from "./sim-choices";

/** Clears the notifications that the screen in view has made needless. */
function RouteWatch() {
  const path = usePathname();
  useEffect(() => {
    const [, screen, callId] = path.split("/");
    if (screen === "post-call" && callId) postCallOpened(callId);
    if (screen === "recents") telecom.clearMissedCalls().catch(showFailure);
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
  return (
    <>
      {children}
      <SimSheet />
      <RouteWatch />
    </>
  );
}
