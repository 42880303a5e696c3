import { expect, test, vi } from "vitest";

import { callRig, MARA, OMAR } from "./rig";

const question = (placer) => vi.waitUntil(() => placer.store.getState().simQuestion, { timeout: 10_000 });

test.each([
  { sims: 2, defaultSim: 1, simSlot: undefined, used: 1 },
  { sims: 2, defaultSim: 0, simSlot: 1, used: 1 },
  { sims: 2, defaultSim: 1, simSlot: 0, used: 0 },
  { sims: 2, defaultSim: 1, simSlot: 5, used: 1 },
  { sims: 1, defaultSim: 1, simSlot: 1, used: 0 },
  { sims: 1, defaultSim: "ask", simSlot: null, used: 0 },
])("with $sims SIMs, default $defaultSim and wanted $simSlot, slot $used dials", async (given) => {
  const { placer, settings, handset, live } = await callRig();
  handset.store.setState({ simCount: given.sims });
  await settings.update({ defaultSim: given.defaultSim });
  await placer.place({ number: MARA, simSlot: given.simSlot });
  expect(live()).toMatchObject([{ state: "dialling", simSlot: given.used }]);
});

test("asking each time asks for a callback too, and backing out keeps the labels", async () => {
  const { placer, settings, live } = await callRig();
  await settings.update({ defaultSim: "ask" });
  placer.store.setState({ nextLabelIds: ["lead"] });

  const abandoned = placer.place({ number: MARA, simSlot: 0 });
  (await question(placer)).answer(null);
  expect(await abandoned).toBe(false);
  expect(live()).toEqual([]);

  const placed = placer.place({ number: MARA, simSlot: 0 });
  (await question(placer)).answer(1);
  expect(await placed).toBe(true);
  expect(live()).toMatchObject([{ simSlot: 1, labelIds: ["lead"] }]);
  expect(placer.store.getState()).toEqual({ nextLabelIds: [], simQuestion: null });
});

test("an emergency number needs no SIM choice, label or database", async () => {
  const { placer, settings, live, db } = await callRig();
  await settings.update({ defaultSim: "ask" });
  placer.store.setState({ nextLabelIds: ["lead"] });
  db.sqlite.close();
  await placer.place({ number: "112" });
  expect(live()).toMatchObject([{ isEmergency: true, labelIds: [] }]);
});

test("a double tap places one call, and a redial is not a double tap", async () => {
  const { launch, telecom, phone } = await callRig();
  const placeCall = vi.fn(telecom.placeCall);
  const { placer } = await launch({ placeCall });
  await Promise.all([placer.place({ number: MARA }), placer.place({ number: MARA })]);
  await placer.place({ number: MARA });
  expect(placeCall).toHaveBeenCalledOnce();

  await phone.remoteHangUp();
  placer.allowRedial();
  await placer.place({ number: MARA });
  expect(placeCall).toHaveBeenCalledTimes(2);
});

test("a call that fails says so, keeps its labels and can be tried again at once", async () => {
  const { launch, telecom } = await callRig();
  const { placer } = await launch({ placeCall: vi.fn(telecom.placeCall).mockResolvedValueOnce("failed") });
  placer.store.setState({ nextLabelIds: ["lead"] });
  await expect(placer.place({ number: MARA })).rejects.toThrow("could not place the call");
  expect(await placer.place({ number: MARA })).toBe(true);
  expect(telecom.getSnapshot().calls).toMatchObject([{ labelIds: ["lead"] }]);
});

test.each(["1234@pbx.example", "sip:911@pbx.example"])("the digits of %s are not dialled", async (number) => {
  const { placer, live } = await callRig();
  await expect(placer.place({ number })).rejects.toThrow("internet address");
  expect(live()).toEqual([]);
});

test.each([null, "", "+", ",123", "no number"])("%j is refused", async (number) => {
  const { placer, live } = await callRig();
  await expect(placer.place({ number })).rejects.toThrow("no number to call");
  expect(live()).toEqual([]);
});

test("a hand-off remembers the number without its PIN, and no emergency number or service code", async () => {
  const { placer, settings, phone } = await callRig({ role: false });
  await placer.place({ number: "112" });
  await placer.place({ number: "*100#" });
  expect(settings.get().handedOffNumber).toBeNull();

  await placer.place({ number: `${OMAR},4321#` });
  expect(phone.handedOffNumber()).toBe(OMAR);
  expect(settings.get().handedOffNumber).toBe(OMAR);
});
