import { AppRoot } from "@/components/start/app-root";
import { loadRest } from "@/components/start/launch.web";
import { useLoadedLater } from "@/hooks/use-loaded-later";

import { HeadsUp } from "./heads-up";
import { LockScreen } from "./lock-screen";
import { useCallReading, useLocked } from "./use-phone";

/** Stacks what Android would: the app, the lock screen over it, the call over both, then a pop-up notification. */
export function PhoneScreen() {
  const callInFront = useCallReading((snapshot) => snapshot.callScreenShowing);
  const locked = useLocked();
  const rest = useLoadedLater(loadRest);
  const covered = callInFront || locked;
  return (
    <main className="relative flex min-h-0 flex-1 flex-col">
      <div className={`isolate flex min-h-0 flex-1 flex-col ${covered ? "[content-visibility:hidden]" : ""}`}>
        <AppRoot />
      </div>
      {covered && (
        <div className="absolute inset-0 isolate flex flex-col">
          {callInFront ? rest && <rest.CallRoot /> : <LockScreen />}
        </div>
      )}
      {!locked && <HeadsUp />}
    </main>
  );
}
