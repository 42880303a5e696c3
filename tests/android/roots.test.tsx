import { expect, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { defineTask } from "expo-task-manager";
import { AppRegistry } from "react-native";

import { simulator } from "@/preview/simulator";

import { CALLER, launch, NOTE, press, sees, setUpPhone } from "./app";

test("the entry file registers both roots and both background tasks", () => {
  expect(AppRegistry.getAppKeys()).toEqual(expect.arrayContaining(["call", "main"]));
  expect(defineTask.mock.calls.map(([name]) => name).sort()).toEqual(["daily-sync", "reminder-press"]);
});

test("the call root rings, answers and hangs up", async () => {
  await setUpPhone();
  await simulator.ring({ number: CALLER.number });
  launch("call");
  await sees(CALLER.name);
  await sees(new RegExp(NOTE));
  await press("Answer");
  await sees("Hold");
  expect(simulator.calls()).toMatchObject([{ state: "active" }]);
  await press("End call");
  await waitFor(() => expect(simulator.calls()).toEqual([]));
});
