import { handset } from "@/preview/phone";

export const clock = {
  now: (): Date => new Date(handset.now()),
  onJump: (listener: () => void): (() => void) =>
    handset.store.subscribe((state, before) => state.clockOffsetMs !== before.clockOffsetMs && listener()),
};
