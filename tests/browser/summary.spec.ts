import { answerWith, GOOD_REPLY, replyWith, startModelServer } from "../support/model-server";
import { expect, MARA, test as phoneTest } from "./phone";

const NOTE = "budget is tight, send revised quote fri";

const test = phoneTest.extend({
  model: async ({ phone }, provide) => {
    const model = await startModelServer();
    await phone.start({ contacts: [MARA] });
    await provide(model);
    model.stop();
  },
});

async function setUp(page, phone, { model, consent = true, premium = false }) {
  await phone.tab("Settings").click();
  if (premium) {
    await page.getByRole("button", { name: /^Purchases/ }).click();
    await page.getByRole("button", { name: /^Get Premium/ }).click();
    await phone.button("Done").click();
  }
  await page.getByRole("button", { name: /^Summary model/ }).click();
  if (model) {
    await page.getByRole("textbox", { name: "Endpoint" }).fill(model.endpoint);
    await page.getByRole("textbox", { name: "Model" }).fill("small-model");
    await phone.button("Save").click();
    await expect(phone.text("The server was saved.")).toBeVisible();
  }
  if (consent) {
    await page.getByRole("switch", { name: "AI summaries" }).click();
    await expect(page.getByRole("dialog")).toContainText(
      model ? `${new URL(model.endpoint).host}, where the model small-model` : "nothing is sent",
    );
    await phone.button("Turn on").click();
  }
  await phone.button("Back").click();
}

async function callAndWrite(phone) {
  await phone.takeCall();
  await phone.button("Quote sent").click();
  await phone.note.fill(NOTE);
}

async function openLastCall(page, phone) {
  await phone.tab("Recents").click();
  await page.getByRole("button", { name: /^Mara Quill/ }).click();
}

for (const premium of [true, false]) {
  const how = premium ? "automatically with premium" : "by Summarise without premium";

  test(`check 5: a template and a note reach a summary with action items, ${how}`, async ({ page, phone, model }) => {
    await setUp(page, phone, { model, premium });
    await callAndWrite(phone);
    if (!premium) await phone.button("Summarise").click();

    await expect(phone.text(GOOD_REPLY.summary)).toBeVisible();
    await expect(phone.text(/^Done$/)).toBeVisible();
    await expect(phone.text("Written by small-model")).toBeVisible();
    await expect(page.getByRole("checkbox", { name: /add as task/i })).toHaveCount(2);
    expect(model.requests.at(-1).fields).toMatchObject({
      contactName: "Mara Quill",
      noteText: NOTE,
      templateKeys: ["Quote sent"],
    });
  });

  test(`check 6: offline it is pending, then done on reconnect, ${how}`, async ({ page, phone, model }) => {
    await setUp(page, phone, { model, premium });
    await phone.simulator.setOnline(false);
    await callAndWrite(phone);
    if (!premium) await phone.button("Summarise").click();
    await phone.button("Save").click();

    await openLastCall(page, phone);
    await expect(phone.text(/^Pending$/)).toBeVisible();
    await page.reload();
    await expect(phone.text("You are offline")).toBeVisible();
    expect(model.requests).toEqual([]);

    await phone.simulator.setOnline(true);
    await expect(phone.text(/^Done$/)).toBeVisible();
    expect(model.requests).toHaveLength(1);
  });
}

test("with consent off no request is made, and action items are still found", async ({ page, phone, model }) => {
  await setUp(page, phone, { model, premium: true, consent: false });
  await callAndWrite(phone);
  await expect(phone.text("Turn on AI summaries in Settings")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: /add as task/i })).toHaveCount(2);
  await phone.button("Summarise").click();
  await phone.button("Save").click();

  // Nor does consent, or opening the note afterwards, send it.
  await page.getByRole("switch", { name: "AI summaries" }).click();
  await phone.button("Turn on").click();
  await openLastCall(page, phone);
  await phone.button("Back").click();
  await page.waitForTimeout(3000);
  expect(model.requests).toEqual([]);
});

test("Summarise can ask for consent on the spot, and then sends that note alone", async ({ page, phone, model }) => {
  await setUp(page, phone, { model, consent: false });
  await phone.takeCall();
  await phone.note.fill("an older note");
  await phone.button("Summarise").click();
  await phone.button("Save").click();
  await expect(phone.button("Turn on")).toBeHidden({ timeout: 3000 });

  await callAndWrite(phone);
  await phone.button("Summarise").click();
  await phone.button("Turn on").click();
  await expect(page.getByRole("dialog")).toContainText(new URL(model.endpoint).host);
  expect(model.requests).toEqual([]);
  await phone.button("Turn on").click();
  await expect(phone.text(GOOD_REPLY.summary)).toBeVisible();
  expect(model.requests.map(({ fields }) => fields.noteText)).toEqual([NOTE]);
});

test("a keystroke never sends, and Save does not wait for the reply", async ({ page, phone, model }) => {
  model.answer = () => {};
  await setUp(page, phone, { model, premium: true });
  await phone.takeCall();
  await phone.note.pressSequentially(NOTE, { delay: 90 });
  expect(model.requests).toEqual([]);
  await phone.button("Save").click();
  await expect(phone.tab("Settings")).toBeVisible();
  await expect.poll(() => model.requests.map(({ fields }) => fields.noteText)).toEqual([NOTE]);
});

test("a failure shows its cause, and Retry mends it", async ({ page, phone, model }) => {
  model.answer = answerWith({}, 503);
  await setUp(page, phone, { model });
  await callAndWrite(phone);
  await phone.button("Summarise").click();
  await expect(phone.text("The server had an error (503).")).toBeVisible();

  model.answer = replyWith({ actionItems: ["Book a flight to Rome"] });
  await phone.button("Retry").click();
  await expect(phone.text(GOOD_REPLY.summary)).toBeVisible();
  await expect(phone.text("Rome")).toHaveCount(0);
});

test("with no server it is written on this phone, and retried on a back-off", async ({ page, phone }) => {
  await phone.start({ contacts: [MARA] });
  await setUp(page, phone, {});
  await phone.takeCall();
  await phone.button("Summarise").click();
  await expect(phone.text(/^Skipped$/)).toBeVisible();

  await phone.simulator.setSummaryService("unreachable");
  await phone.note.fill(NOTE);
  await phone.button("Summarise").click();
  await expect(phone.text("could not be reached")).toBeVisible();
  await phone.simulator.setSummaryService("working");
  await phone.simulator.advance(15_000);
  await expect(phone.text("Written on this phone")).toBeVisible();
});

test("a redirect is not followed, so the note reaches no other server", async ({ page, phone, model }) => {
  const other = await startModelServer();
  model.answer = (response) => response.writeHead(307, { Location: other.endpoint }).end();
  await setUp(page, phone, { model });
  await callAndWrite(phone);
  await phone.button("Summarise").click();
  await expect(phone.text("The server points to another address")).toBeVisible().finally(other.stop);
  expect(model.requests).toHaveLength(1);
  expect(other.requests).toEqual([]);
});
