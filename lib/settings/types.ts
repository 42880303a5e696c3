import { z } from "zod/v3";

const toggle = (initial: boolean) => z.boolean().catch(initial);
const orNull = <Value>(rule: z.ZodType<Value>) => rule.nullable().catch(null);
const epochMs = orNull(z.number());

function oneOf<const Choice>(choices: Choice[], initial: NoInfer<Choice>) {
  return z.custom<Choice>((value) => choices.includes(value)).catch(initial);
}

/** Each field falls back alone, so one damaged value does not reset the rest. */
export const settingsSchema = z.object({
  onboarded: toggle(false),
  /** First launch or the last erase. The system call log fills only the gaps after it. */
  historyStartsAt: epochMs,

  hapticLevel: oneOf([0, 1, 2, 3], 2),
  hapticEvents: z
    .object({ answer: toggle(true), hangup: toggle(true), conference: toggle(true) })
    .catch({ answer: true, hangup: true, conference: true }),
  defaultSim: oneOf([0, 1, "ask"], 0),
  notesOnLockScreen: toggle(false),
  /** Remembered, so that numbers are read rightly before the SIMs have been. */
  simRegion: orNull(z.string()),
  /** The call whose post-call screen has yet to open. */
  postCallDue: orNull(z.object({ callId: z.string(), endedAt: z.number() })),
  /** The call whose post-call screen opened before its record was stored, and so must not open again. */
  postCallPeeked: orNull(z.string()),
  /** The number last handed to another phone app, until its note is written or turned down. */
  handedOffNumber: orNull(z.string()),

  /** An erase sets this, and it holds until the user asks to see the phone's contacts again. */
  contactsHidden: toggle(false),

  repeatReminders: toggle(true),

  autoSummary: toggle(true),
  aiConsent: toggle(false),
  /** The server that consent was given for. Null stands for this phone. */
  consentedOrigin: orNull(z.string()),
  /** The user's own server, in place of the configured one. */
  summaryServer: orNull(z.object({ endpoint: z.string(), model: z.string() })),

  syncEnabled: toggle(false),
  lastSyncAt: epochMs,
  /** The fingerprint of the file that this phone last uploaded. */
  lastUpload: orNull(z.string()),

  premium: toggle(false),
});

export type Settings = z.infer<typeof settingsSchema>;
