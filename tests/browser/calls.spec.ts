import { expect, test } from "./phone";

test("an answered call leads to its post-call screen", async ({ phone, page }) => {
  await phone.install();
  await phone.onboard();
  await phone.answer();
  await phone.button("End call").click();
  await expect(page).toHaveURL(/post-call/);
});
