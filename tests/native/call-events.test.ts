import { beforeAll, expect, test } from "vitest";

import { CONTACTS, SCENARIOS } from "./call-events";
import { compile, plainSourcesOf, testsOf } from "./support/kotlin";
import { expectAsInTable, runSimulated } from "./support/simulated-run";

let runKotlin: ReturnType<typeof compile>;

beforeAll(() => {
  const fakeDevice = testsOf("telecom").filter((file) => file.endsWith("FakeDevice.kt"));
  runKotlin = compile("replay", [...plainSourcesOf("telecom"), ...fakeDevice, "tests/native/support/Replay.kt"]);
});

test.each(Object.entries(SCENARIOS))("the Kotlin and the simulated phone agree on %s", async (_, steps) => {
  const simulated = await runSimulated(steps);
  const instructions = [
    ...Object.entries(CONTACTS).map((contact) => ["contact", ...contact]),
    ...steps.flatMap(({ event, android = [] }, index) => [
      event,
      ...android,
      // Android decides this one, and the Kotlin only passes it on.
      ["canAddCall", simulated[index].snapshot.canAddCall],
      ["observe"],
    ]),
  ];
  const printed = runKotlin(
    "app.callmanager.telecom.core.ReplayKt",
    instructions.map((fields) => fields.join("\t")).join("\n"),
  );
  const kotlin = printed
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

  expectAsInTable(steps, kotlin);
  expect(kotlin).toEqual(steps.map(({ asks = [] }, index) => ({ ...simulated[index], asks })));
});
