import { matchKeypad, type KeypadMatch } from "@/lib/contacts/t9";

import { useDirectory } from "./use-contacts";
import { useHomeRegion } from "./use-region";

/** Empty until the directory has loaded, which starts after the keypad has drawn. */
export function useKeypadMatches(digits: string): KeypadMatch[] {
  const { data = [] } = useDirectory();
  return matchKeypad(data, digits, useHomeRegion());
}
