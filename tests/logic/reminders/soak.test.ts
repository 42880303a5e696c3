import fc from "fast-check";
import { expect, test } from "vitest";

import { play, sequences } from "./soak";

const LONG = import.meta.env.MODE === "soak";
const SEED = 20270301;
const RUNS = LONG ? 10_000 : 200;

test(`no callback is lost, repeated or rung wrongly in ${RUNS} random sequences`, { timeout: 3_600_000 }, async () => {
  const totals = { lost: 0, duplicate: 0, ghost: 0, rings: 0 };
  const isSound = ({ lost, duplicate, ghost }) => lost + duplicate + ghost === 0;
  for (const [index, steps] of fc.sample(sequences, { seed: SEED, numRuns: RUNS }).entries()) {
    if (LONG && index > 0 && index % 500 === 0) console.log(`${index} sequences:`, totals);
    const counts = await play(steps);
    if (!isSound(counts)) console.log(counts, fc.stringify(steps));
    for (const name of Object.keys(totals)) totals[name] += counts[name];
    // Lets the progress lines out.
    await new Promise((resolve) => setImmediate(resolve));
  }
  if (LONG || !isSound(totals)) console.log(`${RUNS} sequences:`, totals);

  // The same seed finds the same fault again, and shrinks it to a short sequence.
  const property = fc.asyncProperty(sequences, async (steps) => isSound(await play(steps)));
  if (!isSound(totals)) await fc.assert(property, { seed: SEED, numRuns: RUNS });
  expect(totals).toMatchObject({ lost: 0, duplicate: 0, ghost: 0 });
  expect(totals.rings).toBeGreaterThan(RUNS);
});
