import { expect, HOUR, MARA, test } from "./phone";

const OTHER = "+1 202 555 0188";

const chip = (page, words) => page.getByRole("button", { name: new RegExp(`^${words}`) });
const item = (page, title) => page.getByRole("checkbox", { name: `Add as task: ${title}` });
const openCallPage = (page, postCallUrl, query = "") =>
  page.goto(postCallUrl.replace("/post-call/", "/calls/") + query);

/** The note of the call page that is open shows exactly one task, due then. */
async function expectOnlyCallback(page, phone, when) {
  await expect(phone.text(`Callback set for ${when}`).first()).toBeVisible();
  await expect(page.getByRole("list", { name: "Tasks from this call" }).getByRole("listitem")).toHaveCount(1);
}

test.beforeEach(({ phone }) => phone.start({ contacts: [MARA] }));

test("two taps store a note and set its callback, with nothing scrolled and no Save", async ({ page, phone }) => {
  await phone.takeCall({ seconds: 272, simSlot: 1 });
  await expect(phone.text(/Incoming · 4:3\d · SIM 2/)).toBeVisible();
  for (const control of [phone.button("Left voicemail"), phone.button("Schedule callback"), phone.note]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  await page.evaluate(() => document.addEventListener("pointerup", () => (window.taps = (window.taps ?? 0) + 1), true));

  await phone.button("Quote sent").click();
  await chip(page, "Tomorrow morning").click();

  await expect(phone.text("Callback set for Tomorrow, 9:00 AM")).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(2);
  await openCallPage(page, page.url());
  await expect(phone.button("Quote sent")).toHaveAttribute("aria-pressed", "true");
  await expect(item(page, "Chase the quote")).toBeChecked();
  await expectOnlyCallback(page, phone, "Tomorrow, 9:00 AM");
});

test("another chip moves the same callback, and Undo takes each step back", async ({ page, phone }) => {
  await phone.takeCall();
  await chip(page, "This evening").click();
  await phone.button("Undo").click();
  await expect(phone.text("Callback set for")).toBeHidden();

  await chip(page, "This evening").click();
  await chip(page, "Tomorrow morning").click();
  await expect(phone.text("Callback set for Tomorrow, 9:00 AM")).toBeVisible();
  await phone.button("Undo").click();
  await expect(phone.text("Callback set for Today, 6:00 PM")).toBeVisible();
  await openCallPage(page, page.url());
  await expectOnlyCallback(page, phone, "Today, 6:00 PM");
});

for (const exit of ["Save", "Back"]) {
  test(`"cb tmrw 3pm" and ${exit}, right after the keystroke, keep the note and set the callback`, async ({
    page,
    phone,
  }) => {
    await phone.takeCall();
    const url = page.url();
    await phone.note.pressSequentially("cb tmrw 3pm");
    await phone.button(exit).click();

    await expect(phone.tab("Dialer")).toBeVisible();
    await expect(phone.text("Callback set for Tomorrow, 3:00 PM")).toBeVisible();
    await openCallPage(page, url);
    await expect(phone.note).toHaveValue("cb tmrw 3pm");
    await expectOnlyCallback(page, phone, "Tomorrow, 3:00 PM");
  });
}

test("the browser's own Back sets a written callback too", async ({ page, phone }) => {
  await phone.takeCall();
  await phone.note.fill("cb tmrw 3pm");
  await page.goBack();
  await expect(phone.text("Callback set for Tomorrow, 3:00 PM")).toBeVisible();
});

test("a reload right after a keystroke loses nothing", async ({ page, phone }) => {
  await phone.takeCall();
  await phone.button("Follow up").click();
  await phone.button("👍 Thumbs up").click();
  await phone.note.pressSequentially("Wants the blue one, cb tmrw 3pm");
  await page.reload();

  await expect(phone.note).toHaveValue("Wants the blue one, cb tmrw 3pm");
  await expect(phone.button("Follow up")).toHaveAttribute("aria-pressed", "true");
  await expect(phone.button("👍 Thumbs up")).toHaveAttribute("aria-pressed", "true");
  await expect(phone.text("Callback set for Tomorrow, 3:00 PM")).toBeVisible();
});

test("a second call in mid-word loses nothing, and the half-typed time is not kept", async ({ page, phone }) => {
  await phone.takeCall();
  const first = page.url();
  await phone.note.pressSequentially("cb tmrw 3");
  await phone.takeCall({ number: OTHER });

  await expect(page).not.toHaveURL(first);
  await expect(phone.note).toHaveValue("");
  await phone.note.fill("Wrong number");
  await phone.button("Save").click();

  await expect(phone.note).toHaveValue("cb tmrw 3");
  await phone.note.press("End");
  await phone.note.pressSequentially(":30pm");
  await phone.button("Save").click();
  await expect(phone.tab("Dialer")).toBeVisible();
  await openCallPage(page, first);
  await expect(phone.note).toHaveValue("cb tmrw 3:30pm");
  await expectOnlyCallback(page, phone, "Tomorrow, 3:30 PM");
});

test("a note begun in the call carries on after it, and shows on the next call", async ({ page, phone }) => {
  await phone.answer();
  await phone.button("Note").click();
  await phone.note.fill("Boiler is 12 years old");
  await phone.simulator.remoteHangUp();
  await expect(phone.button("Save")).toBeVisible();
  await expect(phone.note).toHaveValue("Boiler is 12 years old");
  await phone.button("Save").click();
  await expect(phone.tab("Dialer")).toBeVisible();

  await phone.takeCall();
  await expect(
    phone
      .text(/^Last time/)
      .first()
      .locator(".."),
  ).toContainText("Boiler is 12 years old");
  await expect(phone.note).toHaveValue("");
  await expect(page.getByRole("link", { name: /Mara Quill/ })).toBeVisible();
});

test("action items are corrected in place and added once, and outlive their note", async ({ page, phone }) => {
  await phone.takeCall();
  await phone.note.fill("Send the quote by Friday. She will email the drawings tomorrow.");
  await expect(phone.text("Their promise")).toBeVisible();
  await phone.button("Edit title: Send the quote").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Send quote 4471");
  await page.keyboard.press("Enter");
  await expect(item(page, "Send quote 4471")).not.toBeChecked();
  await phone.button("Add all").click();
  await expect(item(page, "Send quote 4471")).toBeChecked();
  await expect(phone.button("Add all")).toBeHidden();

  await phone.note.fill("Email her the revised quote on Thursday. She will email the drawings tomorrow.");
  await expect(item(page, "Send quote 4471")).toBeChecked();
  await openCallPage(page, page.url());
  await phone.button("Delete note").click();
  await phone.button("Delete").click();
  await expect(phone.note).toHaveValue("");
  await expect(page.getByRole("list", { name: "Tasks from this call" }).getByRole("listitem")).toHaveCount(2);
});

test("an open callback is moved in one tap when the call back goes unanswered, and closed when it connects", async ({
  page,
  phone,
}) => {
  await phone.takeCall();
  const first = page.url();
  await chip(page, "In 1 hour").click();
  await expect(phone.text("Callback set for")).toBeVisible();
  await phone.button("Save").click();
  await phone.simulator.advance(2 * HOUR);

  await openCallPage(page, first);
  await phone.button("Call back").click();
  await phone.button("End call").click();
  await expect(phone.text("No answer. Move the callback to")).toBeVisible();
  await chip(page, "Tomorrow morning").click();
  await expect(phone.text("Callback set for Tomorrow, 9:00 AM")).toBeVisible();
  await phone.button("Save").click();
  await expectOnlyCallback(page, phone, "Tomorrow, 9:00 AM");

  await page.setViewportSize({ width: 360, height: 640 });
  await phone.answer();
  await phone.button("End call").click();
  await expect(phone.text("Already open · Tomorrow, 9:00 AM")).toBeVisible();
  for (const control of [phone.button("Mark done"), chip(page, "In 1 hour")])
    await expect(control).toBeInViewport({ ratio: 1 });
  await phone.button("Mark done").click();
  await expect(phone.text("Already open")).toBeHidden();
});

test("a withheld number says that it cannot be called back", async ({ page, phone }) => {
  await phone.takeCall({ number: null });
  await expect(phone.text("cannot be called back")).toBeVisible();
  await expect(chip(page, "In 1 hour")).toBeHidden();
});

test("text past 5,000 characters is refused aloud, and nothing is cut", async ({ phone }) => {
  const full = "word ".repeat(1000);
  await phone.takeCall();
  await phone.note.fill(full);
  await expect(phone.text("5,000 / 5,000")).toBeVisible();
  await phone.note.fill(`${full}more`);
  await expect(phone.text("4 over")).toBeVisible();
  await expect(phone.note).toHaveValue(full);
});

test("dictation appends, stops for a call, and says when the microphone is denied", async ({ phone }) => {
  await phone.takeCall();
  await phone.note.fill("Typed first.");
  await phone.simulator.speak("Needs a new valve.");
  await phone.button("Dictate").click();
  await expect(phone.button("Stop dictating")).toBeVisible();
  await phone.simulator.speak("Order it", { isFinal: false });
  await phone.simulator.ring({ number: OTHER, simSlot: 0 });
  await phone.button("Decline").click();
  await expect(phone.button("Dictate")).toBeEnabled();
  await expect(phone.note).toHaveValue("Typed first. Needs a new valve. Order it");

  await phone.simulator.setPermission("microphone", false);
  await expect(phone.button("Dictate")).toBeDisabled();
  await expect(phone.text("the microphone is not allowed")).toBeVisible();
});

test("a call left with nothing written waits in the queue, and Remind me opens ready to pick a time", async ({
  page,
  phone,
}) => {
  await phone.takeCall();
  const url = page.url();
  await phone.button("Back").click();
  await phone.button("Write up").click();
  await phone.button("Save").click();
  await expect(phone.tab("Dialer")).toBeVisible();
  await expect(phone.button("Write up")).toBeHidden();

  await openCallPage(page, url, "?remind=1");
  await chip(page.getByRole("dialog"), "This evening").click();
  await expectOnlyCallback(page, phone, "Today, 6:00 PM");
});

test("a template of the user's own gives its next step, on a note with no call", async ({ page, phone }) => {
  await page.goto("/settings/templates");
  await phone.button("Add template").click();
  await page.getByRole("textbox", { name: "Name" }).fill("quote sent");
  await page.getByRole("textbox", { name: "Next step" }).fill("Book the job in");
  await phone.button("Save").click();
  await expect(phone.text("Another template has that name.")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Deposit taken");
  await phone.button("Save").click();
  await expect(phone.button("Move Deposit taken up")).toBeVisible();

  await page.goto(`/notes/new?number=${encodeURIComponent(MARA.phones[0])}`);
  await phone.button("Deposit taken").click();
  await page.reload();
  await expect(item(page, "Book the job in")).toBeVisible();
  await expect(page.getByRole("link", { name: /Mara Quill/ })).toBeVisible();
});

test.describe("when the screen was drawn during the call", () => {
  const drawnAhead = (page) => expect(page.locator('[aria-label="Quote sent"]')).toBeAttached();

  test("it opens with the note and the time as they are at the hang-up", async ({ page, phone }) => {
    await phone.answer();
    await drawnAhead(page);
    await phone.button("Note").click();
    await phone.note.fill("Boiler is 12 years old");
    await phone.simulator.advance(2 * HOUR);
    await page.evaluate(() => {
      const watch = () => (window.saidMissing ||= document.body.textContent.includes("This call is not here"));
      new MutationObserver(watch).observe(document.body, { childList: true, subtree: true });
    });
    await phone.simulator.remoteHangUp();

    await expect(phone.text(/^Incoming · 2:00:/)).toBeVisible();
    await expect(phone.note).toHaveValue("Boiler is 12 years old");
    await expect(chip(page, "In 1 hour")).toContainText(/1:0\d\sPM/);
    expect(await page.evaluate(() => window.saidMissing)).toBe(false);
    await phone.button("Save").click();
    await expect(phone.tab("Dialer")).toBeVisible();
  });

  test("the app stays usable in mid-call, and no callback is set until the end", async ({ page, phone }) => {
    await phone.answer();
    await drawnAhead(page);
    await phone.button("Note").click();
    await phone.note.fill("cb tmrw 3pm");
    await phone.button("Close").click();
    await phone.button("Minimise").click();
    await phone.tab("Tasks").click();
    await expect(phone.text("No tasks")).toBeVisible();
    await expect(phone.button("Quote sent")).toBeHidden();

    await phone.simulator.remoteHangUp();
    await phone.button("Save").click();
    await expect(page.getByRole("checkbox")).toHaveCount(1);
  });

  test("a second tap meant for End call does not press Save", async ({ page, phone }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await phone.answer();
    await drawnAhead(page);
    const { x, y, width, height } = await phone.button("End call").boundingBox();
    // In the page, so that the second tap comes in the first frame that holds Save, however slow the machine.
    const tapped = await page.evaluate(
      async (point) => {
        const under = () => document.elementFromPoint(...point);
        under().click();
        while (!document.querySelector('[aria-label="Save"]').checkVisibility())
          await new Promise(requestAnimationFrame);
        return under().closest("[aria-label]")?.ariaLabel ?? null;
      },
      [x + width / 2, y + height * 0.6],
    );
    expect(tapped).toBeNull();
    await phone.button("Save").click();
    await expect(phone.tab("Dialer")).toBeVisible();
  });

  test("one that never opened is not mistaken for the next call's", async ({ page, phone }) => {
    await phone.answer();
    await drawnAhead(page);
    await phone.simulator.setLocked(true);
    await phone.button("End call").click();
    await phone.button("Not now").click();
    await phone.answer({ number: OTHER });
    await phone.simulator.setLocked(false);
    await phone.button("End call").click();
    await expect(page.getByRole("link", { name: /555-0188/ })).toBeVisible();
  });
});

test("an action item's title is corrected from its end", async ({ page, phone }) => {
  await phone.start();
  await phone.takeCall();
  await phone.note.fill("send the quote");
  await phone.button("Edit title: Send the quote").click();
  await page.keyboard.type(" to Sam\n");
  await expect(phone.button("Edit title: Send the quote to Sam")).toBeVisible();
});
