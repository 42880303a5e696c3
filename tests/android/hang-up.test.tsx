// The call screen leaves for the app by a link, and the app also finds the call in the journal.
import { afterEach, beforeAll, expect, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { readCall } from "@/lib/calls/records";
import { simulator } from "@/preview/simulator";
import { db } from "@/runtime/context";
import { telecom } from "@/runtime/phone/telecom";
import { postCallAhead } from "@/runtime/post-call-ahead";
import { settings } from "@/runtime/settings";

import { CALLER, launch, press, sees, sendLink, setUpPhone } from "./app";

async function answerCall() {
  await act(() => simulator.ring({ number: CALLER.number }));
  const [{ id }] = simulator.calls();
  await act(() => telecom.answer(id));
  return id;
}

async function expectOneScreenToSave(id) {
  await press("Quote sent");
  await press("Save");
  await waitFor(async () => expect(await readCall(db, id)).toMatchObject({ awaitsWriteUp: false }));
  await expect(screen.findByText("After the call", {}, { timeout: 1000 })).rejects.toThrow();
  expect(router.canGoBack()).toBe(false);
}

beforeAll(setUpPhone);
afterEach(() => screen.unmount());

test("an app that was closed during the call starts on its post-call screen", async () => {
  const id = await answerCall();
  await simulator.remoteHangUp();
  launch("main", `callmanager://post-call/${id}`);
  await act(() => settings.loaded);
  expect(screen.queryByRole("button", { name: /^5\b/ })).toBeNull();
  await expectOneScreenToSave(id);
});

test("an app that was open behind the call shows the screen once", async () => {
  launch("main");
  await sees("Recents");
  const id = await answerCall();
  await waitFor(() => expect(postCallAhead.getState().callId).toBe(id));
  await act(async () => {
    await simulator.remoteHangUp();
    sendLink(`callmanager://post-call/${id}`);
  });
  await expectOneScreenToSave(id);
});
