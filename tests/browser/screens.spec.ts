import { faultsOf } from "./inspect";
import { expect, HOUR, MARA, test } from "./phone";

/** Set SCREENSHOTS to a folder to tour a larger phone and keep a picture of each stop. */
const PICTURES = process.env.SCREENSHOTS;

const LONG = {
  givenName: "Bartholomew Maximilian",
  familyName: "Featherstonehaugh-Cholmondeley of Northumberland Plumbing",
  phones: ["+44 20 7946 0958", "+1 202 555 0177"],
};
const OMAR = { givenName: "Omar", familyName: "Reyes", phones: ["+1 202 555 0188"] };
const NOTE = "Wants 40 oak panels at the trade price. Send the revised quote by Friday. She will email the drawings.";

function guide(page, phone, scheme) {
  let stops = 0;
  const row = (name) => page.getByRole("button", { name: new RegExp(`^${name}`) }).first();
  const press = (name) => phone.button(name).click();

  /** Waits for the words that mark the screen, then inspects it. */
  async function stop(name, words) {
    await expect(phone.text(words).first()).toBeVisible();
    await expect(page.getByLabel("Loading").filter({ visible: true })).toHaveCount(0);
    // A sheet slides in from below the screen.
    for (const sheet of await page.getByRole("dialog").all()) await expect(sheet).toBeInViewport({ ratio: 0.99 });
    expect.soft(await faultsOf(page), name).toEqual([]);
    if (PICTURES)
      await page.screenshot({ path: `${PICTURES}/${scheme}/${String(++stops).padStart(2, "0")} ${name}.png` });
  }

  /** Opens a page or a sheet by its row or button, inspects it, and leaves by `exit`. */
  async function visit(name, words, exit = "Back") {
    await row(name).click();
    await stop(name, words);
    if (exit) await press(exit);
  }

  async function tab(name, words) {
    await phone.tab(name).click();
    await stop(name, words);
  }

  const type = (name, text) => page.getByRole("textbox", { name, exact: true }).fill(text);
  const scrollTo = (words) =>
    phone
      .text(words)
      .last()
      .evaluate((node) => node.scrollIntoView({ block: "center" }));
  return { ...phone, page, row, press, stop, visit, tab, type, scrollTo, openTab: (name) => phone.tab(name).click() };
}

async function firstRun({ page, install, button, press, stop, visit, tab }) {
  await install({ contacts: [MARA, LONG, OMAR] });
  await expect(button("Continue")).toBeVisible();
  while (await button("Continue").isVisible()) {
    const title = await page.getByRole("heading").first().innerText();
    await stop("Onboarding", title);
    await press("Continue");
    await expect(page.getByRole("heading", { name: title, exact: true })).toBeHidden();
  }
  await stop("Dialer", "WXYZ");
  await tab("Recents", /No calls/);
  await visit("Analytics", /No calls/);
  await tab("Tasks", "Snoozed");
  await visit("Search", /Search/);
}

async function settings({ page, press, stop, visit, tab, type, scrollTo }) {
  await tab("Settings", "Templates");
  await visit("Templates", "Quote sent", null);
  await visit("Quote sent", "Edit template", "Close");
  await press("Back");
  await visit("Reminders", "Send a test reminder");
  await visit("Summary model", "Endpoint");
  await page.getByRole("switch", { name: "AI summaries" }).click();
  await stop("Consent", "Turn on AI summaries?");
  await press("Turn on");
  await visit("Labels", "No labels yet", null);
  for (const name of ["Supplier", "Wholesale customers"]) {
    await press("New label");
    await type("Name", name);
    if (name === "Supplier") await stop("New label", "Add label");
    await press("Add label");
  }
  await stop("Labels", "Wholesale customers");
  await visit("Delete Supplier", "Cancel", "Cancel");
  await press("Back");
  await visit("Permissions", "Default phone app");
  await visit("Cloud sync", "This phone only", null);
  await visit("Sync with Premium", "Get Premium", "Get Premium");
  await press("Done");
  await press("Sync now");
  await stop("Synced", /Last|Your recovery code/);
  await visit("Recovery code", "Copy code", "Close");
  await visit("Restore this phone", "Replace my data", "Cancel");
  await press("Back");
  await scrollTo("Erase all data");
  await stop("Settings, further down", "Erase all data");
  await visit("Erase all data", "Erase all data?", "Cancel");
}

