import { expect, HOUR, MARA, MINUTE, test } from "./phone";

const shown = async (phone) => (await phone.simulator.notifications()).filter(({ id }) => id.startsWith("reminder:"));
const alarmCount = (phone) => expect.poll(async () => (await phone.simulator.alarms()).length);

async function promiseInAnHour(page, phone, options = {}) {
  await phone.start({ contacts: [MARA], ...options });
  await phone.takeCall({ simSlot: 1 });
  await phone.note.fill("Wants the blue one");
  await page.getByRole("button", { name: /^In 1 hour/ }).click();
  await expect(phone.text(/Callback set for/)).toBeVisible();
}

async function letItRing(phone, ms = HOUR) {
  await phone.button("Save").click();
  await alarmCount(phone).toBe(2);
  await phone.simulator.advance(ms);
  return (await shown(phone))[0];
}

test("check 7: a callback for 2 minutes ahead rings on time, and opens the contact", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await phone.note.fill("Wants the blue one");
  await phone.button("Schedule callback").click();
  await page.getByLabel("Time", { exact: true }).fill("09:00");
  await expect(phone.text(/That time has passed/)).toBeVisible();
  await page.getByLabel("Time", { exact: true }).fill("10:04");
  await phone.button("Set reminder").click();
  const dueAt = new Date("2027-03-01T10:04:00-05:00").getTime();
  expect(await letItRing(phone, dueAt - (await phone.simulator.now()) - MINUTE)).toBeUndefined();

  await phone.simulator.advance(dueAt - (await phone.simulator.now()));
  const [reminder] = await shown(phone);
  expect(reminder).toMatchObject({ title: "Call back Mara Quill", priority: "high" });
  expect(reminder.body).not.toContain("blue");
  await expect(phone.tab("Tasks")).toHaveAccessibleName("Tasks, 1 overdue");

  await phone.simulator.press(reminder.id);
  await expect(phone.text("Mara Quill").first()).toBeVisible();
  await expect(phone.text("Wants the blue one").first()).toBeVisible();
  await expect(phone.button("Call").first()).toBeVisible();
  await phone.button("Snooze 30 min").click();
  await expect(phone.text(/Snoozed until Today, 10:3/).first()).toBeVisible();
});

test("Snooze and Done work after the app was killed", async ({ page, phone }) => {
  await promiseInAnHour(page, phone);
  const { id } = await letItRing(phone);
  await page.reload();
  await phone.simulator.press(id, "Snooze 10 min");
  expect(await shown(phone)).toEqual([]);
  await phone.simulator.advance(10 * MINUTE);
  await page.reload();
  await phone.simulator.press((await shown(phone))[0].id, "Done");
  expect([await shown(phone), await phone.simulator.alarms()]).toEqual([[], []]);
});

test("Call dials on the same SIM, and no answer moves the callback in one tap", async ({ page, phone }) => {
  await promiseInAnHour(page, phone);
  await phone.simulator.press((await letItRing(phone)).id, "Call");
  expect(await phone.simulator.calls()).toMatchObject([{ simSlot: 1 }]);
  await phone.button("End call").click();
  await page.getByRole("button", { name: /^Tomorrow morning/ }).click();
  const tomorrow = new Date("2027-03-02T09:00:00-05:00").getTime();
  await expect
    .poll(async () => (await phone.simulator.alarms()).map(({ at }) => at))
    .toEqual([tomorrow, tomorrow + 10 * MINUTE]);
  await expect.poll(() => shown(phone)).toEqual([]);
});

test("a refusal is told when scheduling and on Tasks, and one button mends it", async ({ page, phone }) => {
  await promiseInAnHour(page, phone, { denied: ["notifications"] });
  await expect(phone.text("Reminders cannot ring")).toBeVisible();
  await phone.button("Save").click();
  await phone.tab("Tasks").click();
  await phone.button("Turn on").click();
  await expect(phone.text("Reminders may be late")).toBeVisible();
  await phone.button("Allow").click();
  await expect(phone.text("Reminders may be late")).toBeHidden();
  await phone.simulator.reboot({ offForMs: 2 * HOUR });
  await expect.poll(() => shown(phone)).toMatchObject([{ title: "Call back Mara Quill" }]);
  await expect(phone.text(/overdue/i).first()).toBeVisible();
});

test("the health page mends a restriction and a blocked channel, and sends a test", async ({ page, phone }) => {
  await phone.start();
  await page.goto("/settings/reminders");
  await phone.button("Simulator").click();
  for (const name of ["Running in the background", "Callback channel"]) await phone.button(name).click();
  await phone.button("Simulator").click();
  await phone.button("Change: Background activity").click();
  await phone.button("Turn on: High-priority reminders").click();
  await expect(phone.text("Ready to ring")).toBeVisible();
  await phone.button("Send a test reminder").click();
  await expect(phone.text(/It will ring/)).toBeVisible();
  await phone.simulator.advance(5000);
  await expect.poll(() => shown(phone)).toMatchObject([{ title: "Test reminder", priority: "high" }]);
});
