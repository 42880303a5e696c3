import { formatNumber } from "@/lib/numbers/engine";
import type { LiveCall, LiveCallState, Participant } from "@/modules/telecom/types";

const BY_URGENCY: LiveCallState[] = ["ringing", "choosing-sim", "dialling", "active", "held", "ending"];

/** The call that the screen is about, then the others. */
export function byUrgency(calls: LiveCall[]): LiveCall[] {
  return BY_URGENCY.flatMap((state) => calls.filter((call) => call.state === state));
}

export const isConference = (call: LiveCall) => call.participants.length > 0;

type Caller = Pick<Participant, "name" | "number"> & Partial<Pick<LiveCall, "participants" | "isEmergency">>;

/** The two lines at the head of a call screen. */
export function callerHeading({ name, number, participants, isEmergency }: Caller, region: string | undefined) {
  if (participants?.length) return { title: "Conference", detail: `You and ${participants.length} others` };
  const title = isEmergency ? "Emergency call" : (name ?? "Unknown");
  if (number !== null) return { title, detail: formatNumber(number, region) };
  return { title, detail: name === null ? "Number withheld" : null };
}

/** The same in one line, where a bare number says more than "Unknown". */
export function callerInBrief(caller: Caller, region: string | undefined): string {
  const { title, detail } = callerHeading(caller, region);
  return caller.name !== null || caller.participants?.length ? title : (detail ?? title);
}

/** What answering a waiting call does to another line. Android keeps only one call on hold. */
export function fateOnAnswer(line: LiveCall, others: LiveCall[]): "held" | "ended" | "unchanged" {
  if (line.state === "active") return line.canHold ? "held" : "ended";
  return line.state === "held" && others.length === 1 ? "unchanged" : "ended";
}
