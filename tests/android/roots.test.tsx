import { afterEach, expect, test } from "@jest/globals";
import { cleanup, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { defineTask } from "expo-task-manager";
import { AppRegistry } from "react-native";

import { simulator } from "@/preview/simulator";
import { settings } from "@/runtime/settings";

import { button, CALLER, launch, NOTE, press, sees, setUpPhone } from "./app";

afterEach(cleanup);

test("the entry file registers both roots and both background tasks", () => {
  expect(AppRegistry.getAppKeys()).toEqual(expect.arrayContaining(["call", "main"]));
  expect(defineTask.mock.calls.map(([name]) => name).sort()).toEqual(["daily-sync", "reminder-press"]);
});

test("a first start leads through onboarding to the keypad", async () => {
  launch("main");
  for (const title of [/^Keep every promise/, "Make it your phone app", "Never miss a callback", /^Your last note/]) {
    await sees(title);
    await waitFor(async () => expect(await button("Continue")).not.toBeBusy());
    await press("Continue");
  }
  await button(/^5\b/);
  expect(settings.get().onboarded).toBe(true);
});

test("a link opens its page from a cold start, with the tabs behind it", async () => {
  await setUpPhone();
  launch("main", "callmanager://post-call/known");
  await sees("After the call");
  await screen.findByDisplayValue(NOTE);
  expect(router.canGoBack()).toBe(true);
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
