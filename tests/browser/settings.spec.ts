import { expect, MARA, test } from "./phone";

test("haptic settings govern call events, and survive a restart", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.tab("Settings").click();
  await page.getByRole("radio", { name: "Strong" }).click();
  await page.getByRole("switch", { name: "Vibrate on answer" }).click();
  await page.reload();
  await expect(page.getByRole("switch", { name: "Vibrate on answer" })).not.toBeChecked();

  await phone.answer();
  await phone.simulator.remoteHangUp();
  expect(await phone.simulator.vibrations()).toMatchObject([{ cause: "hangup", level: 3 }]);
});

test("labels are added, renamed, ordered and deleted, and the dialer follows", async ({ page, phone }) => {
  const name = page.getByRole("textbox", { name: "Name" });
  await phone.start();
  await phone.tab("Settings").click();
  await page.getByRole("button", { name: /^Labels/ }).click();
  for (const label of ["Lead", "Supplier", "Spare"]) {
    await phone.button("New label").click();
    await name.fill(label);
    await phone.button("Add label").click();
  }

  await phone.button("Lead").click();
  await name.fill("supplier ");
  await phone.button("Save label").click();
  await expect(page.getByRole("alert")).toHaveText("You already have a label with that name.");
  await name.fill("Hot lead");
  await phone.button("Save label").click();
  await phone.button("Move Supplier up").click();
  await phone.button("Delete Spare").click();
  await phone.button("Delete").click();

  await phone.button("Back").click();
  await phone.tab("Dialer").click();
  await expect(page.getByRole("button", { name: /^(Hot lead|Supplier|Spare)$/ })).toHaveText([/Supplier/, /Hot lead/]);
});

test("a second browser tab says why it cannot show the data", async ({ context, phone }) => {
  await phone.start();
  await phone.tab("Recents").click();
  await expect(phone.text(/^No calls/)).toBeVisible();
  const second = await context.newPage();
  await second.goto("/recents");
  await expect(second.getByText(/open in another browser tab/).first()).toBeVisible();
});
