import { getStringAsync } from "expo-clipboard";
import { createStore } from "zustand/vanilla";

import { readLastDialled } from "@/lib/calls/records";
import { fromPaste, fromText, holdOf, withKey } from "@/lib/dialer/entry";
import { toDialString } from "@/lib/numbers/engine";

import { callPlacer, placeCall } from "./calls";
import { contactEngine } from "./contacts";
import { db } from "./context";
import { requestScreen } from "./navigation";
import { telecom } from "./phone/telecom";
import { showFailure, showToast } from "./toast";

/** What the Dialer's keypad holds. It is kept outside React, so that a key redraws only what shows it. */
export const keypadEntry = createStore(() => ({ digits: "", emptySlot: null as number | null }));

const entered = () => keypadEntry.getState().digits;

/** A change that is refused is explained, and leaves the entry as it was. */
export function changeEntry(change: (digits: string) => string): void {
  try {
    keypadEntry.setState({ digits: change(entered()) });
  } catch (error) {
    showFailure(error);
  }
}

export const typeKey = (key: string) => changeEntry((digits) => withKey(digits, key));
export const clearEntry = () => changeEntry(() => "");

export async function pasteEntry(): Promise<void> {
  keypadEntry.setState({ digits: fromPaste(await getStringAsync()) });
}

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
