import { expect, test } from "vitest";

import { faithfulPart } from "@/lib/summary/faithful";
import { writeSummary } from "@/lib/summary/summary.local";

import { linesOf, NOTE_SETS } from "../action-items/score";

const CALL = { contactName: "Unit 7 Joinery", direction: "in", durationSec: 150, templateKeys: ["Wait 48 hours"] };
const shown = (noteText, summary, takeaways = []) =>
  faithfulPart({ summary, takeaways, actionItems: [] }, { ...CALL, noteText });

test.each([
  ["cb tmrw 3pm", "Call back tomorrow at 3:00 p.m."],
  ["cb 1530 thurs", "Call back on Thursday at 3:30 PM."],
  ["ring at half 2", "Ring them at 2:30 pm."],
  ["ring at 4:45", "Ring at a quarter to five."],
  ["phone her at five thirty", "Phone her at 5:30."],
  ["cb at 12", "Call back at noon."],
  ["free 2-4pm", "She is free from 2 PM. She leaves at 4 PM."],
  ["cb in half an hour", "Call back in 30 minutes."],
  ["cb in 20", "Call back in twenty minutes."],
  ["budget 4.5k", "The budget is $4,500.00."],
  ["on £42k wants 48", "He earns £42,000 and wants £48,000."],
  ["quoted two thousand five hundred and fifty", "You quoted 2,550."],
  ["quoted 1500", "You quoted fifteen hundred."],
  ["statements by 3/2", "Statements are due by February 3rd."],
  ["renew by 15 jan", "Renew it by January 15."],
  ["quote by eow, f/u in a fortnight", "Quote by Friday, and follow up in two weeks."],
  ["closed sat", "They are closed on Saturdays."],
  ["cb 3pm", "You spoke today and will call back at 3."],
  ["likes blue, wants another opinion", "She may take the blue one, but first wants a second opinion."],
  ["happy", "Unit 7 Joinery called for 2 minutes and 30 seconds. Wait 48 hours."],
  ["llamar mañana para el pedido", "Call tomorrow about the order."],
])("%j is faithfully told as %j", (note, summary) => {
  expect(shown(note, summary, [summary])).toMatchObject({ summary, takeaways: [summary] });
});

test.each([
  ["refund agreed at $50", "A refund of $500 was agreed."],
  ["budget 4.5k", "The budget is $45,000."],
  ["order 12 hinges", "Order twenty hinges."],
  ["likes the oak", "The gate code is 4471."],
  ["cb thurs", "Call back on Tuesday."],
  ["cb tmrw", "Call back today."],
  ["cb 3pm", "Call back tomorrow at 3pm."],
  ["cb 3pm", "Call back at 3 AM."],
  ["cb 3pm", "Call back at 3:30 PM."],
  ["cb tmrw", "Call back tomorrow at noon."],
  ["send it by 3 Feb", "Send it by 3 March."],
  ["send it by 3 Feb", "Send it by 3 February 2023."],
  ["happy", "The call lasted 150 minutes."],
  ["happy", "She wants 2 doors."],
])("%j does not support %j", (note, summary) => {
  expect(shown(note, summary, [summary])).toMatchObject({ summary: "", takeaways: [] });
});

test("only the sentence at fault goes", () => {
  const summary = "Dr. Lee likes the oak. It costs $900; she will pay. Call at 3 p.m. on Friday.";
  expect(shown("Dr Lee likes oak, cb fri 3", summary).summary).toBe("Dr. Lee likes the oak. Call at 3 p.m. on Friday.");
});

test("nothing is taken from the phone's own summary of any labelled note", () => {
  for (const line of NOTE_SETS.flatMap(linesOf)) {
    const request = { ...CALL, noteText: JSON.parse(line).text };
    const { summary, ...lists } = writeSummary(request);
    // Its count of further steps is its own.
    const reply = { ...lists, summary: summary.replace(/; and \d+ more/, "") };
    expect(faithfulPart(reply, request)).toEqual(reply);
  }
});
