import type { EndedCall } from "@/modules/telecom/types";

import type { Handset } from "../handset";
import type { ShadeEntry } from "../shade";
import { idOf, type Line } from "./state";

export const NOTICE_OWNER = "telecom";

/** A notice's id is its kind and its call's id, as in "missed:17". */
export type NoticeKind = "live" | "missed" | "note" | "handed-off";

const LINE_TEXTS = {
  "choosing-sim": "Choose a SIM",
  dialling: "Calling",
  ringing: "Incoming call",
  active: "Call in progress",
  held: "On hold",
  ending: "Call ended",
};

const MOST_SHOWN: Partial<Record<NoticeKind, number>> = { missed: 7, note: 3 };

const callerTitle = (caller: Pick<EndedCall, "name" | "number">) => caller.name ?? caller.number ?? "Number withheld";

/** The notifications that the Kotlin module posts. */
export function createNotices({ shade, permissions }: Handset) {
  /** Newest first. */
  const shownOf = (kind: NoticeKind) =>
    shade.entries().filter(({ id, owner }) => owner === NOTICE_OWNER && id.startsWith(`${kind}:`));

  function post(kind: NoticeKind, callId: string, entry: Omit<ShadeEntry, "id" | "owner">) {
    if (permissions.status("notifications") === "denied") return;
    shade.post({ ...entry, id: `${kind}:${callId}`, owner: NOTICE_OWNER });
    for (const { id } of shownOf(kind).slice(MOST_SHOWN[kind] ?? Infinity)) shade.remove(id);
  }

  function clear(kind: NoticeKind, callId?: string) {
    for (const { id } of shownOf(kind)) if (callId === undefined || id === `${kind}:${callId}`) shade.remove(id);
  }

  return {
    clear,
    showLive(line: Line | undefined) {
      clear("live");
      if (!line) return;
      const ringing = line.state === "ringing";
      post("live", idOf(line), {
        title: line.parties.length > 1 ? "Conference" : callerTitle(line.parties[0]),
        body: LINE_TEXTS[line.state],
        priority: ringing ? "high" : "normal",
        actions: ringing ? ["Decline", "Answer"] : ["Hang up"],
      });
    },
    unanswered: (call: EndedCall) =>
      post("missed", call.id, {
        title: call.direction === "missed" ? "Missed call" : "Declined call",
        body: callerTitle(call),
        priority: "normal",
        actions: call.number === null ? [] : ["Call back", "Remind me"],
      }),
    promptForNote: (call: EndedCall) =>
      post("note", call.id, {
        title: "Add a note",
        body: call.conferenceId === null ? callerTitle(call) : "Conference",
        priority: "normal",
        actions: [],
      }),
    handedOff: (callId: string, body: string) =>
      post("handed-off", callId, { title: "The phone's own dialer", body, priority: "normal", actions: ["Hang up"] }),
  };
}
