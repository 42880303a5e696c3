import { describe, expect, test } from "vitest";

import { findDue } from "@/lib/action-items/engine";

import { itemsOf, read } from "./read";

const dues = (text, place = {}) => read(text, place).map(({ due }) => due);
const instants = (text, context = {}) => itemsOf(text, context).map(({ due }) => due?.at.toISOString());
const writtenAt = (moment) => ({ writtenAt: () => new Date(moment) });

describe("written on Wednesday 6 January at 10:12", () => {
  test.each([
    ["cb tmrw 3pm", "2027-01-07T15:00"],
    ["cb tmrw3pm", "2027-01-07T15:00"],
    ["cb in 20", "2027-01-06T10:32"],
    ["cb in an hour and a half", "2027-01-06T11:42"],
    ["cb at 9", "2027-01-07T09:00"],
    ["cb half 2", "2027-01-06T14:30"],
    ["call back at quarter to five", "2027-01-06T16:45"],
    ["call her tonight at 8", "2027-01-06T20:00"],
    ["call back at 3, no wait, 4", "2027-01-06T16:00"],
    ["cb Wednesday", "2027-01-13"],
    ["cb a week from Tuesday", "2027-01-19"],
    ["send it by eow", "2027-01-08"],
    ["send it on the twenty first", "2027-01-21"],
    ["send it by the 3rd", "2027-02-03"],
    ["send it by 2 Jan", "2028-01-02"],
    ["send it in 3 working days", "2027-01-11"],
    ["send it asap", null],
    ["send it by 30 February", null],
    ["call her at 3pm her time", null],
    ["send May 3 samples", null],
    ["drop the keys at 4 Elm Road", null],
    ["reduce the price by 10", null],
    ["call him about Friday", null],
  ])("%s is due %s", (text, due) => expect(dues(text)).toEqual([due]));

  test("a numeric date follows the locale", () => {
    expect(dues("send it by 3/2", { locale: "en-GB" })).toEqual(["2027-02-03"]);
    expect(dues("send it by 3/2", { locale: "en-US" })).toEqual(["2027-03-02"]);
  });

  test("a day with no clock time gets a proposed hour that is still to come", () => {
    expect(itemsOf("send it tomorrow")[0].due).toEqual({ at: new Date("2027-01-07T09:00Z"), hasTime: false });
    expect(instants("send it tonight")).toEqual(["2027-01-06T19:00:00.000Z"]);
    expect(instants("send it today")).toEqual(["2027-01-06T11:00:00.000Z"]);
  });

  test("a heading dates the lines under it", () => {
    expect(dues("Friday:\n- send quote\n- call Jo at 3\n\nbook van")).toEqual(["2027-01-08", "2027-01-08T15:00", null]);
  });
});

describe("zones", () => {
  test("a named zone takes the offsets in force on the due date", () => {
    expect(dues("cb 10 March 9am ET")).toEqual(["2027-03-10T14:00"]);
    expect(dues("cb 17 March 9am ET")).toEqual(["2027-03-17T13:00"]);
    expect(dues("cb tomorrow 6pm India time")).toEqual(["2027-01-07T12:30"]);
  });

  test("today is the writer's, not UTC's", () => {
    const sydney = { zone: "Australia/Sydney", ...writtenAt("2027-01-06T22:00Z") };
    expect(instants("cb tomorrow 9am", sydney)).toEqual(["2027-01-07T22:00:00.000Z"]);
  });

  test("with no zone given, the device's is used", () => {
    expect(instants("cb 3pm", { zone: undefined })).toEqual(["2027-01-06T20:00:00.000Z"]);
  });
});

describe.each([["America/New_York"], [undefined]])("clock changes in zone %s", (zone) => {
  const spring = { zone, ...writtenAt("2027-03-14T04:00Z") };
  const autumn = { zone, ...writtenAt("2027-11-07T03:00Z") };

  test("tomorrow keeps its clock time", () => {
    expect(instants("cb tomorrow 9am", spring)).toEqual(["2027-03-14T13:00:00.000Z"]);
    expect(instants("cb tomorrow 9am", autumn)).toEqual(["2027-11-07T14:00:00.000Z"]);
  });

  test("hours are elapsed time", () => {
    expect(instants("cb in 6 hours", spring)).toEqual(["2027-03-14T10:00:00.000Z"]);
  });

  test("a skipped time moves forward, and a repeated one is the first", () => {
    expect(instants("cb tomorrow 2:30am", spring)).toEqual(["2027-03-14T07:30:00.000Z"]);
    expect(instants("cb tomorrow 1:30am", autumn)).toEqual(["2027-11-07T05:30:00.000Z"]);
  });
});

test("each time counts from when its own words were written", () => {
  const text = "cb tomorrow 3pm. Send the quote tomorrow";
  const addedLater = text.lastIndexOf("tomorrow");
  const writtenAt = (offset) => new Date(offset < addedLater ? "2027-01-06T10:00Z" : "2027-01-11T10:00Z");
  expect(instants(text, { writtenAt })).toEqual(["2027-01-07T15:00:00.000Z", "2027-01-12T09:00:00.000Z"]);
});

test("findDue dates a clause that is no action", () => {
  const context = { at: new Date("2027-01-06T10:12Z"), zone: "Europe/London", locale: "en-GB" };
  expect(findDue("the van is free Friday at 2", context)).toEqual({ at: new Date("2027-01-08T14:00Z"), hasTime: true });
  expect(findDue("the van is blue", context)).toBeNull();
});
