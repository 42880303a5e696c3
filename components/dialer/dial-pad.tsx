import { takeBackKey, typeKey } from "@/runtime/keypad-entry";
import { showFailure } from "@/runtime/toast";

import { DialActions } from "./dial-actions";
import { Keypad } from "./keypad";
import { NumberDisplay } from "./number-display";

interface DialPadProps {
  onCall: () => Promise<void>;
  onHold: (key: string) => Promise<void>;
}

/** The number, the keys and Call. It imports neither the router nor the database, so that it can draw before them. */
export function DialPad({ onCall, onHold }: DialPadProps) {
  const call = () => void onCall().catch(showFailure);
  function hold(key: string) {
    takeBackKey();
    onHold(key).catch(showFailure);
  }
  return (
    <>
      <NumberDisplay onCall={call} />
      <Keypad keyClassName="border border-line bg-surface" onKey={typeKey} onHold={hold} />
      <DialActions onCall={call} />
    </>
  );
}
