import { useSyncExternalStore } from "react";

import { AppRoot } from "@/components/app-root";
import { CallRoot } from "@/components/call/call-root";
import { telecom } from "@/runtime/phone/telecom";

function onSnapshot(listener: () => void) {
  const subscription = telecom.addListener("onSnapshot", listener);
  return () => subscription.remove();
}

export function PreviewRoot() {
  const callInFront = useSyncExternalStore(onSnapshot, () => telecom.getSnapshot().callScreenShowing);
  return (
    <div className="relative flex min-h-0 flex-1 flex-col">
      <div className={`isolate flex min-h-0 flex-1 flex-col ${callInFront ? "invisible" : ""}`}>
        <AppRoot />
      </div>
      {callInFront && (
        <div className="absolute inset-0 flex flex-col">
          <CallRoot />
        </div>
      )}
    </div>
  );
}
