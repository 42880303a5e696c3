/** The Latin, Greek and Cyrillic letters on the keys from 2 to 9, as `foldText` leaves them. */
const LETTERS_ON_KEYS = [
  "abc αβγ абвгґ",
  "def δεζ дђеєжзѕ",
  "ghi ηθι иіјклљ",
  "jkl κλμ мнњоп",
  "mno νξο рстћу",
  "pqrs πρσ фхцчџ",
  "tuv τυφ шщъы",
  "wxyz χψω ьэюя",
];
const KEY_OF_LETTER = new Map(
  LETTERS_ON_KEYS.flatMap((letters, index) => [...letters.replace(/ /g, "")].map((letter) => [letter, `${index + 2}`])),
);

/** The keys that spell a text, with anything that is on no key left out. */
export function toKeys(text: string): string {
  return text.toLowerCase().replace(/\D/g, (letter) => KEY_OF_LETTER.get(letter) ?? "");
}
