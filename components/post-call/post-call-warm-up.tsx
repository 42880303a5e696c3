import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useDraft } from "@/hooks/use-draft";
import { useLabelsQuery } from "@/hooks/use-labels";
import { useLastNote } from "@/hooks/use-notes";
import { useOpenCallbacksTo } from "@/hooks/use-tasks";
import { useTemplates } from "@/hooks/use-templates";
import { findActionItems } from "@/lib/action-items/engine";
import { NOBODY } from "@/lib/contacts/party";
import type { CallSnapshot } from "@/modules/telecom/types";
import { liveCalls } from "@/runtime/live-calls";
import { clock } from "@/runtime/phone/clock";
import { postCallAhead } from "@/runtime/post-call-ahead";

/** The call screen draws first. */
const START_AFTER_MS = 800;
/** Until the post-call screen has taken over. */
const KEEP_FOR_MS = 3000;

interface Line {
  id: string;
  number: string | null;
}

const firstLine = ({ calls }: CallSnapshot) => calls.find(({ state }) => state !== "ringing");

function Prepare({ id, number }: Line) {
  const draft = useDraft({ id, callId: id, number }).data;
  const party = draft?.get().party ?? NOBODY;
  const reads = [useLastNote(party, id), useOpenCallbacksTo(party), useTemplates(), useLabelsQuery()];
  const ready = draft !== undefined && reads.every(({ isPending }) => !isPending);

  // Builds the extractor's word lists now, and not on the first keystroke.
  useEffect(() => void findActionItems("call back tomorrow at 3pm", { locale: "en", writtenAt: clock.now }), []);
  useEffect(() => {
    if (!ready || liveCalls.getState().calls.length === 0) return;
    postCallAhead.setState({ callId: id });
    router.prefetch(`/post-call/${id}`);
    return () => postCallAhead.setState({ callId: null });
  }, [id, ready]);
  return null;
}

/** Reads and draws the post-call screen while the user is still talking, so that it opens with nothing to wait for. */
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

  return line && <Prepare key={line.id} {...line} />;
}
