import { expect, MARA, test } from "./phone";

const CROWD = [..."ABCDEFGHKLMNPRSTVWY"].flatMap((letter, row) =>
  ["ker", "lby", "nson", "rton"].map((ending, seat) => ({
    givenName: "Sam",
    familyName: `${letter}a${ending}`,
    phones: [`415 555 ${1000 + row * 10 + seat}`],
  })),
);

const row = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

test("check 9: tapping Q on the index bar jumps to Mara Quill", async ({ page, phone }) => {
  await phone.start({ contacts: [...CROWD, MARA] });
  await phone.tab("Contacts").click();
  await expect(phone.text("Sam Aaker")).toBeInViewport();
  await expect(phone.text("Mara Quill")).not.toBeInViewport();
  await phone.button("Q").click();
  await expect(phone.text("Mara Quill")).toBeInViewport();

  await phone.button("I").click();
  await expect(phone.text("Sam Kaker")).toBeInViewport();

  const { x, y, width, height } = await phone.button("T").boundingBox();
  await phone.button("B").hover();
  // A quick thumb is already dragging when the letter hears of its press.
  await Promise.all([page.mouse.down(), page.mouse.move(x + width / 2, y - 100)]);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(phone.text("Sam Taker")).toBeInViewport();
  await phone.button("C").click();
  await expect(phone.text("Sam Caker")).toBeInViewport();
});

test("check 10: searching INVOICE finds the note under Summaries/Notes", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await phone.note.fill("She has paid the invoice");
  await phone.button("Save").click();
  await phone.button("Search").click();
  await page.getByRole("textbox", { name: "Search" }).fill("INVOICE");
  await expect(page.getByRole("heading", { name: "Summaries/Notes" })).toBeVisible();
  await phone.text("She has paid the invoice").click();
  await expect(page).toHaveURL(/\/calls\//);
});

test("a favourite and a speed-dial key survive a restart, and one tap calls", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.tab("Contacts").click();
  await page.getByRole("textbox", { name: "Search contacts" }).fill("555-0143");
  await row(page, "Mara Quill").click();
  await phone.button("Add to favourites").click();
  await row(page, "Speed dial").click();
  await row(page, "Key 4").click();
  await expect(phone.text("Hold 4 on the keypad")).toBeVisible();

  await page.reload();
  await expect(phone.text("Hold 4 on the keypad")).toBeVisible();
  await page.goto("/contacts");
  await phone.button("Call Mara Quill").click();
  await expect(phone.button("End call")).toBeVisible();
});

test("a stranger's call and note link up once the number is saved", async ({ page, phone }) => {
  await phone.start();
  await phone.takeCall({ number: "+12025550199", simSlot: 1 });
  await phone.note.fill("Leaking tap");
  await phone.button("Save").click();
  await phone.tab("Recents").click();
  await expect(row(page, "\\(202\\) 555-0199")).toContainText(/Incoming · SIM 2.*Leaking tap/);

  await page.goto("/contacts/number?number=%2B12025550199");
  await row(page, "Add to contacts").click();
  await expect(page.getByRole("heading", { name: "New Contact" })).toBeVisible();
  await page.goto("/recents");
  await expect(row(page, "New Contact")).toContainText("Leaking tap");
});

test("without the permission there are numbers only, and a way to grant it", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await phone.note.fill("cb tmrw 3pm");
  await phone.button("Save").click();
  await phone.simulator.setPermission("contacts", false);
  await phone.tab("Tasks").click();
  await expect(phone.button("Call (202) 555-0143")).toBeVisible();
  await phone.tab("Recents").click();
  await expect(row(page, "\\(202\\) 555-0143")).toBeVisible();
  await phone.tab("Contacts").click();
  await phone.button("Allow contacts").click();
  await expect(row(page, "Mara Quill")).toBeVisible();
});

test("an open Recents shows a callback's mark, and a withheld caller who cannot be called", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await phone.note.fill("cb tmrw 3pm");
  await phone.button("Save").click();
  await phone.tab("Recents").click();
  await expect(row(page, "Mara Quill")).toContainText("Callback");
  await phone.simulator.ring({ number: null, simSlot: 0 });
  await phone.simulator.remoteHangUp();
  await expect(row(page, "Number withheld")).toContainText(/Missed.*Unknown/);
  await expect(phone.button("Call Number withheld")).toHaveCount(0);
});

test("a long list keeps its place, and draws no more rows, while a page covers it", async ({ page, phone }) => {
  const contacts = Array.from({ length: 400 }, (_, index) => ({
    givenName: "Ada",
    familyName: `Baker ${index}`,
    phones: [`+1 415 555 ${1000 + index}`],
  }));
  await phone.start({ contacts: [...contacts, MARA] });
  await phone.tab("Contacts").click();
  await phone.button("Q").click();
  const mara = page.getByRole("button", { name: /^Mara Quill/ });
  await mara.click();
  await expect(phone.button("Add note")).toBeVisible();
  await phone.button("Back").click();
  await expect(mara).toBeInViewport();
  expect(await page.getByText(/^Ada Baker/).count()).toBeLessThan(100);
});
