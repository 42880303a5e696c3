import { useEffect } from "react";
import { create } from "zustand";

/** Leaves the first frames free for a thumb that is already on its way. */
const HEAD_START_MS = 100;

const useFlag = create(() => false);

/** False for the app's first frames. Whatever needs the database waits for it, so that the keypad never does. */
export function useKeypadIsUp(): boolean {
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => useFlag.setState(true, true), HEAD_START_MS));
    return () => cancelAnimationFrame(frame);
  }, []);
  return useFlag();
}
