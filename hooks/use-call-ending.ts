import { useEffect, useState } from "react";

import { callEngine } from "@/runtime/calls";
import { liveCalls } from "@/runtime/live-calls";
import type { CallSnapshot } from "@/modules/telecom/types";

/** Time for the navigator to open the screen that has just been asked for. */
const NAVIGATION_MS = 150;

const isIdle = ({ calls, callScreenShowing }: CallSnapshot) => calls.length === 0 && !callScreenShowing;

/** True between the end of a call and the opening of its own post-call screen, if it has one. */
export function useCallEnding(): boolean {
  const [ending, setEnding] = useState(false);
  useEffect(
    () =>
      liveCalls.subscribe((snapshot, before) => {
        if (!isIdle(snapshot) || isIdle(before)) return;
        setEnding(true);
        const resume = () => void setTimeout(() => setEnding(false), NAVIGATION_MS);
        callEngine.drainJournal().then(resume, resume);
      }),
    [],
  );
  return ending;
}
