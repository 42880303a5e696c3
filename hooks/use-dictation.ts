import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { createTranscriber } from "@/lib/dictation/transcriber";
import type { DictationBar } from "@/lib/dictation/types";
import type { OpenDraft } from "@/lib/notes/drafts";
import { liveCalls } from "@/runtime/live-calls";
import { dictation } from "@/runtime/phone/dictation";
import { onForeground } from "@/runtime/phone/foreground";
import { onInterruption } from "@/runtime/interruptions";

import { useAction } from "./use-action";

const IN_A_CALL = "The call is using the microphone. Dictate when it has ended.";

/** Dictates into a draft. It stops, keeping its words, when a call rings or the screen goes out of view. */
export function useDictation(draft: OpenDraft) {
  const [bar, setBar] = useState<DictationBar | null>(null);
  const [listening, setListening] = useState(false);
  const [fault, setFault] = useState<string>();
  const ended = useRef(false);
  const inView = useIsFocused();

  useEffect(() => {
    const check = () => dictation.findBar().then(setBar, () => setBar("phone"));
    void check();
    return onForeground(check);
  }, []);

  useEffect(() => {
    if (!listening) return;
    if (!inView) return dictation.stop();
    const unsubscribe = onInterruption(dictation.stop);
    return () => {
      unsubscribe();
      if (!ended.current) dictation.stop();
    };
  }, [listening, inView]);

  const start = useAction(async () => {
    if (liveCalls.getState().calls.length > 0) return setFault(IN_A_CALL);
    setFault(undefined);
    ended.current = false;
    const write = createTranscriber(draft);
    const found = await dictation.start({
      onPhrase(words, isFinal) {
        try {
          write(words, isFinal);
        } catch {
          setFault(`The note is full at 5,000 characters, so dictation stopped at: “${words}”`);
          dictation.stop();
        }
      },
      onEnd(endFault) {
        ended.current = true;
        setListening(false);
        if (endFault) setFault(endFault);
      },
    });
    setBar(found);
    setListening(!found && !ended.current);
  });

  return { bar, listening, fault, toggle: listening ? dictation.stop : start.run };
}
