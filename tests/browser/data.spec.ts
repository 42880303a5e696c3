import { readFileSync } from "node:fs";

import { expect, HOUR, MARA, test } from "./phone";

const PHRASE = "marzipan lighthouse";
const FIXTURES = "tests/fixtures/format-1";

const row = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

async function callAndWrite(phone, text = `${PHRASE}. cb tmrw 3pm`) {
  await phone.takeCall();
  await phone.note.fill(text);
  await phone.button("Save").click();
  await expect(phone.tab("Settings")).toBeVisible();
}

async function openSetting(page, phone, name) {
  await phone.tab("Settings").click();
  await row(page, name).click();
}

async function eraseAll(page, phone) {
  await openSetting(page, phone, "Erase all data");
  await phone.button("Erase").click();
  await expect(phone.text("Everything was erased.")).toBeVisible();
}

/** The names of the browser's stores, the database's files among them, whose bytes hold the phrase. */
function storesWithPhrase(page) {
  return page.evaluate(async (phrase) => {
    const stores = Object.entries(localStorage);
    async function walk(folder) {
      for await (const entry of folder.values()) {
        if (entry.kind === "directory") await walk(entry);
        else stores.push([entry.name, await (await entry.getFile()).text()]);
      }
    }
    await walk(await navigator.storage.getDirectory());
    return stores.filter(([, content]) => content.includes(phrase)).map(([name]) => name);
  }, PHRASE);
}

async function expectEmptyTabs(phone) {
  for (const [tab, words] of Object.entries({ Recents: "No calls yet", Tasks: "No tasks" })) {
    await phone.tab(tab).click();
    await expect(phone.text(words)).toBeVisible();
  }
  for (const tab of ["Contacts", "Dialer"]) {
    await phone.tab(tab).click();
    await expect(phone.text("Mara Quill")).toHaveCount(0);
  }
}

test("check 11: Erase all empties every tab and leaves no reminder", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await callAndWrite(phone);
  await phone.tab("Tasks").click();
  await expect(phone.text(/Mara Quill/).first()).toBeVisible();
  await expect.poll(() => phone.simulator.alarms()).not.toEqual([]);
  expect(await storesWithPhrase(page)).not.toEqual([]);

  await eraseAll(page, phone);
  await expectEmptyTabs(phone);
  expect(await phone.simulator.alarms()).toEqual([]);
  expect(await storesWithPhrase(page)).toEqual([]);

  await page.reload();
  await expectEmptyTabs(phone);
  await phone.simulator.advance(48 * HOUR);
  expect(await phone.simulator.notifications()).toEqual([]);
});

test("the local copy and the purchase outlive an erase, and the copy needs its code", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await callAndWrite(phone);
  await openSetting(page, phone, "Cloud sync");
  await phone.button("Sync with Premium").click();
  await phone.button("Get Premium").click();
  await phone.button("Done").click();

  await phone.simulator.setDrive("unreachable");
  await phone.button("Sync now").click();
  await expect(phone.text("could not be reached")).toBeVisible();
  await expect(phone.text("No copy made yet")).toBeVisible();
  await phone.simulator.setDrive("working");
  await phone.button("Try again").click();
  await expect(phone.text("Last copy: Today")).toBeVisible();
  await row(page, "Recovery code").click();
  const code = await phone.text(/^([0-9A-F]{4}-\s?){7}/).innerText();

  await page.goto("/");
  await eraseAll(page, phone);
  await row(page, "Purchases").click();
  await phone.button("Restore purchases").click();
  await phone.button("Done").click();
  await row(page, "Cloud sync").click();
  await row(page, "Restore this phone").click();
  const field = page.getByRole("textbox", { name: "Recovery code" });
  await field.fill("0".repeat(32));
  await phone.button("Unlock").click();
  await expect(phone.text("not the recovery code")).toBeVisible();
  await field.fill(code.toLowerCase().replace(/\W+/g, " "));
  await phone.button("Unlock").click();
  await expect(phone.text("1 note")).toBeVisible();
  await phone.button("Replace my data").click();
  await expect(phone.text("The backup was restored.")).toBeVisible();
  await expect.poll(() => phone.simulator.alarms()).not.toEqual([]);
  await phone.button("Back").click();
  await phone.tab("Recents").click();
  await expect(phone.text("Mara Quill").first()).toBeVisible();
});

test("a format 1 file is opened, and saved again, without Premium", async ({ page, phone }) => {
  await phone.start();
  await openSetting(page, phone, "Cloud sync");
  async function openFile(path) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), row(page, "Restore from a file").click()]);
    await chooser.setFiles(path);
  }

  await openFile(`${FIXTURES}/call-manager.backup`);
  const { code } = JSON.parse(readFileSync(`${FIXTURES}/contents.json`, "utf8"));
  await page.getByRole("textbox", { name: "Recovery code" }).fill(code);
  await phone.button("Unlock").click();
  await phone.button("Replace my data").click();
  await expect(phone.text("The backup was restored.")).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent("download"), row(page, "Save a backup file").click()]);
  await openFile(await download.path());
  await expect(phone.text("1 task")).toBeVisible();
});

test("in a whole day's use, with consent and sync off, no request leaves the app", async ({ page, phone, baseURL }) => {
  const requests = [];
  page.context().on("request", (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on("websocket", (socket) => requests.push(socket.url()));

  await phone.start({ contacts: [MARA] });
  await openSetting(page, phone, "Purchases");
  await phone.button("Get Premium").click();
  await phone.button("Done").click();
  for (const text of [`${PHRASE}. cb in 1 hour`, "Send the quote tomorrow", "She will ring on Friday"]) {
    await callAndWrite(phone, text);
    await phone.simulator.ring({ number: "+1 202 555 0199", simSlot: 1 });
    await phone.simulator.remoteHangUp();
    await phone.simulator.advance(9 * HOUR);
  }
  for (const tab of ["Dialer", "Recents", "Contacts", "Tasks"]) await phone.tab(tab).click();
  for (const path of ["/search", "/analytics", "/settings/sync"]) {
    await page.goto(path);
    await expect(phone.button("Back")).toBeVisible();
  }

  expect(requests).toContain(`GET ${baseURL}/`);
  expect(requests.filter((request) => !request.startsWith(`GET ${baseURL}/`))).toEqual([]);
});
