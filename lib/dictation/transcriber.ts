import type { OpenDraft } from "@/lib/notes/drafts";

const wordsIn = (phrase: string) => phrase.split(/\s+/).filter(Boolean);

/**
 * Writes each phrase at the end of the note as it is heard, so that an interruption loses none of it. A better guess
 * replaces only the guess before it, and never what the user has typed.
 */
export function createTranscriber(draft: Pick<OpenDraft, "get" | "setText">) {
  /** The end of the note that is still only a guess. */
  let guess = "";
  /** The words of this phrase that have been written, and those of them that the user has since typed after. */
  let heard = 0;
  let kept = 0;

  return (phrase: string, isFinal: boolean): void => {
    const { text } = draft.get();
    const words = wordsIn(phrase);
    if (!text.endsWith(guess)) [guess, kept] = ["", heard];
    if (words.length > kept) {
      const before = text.slice(0, text.length - guess.length);
      const addition = (/\S$/.test(before) ? " " : "") + words.slice(kept).join(" ");
      draft.setText(before + addition);
      [guess, heard] = [addition, words.length];
    }
    if (isFinal) [guess, heard, kept] = ["", 0, 0];
  };
}
