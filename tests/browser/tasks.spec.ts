import { expect, HOUR, MARA, test } from "./phone";

test.beforeEach(async ({ phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.tab("Tasks").click();
});

async function fillTask(page, phone, title, { callback = false, time = "In 1 hour" } = {}) {
  await phone.button("New task").click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("button", { name: time }).click();
  if (!callback) return;
  await page.getByRole("radio", { name: "Callback" }).click();
  await page.getByRole("button", { name: /^Contact:/ }).click();
  await page.getByRole("button", { name: /^Mara Quill/ }).click();
}

const titles = (page) => page.getByRole("checkbox", { name: /^Done: / });

test("check 8: yesterday's date shows an error and saves nothing", async ({ page, phone }) => {
  await fillTask(page, phone, "Send the invoice");
  await page.getByLabel("Date", { exact: true }).fill("2027-02-28");
  await phone.button("Save").click();
  await expect(page.getByRole("alert")).toHaveText("That time has passed. Pick a time in the future.");

  await phone.button("Back").click();
  await phone.button("Discard").click();
  await expect(phone.text(/^No tasks$/)).toBeVisible();
});

test("each missing thing is named beside its field", async ({ page, phone }) => {
  await phone.button("New task").click();
  await page.getByRole("radio", { name: "Callback" }).click();
  await phone.button("No due time").click();
  await phone.button("Save").click();
  await expect(page.getByRole("alert")).toHaveText([/Give the task a title/, /needs a number/, /needs a time/]);
});

test("a task is saved once, snoozed, done, and deleted with Undo", async ({ page, phone }) => {
  await fillTask(page, phone, "Send the invoice");
  await phone.button("Save").dblclick();
  await expect(titles(page)).toHaveCount(1);

  await phone.button("More for Send the invoice").click();
  await phone.button("30 min").click();
  await expect(page.getByRole("button", { name: /^Send the invoice.*11:3\d AM.*Snoozed/ })).toBeVisible();

  await titles(page).click();
  await expect(phone.text(/^No tasks$/)).toBeVisible();
  await page.getByRole("radio", { name: "Done" }).click();
  await phone.button("More for Send the invoice").click();
  await phone.button("Delete task").click();
  await expect(titles(page)).toHaveCount(0);
  await phone.button("Undo").click();
  await expect(titles(page)).toBeChecked();
});

test("an overdue callback is pinned on top, and can still be renamed", async ({ page, phone }) => {
  await fillTask(page, phone, "Order parts");
  await phone.button("Save").click();
  await fillTask(page, phone, "Confirm the price", { callback: true, time: "This evening" });
  await phone.button("Save").click();
  await expect(titles(page)).toHaveCount(2);
  await phone.simulator.advance(9 * HOUR);

  const top = async (name) => (await page.getByRole("checkbox", { name }).boundingBox()).y;
  await expect(page.getByRole("heading", { name: "Overdue callbacks" })).toBeVisible();
  await expect.poll(async () => (await top("Confirm the price")) < (await top("Order parts"))).toBe(true);

  await page.getByRole("button", { name: /^Confirm the price/ }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Confirm the new price");
  await phone.button("Save").click();
  await expect(page.getByRole("checkbox", { name: "Confirm the new price" })).toBeVisible();
});

test("a second callback to one number can move the first, and the calendar follows", async ({ page, phone }) => {
  await fillTask(page, phone, "Confirm the price", { callback: true });
  await phone.button("Save").click();
  await fillTask(page, phone, "Agree a date", { callback: true, time: "Tomorrow morning" });
  await phone.button("Save").click();
  await phone.button("Move it to the new time").click();
  await expect(titles(page)).toHaveCount(1);

  await phone.button("Calendar").click();
  await expect(phone.text(/^Nothing is due/)).toBeVisible();
  await phone.button("Tuesday, March 2, 2027, 1 task").click();
  await expect(page.getByRole("checkbox", { name: "Agree a date" })).toBeVisible();
});

test("the form shows the whole of a long title, and Enter adds no line to it", async ({ page, phone }) => {
  await phone.start();
  await phone.tab("Tasks").click();
  await phone.button("New task").click();
  const title = page.getByRole("textbox", { name: "Title" });
  const words = "Send the revised quote for the upstairs bathroom and the boiler to the letting agent";
  await title.fill(words);
  await title.press("Enter");
  await expect(title).toHaveValue(words);
  expect(
    await title.evaluate((box) => [box.scrollWidth - box.clientWidth, box.scrollHeight - box.clientHeight]),
  ).toEqual([0, 0]);
});
