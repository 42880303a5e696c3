import { afterEach, beforeAll, expect, jest, test } from "@jest/globals";
import { renderRouter, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { PERMISSION_NAMES } from "@/preview/permissions";
import { simulator } from "@/preview/simulator";
import { db } from "@/runtime/context";
import { settings } from "@/runtime/settings";

import { seedPhone } from "../support/seed";

const ROUTES = [
  ["/", "Dialer"],
  ["/recents", "Recents"],
  ["/contacts", "Contacts"],
  ["/tasks", "Tasks"],
  ["/settings", "Settings"],
  ["/analytics", "Last seven days"],
  ["/tasks/new", "Title"],
  ["/tasks/task-1", "Edit task"],
  ["/contacts/contact-1", "Call"],
  ["/post-call/call-1", "Quote sent"],
];

beforeAll(async () => {
  AppState.currentState = "active";
  await simulator.setContacts(await seedPhone(db, { contacts: 8, calls: 8, notes: 8, tasks: 8, now: new Date() }));
  for (const name of PERMISSION_NAMES) await simulator.setPermission(name, true);
  await settings.update({ onboarded: true });
});

test.each(ROUTES)("%s renders on Android", async (path, words) => {
  renderRouter("./app", { initialUrl: path });
  expect(await screen.findAllByText(words, {}, { timeout: 20_000 })).not.toHaveLength(0);
  expect(screen.queryByText("This could not be shown")).toBeNull();
});
