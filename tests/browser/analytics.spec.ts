import { expect, HOUR, MARA, test } from "./phone";

test("check 12: calls of 90 s and 30 s show as 2 calls and 0:02", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall({ seconds: 90 });
  await phone.button("Save").click();
  await phone.takeCall({ seconds: 30 });
  await phone.button("Save").click();

  await phone.tab("Recents").click();
  await phone.button("Analytics").click();
  await expect(phone.text(/^2 calls$/)).toBeVisible();
  await expect(phone.text(/^0:02$/)).toBeVisible();
  await expect(page.getByRole("img", { name: "Incoming: 2" })).toBeVisible();

  await phone.simulator.advance(24 * HOUR);
  await expect(phone.text(/^0 calls$/)).toBeVisible();
  await expect(page.getByRole("img", { name: "Monday, March 1, 2027: 2 calls, 0:02 talk time" })).toBeVisible();
});
