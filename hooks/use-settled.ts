import { useEffect, useState } from "react";

export const DOUBLE_TAP_MS = 400;

/** False for a moment after a control appears or its `subject` changes, so that it can sit out a double tap. */
export function useSettled(subject: string, fromTheStart = false): boolean {
  const [settledFor, setSettledFor] = useState(fromTheStart ? subject : null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledFor(subject), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return settledFor === subject;
}
