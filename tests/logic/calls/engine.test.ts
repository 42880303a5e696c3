import { describe, expect, test } from "vitest";

import { calls } from "@/drizzle/schema";
import { readLastDialled, readLatestLabels, readWriteUpQueue, WRITE_UP_QUEUE_SIZE } from "@/lib/calls/records";
import { deleteWithMarker } from "@/lib/database/deletions";

import { callRig, MARA, OMAR } from "./rig";

const HOUR = 3_600_000;

describe("the journal", () => {
  test("an ended call is stored once, however many drains overlap", async () => {
    const { engine, talk, records, telecom } = await callRig();
    const id = await talk("(202) 555-0143", 90);
    await Promise.all([engine.drainJournal(), engine.fillFromLog(), engine.drainJournal()]);

    expect(await records()).toMatchObject([
      { id, numberKey: MARA, direction: "in", simSlot: 0, durationSec: 90, connected: true, awaitsWriteUp: true },
    ]);
    expect(await telecom.readJournal()).toEqual([]);
  });

  test("a kill between storing and acknowledging doubles nothing and undoes nothing", async () => {
    const { launch, talk, records, telecom } = await callRig();
    const id = await talk(MARA);
    const dying = await launch({ acknowledgeJournal: () => Promise.reject(new Error("killed")) });
    await expect(dying.engine.drainJournal()).rejects.toThrow("killed");
    await dying.engine.setLabels(id, ["lead"]);

    await (await launch()).engine.drainJournal();
    expect(await records()).toMatchObject([{ id, labelIds: ["lead"] }]);
    expect(await telecom.readJournal()).toEqual([]);
  });

  test("a call stays in the journal until the database can take it", async () => {
    const { engine, talk, records, db } = await callRig();
    const id = await talk(MARA);
    db.sqlite.exec("PRAGMA query_only = ON");
    await expect(engine.takePostCall()).rejects.toThrow();

    db.sqlite.exec("PRAGMA query_only = OFF");
    expect(await engine.takePostCall()).toBe(id);
    expect(await records()).toHaveLength(1);
  });

  test("a withheld caller is stored as nobody", async () => {
    const { engine, talk, records } = await callRig();
    await talk(null);
    await engine.fillFromLog();
    expect(await records()).toMatchObject([{ number: null, numberKey: null, contactId: null }]);
  });
});

describe("the system log", () => {
  test("fills only the gaps after first launch", async () => {
    const { engine, phone, handset, records } = await callRig();
    await phone.logCall({ number: OMAR, startedAt: handset.now() - HOUR });
    await phone.logCall({ number: MARA, durationSec: 40 });
    await engine.fillFromLog();
    await engine.fillFromLog();

    expect(await records()).toMatchObject([{ numberKey: MARA, durationSec: 40, awaitsWriteUp: false }]);
    expect(await engine.takePostCall()).toBeNull();
  });

  test("a row logged two seconds off, in another form, is the stored call, and a redial is not", async () => {
    const { launch, talk, records, telecom } = await callRig();
    const id = await talk(MARA);
    const [entry] = await telecom.readJournal();
    const rowAt = (offset) => ({
      ...entry,
      id: `log${offset}`,
      number: "2025550143",
      startedAt: entry.startedAt + offset,
    });
    const { engine } = await launch({ readCallLog: async () => [rowAt(1500), rowAt(2000)] });
    await engine.fillFromLog();
    await engine.fillFromLog();
    expect((await records()).map((call) => call.id)).toEqual([id, "log2000"]);
  });

  test("a long call logged after a later one is still found", async () => {
    const { engine, phone, handset, records } = await callRig();
    const startedAt = handset.now();
    await handset.advance(2 * HOUR);
    await phone.logCall({ number: OMAR, direction: "missed" });
    await engine.fillFromLog();
    await phone.logCall({ number: MARA, startedAt, durationSec: 7300 });
    await engine.fillFromLog();
    expect(await records()).toMatchObject([{ numberKey: MARA }, { numberKey: OMAR }]);
  });

  test("a deleted call does not come back", async () => {
    const { engine, talk, records, db } = await callRig();
    const id = await talk(MARA);
    await engine.drainJournal();
    await db.atomically((tx) => deleteWithMarker(tx, calls, id, new Date(0)));
    await engine.fillFromLog();
    expect(await records()).toEqual([]);
  });

  test.each(["readJournal", "readCallLog"])("an erase during %s brings nothing back", async (read) => {
    const { launch, talk, records, telecom, handset, db } = await callRig();
    await talk(MARA);
    if (read === "readCallLog") await telecom.erase();
    const app = await launch({
      async [read](since) {
        const rows = await telecom[read](since);
        await app.settings.reset({ historyStartsAt: handset.now() });
        await telecom.erase();
        await db.delete(calls);
        return rows;
      },
    });
    await app.engine.fillFromLog();

    const { engine } = await launch();
    await engine.fillFromLog();
    expect(await records()).toEqual([]);
    expect(await engine.takePostCall()).toBeNull();
  });
});

