import { expect, MARA, test } from "./phone";

/** Answers, and talks until the post-call screen has been drawn out of sight. */
async function talk(page, phone, caller = {}) {
  const drawn = page.getByText("Schedule callback");
  const before = await drawn.count();
  await phone.answer(caller);
  await expect(drawn).toHaveCount(before + 1);
}

test("typing carries on at the end of the note, after Done and after a hang-up", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await talk(page, phone);
  await phone.button("Note").click();
  await phone.note.fill("Three radiators");
  await phone.button("Done").click();
  await phone.button("Note").click();
  await expect(phone.note).toBeFocused();
  await page.keyboard.type(" and a bo");
  await phone.simulator.remoteHangUp();
  await expect(phone.button("Save")).toBeVisible();
  await expect(phone.note).toBeFocused();
  await page.keyboard.type("iler");
  await expect(phone.note).toHaveValue("Three radiators and a boiler");
});

test("a live note that was closed leaves the keyboard down after the call", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await talk(page, phone);
  await phone.button("Note").click();
  await phone.note.fill("Three radiators");
  await phone.button("Done").click();
  await phone.button("End call").click();
  await expect(phone.button("Save")).toBeVisible();
  await expect(phone.note).toHaveValue("Three radiators");
  await expect(phone.note).not.toBeFocused();
});

test("an older call written up in mid-call keeps its own note", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await phone.button("Back").click();
  await expect(phone.button("Write up")).toBeVisible();
  await talk(page, phone, { number: "+1 415 555 0102" });
  await phone.button("Minimise").click();
  await phone.button("Write up").click();
  await phone.note.fill("Wants the blue one");
  await phone.simulator.remoteHangUp();
  await expect(phone.text("(415) 555-0102")).toBeVisible();
  await expect(phone.note).toHaveValue("");
  await phone.button("Save").click();
  await expect(phone.note).toHaveValue("Wants the blue one");
});
