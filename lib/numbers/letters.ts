const KEY_OF_LETTER = "22233344455566677778889999";

/** The keys that spell a text, with anything that is on no key left out. */
export function toKeys(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z\d]/g, "")
    .replace(/[a-z]/g, (letter) => KEY_OF_LETTER.charAt(letter.charCodeAt(0) - "a".charCodeAt(0)));
}
