import { getStringAsync } from "expo-clipboard";
import { createStore } from "zustand/vanilla";

import { fromPaste, withKey } from "@/lib/dialer/entry";

import { showFailure } from "./toast";

/** What the Dialer's keypad holds. It is kept outside React, so that a key redraws only what shows it. */
export const keypadEntry = createStore(() => ({ digits: "", emptySlot: null as number | null }));

export const entered = () => keypadEntry.getState().digits;

/** A change that is refused is explained, and leaves the entry as it was. */
export function changeEntry(change: (digits: string) => string): void {
  try {
    keypadEntry.setState({ digits: change(entered()) });
  } catch (error) {
    showFailure(error);
  }
}

/** A key is typed as the thumb lands, before it is known to be a hold. */
let beforeLastKey = "";

export function typeKey(key: string): void {
  beforeLastKey = entered();
  changeEntry((digits) => withKey(digits, key));
}

export const takeBackKey = () => changeEntry(() => beforeLastKey);
export const clearEntry = () => changeEntry(() => "");

export async function pasteEntry(): Promise<void> {
  keypadEntry.setState({ digits: fromPaste(await getStringAsync()) });
}
