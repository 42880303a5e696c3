import * as z from "zod/mini";
import { findActionItems } from "../lib/action-items/engine";
import { fromWallClock, toWallClock } from "../lib/action-items/time/wall-clock";
import type { Due } from "../lib/action-items/types";

function isZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const noteRecord = z.object(
  {
    id: z.union([z.string(), z.number()], "must be text or a number"),
    text: z.string("must be text"),
    now: z.iso
      .datetime({ local: true, error: "must be a local time such as 2027-01-06T10:12" })
      .check(z.refine((now) => !now.endsWith("Z"), "must be local to the zone, with no Z")),
    zone: z.string("must be text").check(z.refine(isZone, "must be an IANA name such as Europe/London")),
    locale: z.string("must be text such as en-GB"),
  },
  "must be a JSON object",
);

function localText({ at, hasTime }: Due, zone: string): string {
  return new Date(toWallClock(at.getTime(), zone)).toISOString().slice(0, hasTime ? 16 : 10);
}

/** One note as a line of JSON in, its items out. It throws an error that names the field at fault. */
export function extractRecord(line: string) {
  const record = noteRecord.safeParse(JSON.parse(line));
  if (!record.success) {
    throw new Error(
      record.error.issues.map(({ path, message }) => `${path.join(".") || "a record"} ${message}`).join("; "),
    );
  }
  const { id, text, now, zone, locale } = record.data;
  const at = new Date(fromWallClock(Date.parse(`${now}Z`), zone));
  const items = findActionItems(text, { writtenAt: () => at, zone, locale }).map(
    ({ kind, owner, title, source, due }) => ({
      kind,
      owner,
      title,
      source,
      due: due && localText(due, zone),
    }),
  );
  return { id, items };
}
