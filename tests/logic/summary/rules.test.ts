import { expect, test } from "vitest";

import { noteContext, writtenItems } from "@/lib/notes/items";
import { createSecrets } from "@/lib/secrets/secrets.device";
import { keyFor, storeKey } from "@/lib/summary/api-key";
import { withModelItems } from "@/lib/summary/merge";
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
    ["Use the scaffold on Monday", 4, true],
  ]);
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
    summary: "Mara Quill called you (4 minutes). Quote sent. She likes the oak finish. Next: Call back.",
    takeaways: ["Budget is $4.5k, Dr. Lee decides"],
    actionItems: ["Call back", "Chase the quote"],
  });
});

test("the local service can be unreachable or refusing", async () => {
  await expect(createLocalSummaryService(() => "unreachable").summarise(REQUEST)).rejects.toBeInstanceOf(Unreachable);
  await expect(createLocalSummaryService(() => "refusing").summarise(REQUEST)).rejects.toThrow(/refused/);
});
