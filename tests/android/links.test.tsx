// The tests share one run of JavaScript, which on Android outlives each of the app's activities.
import { afterEach, beforeAll, expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { button, launch, NOTE, open, sees, sendLink, setUpPhone, TASK } from "./app";

const KNOWN_CALL = "callmanager://post-call/known";

async function expectOnlyTheKeypad() {
  await sees("Recents");
  await button(/^5\b/);
  expect(router.canGoBack()).toBe(false);
}

async function expectTheNoteOverTheKeypad() {
  await screen.findByDisplayValue(NOTE);
  await act(async () => router.back());
  await expectOnlyTheKeypad();
}

beforeAll(setUpPhone);
afterEach(() => screen.unmount());

test("a link opens its page from a cold start, with the tabs behind it", async () => {
  launch("main", KNOWN_CALL);
  await expectTheNoteOverTheKeypad();
});

test("an app that was swiped away opens on the keypad, not on its last screen or link", async () => {
  launch("main", KNOWN_CALL);
  await screen.findByDisplayValue(NOTE);
  await open("/settings/labels");
  screen.unmount();
  launch("main");
  await expectOnlyTheKeypad();
});

test("a link reaches an activity that Android brings back, before anything is listening", async () => {
  sendLink(KNOWN_CALL);
  launch("main");
  await expectTheNoteOverTheKeypad();
});

test("a link is kept while the router loads", async () => {
  launch("main");
  expect(screen.queryByText("Recents")).toBeNull();
  act(() => sendLink(KNOWN_CALL));
  await expectTheNoteOverTheKeypad();
});

test("a link moves the open app, and one that names no screen does not", async () => {
  launch("main");
  await expectOnlyTheKeypad();
  await act(async () => sendLink("callmanager://settings/sync"));
  await expectOnlyTheKeypad();
  await act(async () => sendLink(KNOWN_CALL));
  await expectTheNoteOverTheKeypad();
  await act(async () => sendLink("callmanager://tasks"));
  await sees(TASK);
});
