import type { SummaryMode } from "@/lib/summary/types";

import type { PermissionName } from "./permissions";
import {
  handset,
  localDictation,
  simulatedAddressBook,
  simulatedDrive,
  simulatedReminders,
  simulatedTelecom,
  summaryService,
} from "./phone";

/** What the control panel and the browser tests drive, as `window.simulator`. */
export const simulator = {
  ...simulatedTelecom.controls,
  ...simulatedReminders.controls,
  ...simulatedAddressBook.controls,
  speak: localDictation.speak,
  setDrive: simulatedDrive.setMode,
  now: handset.now,
  advance: handset.advance,
  /** Only a reload ends the page's JavaScript, and a caller could not await one. So the app is only opened again. */
  async reboot(options?: { offForMs?: number }) {
    await handset.powerCycle(options);
    await handset.openApp();
  },
  setOnline: (online: boolean) => handset.store.setState({ online }),
  setSummaryService: (mode: SummaryMode) => summaryService.setState({ mode }),
  setLocked: handset.setLocked,
  async setSimCount(simCount: number) {
    handset.store.setState({ simCount });
    await handset.resume();
  },
  async setPermission(name: PermissionName, granted: boolean) {
    handset.permissions.set(name, granted ? "granted" : "denied");
    await handset.resume();
  },
  notifications: () =>
    handset.shade.entries().map(({ id, title, body, priority, actions }) => ({ id, title, body, priority, actions })),
  press: handset.shade.press,
  vibrations: () => handset.store.getState().vibrations,
};
