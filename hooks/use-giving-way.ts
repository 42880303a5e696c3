import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { isEmptyNote } from "@/lib/notes/types";
import { screenInView } from "@/runtime/navigation";
import { drafts } from "@/runtime/notes";

function isUntouched(callId: string): boolean {
  const note = drafts.peek(callId)?.get();
  return !note || (isEmptyNote(note) && !note.emoji && note.followed.length === 0 && !note.movedTaskId);
}

/** A post-call screen with nothing on it gives way to the next call's, so they never pile up. Its call stays in the queue. */
export function useGivingWay(callId: string): void {
  const inView = useIsFocused();
  useEffect(() => {
    if (!inView) return;
    const givesWayTo = (path: string) =>
      path.startsWith("/post-call/") && !path.endsWith(callId) && isUntouched(callId);
    screenInView.setState({ givesWayTo });
    return () => screenInView.setState({ givesWayTo: undefined });
  }, [callId, inView]);
}
