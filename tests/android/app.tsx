import "@/index";

import { afterAll, afterEach, beforeEach, expect, jest } from "@jest/globals";
import { act, cleanup, configure, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppRegistry, AppState, Linking } from "react-native";

import { calls, contacts, notes, tasks } from "@/drizzle/schema";
import { PERMISSION_NAMES } from "@/preview/permissions";
import { simulator } from "@/preview/simulator";
import { contactEngine } from "@/runtime/contacts";
import { db } from "@/runtime/context";
import { settings } from "@/runtime/settings";

import { seedPhone } from "../support/seed";
import { latestLink } from "./latest-link";

// Waiting steps the fake clock, so a slow machine cannot use this time up.
configure({ asyncUtilTimeout: 5000 });
AppState.currentState = "active";

jest.mock("react-native/Libraries/ReactNative/renderApplication", () => ({
  default: (Root) => jest.requireActual("@testing-library/react-native").render(<Root />),
}));

jest.spyOn(console, "log").mockImplementation(() => {});
const complaints = [];
beforeEach(() => {
  for (const level of ["error", "warn"])
    jest.spyOn(console, level).mockImplementation((...all) => complaints.push(all));
});
afterEach(() => expect(complaints.splice(0)).toEqual([]));
afterAll(cleanup);

export const CALLER = { number: "+12025550143", numberKey: "+12025550143", name: "Mara Quill" };
export const NOTE = "Likes the oak finish";
export const TASK = "Post the brochure";

/** A phone that is set up, with one contact, and a call, a note and a task about her, each with the id "known". */
async function fillPhone() {
  const now = new Date();
  await seedPhone(db, { calls: 4, notes: 4, tasks: 4, now });
  for (const name of PERMISSION_NAMES) await simulator.setPermission(name, true);
  await simulator.setContacts([{ givenName: "Mara", familyName: "Quill", phones: [CALLER.number] }]);
  await contactEngine.refresh();
  const { id: contactId } = await db.select().from(contacts).get();
  const row = { ...CALLER, contactId, id: "known", callId: "known", createdAt: now, updatedAt: now };
  await db.insert(calls).values({ ...row, direction: "in", startedAt: now, durationSec: 60, connected: true });
  await db.insert(notes).values({ ...row, text: NOTE });
  const dueAt = new Date(now.getTime() + 86_400_000);
  await db.insert(tasks).values({ ...row, title: TASK, type: "todo", priority: "normal", status: "open", dueAt });
  await settings.update({ onboarded: true });
}

let filling;
export const setUpPhone = () => (filling ??= fillPhone());

/** Starts a root that index.ts registered, as Android's activity does, with the link that it was opened by. */
export function launch(name, link = null) {
  Linking.getInitialURL.mockResolvedValue(link);
  if (link) latestLink.url = link;
  AppRegistry.runApplication(name, { rootTag: 1 });
}

const linkListeners = new Set();
Linking.addEventListener.mockImplementation((_type, listener) => {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) };
});

/** A link for an activity that already exists. Only those who are listening at this moment hear of it. */
export function sendLink(url) {
  latestLink.url = url;
  linkListeners.forEach((listener) => listener({ url }));
}

export const open = (path) => act(async () => router.navigate(path));
export const button = (name) => screen.findByRole("button", { name });
export async function press(name) {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
}
export const sees = (words) => screen.findAllByText(words);
