import { useEffect, useState } from "react";

import type { OpenDraft } from "@/lib/notes/drafts";
import { isEmptyNote } from "@/lib/notes/types";
import { NEEDS_CONSENT } from "@/lib/summary/engine";
import { summaryEngine } from "@/runtime/summary";
import { showToast, toasts } from "@/runtime/toast";

import { useAction } from "./use-action";
import { useSummaryConsent } from "./use-summary";

function withdrawOffer() {
  if (toasts.getState().shown?.message === NEEDS_CONSENT) showToast(null);
}

/** The Summarise button. Without consent it offers to ask for it on the spot, and then carries on with this note. */
export function useSummarise(draft: OpenDraft, callId: string) {
  const consented = useSummaryConsent();
  const [asking, setAsking] = useState(false);
  const request = useAction(() => summaryEngine.summarise(callId, draft.flush()));
  useEffect(() => withdrawOffer, []);

  function summarise() {
    if (consented || isEmptyNote(draft.get())) void request.run();
    else showToast({ message: NEEDS_CONSENT, action: { label: "Turn on", run: () => setAsking(true) } });
  }

  return { summarise, consentSheet: asking && { onAgreed: request.run, onClose: () => setAsking(false) } };
}
