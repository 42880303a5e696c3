import { useEffect } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import { telecom } from "@/runtime/phone/telecom";

const cutOff = createStore<{ callId: string | null }>(() => ({ callId: null }));

/** For the live note, which closes in mid-word when the other side hangs up. */
export function useReportCutOff(callId: string): void {
  useEffect(
    () => () => {
      if (telecom.getSnapshot().calls.length === 0) cutOff.setState({ callId });
    },
    [callId],
  );
}

/** True on the first screen to show that note afterwards, so that the typing carries on there. */
export function useWasCutOff(noteId: string): boolean {
  const wasCutOff = useStore(cutOff, ({ callId }) => callId === noteId);
  useEffect(() => (wasCutOff ? () => cutOff.setState({ callId: null }) : undefined), [wasCutOff]);
  return wasCutOff;
}
