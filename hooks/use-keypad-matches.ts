import { useMemo } from "react";

import { indexForKeypad, matchKeypad, type KeypadMatch } from "@/lib/contacts/t9";

import { useDirectory } from "./use-contacts";
import { useHomeRegion } from "./use-region";

/** Empty until the directory has loaded, which starts after the keypad has drawn. */
export function useKeypadMatches(digits: string): KeypadMatch[] {
  const { data } = useDirectory();
  const index = useMemo(() => indexForKeypad(data ?? []), [data]);
  return matchKeypad(index, digits, useHomeRegion());
}
