import { expect, MARA, test } from "./phone";

const ground = (locator) => locator.evaluate((node) => getComputedStyle(node).getPropertyValue("--page").trim());

async function overlaps(one, other) {
  const [a, b] = [await one.boundingBox(), await other.boundingBox()];
  return a.y < b.y + b.height && b.y < a.y + a.height;
}

test("the theme follows the phone's, both ways, with no restart", async ({ page, phone }) => {
  await phone.start();
  for (const [colorScheme, colour] of [
    ["dark", "13 15 20"],
    ["light", "248 250 255"],
  ]) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => ground(phone.button("Call"))).toBe(colour);
  }
});

test("a call taken straight after Save gets its post-call screen, however slow the browser's Back", async ({
  page,
  phone,
}) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await phone.simulator.ring({ number: "+1 202 555 0188" });
  await phone.button("Decline").click();
  await page.evaluate(() => {
    const go = history.go.bind(history);
    history.go = (steps) => {
      window.wentBack = new Promise((resolve) => addEventListener("popstate", () => setTimeout(resolve, 500)));
      setTimeout(go, 2500, steps);
    };
  });
  await phone.button("Save").click();
  await phone.takeCall({ number: "+1 202 555 0199" });
  await page.evaluate(() => window.wentBack.then(() => {}));
  await expect(phone.text("(202) 555-0199")).toBeVisible();
  await expect(phone.button("Save")).toBeVisible();
});

test("short calls in a row keep their numbers on a slow disk, and only a begun note waits beneath", async ({
  page,
  phone,
}) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await phone.note.fill("Wants the bl");
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (...message) {
      setTimeout(() => post.apply(this, message), 30);
    };
  });
  for (const last of [1, 2, 3]) {
    await phone.simulator.ring({ number: `+1 415 555 010${last}` });
    await phone.button("Answer").click();
    await phone.simulator.remoteHangUp();
    await expect(phone.text(`(415) 555-010${last}`)).toBeVisible();
    await expect(phone.button("Schedule callback")).toBeVisible();
  }
  await phone.button("Save").click();
  await expect(phone.note).toHaveValue("Wants the bl");
  await phone.button("Save").click();
  await expect(phone.text("2 calls to write up")).toBeVisible();
});

test("a time chip tapped in the app's last moment still sets its callback", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  const reloaded = page.waitForEvent("load");
  await page.getByRole("button", { name: /^In 1 hour/ }).evaluate((chip) => {
    // Nothing more reaches SQLite.
    Worker.prototype.postMessage = () => {};
    chip.click();
    setTimeout(() => location.reload());
  });
  await reloaded;
  await expect.poll(async () => (await phone.simulator.alarms())[0]?.title).toBe("Call back Mara Quill");
  await expect(phone.text(/Callback set for/)).toBeVisible();
});

test("a toast keeps clear of Call and Save, and goes with its screen", async ({ page, phone }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.start({ contacts: [MARA] });
  await phone.takeCall();
  await phone.note.fill("cb tmrw 3pm");
  await phone.button("Save").click();
  const toast = page.getByRole("status").filter({ hasText: "Callback set for", visible: true });
  await expect(phone.button("Call")).toBeVisible();
  expect(await overlaps(toast, phone.button("Call"))).toBe(false);
  await phone.tab("Tasks").click();
  await expect(phone.button("New task")).toBeVisible();
  await expect(toast).toBeHidden({ timeout: 2000 });

  await phone.takeCall();
  await phone.button("Mark done").click();
  expect(await overlaps(phone.button("Undo"), phone.button("Save"))).toBe(false);
});

test("a reminder that could not ring is told of in the task form and on Tasks", async ({ page, phone }) => {
  await phone.start({ denied: ["notifications"] });
  const warning = page.getByRole("status").filter({ hasText: /notifications/i, visible: true });
  await phone.tab("Tasks").click();
  await expect(warning).toBeVisible();
  await phone.button("New task").click();
  await page.getByRole("button", { name: /^In 1 hour/ }).click();
  await expect(warning).toBeInViewport();
});

test("an internet caller's digits are not dialled as a phone number", async ({ page, phone }) => {
  await phone.start();
  await phone.takeCall({ number: "1234@pbx.example" });
  await phone.button("Save").click();
  await phone.tab("Recents").click();
  await phone.button("Call 1234@pbx.example").click();
  await expect(page.getByRole("alert")).toContainText("internet address");
  await expect(phone.button("End call")).toBeHidden();
});

test("after an erase, a caller's page brings the contacts back", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await phone.tab("Settings").click();
  await page.getByRole("button", { name: /^Erase all data/ }).click();
  await phone.button("Erase").click();
  await expect(phone.text("Everything was erased.")).toBeVisible();
  await phone.takeCall();
  await page.getByRole("link", { name: /Incoming/ }).click();
  await phone.button("Show my contacts").click();
  await expect(page.getByRole("heading", { name: "Mara Quill" })).toBeVisible();
  await expect(phone.button("Show my contacts")).toBeHidden();
});
