import { afterEach, beforeAll, expect, test } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { eq } from "drizzle-orm";
import { ctx } from "expo-router/_ctx";
import { Modal } from "react-native";

import { notes, tasks } from "@/drizzle/schema";
import { db } from "@/runtime/context";

import { button, CALLER, launch, NOTE, open, press, sees, setUpPhone, TASK } from "./app";

const HER = `number=${encodeURIComponent(CALLER.number)}`;
const holds = (words) => screen.findByDisplayValue(words);

/** Each route's file, a path to it, and something that only its own screen shows once its data has come. */
const ROUTES = [
  ["(tabs)/index", "/", () => button(/^5\b/)],
  ["(tabs)/recents", "/recents", () => sees(new RegExp(NOTE))],
  ["(tabs)/contacts", "/contacts", () => sees(CALLER.name)],
  ["(tabs)/tasks", "/tasks", () => sees(TASK)],
  ["(tabs)/settings", "/settings", () => sees("Cloud sync and backup")],
  ["analytics", "/analytics", () => sees("Last seven days")],
  ["paywall", "/paywall", () => sees(/nothing is charged/)],
  ["search", "/search", () => sees("Find anything")],
  ["calls/[id]", "/calls/known", () => sees("Call details").then(() => holds(NOTE))],
  ["contacts/[id]", `/contacts/number?${HER}`, () => sees(TASK).then(() => sees(NOTE))],
  ["notes/[id]", "/notes/alone", () => holds("Met at the trade fair.")],
  ["notes/new", `/notes/new?${HER}`, () => sees(CALLER.name).then(() => holds(""))],
  ["post-call/[id]", "/post-call/known", () => sees("After the call").then(() => sees("Quote sent"))],
  ["tasks/[id]", "/tasks/known", () => holds(TASK)],
  ["tasks/new", `/tasks/new?${HER}`, () => button(new RegExp(`^Contact: ${CALLER.name}`))],
  ["settings/labels", "/settings/labels", () => sees("Supplier")],
  ["settings/permissions", "/settings/permissions", () => sees("Full-screen calls")],
  ["settings/reminders", "/settings/reminders", () => sees("Ready to ring")],
  ["settings/summaries", "/settings/summaries", () => sees("Your own server")],
  ["settings/sync", "/settings/sync", () => sees("Save a backup file")],
  ["settings/templates", "/settings/templates", () => sees("Left voicemail")],
];

beforeAll(async () => {
  await setUpPhone();
  const now = new Date();
  await db.insert(notes).values({ id: "alone", text: "Met at the trade fair.", createdAt: now, updatedAt: now });
  launch("main");
  await sees("Recents");
});

afterEach(async () => {
  expect(screen.queryByText("This could not be shown")).toBeNull();
  await open("/");
});

test("every route is listed", () => {
  const files = ctx.keys().map((file) => file.replace(/^\.\/|\.tsx?$/g, ""));
  expect(ROUTES.map(([file]) => file).sort()).toEqual(files.filter((file) => !/_layout$|^\+/.test(file)).sort());
});

test.each(ROUTES)("%s renders", async (_file, path, shown) => {
  await open(path);
  await shown();
});

test("a sheet opens in Android's own window, and Back closes it", async () => {
  await open("/settings/labels");
  await press("New label");
  const window = screen.UNSAFE_getByType(Modal);
  expect(within(window).getByRole("button", { name: "Close" })).toBeOnTheScreen();
  fireEvent(window, "requestClose");
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("Android's pickers set a task's due time, and one that is dismissed changes nothing", async () => {
  async function pick(field, mode, type, picked) {
    await press(field);
    const [picker] = DateTimePickerAndroid.open.mock.lastCall;
    expect(picker.mode).toBe(mode);
    await act(async () => picker.onChange({ type }, picked(new Date(picker.value))));
  }
  await open("/tasks/known");
  await pick(/^Date, /, "date", "set", (value) => new Date(value.setMonth(3, 20)));
  await pick(/^Time, /, "time", "set", (value) => new Date(value.setHours(15, 30, 0, 0)));
  await pick(/^Time, /, "time", "dismissed", () => new Date(0));
  await press("Save");
  await waitFor(async () => {
    const { dueAt } = await db.select().from(tasks).where(eq(tasks.id, "known")).get();
    expect(dueAt).toEqual(new Date(2027, 3, 20, 15, 30));
  });
});