async function calls({ page, simulator, note, dial, takeCall, row, press, stop, visit, tab, scrollTo }) {
  await tab("Dialer", "Supplier");
  await page.getByRole("button", { name: /^4(\W|$)/ }).click({ delay: 900 });
  await stop("Empty speed-dial key", "Assign");
  await press("Close");
  await page.getByRole("radio", { name: "Ask" }).click();
  await dial("202555");
  await stop("Keypad matches", "Mara Quill");
  await visit("Bartholomew", "Call with", null);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^SIM 2/ })
    .click();
  await stop("Dialling", "Mute");
  await simulator.remoteAnswer();
  await visit("Keypad", "Hide keypad", "Hide keypad");
  await visit("Note", "During the call", "Done");
  await simulator.setBluetooth(true);
  await visit("Phone", "Sound", "Close");
  await simulator.ring({ number: OMAR.phones[0], simSlot: 1 });
  await stop("Call waiting", "Decline");
  await press("Answer");
  await stop("Two calls", "Swap");
  await visit("Merge", "Conference", null);
  await visit("Minimise", "WXYZ", null);
  await simulator.advance(200_000);
  await page.getByRole("button", { name: /Return/ }).click();
  await press("End call");
  await stop("Post-call, long name", "Quote sent");
  await press("Back");
  await page.getByRole("radio", { name: "SIM 1" }).click();

  await takeCall({ seconds: 154 });
  await stop("Post-call, empty", "Quote sent");
  await visit("Schedule callback", "Set reminder", "Close");
  await press("Supplier");
  await press("Quote sent");
  await note.fill(NOTE);
  await row("In 1 hour").click();
  await stop("Post-call, filled in", /Callback set for/);
  await scrollTo(/Action items/i);
  await stop("Post-call, summary", "Written on this phone");
  await press("Save");
  await stop("Saved", "WXYZ");

  await simulator.ring({ number: MARA.phones[0] });
  await stop("Incoming", /oak panels/);
  await visit("Reply with a message", /call you back/, "Close");
  await press("Answer");
  await stop("In a call", "Mute");
  await press("End call");
  await stop("Post-call, with history", "Already open");
  await press("Back");
  for (const number of ["+1 415 555 0111", null, LONG.phones[0]]) {
    await simulator.ring({ number });
    if (number === LONG.phones[0]) await stop("Incoming, long name", "Decline");
    await simulator.remoteHangUp();
  }
}

async function records({ page, simulator, note, row, press, stop, visit, tab, type, scrollTo, openTab }) {
  await tab("Recents", /Missed ·/);
  await visit("Write up", "Still to write up", "Close");
  await visit("Analytics", /Talk time/i);
  await visit("Search", /Search/, null);
  await type("Search", "qu");
  await stop("Search results", /oak panels/);
  await row(".*oak panels").click();
  await stop("Call details", "Call details");
  await visit("Delete note", "Delete this note?", "Cancel");
  await press("Back");
  await press("Back");

  await openTab("Contacts");
  await row(".*Bartholomew").click();
  await press("Add to favourites");
  await stop("Contact, long name", "Speed dial");
  await visit("Speed dial", "Key 4", "Close");
  await visit("Add note", /Outcome/i, null);
  await note.fill("Prefers mornings. Call back tomorrow at 3pm about the boiler service contract and its renewal.");
  await press("Save");
  await scrollTo(/Prefers mornings/);
  await stop("Contact, history", /Prefers mornings/);
  await row(".*Prefers mornings").click();
  await stop("Note", /Outcome/i);
  await press("Back");
  await press("Back");
  await stop("Contacts", /Favourites/i);

  await openTab("Tasks");
  await visit("New task", "Priority", null);
  await type("Title", "Order the hinges");
  await visit("Contact:", "Omar Reyes", "Back");
  await visit("Back", "Discard your changes?", "Cancel");
  await press("Save");
  await stop("Tasks", "Snoozed");
  await simulator.advance(HOUR);
  const reminder = (await simulator.notifications()).find(({ actions }) => actions.includes("Call"));
  await simulator.press(reminder.id);
  await stop("Reminder", "Call now");
  await press("Back");
  await simulator.setPermission("notifications", false);
  await simulator.advance(HOUR / 4);
  await stop("Tasks, with a warning", "Order the hinges");
  await simulator.setPermission("notifications", true);
  await visit("More for", "30 min", "Close");
  await page
    .getByText(/boiler/)
    .filter({ visible: true })
    .first()
    .click();
  await stop("Edit task", "Edit task");
  await press("Back");
  await visit("Calendar", /March 2027/, "List");
  await press("New task");
  await type("Title", "Ask about delivery");
  await page.getByRole("radio", { name: "Callback" }).click();
  await row("Contact:").click();
  await row("Mara Quill").click();
  await visit("Save", "A callback is already set", "Keep both");
}

async function afterErase({ row, press, stop, visit, tab, openTab }) {
  await openTab("Settings");
  await row("Erase all data").click();
  await press("Erase");
  await stop("Erased", "Everything was erased.");
  await tab("Contacts", "Show my contacts");
  await openTab("Settings");
  await row("Purchases").click();
  await press("Restore purchases");
  await press("Done");
  await row("Cloud sync").click();
  await visit("Sync now", "Enter code", null);
  await visit("Enter code", "Enter its code", null);
  await visit("I have lost the code", "Begin a new copy?", "Cancel");
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, viewport: PICTURES ? { width: 390, height: 844 } : { width: 360, height: 640 } });

    test("every screen is accessible, and nothing on it is cut off", async ({ page, phone }) => {
      test.slow();
      const tour = guide(page, phone, colorScheme);
      for (const part of [firstRun, settings, calls, records, afterErase]) await test.step(part.name, () => part(tour));
    });
  });
}
