// Takes the README's pictures from the built preview.
import { setTimeout as sleep } from "node:timers/promises";
import { chromium } from "@playwright/test";

import { SAMPLE_CONTACTS } from "@/preview/sample-contacts";

import { CHROMIUM } from "../scripts/chromium.cjs";
import { drive, HOUR, MINUTE } from "./browser/phone";
import { servePreview } from "./support/serve-preview";

const PORT = "4175";
const EARLIER_CALLS = [
  [4, "Meeting confirmed", "Site visit agreed. Send directions tomorrow", "Next Monday"],
  [8, "Left voicemail", "", "This evening"],
  [1, "Follow up", "Needs sign-off from finance", "Tomorrow morning"],
];

async function shoot(browser, colorScheme) {
  const page = await browser.newPage({
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    colorScheme,
  });
  const phone = drive(page);
  const time = (words) => page.getByRole("button", { name: new RegExp(`^${words}`) }).click();
  const shots = [];
  async function snap() {
    await sleep(1000);
    shots.push(await page.screenshot({ style: "button[aria-expanded] { visibility: hidden }" }));
  }

  await phone.start({ contacts: SAMPLE_CONTACTS });
  for (const [index, template, note, when] of EARLIER_CALLS) {
    await phone.takeCall({ number: SAMPLE_CONTACTS[index].phones[0], seconds: 70 + index * 31, simSlot: index % 2 });
    await phone.button(template).click();
    await phone.note.fill(note);
    await time(when);
    await phone.button("Save").click();
    await phone.simulator.advance(14 * MINUTE);
  }
  await sleep(6000);
  await phone.dial("627");
  await snap();
  await phone.takeCall({ seconds: 272 });
  await phone.button("Quote sent").click();
  await phone.note.fill("Likes the oak finish. Send samples by fri");
  await phone.note.blur();
  await time("In 1 hour");
  await snap();
  await phone.button("Save").click();
  await phone.tab("Recents").click();
  await sleep(6000);
  await snap();
  await phone.tab("Tasks").click();
  await phone.simulator.advance(HOUR);
  await snap();
  await page.close();
  return shots;
}

async function saveSideBySide(browser, shots, path) {
  const page = await browser.newPage({ viewport: { width: shots.length * 406 - 16, height: 844 } });
  const images = shots.map((shot) => `<img src="data:image/png;base64,${shot.toString("base64")}">`);
  const style =
    "body { margin: 0; display: flex; gap: 16px } img { border-radius: 24px; outline: 1px solid #8886; outline-offset: -1px }";
  await page.setContent(`<style>${style}</style>${images.join("")}`);
  await page.screenshot({ path, omitBackground: true });
}

const server = await servePreview(PORT);
const browser = await chromium.launch(CHROMIUM);
try {
  for (const scheme of ["light", "dark"]) {
    await saveSideBySide(browser, await shoot(browser, scheme), `docs/screenshots/${scheme}.png`);
  }
} finally {
  await browser.close();
  server.kill();
}
