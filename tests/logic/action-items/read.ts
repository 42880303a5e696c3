import { findActionItems } from "@/lib/action-items/engine";
import { extractRecord } from "@/scripts/extract-record";

/** A Wednesday morning. */
export const LONDON = { now: "2027-01-06T10:12", zone: "Europe/London", locale: "en-GB" };

/** Items as the `extract` command prints them, with dues in local time. */
export const read = (text, place = {}) => extractRecord(JSON.stringify({ id: 1, text, ...LONDON, ...place })).items;

/** Items as the app gets them. */
export const itemsOf = (text, context = {}) =>
  findActionItems(text, { ...LONDON, writtenAt: () => new Date(`${LONDON.now}Z`), ...context });
