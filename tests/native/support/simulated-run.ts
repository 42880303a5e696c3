import { expect } from "vitest";

import { createHandset } from "@/preview/handset";
import { createSimulatedTelecom } from "@/preview/telecom";
import { memoryStorage } from "@/tests/support/handset";

import { CONTACTS, START, type Step } from "../call-events";

/** A phone whose clock stands still. Passing the same storage again is a reload. */
export function simulatedPhone(storage = memoryStorage()) {
  const handset = createHandset({ storage, realNow: () => START });
  const { connect, controls } = createSimulatedTelecom(
    handset,
    (number) => CONTACTS[number] && { name: CONTACTS[number] },
  );
  return { handset, controls, telecom: connect() };
}

/** What each step leaves behind on the simulated phone, in the form that Replay.kt prints. */
export async function runSimulated(steps: Step[]) {
  const { handset, controls, telecom } = simulatedPhone();
  await telecom.requestRole();
  handset.permissions.request("contacts");
  const verbs = {
    ...telecom,
    ...controls,
    wait: (seconds) => handset.advance(seconds * 1000),
    lock: handset.setLocked,
    haptics: (level, answer) => telecom.setHapticPreferences({ level, answer, hangup: true, conference: true }),
  };

  const seen = [];
  for (const {
    event: [verb, ...args],
  } of steps) {
    await verbs[verb](...args);
    const records = await telecom.readJournal();
    const notices = handset.shade.entries().filter(({ id }) => !id.startsWith("live:"));
    seen.push({
      snapshot: telecom.getSnapshot(),
      records,
      vibrations: handset.store.getState().vibrations.map(({ cause, level }) => `${cause} ${level}`),
      notices: notices.map(({ title, body, actions }) => `${title}: ${body}${actions.length ? ", with buttons" : ""}`),
    });
    await telecom.acknowledgeJournal(records.map(({ id }) => id));
    handset.store.setState({ vibrations: [] });
    handset.shade.clear();
  }
  return seen;
}

export function expectAsInTable(steps: Step[], seen) {
  let calls = [];
  steps.forEach(({ event, snapshot = {}, records = [], vibrations = [], notices = [], ...step }, index) => {
    calls = step.calls ?? calls;
    const shown = seen[index].snapshot.calls.map(
      ({ participants, name, number, state }) =>
        `${participants.map((one) => one.name).join("+") || name || number} ${state}`,
    );
    expect({ ...seen[index], calls: shown }, `step ${index + 1}, ${event[0]}`).toMatchObject({
      calls,
      snapshot,
      records,
      vibrations,
      notices,
    });
  });
}
