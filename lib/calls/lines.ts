import type { LiveCall, LiveCallState } from "@/modules/telecom/types";

const BY_URGENCY: LiveCallState[] = ["ringing", "choosing-sim", "dialling", "active", "held", "ending"];

/** The call that the screen is about, then the others. */
export function byUrgency(calls: LiveCall[]): LiveCall[] {
  return BY_URGENCY.flatMap((state) => calls.filter((call) => call.state === state));
}

export const isConference = (call: LiveCall) => call.participants.length > 0;
