import { expect, test } from "./phone";

const PERMISSIONS = ["Default phone app", "Phone", "Call log", "Contacts", "Notifications", "Alarms and reminders"];

async function openPermissions(phone) {
  await phone.tab("Settings").click();
  await phone.button("Permissions").click();
}

test("onboarding says that no audio is recorded, and Continue grants everything, once", async ({ phone, page }) => {
  await phone.install();
  await expect(phone.text("It records no audio")).toBeVisible();
  await expect(phone.text("Summaries are made from your own note")).toBeVisible();
  await phone.onboard();
  await expect(phone.button("Call")).toBeVisible();

  await page.reload();
  await openPermissions(phone);
  await expect(phone.text("Allowed")).toHaveCount(PERMISSIONS.length + 1);
});

test("refusing everything leaves a working app, and each can be granted later", async ({ phone }) => {
  await phone.start({ denied: ["dialerRole", "phone", "callLog", "contacts", "notifications", "exactAlarms"] });
  await phone.dial("2025550143");
  await phone.button("Call").click();
  await expect.poll(phone.simulator.handedOffNumber).toBe("2025550143");

  await openPermissions(phone);
  await expect(phone.button("Allow Call log")).toBeDisabled();
  await phone.button("Allow Default phone app").click();
  await phone.button("Open").click();
  for (const name of PERMISSIONS.slice(3)) await phone.button(`Allow ${name}`).click();
  await expect(phone.text("Allowed")).toHaveCount(PERMISSIONS.length + 1);
});

test("Not now asks Android for nothing", async ({ phone, page }) => {
  await phone.install();
  await phone.button("Continue").click();
  for (const step of [3, 4]) {
    await phone.button("Not now").click();
    await expect(page.getByRole("img", { name: `Step ${step} of 4` })).toBeVisible();
  }
  await phone.onboard();
  await openPermissions(phone);
  for (const name of PERMISSIONS) await expect(phone.button(`Allow ${name}`)).toBeVisible();
});
