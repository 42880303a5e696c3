import type { DictationListener, DictationService } from "./types";

const SAMPLE = "Send the revised quote by Friday and call back tomorrow at 3pm.";
/** Long enough for a script to speak first. */
const SAMPLE_WAIT_MS = 1500;
const WORD_MS = 180;

interface Microphone {
  isDenied(): boolean;
  request(): boolean;
}

/** Hears what it is told to. Left in silence, it says a sample, so that a visitor to the preview sees it work. */
export function createLocalDictation(microphone: Microphone) {
  let listener: DictationListener | undefined;
  let queued: [words: string, isFinal: boolean][] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saySample(wordCount: number) {
    const words = SAMPLE.split(" ");
    const isFinal = wordCount === words.length;
    if (!isFinal) timer = setTimeout(() => saySample(wordCount + 1), WORD_MS);
    listener?.onPhrase(words.slice(0, wordCount).join(" "), isFinal);
  }

  /** Words spoken before Dictate is tapped wait for it. */
  function speak(words: string, { isFinal = true } = {}) {
    clearTimeout(timer);
    if (listener) listener.onPhrase(words, isFinal);
    else queued.push([words, isFinal]);
  }

  const service: DictationService = {
    findBar: async () => (microphone.isDenied() ? "microphone" : null),
    async start(next) {
      if (!microphone.request()) return "microphone";
      listener = next;
      const waiting = queued;
      queued = [];
      if (waiting.length === 0) timer = setTimeout(() => saySample(1), SAMPLE_WAIT_MS);
      for (const [words, isFinal] of waiting) listener?.onPhrase(words, isFinal);
      return null;
    },
    stop() {
      clearTimeout(timer);
      const ended = listener;
      listener = undefined;
      ended?.onEnd();
    },
    downloadLanguage: async () => {},
  };

  return { service, speak };
}
