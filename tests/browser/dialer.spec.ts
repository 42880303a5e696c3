import { expect, MARA, test } from "./phone";

const entry = (page) => page.getByRole("textbox", { name: "Phone number" });
const key = (page, symbol) => page.getByRole("button", { name: new RegExp(`^[${symbol}](\\W|$)`) });

/** Keeps the button down until `outcome` holds, however slow the machine is. */
async function hold(page, button, outcome) {
  await button.hover();
  await page.mouse.down();
  await outcome();
  await page.mouse.up();
}

test("T9 finds a contact by name and by number, without moving the keys", async ({ phone, page }) => {
  const match = page.getByRole("button", { name: /^Mara Quill/ });
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.start({ contacts: [MARA] });
  const before = await key(page, 5).boundingBox();
  await phone.dial("784");
  await expect(match).toBeInViewport();
  expect(await key(page, 5).boundingBox()).toEqual(before);
  await expect(phone.button("Call")).toBeInViewport({ ratio: 1 });

  await phone.dial("9");
  await expect(match).toBeHidden();
  await hold(page, phone.button("Backspace"), () => expect(entry(page)).toHaveValue(""));
  await phone.dial("0143");
  await match.click();
  await expect.poll(phone.simulator.calls).toMatchObject([{ name: "Mara Quill", state: "dialling" }]);
});

test("plus, pauses and waits are typed by holding, and survive dialling", async ({ phone, page }) => {
  await phone.start();
  await hold(page, key(page, 0), () => expect(entry(page)).toHaveValue("+"));
  await phone.dial("120255501439");
  await phone.button("Backspace").click();
  await hold(page, key(page, "*"), () => expect(entry(page)).toHaveValue(/,$/));
  await phone.dial("1");
  await hold(page, key(page, "#"), () => expect(entry(page)).toHaveValue(/;$/));
  await phone.dial("42#");
  await expect(entry(page)).toHaveValue("+1 202 555 0143,1;42#");

  await phone.button("Call").click();
  await expect.poll(phone.simulator.calls).toMatchObject([{ number: "+12025550143" }]);
  await phone.simulator.remoteAnswer();
  expect(await phone.simulator.tones()).toEqual(["1"]);
  await phone.button("Send").click();
  await expect.poll(phone.simulator.tones).toEqual(["1", "4", "2", "#"]);
});

test("paste takes the number out of a message, and says when there is none", async ({ phone, page, context }) => {
  const copy = (text) => page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await phone.start();
  await copy("Ring me on \u202a+44 (0)20 7946 0958\u202c after 3pm");
  await phone.button("Paste").click();
  await expect(entry(page)).toHaveValue("+44 20 7946 0958");

  await copy("see you soon");
  await phone.button("Paste").click();
  await expect(phone.text("There is no phone number to paste")).toBeVisible();
  await expect(entry(page)).toHaveValue("+44 20 7946 0958");
});

test("an empty speed-dial slot offers to be assigned, then calls; 1 calls voicemail", async ({ phone, page }) => {
  const calling = (name) => () => expect.poll(phone.simulator.calls).toMatchObject([{ name }]);
  await phone.start({ contacts: [MARA] });
  await hold(page, key(page, 1), calling("Voicemail"));
  await phone.button("End call").click();

  await hold(page, key(page, 3), () => expect(phone.text("Speed dial 3 is empty")).toBeVisible());
  await phone.button("Assign").click();
  await page.getByRole("button", { name: /Mara Quill/ }).click();
  await expect(phone.text("Hold 3 to call Mara Quill")).toBeVisible();
  await page.reload();
  await hold(page, key(page, 3), calling("Mara Quill"));
});

test("a label tags only the next call, and shows when that number rings", async ({ phone, page }) => {
  await phone.start();
  await phone.button("New label").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Supplier");
  await phone.button("Add label").click();
  await expect(phone.button("Supplier")).toHaveAttribute("aria-pressed", "true");
  await phone.dial("2025550143");
  await phone.button("Call").click();
  await phone.button("End call").click();
  await phone.button("Save").click();
  await expect(phone.tab("Dialer")).toBeVisible();
  await expect(phone.button("Supplier")).toHaveAttribute("aria-pressed", "false");

  await phone.simulator.ring({ number: MARA.phones[0] });
  await expect(page.getByRole("region", { name: "Call screen" })).toContainText("Supplier");
});

test("a double tap on Call places one call, and Call with nothing typed recalls it", async ({ phone, page }) => {
  await phone.start();
  await phone.dial("2025550143");
  await phone.button("Call").evaluate((button) => [button.click(), button.click()]);
  await expect(phone.button("End call")).toBeEnabled();
  expect(await phone.simulator.calls()).toHaveLength(1);
  await phone.button("End call").click();
  await phone.button("Save").click();

  await expect(entry(page)).toHaveValue("");
  await phone.button("Call").click();
  await expect(entry(page)).toHaveValue("(202) 555-0143");
  expect(await phone.simulator.calls()).toEqual([]);
});

test("Ask picks a SIM before each call but an emergency call, and one SIM hides it", async ({ phone, page }) => {
  await phone.start();
  await page.getByRole("radio", { name: "Ask" }).click();
  await phone.dial("2025550143");
  await phone.button("Call").click();
  await phone.button("Close").click();
  await expect(entry(page)).toHaveValue("(202) 555-0143");
  await phone.button("Call").click();
  await page.getByRole("button", { name: /^SIM 2/ }).click();
  await expect.poll(phone.simulator.calls).toMatchObject([{ simSlot: 1 }]);
  await phone.button("End call").click();
  await phone.button("Save").click();

  await phone.dial("112");
  await phone.button("Call").click();
  await expect(phone.text("Emergency call")).toBeVisible();
  await phone.button("End call").click();

  await phone.simulator.setSimCount(1);
  await expect(phone.button("Call")).toBeVisible();
  await expect(page.getByRole("radiogroup", { name: "SIM" })).toBeHidden();
  await phone.dial("2025550177");
  await phone.button("Call").click();
  await expect.poll(phone.simulator.calls).toMatchObject([{ state: "dialling", simSlot: 0 }]);
});

test("a tel: link fills in the keypad and places no call", async ({ phone, page }) => {
  await phone.start();
  await phone.tab("Tasks").click();
  await phone.simulator.openTelLink("+1-202-555-0143");
  await expect(entry(page)).toHaveValue("+1 202 555 0143");
  expect(await phone.simulator.calls()).toEqual([]);
});

test("with the role declined, calls hand off, a note is offered, and Retry mends it", async ({ phone, page }) => {
  await phone.start({ contacts: [MARA], denied: ["dialerRole"] });
  await expect(phone.text("Not your default phone app")).toBeVisible();
  await phone.dial("2025550143");
  await phone.button("Call").click();
  await expect.poll(phone.simulator.handedOffNumber).toBe("2025550143");
  await phone.simulator.remoteHangUp();

  await expect(phone.text("You called Mara Quill")).toBeVisible();
  await phone.button("Add note").click();
  await expect(phone.note).toBeVisible();
  await phone.button("Back").click();
  await expect(phone.text("You called Mara Quill")).toBeHidden();

  await phone.button("Retry").click();
  await phone.button("Open").click();
  await expect(phone.text("Not your default phone app")).toBeHidden();
  await phone.simulator.ring({ number: MARA.phones[0] });
  await expect(page.getByRole("region", { name: "Call screen" })).toBeVisible();
});
