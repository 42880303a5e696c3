import { requestedScreen } from "@/runtime/navigation";

/** `followLinks` turns each link into a request. The router only starts on the one that is waiting. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? (requestedScreen.getState().path ?? "/") : null;
}
