import { describe, expect, test } from "vitest";

import { read } from "./read";

/** Each item as its title and due. The notes are written on Wednesday 6 January 2027 at 10:12. */
const gist = (text) =>
  read(text)
    .map(({ title, due }) => `${title} ${due?.slice(5) ?? "undated"}`)
    .join("; ");

describe("a verb shared by timed objects", () => {
  test.each([
    ["call Jo at 3 and Sam at 4", "Call Jo 01-06T15:00; Call Sam 01-06T16:00"],
    ["call jo at 3 and sam at 4", "Call jo 01-06T15:00; Call sam 01-06T16:00"],
    ["Call Jo at 3, Sam at 4, Priya at 5", "Call Jo 01-06T15:00; Call Sam 01-06T16:00; Call Priya 01-06T17:00"],
    ["call Jo tomorrow at 3 then Sam at 4 re the roof", "Call Jo 01-07T15:00; Call Sam re the roof 01-07T16:00"],
    ["call Jo about the boiler at 3 and Sam at 4", "Call Jo about the boiler 01-06T15:00; Call Sam 01-06T16:00"],
    ["give Jo a ring at 3 and Sam at 4", "Give Jo a ring 01-06T15:00; Give Sam a ring 01-06T16:00"],
    ["send quote to Jo Mon and to the bank Tues", "Send quote to Jo 01-11; Send quote to the bank 01-12"],
    ["f/u with Jo Mon and billing Tues", "Follow up with Jo 01-11; Follow up with billing 01-12"],
    ["I'll call Jo at 3 and again at 5", "Call Jo 01-06T15:00; Call Jo again 01-06T17:00"],
    ["she'll send the plans Mon and the photos Tues", "She'll send the plans 01-11; She'll send the photos 01-12"],
    ["Jo will ring Monday and Sam Tuesday", "Jo will ring 01-11; Sam will ring 01-12"],
    ["call Jo and Sam at 4", "Call Jo and Sam 01-06T16:00"],
    ["call Jo at 3, dentist at 4", "Call Jo 01-06T15:00"],
    ["call Jo at 3 and site visit at 4", "Call Jo 01-06T15:00"],
    ["call Jo today and Sam is back Friday", "Call Jo 01-06"],
    ["call Jo at 3, Sam away Friday", "Call Jo 01-06T15:00"],
  ])("%s", (text, items) => expect(gist(text)).toBe(items));

  test("each has its own source, with the kind and owner of the first", () => {
    expect(read("call Jo at 3 and Sam at 4")[1]).toMatchObject({ kind: "callback", owner: "me", source: "Sam at 4" });
  });
});

describe("a ban with an end puts an action off", () => {
  test.each([
    ["don't call until Monday", "callback me: Call back 01-11"],
    ["dont ring her til after 3", "callback me: Ring her 01-06T15:00"],
    ["Do not chase before Friday", "followup me: Chase 01-08"],
    ["don't send the invoice until the 1st", "todo me: Send the invoice 02-01"],
    ["asked me not to call until Monday", "callback me: Call back 01-11"],
    ["no need to call until next week", "callback me: Call back 01-13"],
    ["no point ringing until Monday", "callback me: Call back 01-11"],
    ["hold off calling until Monday", "callback me: Call back 01-11"],
    ["wait until Monday to call", "callback me: Call back 01-11"],
    ["I can't call him until Thursday", "callback me: Call him 01-07"],
    ["she won't pay until Friday", "followup them: She will pay 01-08"],
    ["don't call until she is back Monday", "callback me: Call once she is back 01-11"],
    ["cb tmrw, don't call until 10", "callback me: Call back 01-07T10:00"],
  ])("%s", (text, item) => expect(`${read(text)[0].kind} ${read(text)[0].owner}: ${gist(text)}`).toBe(item));

  test.each([
    "don't call Monday",
    "don't call before 10",
    "don't call until he pays",
    "didn't call until Monday",
    "they don't open until 9",
    "don't get paid until Friday",
  ])("%j gives nothing", (text) => expect(read(text)).toEqual([]));
});

test.each([
  ["back Monday. call after 2", "Call back 01-11T14:00"],
  ["away till Monday, call at 3", "Call back 01-11T15:00"],
  ["away Monday, call at 3", "Call back 01-06T15:00"],
  ["got back Monday, call at 3", "Call back 01-06T15:00"],
  ["rent due Friday, call at 3", "Call back 01-06T15:00"],
  ["VAT due Friday, file it by 3", "File it 01-08T15:00"],
  ["viewing sat 10, confirm day before", "Confirm day before 01-08"],
  ["appt 14th, remind day before", "Remind day before 01-13"],
  ["lvm, again at 4", "Call again 01-06T16:00"],
  ["mobile after 5", "Call mobile 01-06T17:00"],
  ["ring Jo 10 tmrw", "Ring Jo 01-07T10:00"],
  ["call flat 4 tomorrow", "Call flat 4 01-07"],
  ["cb 2 confirm", "Call back to confirm undated"],
  ["cb th 3pm", "Call back 01-07T15:00"],
  ["cb 4;30", "Call back 01-06T16:30"],
  ["cb +1h", "Call back 01-06T11:12"],
  ["cb jan18", "Call back 01-18"],
  ["cb wc 18/1", "Call back 01-18"],
  ["cb wknd", "Call back 01-09"],
  ["f/u feb", "Follow up 02-01"],
  ["chase 48h", "Chase 01-08T10:12"],
  ["send inv eoq", "Send invoice 03-31"],
  ["send PO nlt fri", "Send PO 01-08"],
  ["quote -> Jo fri", "Quote to Jo 01-08"],
])("the terse %j", (text, items) => expect(gist(text)).toBe(items));

describe("a note worded like a command", () => {
  test.each([
    "Pay rise agreed",
    "Move in date 1 March",
    "Cancel request withdrawn",
    "Call ended abruptly",
    "Chase not necessary",
    "Refund on its way",
    "Paint still wet",
    "Collect only, no delivery",
    "Catch up with Jo, all well",
    "Follow up call, no issues",
    "recording said call back during office hours",
    "advised: rest, drink fluids, take paracetamol",
  ])("%j gives nothing", (text) => expect(read(text)).toEqual([]));

  test.each([
    ["send price agreed", "Send price agreed undated"],
    ["cb tmrw, all good", "Call back 01-07"],
    ["send quote, no issues", "Send quote undated"],
    ["advised: rest, fluids, cb tmrw", "Call back 01-07"],
    ["recording said call back after 2", "Call back 01-06T14:00"],
    ["spam, block number", "Block number undated"],
  ])("%j is still one", (text, items) => expect(gist(text)).toBe(items));
});