describe("the post-call screen", () => {
  test("opens before the record is stored, and not again after a kill", async () => {
    const { engine, launch, talk, records } = await callRig();
    const id = await talk(MARA);
    expect(await engine.peekPostCall()).toBe(id);
    expect(await engine.peekPostCall()).toBeNull();
    expect(await (await launch()).engine.takePostCall()).toBeNull();
    expect(await records()).toMatchObject([{ id, awaitsWriteUp: true }]);
  });

  test("is due once, and still after a kill", async () => {
    const { engine, launch, talk } = await callRig();
    const id = await talk(MARA);
    await engine.drainJournal();
    expect(await (await launch()).engine.takePostCall()).toBe(id);
    expect(await (await launch()).engine.takePostCall()).toBeNull();
  });

  test("waits for the last line, and leaves the other call in the queue", async () => {
    const { engine, answer, telecom, handset, db } = await callRig();
    const first = await answer(MARA);
    await handset.advance(5000);
    const second = await answer(OMAR);
    await telecom.hangUp(second);
    expect(await engine.takePostCall()).toBeNull();

    await telecom.hangUp(first);
    expect(await engine.takePostCall()).toBe(first);
    await engine.finishWriteUp(first);
    expect(await readWriteUpQueue(db)).toMatchObject([{ id: second }]);
  });

  test("opens once for a conference, even one that its first person left hours before", async () => {
    const { engine, answer, telecom, handset, phone, records, live } = await callRig();
    const first = await answer(MARA);
    await handset.advance(5000);
    await telecom.merge(await answer(OMAR));
    await handset.advance(5000);
    await phone.remoteHangUp(MARA);
    await engine.drainJournal();
    await handset.advance(2 * HOUR);
    await telecom.hangUp(live()[0].id);

    expect(await engine.takePostCall()).toBe(first);
    expect(await records()).toMatchObject([
      { numberKey: MARA, isConference: true, conferenceId: first, awaitsWriteUp: true },
      { numberKey: OMAR, isConference: true, conferenceId: first, awaitsWriteUp: false },
    ]);
  });

  test("opens for an unanswered outgoing call", async () => {
    const { engine, placer, phone, live } = await callRig();
    await placer.place({ number: MARA });
    const [{ id }] = live();
    await phone.remoteHangUp();
    expect(await engine.takePostCall()).toBe(id);
  });

  test("never opens for missed, declined, emergency or voicemail calls, or a service code", async () => {
    const { engine, placer, phone, telecom, live, records } = await callRig();
    await phone.missCallWhileDead({ number: MARA });
    await phone.ring({ number: OMAR });
    await telecom.decline(live()[0].id, null);
    await placer.place({ number: "*100#" });
    for (const dial of [() => placer.place({ number: "112" }), placer.callVoicemail]) {
      await dial();
      await phone.remoteAnswer();
      await phone.remoteHangUp();
    }
    expect(await engine.takePostCall()).toBeNull();
    expect((await records()).map((call) => call.direction).sort()).toEqual(["missed", "out", "out", "rejected"]);
  });

  test("gives way to one that the user opened, and to the passing of an hour", async () => {
    const { engine, talk, handset, db } = await callRig();
    await talk(MARA);
    await engine.skipPostCall();
    expect(await engine.takePostCall()).toBeNull();

    await talk(OMAR);
    await handset.advance(HOUR + 1000);
    expect(await engine.takePostCall()).toBeNull();
    expect(await readWriteUpQueue(db)).toHaveLength(2);
  });
});

test("the write-up queue keeps only the newest calls, and older ones do not surface", async () => {
  const { engine, talk, db } = await callRig();
  const ids = [];
  for (let count = 0; count < WRITE_UP_QUEUE_SIZE + 3; count++) ids.push(await talk(MARA));
  await engine.drainJournal();
  await engine.finishWriteUp(ids.at(-1));
  expect((await readWriteUpQueue(db)).map(({ id }) => id)).toEqual(ids.slice(3, -1).reverse());
});

test("a number's label is the latest that it was given", async () => {
  const { engine, talk, db } = await callRig();
  const [first, second] = [await talk(MARA), await talk(MARA), await talk(MARA)];
  await engine.drainJournal();
  await engine.setLabels(first, ["lead"]);
  await engine.setLabels(second, ["client"]);
  expect(await readLatestLabels(db, MARA)).toEqual(["client"]);
  expect(await readLatestLabels(db, OMAR)).toEqual([]);
});

test("the last number dialled is neither a caller's nor voicemail's", async () => {
  const { engine, placer, phone, talk, handset, db } = await callRig();
  await placer.place({ number: MARA });
  await phone.remoteHangUp();
  await handset.advance(5000);
  await talk(OMAR);
  await placer.callVoicemail();
  await phone.remoteHangUp();
  await engine.drainJournal();
  expect(await readLastDialled(db)).toBe(MARA);
});
