import type { ZodType, ZodTypeDef } from "zod/v3";

/** An error whose message is written for the user, and holds no note text or number. */
export class Refusal extends Error {}

/** The input as the rules read it. The first rule that it breaks is the refusal. */
export function parseOrRefuse<Output>(rules: ZodType<Output, ZodTypeDef, unknown>, input: unknown): Output {
  const result = rules.safeParse(input);
  if (!result.success) throw new Refusal(result.error.issues[0]?.message);
  return result.data;
}

const DISK_FULL = /database or disk is full|SQLITE_FULL|ENOSPC|no space left|quota/i;
/** SQLite reports some full disks only as this. */
const DISK_FAULT = /disk I\/O error|SQLITE_IOERR/i;

function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

function refusalIn(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  return error instanceof Error ? refusalIn(error.cause) : undefined;
}

/** What to show for an error. Other errors' own messages are never shown: drizzle's hold the values that it bound. */
export function describeFailure(
  error: unknown,
  otherwise = "That did not work, and nothing was changed. Try again.",
): string {
  const cause = rootCause(error);
  const report = cause instanceof Refusal ? "" : String(cause);
  if (DISK_FULL.test(report)) return "The phone's storage is full. Free some space, then try again.";
  if (DISK_FAULT.test(report)) return "The phone's storage is full or failing. Free some space, then try again.";
  return refusalIn(error)?.message ?? otherwise;
}
