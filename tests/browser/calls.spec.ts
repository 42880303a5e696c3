import { drive, expect, MARA, test } from "./phone";

const OMAR = { givenName: "Omar", familyName: "Reyes", phones: ["+1 202 555 0177"] };
const STRANGER = "+1 202 555 0199";
const CONTACTS = { contacts: [MARA, OMAR] };

const callScreen = (page) => page.getByRole("region", { name: "Call screen" });
const states = async (phone) => (await phone.simulator.calls()).map(({ state }) => state);
const shade = async (phone) => (await phone.simulator.notifications()).map(({ title }) => title);

async function takeCallWithNote(phone, text) {
  await phone.takeCall();
  await phone.note.fill(text);
  await phone.button("Save").click();
  await expect(phone.tab("Dialer")).toBeVisible();
}

test("check 2: an outbound call on SIM 2 is saved with that SIM", async ({ phone, page }) => {
  await phone.start();
  await page.getByRole("radio", { name: "SIM 2" }).click();
  await phone.dial("2025550143");
  await phone.button("Call").click();
  await expect.poll(phone.simulator.calls).toMatchObject([{ number: "2025550143", simSlot: 1 }]);
  await phone.simulator.remoteAnswer();
  await phone.button("End call").click();
  await phone.button("Save").click();
  await expect(phone.tab("Recents")).toBeVisible();

  await page.reload();
  await phone.tab("Recents").click();
  await expect(phone.text("Outgoing · SIM 2")).toHaveCount(1);
});

test("check 3: a call shows over the lock screen, and answering vibrates when that is on", async ({ phone, page }) => {
  const causes = async () => (await phone.simulator.vibrations()).map(({ cause }) => cause);
  await phone.start(CONTACTS);
  await phone.simulator.setLocked(true);
  await phone.simulator.ring({ number: "2025550143", simSlot: 1 });
  await expect(callScreen(page)).toContainText("Mara Quill");
  await expect(callScreen(page)).toContainText("(202) 555-0143");
  await expect(callScreen(page)).toContainText("SIM 2");
  await expect(phone.tab("Dialer")).toBeHidden();
  await phone.button("Answer").click();
  await expect.poll(causes).toEqual(["answer"]);

  await phone.button("End call").click();
  await expect(callScreen(page)).toContainText("Call ended");
  await phone.button("Add note").click();
  await phone.button("Save").click();
  await expect.poll(() => shade(phone)).toEqual([]);

  await phone.tab("Settings").click();
  await page.getByRole("switch", { name: /answer/i }).click();
  await phone.answer();
  expect(await causes()).toEqual(["answer"]);
});

test("check 4: tapping 5 in a call sends its tone and vibrates at level 2", async ({ phone, page }) => {
  await phone.start();
  await phone.answer();
  await phone.button("Keypad").click();
  await phone.dial("5");
  await expect.poll(phone.simulator.tones).toEqual(["5"]);
  expect((await phone.simulator.vibrations()).at(-1)).toMatchObject({ cause: "key", level: 2 });

  await phone.dial("#");
  await expect(callScreen(page)).toContainText("5#");
  await phone.button("Hide keypad").click();
  await phone.button("Keypad").click();
  await expect(callScreen(page)).not.toContainText("5#");
});

test("the last note shows in full when unlocked, and is only mentioned when locked", async ({ phone, page }) => {
  await phone.start(CONTACTS);
  await takeCallWithNote(phone, "Prefers the blue tiles");
  await phone.simulator.setLocked(true);
  await phone.simulator.ring({ number: "(202) 555-0143" });
  await expect(callScreen(page)).toContainText("You have a note about this caller");
  await phone.button("Answer").click();
  await expect(phone.button("Mute")).toBeVisible();
  await expect(callScreen(page)).toContainText("You have a note about this caller");
  await expect(callScreen(page)).not.toContainText("blue tiles");

  await phone.simulator.setLocked(false);
  await expect(callScreen(page)).toContainText("Prefers the blue tiles");
});

test("notes show over the lock screen for a user who chose that in onboarding", async ({ phone, page }) => {
  await phone.install(CONTACTS);
  for (const step of [2, 3, 4]) {
    await phone.button("Continue").click();
    await expect(page.getByRole("img", { name: `Step ${step} of 4` })).toBeVisible();
  }
  await page.getByRole("switch", { name: "Show notes on the lock screen" }).click();
  await phone.onboard();
  await takeCallWithNote(phone, "Prefers the blue tiles");
  await phone.simulator.setLocked(true);
  await phone.simulator.ring({ number: MARA.phones[0] });
  await expect(callScreen(page)).toContainText("Prefers the blue tiles");
});

test("a withheld caller has no history and cannot be texted", async ({ phone, page }) => {
  await phone.start();
  await phone.takeCall({ number: null });
  await phone.note.fill("Said they were the bank");
  await phone.button("Save").click();

  await phone.simulator.ring({ number: null });
  await expect(callScreen(page).getByRole("heading")).toHaveText("Unknown");
  await expect(callScreen(page)).toContainText("Number withheld");
  await expect(phone.button("Reply with a message")).toBeHidden();
  await phone.button("Answer").click();
  await expect(phone.button("Mute")).toBeVisible();
  await expect(callScreen(page)).not.toContainText(/bank|last note/i);
});

