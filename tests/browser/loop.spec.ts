import { expect, HOUR, MARA, test } from "./phone";

test("check 1: a fresh install shows empty Tasks and Recents", async ({ page, phone }) => {
  await phone.install({ contacts: [MARA] });
  await phone.simulator.logCall({ number: MARA.phones[0], startedAt: Date.parse("2020-01-01") });
  await phone.onboard();

  await phone.tab("Tasks").click();
  await expect(page.getByRole("heading", { name: "No tasks" })).toBeVisible();
  await phone.tab("Recents").click();
  await expect(page.getByRole("heading", { name: "No calls yet" })).toBeVisible();
  expect(await phone.simulator.alarms()).toEqual([]);
});

test("the whole loop: call, note, callback and reminder, with reloads on the way", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.dial("2025550143");
  await phone.button("Call").click();
  await expect(phone.button("End call")).toBeVisible();
  await phone.simulator.remoteAnswer();
  await phone.button("End call").click();

  await phone.button("Quote sent").click();
  await phone.note.fill("Wants the oak finish");
  await page.reload();
  await expect(phone.note).toHaveValue("Wants the oak finish");
  await page.getByRole("button", { name: /^In 1 hour/ }).click();
  await phone.button("Save").click();
  await expect.poll(async () => (await phone.simulator.alarms()).length).toBeGreaterThan(0);

  await page.reload();
  await phone.tab("Recents").click();
  await expect(page.getByRole("button", { name: /^Mara Quill.*Quote sent · Wants the oak finish/ })).toBeVisible();
  await phone.tab("Tasks").click();
  await expect(
    page.getByRole("button", { name: /^Chase the quote Mara Quill Today, 11:0\d AM Callback/ }),
  ).toBeVisible();
  expect(await phone.simulator.notifications()).toEqual([]);

  await phone.simulator.advance(HOUR);
  expect(await phone.simulator.notifications()).toMatchObject([{ priority: "high" }]);
  await page.getByRole("button", { name: /^Notification: .*Mara Quill.*Chase the quote/ }).click();
  await phone.button("Call").first().click();
  await expect.poll(() => phone.simulator.calls()).toMatchObject([{ name: "Mara Quill", state: "dialling" }]);
});

test("the panel walks a visitor through the first minute", async ({ page, phone }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto("/");
  await expect(phone.text("No real call is made")).toBeVisible();
  await phone.onboard();
  await phone.button("Add sample contacts").click();
  await phone.button("Ring the phone").click();
  await phone.button("Answer").click();
  await phone.button("End call").click();
  await phone.button("Follow up").click();
  await page.getByRole("button", { name: /^Tomorrow morning/ }).click();
  await phone.button("Jump to the reminder").click();
  await expect(
    page.getByRole("complementary").getByRole("button", { name: /^Notification: .*Mara Quill/ }),
  ).toBeVisible();
});
