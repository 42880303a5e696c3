import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useCall } from "@/hooks/use-calls";
import { useDraft } from "@/hooks/use-draft";
import { useLabels } from "@/hooks/use-labels";
import { useLastNote } from "@/hooks/use-notes";
import { useOpenCallbacksTo } from "@/hooks/use-tasks";
import { useTemplates } from "@/hooks/use-templates";
import { findActionItems } from "@/lib/action-items/engine";
import { NOBODY } from "@/lib/contacts/party";
import type { CallSnapshot } from "@/modules/telecom/types";
import { liveCalls } from "@/runtime/live-calls";
import { clock } from "@/runtime/phone/clock";

/** The call screen draws first. */
const START_AFTER_MS = 800;
/** Until the post-call screen has taken over. */
const KEEP_FOR_MS = 3000;

interface Line {
  id: string;
  number: string | null;
}

const firstLine = ({ calls }: CallSnapshot) => calls.find(({ state }) => state !== "ringing");

function Reads({ id, number }: Line) {
  useCall(id);
  const party = useDraft({ id, callId: id, number }).data?.get().party ?? NOBODY;
  useLastNote(party, id);
  useOpenCallbacksTo(party);
  useTemplates();
  useLabels();
  // Builds the extractor's word lists now, and not on the first keystroke.
  useEffect(() => void findActionItems("call back tomorrow at 3pm", { locale: "en", writtenAt: clock.now }), []);
  return null;
}

/** Reads what the post-call screen needs while the user is still talking, so that it opens with nothing to wait for. */
export function PostCallWarmUp() {
  const id = useStore(liveCalls, (snapshot) => firstLine(snapshot)?.id);
  const [line, setLine] = useState<Line>();

  useEffect(() => {
    function renew() {
      const call = firstLine(liveCalls.getState());
      setLine(call && { id: call.id, number: call.number ?? call.participants[0]?.number ?? null });
    }
    const timer = setTimeout(renew, id ? START_AFTER_MS : KEEP_FOR_MS);
    return () => clearTimeout(timer);
  }, [id]);

  return line && <Reads key={line.id} {...line} />;
}
