import { callEngine, callPlacer } from "./calls";
import { takeDialIntent } from "./dialer";
import { clearEntry } from "./keypad-entry";
import { liveCalls } from "./live-calls";
import { requestedScreen, requestScreen } from "./navigation";
import { isInForeground, onForeground } from "./phone/foreground";
import { telecom } from "./phone/telecom";
import { refreshPhoneAccess } from "./phone-access";
import { afterEachResume } from "./resume";
import { settings } from "./settings";
import { showFailure } from "./toast";

/** A notification brings the app forward and names its screen in two steps. This leaves time for the second. */
const LINK_WAIT_MS = 250;

let postCallVisits = 0;
/** The last line ended in front of the user, so no notification is involved and there is nothing to wait for. */
let endedInView = false;

/** For each arrival at a post-call screen, however the user got there. */
export function postCallOpened(callId: string): void {
  postCallVisits++;
  Promise.all([telecom.clearNotePrompt(callId), callEngine.skipPostCall()]).catch(showFailure);
}

async function openPostCallIfDue() {
  const { calls, callScreenShowing, locked } = telecom.getSnapshot();
  if (calls.length > 0 || callScreenShowing || locked || !isInForeground()) return;
  const visitsBefore = postCallVisits;
  if (!endedInView) await new Promise((resolve) => setTimeout(resolve, LINK_WAIT_MS));
  // A notification may open another call's note, before or during the take.
  if (postCallVisits !== visitsBefore) return;
  const callId = (endedInView && (await callEngine.peekPostCall())) || (await callEngine.takePostCall());
  endedInView = false;
  if (callId && postCallVisits === visitsBefore) requestScreen(`/post-call/${callId}`);
}

function mirrorHaptics() {
  const { hapticLevel, hapticEvents } = settings.get();
  telecom.setHapticPreferences({ level: hapticLevel, ...hapticEvents }).catch(showFailure);
}

function mirrorSimChoice() {
  telecom.setAsksForSim(settings.get().defaultSim === "ask").catch(showFailure);
}

function afterErase() {
  clearEntry();
  callPlacer.store.setState({ nextLabelIds: [] });
}

function arrive() {
  // Someone who tapped a phone link wants the keypad. The last call stays in the queue.
  const arrival = takeDialIntent() ? callEngine.skipPostCall() : openPostCallIfDue();
  arrival.catch(showFailure);
}

const catchUp = () => Promise.all([refreshPhoneAccess(), callEngine.fillFromLog()]).catch(showFailure);

/** Keeps the app in step with the phone's calls, from start-up on. */
export async function watchCalls(): Promise<void> {
  telecom.addListener("onJournalAppended", () => void callEngine.drainJournal().catch(showFailure));
  telecom.addListener("onDialIntent", arrive);
  requestedScreen.subscribe(({ path }) => {
    if (!path?.startsWith("/post-call/")) return;
    postCallVisits++;
    endedInView = false;
  });
  liveCalls.subscribe((snapshot, before) => {
    if (snapshot.calls.length === 0 && before.calls.length > 0) {
      callPlacer.allowRedial();
      endedInView = !snapshot.locked && isInForeground();
    }
    openPostCallIfDue().catch(showFailure);
  });
  settings.store.subscribe((next, before) => {
    if (next.hapticLevel !== before.hapticLevel || next.hapticEvents !== before.hapticEvents) mirrorHaptics();
    if (next.defaultSim !== before.defaultSim) mirrorSimChoice();
    if (before.historyStartsAt !== null && next.historyStartsAt !== before.historyStartsAt) afterErase();
    if (next.simRegion === null && before.simRegion !== null) refreshPhoneAccess().catch(showFailure);
  });
  onForeground(arrive);
  afterEachResume(catchUp);
  mirrorHaptics();
  mirrorSimChoice();
  await refreshPhoneAccess().finally(arrive);
  callEngine.fillFromLog().catch(showFailure);
}
