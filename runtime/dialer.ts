import { readLastDialled } from "@/lib/calls/records";
import { fromText, holdOf } from "@/lib/dialer/entry";
import { toDialString } from "@/lib/numbers/engine";

import { callPlacer, placeCall } from "./calls";
import { contactEngine } from "./contacts";
import { db } from "./context";
import { changeEntry, clearEntry, entered, keypadEntry, typeKey } from "./keypad-entry";
import { requestScreen } from "./navigation";
import { telecom } from "./phone/telecom";
import { showToast } from "./toast";

/** The entry stays if the call does not go out. */
export async function dialFromKeypad(number: string): Promise<void> {
  if (await placeCall({ number })) clearEntry();
}

/** With nothing typed, it brings back the last number dialled for a second tap to call. */
export async function callEntry(): Promise<void> {
  if (entered() !== "") return dialFromKeypad(entered());
  if (callPlacer.hasJustDialled()) return;
  const last = toDialString((await readLastDialled(db)) ?? "");
  if (last === "") showToast({ message: "Type a number to call." });
  else changeEntry((digits) => digits || last);
}

export async function holdKey(key: string): Promise<void> {
  const hold = holdOf(key, entered());
  if (hold === "voicemail") return void (await callPlacer.callVoicemail());
  if ("type" in hold) return typeKey(hold.type);
  const assigned = await contactEngine.speedDialOf(hold.speedDial);
  if (assigned) await placeCall({ number: assigned.number });
  else keypadEntry.setState({ emptySlot: hold.speedDial });
}

/** Fills in what another app asked to dial, and says whether one did. Only the user's own tap places the call. */
export function takeDialIntent(): boolean {
  const asked = telecom.takeDialIntent();
  if (asked === null) return false;
  changeEntry(() => fromText(asked));
  requestScreen("/");
  return true;
}
