import { calls } from "@/drizzle/schema";
import { createCallEngine } from "@/lib/calls/engine";
import { createCallPlacer } from "@/lib/calls/placer";
import { createSettings } from "@/lib/settings/store";
import { createSimulatedTelecom } from "@/preview/telecom";

import { testContext } from "../../support/database";
import { memoryStorage, testHandset } from "../../support/handset";

export const MARA = "+12025550143";
export const OMAR = "+12025550177";

/** The call engine and the placer on real SQLite, over the simulated phone, after first launch. */
export async function callRig({ role = true } = {}) {
  const handset = testHandset();
  const simulated = createSimulatedTelecom(handset);
  const telecom = simulated.connect();
  const context = testContext(handset);
  const storage = memoryStorage();
  if (role) await telecom.requestRole();

  /** One run of the app. `faults` replaces parts of the native module. */
  async function launch(faults = {}) {
    const settings = createSettings(storage);
    await settings.loaded;
    const needs = { ...context, settings, telecom: { ...telecom, ...faults } };
    return { settings, engine: createCallEngine(needs), placer: createCallPlacer(needs) };
  }

  const app = await launch();
  await app.engine.fillFromLog();
  await handset.advance(1000);

  const live = () => telecom.getSnapshot().calls;
  async function answer(number) {
    await simulated.controls.ring({ number });
    const { id } = live().at(-1);
    await telecom.answer(id);
    return id;
  }

  return {
    ...app,
    handset,
    telecom,
    launch,
    live,
    answer,
    db: context.db,
    phone: simulated.controls,
    records: () => context.db.select().from(calls).orderBy(calls.startedAt),
    async talk(number, seconds = 30) {
      const id = await answer(number);
      await handset.advance(seconds * 1000);
      await telecom.hangUp(id);
      return id;
    },
  };
}
