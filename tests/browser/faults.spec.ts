import { expect, MARA, test } from "./phone";

async function placeAndAnswerCalls(phone) {
  await phone.tab("Dialer").click();
  await phone.dial("2025550143");
  await phone.button("Call").click();
  await expect(phone.button("End call")).toBeVisible();
  await phone.simulator.remoteAnswer();
  await phone.answer({ number: "+1 202 555 0188" });
  await expect(phone.button("Swap")).toBeVisible();
}

/** Runs in a page without the app. Swaps the case of the database file's signature, so a second run mends it. */
async function scrambleDatabase() {
  async function walk(folder) {
    for await (const entry of folder.values()) {
      if (entry.kind === "directory") await walk(entry);
      else {
        const bytes = new Uint8Array(await (await entry.getFile()).arrayBuffer());
        const start = new TextDecoder("latin1").decode(bytes).search(/SQLite format 3|sqlITE FORMAT 3/);
        if (start < 0) continue;
        for (const at of [0, 1, 2, 3, 4, 5, 7, 8, 9, 10, 11, 12]) bytes[start + at] ^= 0x20;
        const file = await entry.createWritable();
        await file.write(bytes);
        await file.close();
      }
    }
  }
  await walk(await navigator.storage.getDirectory());
}

async function restartScrambled(page) {
  await page.goto("/metadata.json");
  // The app's worker takes a moment to let go of the files.
  await expect(() => page.evaluate(scrambleDatabase)).toPass();
  await page.goto("/");
}

test("a damaged database says so, is left as it is, and stops no call", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await phone.note.fill("Wants the blue one");
  await phone.button("Save").click();
  await phone.tab("Recents").click();
  await expect(phone.text(/Wants the blue one/)).toBeVisible();

  await restartScrambled(page);
  await phone.tab("Tasks").click();
  await expect(phone.text(/could not be opened.*Calls still work/).first()).toBeVisible();
  await expect(phone.button("Try again")).toBeVisible();
  await placeAndAnswerCalls(phone);
  await phone.simulator.remoteHangUp();
  await phone.simulator.remoteHangUp();

  await restartScrambled(page);
  await page.goto("/search");
  await page.getByRole("textbox", { name: "Search" }).fill("blue");
  await expect(phone.text(/Wants the blue one/)).toBeVisible();
});

test("an error in a screen says so, stays in that screen, and stops no call", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.tab("Tasks").click();
  // The calendar cannot draw without the names of its days.
  await page.evaluate(() => {
    const format = Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, "format");
    window.mend = () => void Object.defineProperty(Intl.DateTimeFormat.prototype, "format", format);
    Object.defineProperty(Intl.DateTimeFormat.prototype, "format", { get: () => null });
  });
  await phone.button("Calendar").click();
  await expect(phone.text("This could not be shown")).toBeVisible();
  await expect(phone.text(/Calls still work/)).toBeVisible();

  await placeAndAnswerCalls(phone);
  await phone.button("Minimise").click();
  await page.evaluate(() => window.mend());
  await phone.tab("Tasks").click();
  await phone.button("Try again").click();
  await expect(phone.button("New task")).toBeVisible();
});

test("a full disk says so, stops no call, hides no note and loses nothing", async ({ page, phone, baseURL }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await expect(phone.text(/^Incoming/)).toBeVisible();
  await phone.button("Save").click();
  const browser = await page.context().newCDPSession(page);
  await browser.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: 1 });
  // An open file keeps the room that it was given.
  await page.goto("/");

  await placeAndAnswerCalls(phone);
  await phone.simulator.remoteHangUp();
  await phone.simulator.remoteHangUp();
  await expect(phone.text(/storage is full/).first()).toBeVisible();
  await phone.button("Save").click();

  await phone.tab("Recents").click();
  await page.getByRole("button", { name: /^Mara Quill/ }).click();
  await phone.note.fill("Wants the blue one");
  await expect(phone.text("Not stored yet. Your words are still here.")).toBeVisible();

  await browser.send("Storage.overrideQuotaForOrigin", { origin: baseURL });
  await page.goto("/recents");
  await expect(phone.text("Wants the blue one")).toBeVisible();
  await expect(phone.text(/^(Incoming|Outgoing) · SIM/)).toHaveCount(3);
});
