import { useRef, useState } from "react";

import { showFailure } from "@/runtime/toast";

import { shieldLastTap } from "./use-tap-shield";

/**
 * Wraps what a tap does. A failure is shown and resolves to `undefined`, and a second tap with the same arguments is
 * ignored while the first is running. The arguments must be plain data.
 */
export function useAction<Args extends unknown[], Result>(act: (...args: Args) => Promise<Result>) {
  const running = useRef(new Set<string>());
  const [pending, setPending] = useState(false);

  async function run(...args: Args): Promise<Result | undefined> {
    const key = JSON.stringify(args);
    if (running.current.has(key)) return undefined;
    running.current.add(key);
    setPending(true);
    return Promise.resolve()
      .then(shieldLastTap)
      .then(() => act(...args))
      .catch((error: unknown) => void showFailure(error))
      .finally(() => {
        running.current.delete(key);
        setPending(running.current.size > 0);
      });
  }

  return { run, pending };
}
