import { expect, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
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

test("a callback written on the call screen is set when the call ends, though the app has never started", async () => {
  await act(() => simulator.ring({ number: CALLER.number }));
  await press("Answer");
  await press("Note");
  fireEvent.changeText(await screen.findByDisplayValue(""), "Call back tomorrow at 3pm");
  await act(() => simulator.setLocked(true));
  await act(() => simulator.remoteHangUp());
  const tomorrowAtThree = new Date(2027, 2, 4, 15).getTime();
  await waitFor(() => expect(simulator.alarms().map(({ at }) => at)).toContain(tomorrowAtThree));
});
