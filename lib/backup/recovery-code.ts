import { Refusal } from "@/lib/failure";
import { wordsIn } from "@/lib/text/words";

const CODE_LENGTH = 32;

/** The key as the user sees it: eight groups of four. */
export function formatRecoveryCode(key: string): string {
  return key.toUpperCase().replace(/(.{4})(?=.)/g, "$1-");
}

/** The key, whatever the case and separators. A code holds no O, I or L, so those are misread digits. */
export function parseRecoveryCode(typed: string): string {
  const key = wordsIn(typed.normalize("NFKC").toLowerCase()).join("").replace(/o/g, "0").replace(/[il]/g, "1");
  if (/[^0-9a-f]/.test(key)) throw new Refusal("A recovery code holds only digits and the letters A to F.");
  if (key.length !== CODE_LENGTH) {
    throw new Refusal(`A recovery code has ${CODE_LENGTH} characters, and this has ${key.length}.`);
  }
  return key;
}
