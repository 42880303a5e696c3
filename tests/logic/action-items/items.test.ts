import { describe, expect, test } from "vitest";

import { itemsOf, read } from "./read";

const titles = (text) => read(text).map(({ title }) => title);
const keys = (text) => itemsOf(text).map(({ key }) => key);

test("an item has its kind, owner, title, source and due", () => {
  expect(itemsOf("Good chat. cb tmrw 3pm re pricing, Jo will send the PO")).toEqual([
    {
      key: "1:me:call back re pricing",
      kind: "callback",
      owner: "me",
      title: "Call back re pricing",
      source: "cb tmrw 3pm re pricing",
      start: 11,
      due: { at: new Date("2027-01-07T15:00Z"), hasTime: true },
    },
    {
      key: "1:them:jo will send the po",
      kind: "followup",
      owner: "them",
      title: "Jo will send the PO",
      source: "Jo will send the PO",
      start: 35,
      due: null,
    },
  ]);
});

test("an action on 'it' keeps the words that say what it is, but not their time", () => {
  const text = "hearing moved to 19 Feb, diarise it";
  expect(read(text)).toMatchObject([{ title: "Diarise it", source: text, due: null }]);
});

test.each([
  ["cb tuesday not monday", "2027-01-12"],
  ["call at 3 not 4", "2027-01-06T15:00"],
  ["call tomorrow not at 9", "2027-01-07"],
])("a time ruled out leaves the callback at the one chosen: %s", (text, due) => {
  expect(read(text)).toMatchObject([{ title: "Call back", due }]);
});

describe("titles", () => {
  test.each([
    ["f/u w/ billing on 2/5", "Follow up with billing"],
    ["Don't forget to invoice Harrow Labs tomorrow", "Invoice Harrow Labs"],
    ["ok so I need to pull the usage numbers", "Pull the usage numbers"],
    ["wants a call back at noon", "Call back"],
    ["line engaged try in 10", "Call back"],
    ["sparky will swing by Thursday", "Sparky will swing by"],
    ["get them over by 12", "Get them over"],
    ["waiting for Jo to send the form, she said by Monday", "Waiting for Jo to send the form"],
    ["pt would like a call from the nurse today", "Call back"],
    ["Tamsin from HR will send the offer", "Tamsin from HR will send the offer"],
    ["call Eve tomorrow", "Call Eve"],
    ["email Cal the invoice", "Email Cal the invoice"],
    ["send link https://example.com/a?b=1&c=2 tomorrow", "Send link https://example.com/a?b=1&c=2"],
    ['she said "call me Monday"', "Call back"],
    ["SEND THE QUOTE BY FRIDAY", "Send the quote"],
    ["send the deck 🎉", "Send the deck"],
    ["email jo@example.com the quote", "Email jo@example.com the quote"],
    ["Call the COO Tuesday at 11:30 to apologise", "Call the COO to apologise"],
  ])("%s", (text, title) => expect(titles(text)).toEqual([title]));

  test("a long one is cut at a word", () => {
    expect(titles(`send the ${"enormous ".repeat(20)}parcel`)).toEqual([`Send the ${"enormous ".repeat(12).trim()}…`]);
  });
});

describe("keys", () => {
  test("survive a new time and edits to other clauses", () => {
    expect(keys("Nice chat. Book the van. Send the quote on Monday")[1]).toBe(keys("send the quote by Friday")[0]);
  });

  test("tell the same action on two days apart", () => {
    expect(keys("call Jo Monday\ncall Jo Friday")).toEqual(["1:me:call jo", "2:me:call jo"]);
  });
});

describe("however it is typed", () => {
  const clean = "Don't forget to send the quote by Friday\nshe'll ring me tomorrow at 3:30 pm\nchase Jo - Monday";
  const gist = (text) => read(text).map(({ kind, owner, title, due }) => [kind, owner, title.toLowerCase(), due]);

  test.each([
    ["clean", clean],
    ["CRLF", clean.replaceAll("\n", "\r\n")],
    ["curly quotes and en dashes", clean.replaceAll("'", "’").replace("-", "–")],
    ["capitals", clean.toUpperCase()],
    ["non-breaking spaces", clean.replaceAll(" ", "\u00a0")],
    ["a narrow space before pm", clean.replace(" pm", "\u202fpm")],
    ["tabs and doubled spaces", clean.replaceAll(" ", " \t")],
    ["full-width digits", clean.replace("3:30", "３：３０")],
    ["bullets after a byte-order mark", `\ufeff${clean.replace(/^/gm, "• ")}`],
  ])("%s", (_, text) => {
    expect(gist(text)).toEqual([
      ["todo", "me", "send the quote", "2027-01-08"],
      ["followup", "them", "she'll ring me", "2027-01-07T15:30"],
      ["followup", "me", "chase jo", "2027-01-11"],
    ]);
    for (const { source, start } of itemsOf(text)) expect(text.slice(start, start + source.length)).toBe(source);
  });
});

test.each([
  "",
  "lvm",
  "no need to call back",
  "don't send the invoice",
  "Sent the quote on Monday",
  "call Jo tomorrow - never mind",
  "[x] send the quote",
  "send the quote ✅",
  "May says 10.30 per metre is too dear",
  "constructor __proto__ toString",
  "Llamar mañana a las 3 y enviar el presupuesto",
  "Rappeler demain à 15h pour le devis",
  "Bitte morgen um 10 Uhr anrufen und das Angebot schicken",
  "Перезвонить завтра в 15:00",
  "明日3時に電話する",
  "اتصل غدا الساعة 3",
])("%j gives nothing", (text) => expect(read(text)).toEqual([]));
