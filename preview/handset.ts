import type { StateStorage } from "zustand/middleware";

import { keepIn } from "./keep";
import { createListeners } from "./listeners";
import { createPermissions, type PermissionName } from "./permissions";
import { createShade } from "./shade";

export interface Vibration {
  /** A key, or the name of a call event. */
  cause: string;
  level: number;
  at: number;
}

/** "kill" ends the app's process alone. "force-stop" and "off" come after a "kill". */
export type PowerEvent = "kill" | "force-stop" | "off" | "boot";

interface HandsetOptions {
  storage: StateStorage;
  /** The country of both SIMs. */
  region?: string;
  realNow?: () => number;
}

/** What the stand-ins share: the clock, the phone's switches, permissions, the shade and power. */
export function createHandset({ storage, region = "US", realNow = Date.now }: HandsetOptions) {
  const keep = keepIn(storage);
  const store = keep("handset", {
    clockOffsetMs: 0,
    locked: false,
    online: true,
    simCount: 2,
    vibrations: [] as Vibration[],
  });
  const permissions = createPermissions(keep);
  const shade = createShade(keep);
  const ticks = createListeners();
  const power = createListeners<[PowerEvent]>();
  const resumes = createListeners();
  const links = createListeners<[path: string]>();

  const now = () => realNow() + store.getState().clockOffsetMs;
  const moveClock = (ms: number) => store.setState((state) => ({ clockOffsetMs: state.clockOffsetMs + ms }));

  async function setLocked(locked: boolean) {
    const unlocking = store.getState().locked && !locked;
    store.setState({ locked });
    if (unlocking) await resumes.emit();
  }

  async function powerCycle({ offForMs = 0 } = {}) {
    await power.emit("off");
    shade.clear();
    moveClock(offForMs);
    await power.emit("boot");
  }

  return {
    keep,
    store,
    region,
    permissions,
    shade,
    now,
    setLocked,
    /** Stand-ins fire what has fallen due on each tick. */
    onTick: ticks.add,
    tick: ticks.emit,
    onPower: power.add,
    /** The app's main screen has come to the front. */
    onResume: resumes.add,
    resume: resumes.emit,
    onLink: links.add,

    async advance(ms: number) {
      moveClock(ms);
      await ticks.emit();
    },
    vibrate(cause: string, level: number) {
      store.setState(({ vibrations }) => ({ vibrations: [...vibrations.slice(-99), { cause, level, at: now() }] }));
    },
    /** Brings the app to the front, unlocking first, and opens a route such as "/calls/12" if one is given. */
    async openApp(path?: string) {
      store.setState({ locked: false });
      await Promise.all([resumes.emit(), path && links.emit(path)]);
    },
    /** The simulated user visits a system screen, switches these on and comes back. */
    async grantInSystemSettings(...names: PermissionName[]) {
      for (const name of names) permissions.set(name, "granted");
      await resumes.emit();
    },
    killApp: () => power.emit("kill"),
    async forceStop() {
      await power.emit("kill");
      await power.emit("force-stop");
      shade.clear();
    },
    powerCycle,
    async reboot(options?: { offForMs?: number }) {
      await power.emit("kill");
      await powerCycle(options);
    },
  };
}

export type Handset = ReturnType<typeof createHandset>;
