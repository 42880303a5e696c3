import { expect, test } from "vitest";

import { noteContext, writtenItems } from "@/lib/notes/items";
import { createSecrets } from "@/lib/secrets/secrets.device";
import { keyFor, storeKey } from "@/lib/summary/api-key";
import { withModelItems } from "@/lib/summary/merge";
import { replyRules } from "@/lib/summary/prompt";
import { serverRules } from "@/lib/summary/server";
import { createLocalSummaryService } from "@/lib/summary/summary.local";
import { supportedItems } from "@/lib/summary/support";
import { Unreachable } from "@/lib/summary/types";
import { createSimulatedSecureStore } from "@/preview/secure-store";

import { testHandset } from "../../support/handset";

const NOW = new Date("2027-03-01T10:00");
const parse = (endpoint) => serverRules.safeParse({ endpoint, model: " small " });

test.each([
  ["https://ai.example.com", "https://ai.example.com/v1/chat/completions"],
  [" AI.example.com/v1/ \u200b", "https://ai.example.com/v1/chat/completions"],
  ["https://ai.example.com/openai/v1/chat/completions/", "https://ai.example.com/openai/v1/chat/completions"],
  ["https://ai.example.com/chat/completions?v=2", "https://ai.example.com/chat/completions?v=2"],
  ["https://ai.example.com/v1/models", "https://ai.example.com/v1/chat/completions"],
  ["“https://ai.example.com/v1”,", "https://ai.example.com/v1/chat/completions"],
  ['"localhost:11434/api/chat"', "http://localhost:11434/v1/chat/completions"],
  ["<https://ai.example.com/ollama/api/generate>", "https://ai.example.com/ollama/v1/chat/completions"],
  ["localhost:11434", "http://localhost:11434/v1/chat/completions"],
])("reads the endpoint %j", (typed, endpoint) => {
  expect(parse(typed).data).toEqual({ endpoint, model: "small" });
});

test.each([
  ["", /Enter an address/],
  ["my server", /Enter an address/],
  ["http://ai.example.com", /https/],
  ["http://localhost.example.com", /https/],
  ["https://me:secret@ai.example.com", /password/],
  ["https://:secret@ai.example.com", /password/],
])("refuses the endpoint %j", (typed, message) => {
  expect(parse(typed).error.issues[0].message).toMatch(message);
});

test("a key goes only to the server that it was typed for", async () => {
  const secrets = createSecrets(createSimulatedSecureStore(testHandset()));
  const server = (host) => parse(host).data;
  await storeKey(secrets, server("one.example.com"), " Bearer sk-12\n34 ");
  expect(await keyFor(secrets, server("one.example.com/v2"))).toBe("sk-1234");
  expect(await keyFor(secrets, server("two.example.com"))).toBeNull();
});

test("a model's items are tied to their clauses, and the unsupported ones dropped", () => {
  const text = "sent the brochure. cb tmrw 3pm. no need to book a visit. gutter measurements thursday";
  const titles = [
    "Call Mara back.",
    "Gutter measurements",
    "Send the brochure",
    "Book a visit",
    "Order a new boiler",
    "Chase the quote",
  ];
  const templates = [{ name: "Quote sent", nextStep: "Chase the quote" }];
  expect(supportedItems(titles, { text, templates, createdAt: NOW }, "Mara Quill")).toEqual([
    { title: "Call Mara back", source: "cb tmrw 3pm" },
    { title: "Gutter measurements", source: "gutter measurements thursday" },
    { title: "Chase the quote", source: "Quote sent" },
  ]);
});

test("the merge adds only what the phone missed, with its time read from the note", () => {
  const note = { text: "cb tmrw 3pm. the scaffold is free on thursday", stretches: [] };
  const region = { locale: "en-US" };
  const supported = [
    { title: "Call back at 5", source: "cb tmrw 3pm" },
    { title: "Use the scaffold on Monday", source: "the scaffold is free on thursday" },
    { title: "Pay", source: "words since deleted" },
  ];
  const merged = withModelItems(writtenItems(note, region, NOW), supported, note.text, noteContext(note, region, NOW));
  expect(merged.map(({ title, dueAt, suggested }) => [title, new Date(dueAt).getDate(), suggested])).toEqual([
    ["Call back", 2, undefined],
    ["Use the scaffold", 4, true],
  ]);
});

