/** Why dictation cannot be used: the microphone is denied, the phone cannot recognise speech by itself, or it lacks the language. */
export type DictationBar = "microphone" | "phone" | "language";

export interface DictationListener {
  /** The phrase so far. Each call replaces the last, until a final one ends the phrase. */
  onPhrase(words: string, isFinal: boolean): void;
  /** Called once, with a message for the user if it ended in a fault. */
  onEnd(fault?: string): void;
}

/** Speech to text, on the phone only. */
export interface DictationService {
  /** Prompts for nothing. */
  findBar(): Promise<DictationBar | null>;
  /** Asks for the microphone if need be. It listens, across pauses, unless it resolves with a bar. */
  start(listener: DictationListener): Promise<DictationBar | null>;
  stop(): void;
  downloadLanguage(): Promise<void>;
}
