import * as z from "zod/mini";

const toggle = (initial: boolean) => z.catch(z.boolean(), initial);
const epochMs = z.catch(z.nullable(z.number()), null);

/** Each field falls back alone, so one damaged value does not reset the rest. */
export const settingsSchema = z.object({
  onboarded: toggle(false),
  /** First launch or the last erase. The system call log fills only the gaps after it. */
  historyStartsAt: epochMs,

  hapticLevel: z.catch(z.literal([0, 1, 2, 3]), 2),
  hapticEvents: z.catch(z.object({ answer: toggle(true), hangup: toggle(true), conference: toggle(true) }), {
    answer: true,
    hangup: true,
    conference: true,
  }),
  defaultSim: z.catch(z.literal([0, 1, "ask"]), 0),
  notesOnLockScreen: toggle(false),
  /** Remembered, so that numbers are read rightly before the SIMs have been. */
  simRegion: z.catch(z.nullable(z.string()), null),
  /** The call whose post-call screen has yet to open. */
  postCallDue: z.catch(z.nullable(z.object({ callId: z.string(), endedAt: z.number() })), null),
  /** The call whose post-call screen opened before its record was stored, and so must not open again. */
  postCallPeeked: z.catch(z.nullable(z.string()), null),
  /** The number last handed to another phone app, until its note is written or turned down. */
  handedOffNumber: z.catch(z.nullable(z.string()), null),

  /** An erase sets this, and it holds until the user asks to see the phone's contacts again. */
  contactsHidden: toggle(false),

  repeatReminders: toggle(true),

  autoSummary: toggle(true),
  aiConsent: toggle(false),
  /** The server that consent was given for. Null stands for this phone. */
  consentedOrigin: z.catch(z.nullable(z.string()), null),
  /** The user's own server, in place of the configured one. */
  summaryServer: z.catch(z.nullable(z.object({ endpoint: z.string(), model: z.string() })), null),

  syncEnabled: toggle(false),
  lastSyncAt: epochMs,
  /** The fingerprint of the file that this phone last uploaded. */
  lastUpload: z.catch(z.nullable(z.string()), null),

  premium: toggle(false),
});

export type Settings = z.infer<typeof settingsSchema>;
