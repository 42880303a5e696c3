import { startTransition, useEffect, useState } from "react";

/** Calls `load` once the first frame is drawn, and draws with its result in slices that a tap can come between. */
export function useLoadedLater<Loaded>(load: () => Promise<Loaded>): Loaded | undefined {
  const [loaded, setLoaded] = useState<Loaded>();
  useEffect(() => {
    const start = () => load().then((result) => startTransition(() => setLoaded(result)));
    const frame = requestAnimationFrame(() => setTimeout(start));
    return () => cancelAnimationFrame(frame);
  }, [load]);
  return loaded;
}