test.each([
  ["emailed the invoice", "Email the invoice", false],
  ["invoice emailed", "Email the invoice", false],
  ["sent the revised kitchen quote", "Send the revised kitchen quote", false],
  ["refund agreed at $50", "Refund agreed at $500", false],
  ["order 12 hinges", "Order 120 hinges", false],
  ["refund agreed at $1,500", "Refund $1500", true],
  ["order twelve hinges tmrw", "Order 12 hinges by 5pm", true],
  ["the revised kitchen quote is with Jo", "Get the revised kitchen quote", true],
])("%j supports %j: %s", (text, title, isKept) => {
  expect(supportedItems([title], { text, templates: [], createdAt: NOW }, null)).toHaveLength(isKept ? 1 : 0);
});

test.each([
  ["the surveyor is the one to ask", "Call the surveyor tomorrow at 3pm", ["callback", "me", "Call the surveyor"]],
  ["the photos are on her side", "Send the photos", ["followup", "them", "Send the photos"]],
  ["the plans are with Mara", "Mara will send the plans by Friday", ["followup", "them", "Mara will send the plans"]],
])("a model's item for %j has its own kind and owner, and no time words", (source, title, read) => {
  const [item] = withModelItems([], [{ title, source }], source, { locale: "en-US", writtenAt: () => NOW });
  expect([item.kind, item.owner, item.title, item.dueAt]).toEqual([...read, null]);
});

test("a reply's lists lose the names of fields, and takeaways that repeat the summary", () => {
  const reply = {
    summary: "She is away. It is paid.",
    takeaways: ["It is paid.", "durationSec: 120", "Back in May"],
    actionItems: ["direction"],
  };
  expect(replyRules.parse(reply)).toMatchObject({ takeaways: ["Back in May"], actionItems: [] });
});

const REQUEST = {
  contactName: "Mara Quill",
  direction: "in",
  durationSec: 240,
  templateKeys: ["Quote sent"],
  noteText: "she likes the oak finish. Budget is $4.5k, Dr. Lee decides. cb tmrw 3pm",
};

test("the local summary reads as prose", async () => {
  expect(await createLocalSummaryService().summarise(REQUEST)).toEqual({
    summary:
      "Mara Quill called you (4 minutes). Quote sent. She likes the oak finish. Next: call back tomorrow 3pm; chase the quote.",
    takeaways: ["Budget is $4.5k, Dr. Lee decides"],
    actionItems: ["Call back", "Chase the quote"],
  });
});

test.each([
  ["lvm", "Left voicemail.", []],
  ["pt cant make it, rcvd her msg. mail is n@x.co", "Patient can't make it, received her message.", ["Mail is n@x.co"]],
  ["send the quote by fri", "Next: send the quote by Friday.", []],
  ["bad signal so call him back in 5", "Bad signal. Next: call him back in 5.", []],
  ["El cliente quiere la cal para mañana. ¿Precio?", "El cliente quiere la cal para mañana.", ["¿Precio?"]],
  ["明日電話する。", "明日電話する。", []],
])("the local summary of %j", async (noteText, told, takeaways) => {
  const reply = await createLocalSummaryService().summarise({ ...REQUEST, templateKeys: [], noteText });
  expect(reply).toMatchObject({ summary: `Mara Quill called you (4 minutes). ${told}`, takeaways });
});

test("the local service can be unreachable or refusing", async () => {
  await expect(createLocalSummaryService(() => "unreachable").summarise(REQUEST)).rejects.toBeInstanceOf(Unreachable);
  await expect(createLocalSummaryService(() => "refusing").summarise(REQUEST)).rejects.toThrow(/refused/);
});
