import { createStore } from "zustand/vanilla";

import type { EngineContext } from "@/lib/context";
import { createQueue } from "@/lib/queue";

import { createChoices } from "./choices";
import { updateMirror } from "./mirror";
import type { AddressBook, ContactAccess } from "./types";

interface ContactEngineOptions extends EngineContext {
  addressBook: AddressBook;
  /** True after an erase, until the user asks to see the phone's contacts again. */
  isHidden: () => boolean;
  /** Called on each change to the address book, once it may be read. */
  onBookChange: () => void;
}

export interface MirrorStatus {
  /** Null until Android has been asked. */
  access: ContactAccess | null;
  refreshing: boolean;
  /** Why the last refresh failed. */
  error: unknown;
}

export function createContactEngine({ addressBook, isHidden, onBookChange, ...context }: ContactEngineOptions) {
  const status = createStore<MirrorStatus>(() => ({ access: null, refreshing: false, error: null }));
  const enqueue = createQueue();
  let waiting: Promise<void> | undefined;
  let stopWatching: (() => void) | undefined;

  async function mirrorAddressBook() {
    const access = await addressBook.access();
    status.setState({ access, refreshing: true });
    if (access !== "granted" || isHidden()) {
      stopWatching = void stopWatching?.();
      return updateMirror(context, [], () => false);
    }
    stopWatching ??= addressBook.watch(onBookChange);
    await updateMirror(context, await addressBook.readAll(), () => !isHidden());
  }

  /** Calls made during a refresh share one more. A failure leaves the mirror usable, and is kept in `status`. */
  function refresh(): Promise<void> {
    return (waiting ??= enqueue(async () => {
      waiting = undefined;
      const error = await mirrorAddressBook().catch((failure: unknown) => failure);
      status.setState({ refreshing: false, error: error ?? null });
    }));
  }

  return {
    ...createChoices(context),
    status,
    refresh,
    /** Resolves with the user's answer. The mirror fills behind it. */
    async requestAccess(): Promise<boolean> {
      const access = await addressBook.requestAccess();
      status.setState({ access, refreshing: true });
      void refresh();
      return access === "granted";
    },
    async offerToSave(number: string) {
      await addressBook.offerToSave(number);
      await refresh();
    },
  };
}
