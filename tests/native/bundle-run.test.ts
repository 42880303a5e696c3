// Jest and the browser never see what Metro makes for Android. This runs it, in Node over fake native modules.
import { afterEach, beforeAll, expect, test, vi } from "vitest";

import { calls, notes, tasks } from "@/drizzle/schema";

import { testDatabase } from "../support/database";
import { memoryStorage } from "../support/handset";
import { startBundle } from "./support/fake-android";
import { modulesOf, releaseBundle } from "./support/release-bundle";

const CALLER = { number: "+12025550143", numberKey: "+12025550143", name: "Mara Quill" };
const NOTE = "Likes the oak finish";
const TASK = "Post the brochure";
const PATIENCE = { timeout: 30_000 };
const MAIN = 1;
const CALL = 11;

let modules, app, simulator;

beforeAll(async () => {
  const code = releaseBundle();
  modules = modulesOf(code);
  vi.stubGlobal("localStorage", memoryStorage());
  vi.stubGlobal("navigator", { language: "en-US" });
  const phone = await import("@/preview/phone");
  ({ simulator } = await import("@/preview/simulator"));
  for (const name of (await import("@/preview/permissions")).PERMISSION_NAMES)
    await simulator.setPermission(name, true);

  const db = testDatabase();
  const now = new Date();
  const row = { ...CALLER, id: "known", callId: "known", createdAt: now, updatedAt: now };
  await db.insert(calls).values({ ...row, direction: "in", startedAt: now, durationSec: 60, connected: true });
  await db.insert(notes).values({ ...row, text: NOTE });
  await db.insert(tasks).values({ ...row, title: TASK, type: "todo", priority: "normal", status: "open" });
  await simulator.setContacts([{ givenName: "Mara", familyName: "Quill", phones: [CALLER.number] }]);
  const book = phone.simulatedAddressBook.api;

  app = startBundle(code, {
    sqlite: db.sqlite,
    storage: new Map([["settings", JSON.stringify({ onboarded: true })]]),
    modules: {
      Telecom: phone.simulatedTelecom.connect(),
      Alarms: phone.simulatedReminders.alarms,
      ExpoContacts: book,
      ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
      ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
      ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
      ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
      ExpoSecureStore: { getValueWithKeyAsync: async () => null },
      NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    },
  });
});

afterEach(() => expect([...app.errors]).toEqual([]));

const sees = (root, words) => vi.waitFor(() => expect(app.views.text(root).join(" | ")).toContain(words), PATIENCE);

async function press(root, name) {
  await sees(root, name);
  const buttons = app.views
    .all(root)
    .filter(({ props }) => props.onClick && props.accessibilityLabel?.startsWith(name));
  app.views.send(buttons.at(-1), "topClick");
}

test("the call root rings, answers and hangs up", async () => {
  await simulator.ring({ number: CALLER.number });
  app.launch("call", CALL);
  await sees(CALL, CALLER.name);
  await press(CALL, "Answer");
  await sees(CALL, "Hold");
  await press(CALL, "End call");
  await vi.waitFor(() => expect(simulator.calls()).toEqual([]), PATIENCE);
});

test("the main root writes that call up, in its own styles", async () => {
  app.launch("main", MAIN);
  await press(MAIN, "Quote sent");
  expect(app.views.all(MAIN).filter(({ props }) => props.flexDirection === "row").length).toBeGreaterThan(10);
  await press(MAIN, "Save");
  await vi.waitFor(() => expect(app.views.text(MAIN)).not.toContain("After the call"), PATIENCE);
});

test.each([
  ["recents", "Incoming"],
  ["contacts", "Index"],
  ["tasks", "Calendar"],
  ["settings", "Cloud sync and backup"],
  ["analytics", "Last seven days"],
  ["paywall", "nothing is charged"],
  ["search", "Find anything"],
  ["calls/known", "Call details"],
  ["tasks/known", "Priority"],
  ["settings/permissions", "Full-screen calls"],
  ["settings/reminders", "Send a test reminder"],
  ["settings/summaries", "Your own server"],
  ["settings/sync", "Save a backup file"],
  ["settings/labels", "Supplier"],
])("/%s draws", async (path, words) => {
  const { id } = modules.find(({ body }) => body.includes("exports.router = {"));
  app.require(id).router.navigate(`/${path}`);
  await sees(MAIN, words);
});

test("a sheet opens, with its gesture and its animation", async () => {
  await press(MAIN, "New label");
  const sheet = () => app.views.all(MAIN).find(({ props }) => props.maxHeight === "70%");
  await vi.waitFor(() => expect(sheet()?.props.transform).toEqual([{ translateY: expect.anything() }]), PATIENCE);
});

test("every module loads", () => {
  expect(modules.length).toBeGreaterThan(1000);
  for (const { id } of modules) expect(() => app.require(id)).not.toThrow();
});