test("declining with a message sends it, and opens no post-call screen", async ({ phone, page }) => {
  await phone.start();
  await phone.simulator.ring({ number: STRANGER });
  await expect(callScreen(page).getByRole("heading")).toHaveText("Unknown");
  await phone.button("Reply with a message").click();
  await page.getByRole("button", { name: /I'll call you back/ }).click();
  await expect
    .poll(phone.simulator.texts)
    .toEqual([{ number: STRANGER, message: "Can't talk now. I'll call you back." }]);
  await phone.tab("Recents").click();
  await expect(phone.text("Declined · SIM 1")).toBeVisible();
});

test("mute, speaker, Bluetooth and hold each take effect", async ({ phone, page }) => {
  await phone.start();
  await phone.answer();
  for (const control of ["Mute", "Speaker", "Hold"]) {
    await phone.button(control).click();
    await expect(phone.button(control)).toHaveAttribute("aria-pressed", "true");
  }
  await phone.simulator.advance(10 * 60_000);
  await expect(callScreen(page).getByRole("timer")).toHaveText(/^On hold · 1\d:\d\d$/);
  await phone.button("Hold").click();
  await expect.poll(() => states(phone)).toEqual(["active"]);

  await phone.simulator.setBluetooth(true);
  await phone.button("Speaker").click();
  await page.getByRole("dialog").getByRole("button", { name: "Bluetooth" }).click();
  await expect(phone.button("Bluetooth")).toHaveAttribute("aria-pressed", "true");
});

test("call waiting holds, swaps, and shows active, held and ringing at once", async ({ phone, page }) => {
  await phone.start(CONTACTS);
  await phone.answer();
  await phone.button("Note").click();
  await phone.note.fill("Mara wants two more");
  await phone.simulator.ring({ number: OMAR.phones[0] });
  await expect(callScreen(page)).toContainText("Goes on hold if you answer");
  await phone.button("Answer").click();
  await expect.poll(() => states(phone)).toEqual(["held", "active"]);
  await phone.button("Swap").click();
  await expect(callScreen(page).getByRole("heading")).toHaveText("Mara Quill");

  await phone.simulator.ring({ number: STRANGER });
  await expect(callScreen(page)).toContainText(/Mara Quill\s*Goes on hold.*Omar Reyes\s*Ends if you answer/);
  await phone.button("Decline").click();
  await phone.button("Hang up on Omar Reyes").click();
  await expect.poll(() => states(phone)).toEqual(["active"]);
  await phone.button("End call").click();

  await expect(phone.note).toHaveValue("Mara wants two more");
  await phone.button("Save").click();
  await expect(phone.text("1 call to write up")).toBeVisible();
});

test("a conference gives a record for each person and one post-call screen", async ({ phone, page }) => {
  await phone.start(CONTACTS);
  await phone.answer();
  await phone.button("Add call").click();
  await phone.dial("2025550177");
  await phone.button("Call").click();
  await expect.poll(() => states(phone)).toEqual(["held", "dialling"]);
  await phone.simulator.remoteAnswer();
  await phone.button("Merge").click();
  await expect(callScreen(page)).toContainText(/Conference.*Mara Quill.*Omar Reyes/);

  await phone.button("End call").click();
  await phone.button("Save").click();
  await phone.tab("Recents").click();
  await expect(phone.text("Conference · SIM 1")).toHaveCount(2);
  await expect(phone.text(/to write up/)).toHaveCount(0);
});

test("a conference's first person can be dropped alone", async ({ phone, page }) => {
  await phone.start(CONTACTS);
  await phone.answer();
  await phone.simulator.ring({ number: OMAR.phones[0] });
  await phone.button("Answer").click();
  await phone.button("Merge").click();
  await expect(callScreen(page)).toContainText("Conference");
  await phone.button("Hang up on Mara Quill").click();
  await expect(callScreen(page).getByRole("heading")).toHaveText("Omar Reyes");
  expect(await states(phone)).toEqual(["active"]);
});

test("a note on a conference's second line stays that person's, even once it is cleared", async ({ phone, page }) => {
  await phone.start(CONTACTS);
  await phone.answer();
  await phone.answer({ number: OMAR.phones[0] });
  await phone.button("Note").click();
  await phone.note.fill("Omar has the keys");
  await phone.button("Done").click();
  await phone.button("Merge").click();
  await phone.button("End call").click();

  await phone.note.fill("Both agreed");
  const others = page.getByRole("list", { name: "Also noted in this conference" }).filter({ visible: true });
  await others.getByRole("button", { name: /Omar has the keys/ }).click();
  await expect(others).toContainText("Both agreed");
  await expect(phone.note).toHaveValue("Omar has the keys");
  await phone.button("Delete note").click();
  await phone.button("Delete").click();
  await page.reload();
  await phone.note.fill("Omar has the van");
  await phone.button("Save").click();

  await phone.tab("Recents").click();
  await expect(page.getByRole("button", { name: /^Omar Reyes.*Omar has the van/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Mara Quill.*Both agreed/ })).toBeVisible();
});

test("a bar leads back to the call from a tab and from a page", async ({ phone, page }) => {
  const bar = page.getByRole("button", { name: "Return to call · Mara Quill" });
  await phone.start(CONTACTS);
  await phone.answer();
  await phone.button("Minimise").click();
  await phone.tab("Tasks").click();
  await expect(bar).toBeVisible();
  await phone.button("Search").click();
  await bar.click();
  await expect(callScreen(page)).toBeVisible();

  await phone.button("Minimise").click();
  await phone.simulator.remoteHangUp();
  await expect(phone.button("Save")).toBeVisible();
  await expect(bar).toBeHidden();
});

test("a call missed while the app was dead is in Recents once, which clears its notification", async ({
  phone,
  page,
}) => {
  await phone.start(CONTACTS);
  await phone.simulator.missCallWhileDead({ number: MARA.phones[0] });
  await page.reload();
  expect(await shade(phone)).toEqual(["Missed call"]);
  await phone.tab("Recents").click();
  await expect(phone.text("Missed · SIM 1")).toHaveCount(1);
  await expect.poll(() => shade(phone)).toEqual([]);
  await page.reload();
  await expect(phone.text("Missed · SIM 1")).toHaveCount(1);
});

test("the post-call screen opens after a kill, and not again once it has been left", async ({ phone, page }) => {
  await phone.start();
  await phone.answer();
  await phone.simulator.setLocked(true);
  await phone.simulator.remoteHangUp();
  await phone.button("Not now").click();
  await page.reload();
  await phone.simulator.setLocked(false);
  await expect(phone.button("Save")).toBeVisible();
  await phone.button("Back").click();
  await expect(phone.tab("Dialer")).toBeVisible();

  await page.reload();
  await phone.tab("Recents").click();
  await expect(phone.text("Incoming · SIM 1")).toBeVisible();
  await expect(phone.button("Save")).toBeHidden();
});

test("an older call's Add a note notification opens that call, not the latest", async ({ phone, page }) => {
  await phone.start(CONTACTS);
  await phone.simulator.setLocked(true);
  for (const { phones } of [MARA, OMAR]) {
    await phone.answer({ number: phones[0] });
    await phone.simulator.remoteHangUp();
    await phone.button("Not now").click();
  }
  const { id } = (await phone.simulator.notifications()).find(({ body }) => body === "Mara Quill");
  await phone.simulator.press(id);
  await expect.poll(() => shade(phone)).toEqual(["Add a note"]);
  await expect(page).toHaveURL(new RegExp(`/post-call/${id.split(":")[1]}$`));
  await phone.button("Save").click();
  await expect(phone.text("1 call to write up")).toBeVisible();
});

test("the app's passing message does not follow a call onto the lock screen", async ({ phone }) => {
  await phone.start();
  await phone.button("Call").click();
  await expect(phone.text("Type a number to call")).toBeVisible();
  await phone.simulator.setLocked(true);
  await phone.simulator.ring({ number: STRANGER });
  await expect(phone.button("Answer")).toBeVisible();
  expect(await phone.text("Type a number to call").count()).toBe(0);
});

test("a call from a car waits for a SIM", async ({ phone, page }) => {
  await phone.start();
  await phone.simulator.dialFromCar(STRANGER);
  await page.getByRole("button", { name: /^SIM 2/ }).click();
  await expect.poll(phone.simulator.calls).toMatchObject([{ state: "dialling", simSlot: 1 }]);
});

test("a double tap on End call ends one line", async ({ phone }) => {
  await phone.start();
  await phone.answer();
  await phone.answer({ number: STRANGER });
  await expect(phone.button("End call")).toBeEnabled();
  await phone.button("End call").evaluate(async (button) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve));
    button.click();
  });
  await expect(phone.button("End call")).toBeEnabled();
  expect(await phone.simulator.calls()).toMatchObject([{ number: MARA.phones[0] }]);
});

test("calls are placed and answered while the database cannot be opened", async ({ phone, context }) => {
  await phone.start();
  await phone.tab("Recents").click();
  await phone.simulator.missCallWhileDead({ number: STRANGER });
  await phone.simulator.setSimCount(2);
  await expect(phone.text("Missed · SIM 1")).toBeVisible();

  const secondTab = await context.newPage();
  const shutOut = drive(secondTab);
  await secondTab.goto("/");
  await shutOut.dial("2025550143");
  await shutOut.button("Call").click();
  await shutOut.button("End call").click();
  await shutOut.answer();
  expect(await states(shutOut)).toEqual(["active"]);
});

test("Answer and End call remain when the call screen cannot draw", async ({ phone }) => {
  await phone.start({ denied: ["contacts"] });
  // A number that is not text, which the screen fails to format.
  await phone.answer({ number: 0.5 });
  await expect(phone.button("Mute")).toBeHidden();
  await phone.button("End call").click();
  await expect.poll(() => states(phone)).toEqual([]);
});
