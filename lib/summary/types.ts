import type { CallRecord } from "@/drizzle/schema";

/** All that a service is ever given. */
export interface SummaryRequest {
  contactName: string | null;
  direction: CallRecord["direction"];
  durationSec: number;
  noteText: string;
  /** Each template's name, since the id of the user's own would tell a model nothing. */
  templateKeys: string[];
}

export interface SummaryReply {
  summary: string;
  takeaways: string[];
  actionItems: string[];
}

export interface SummaryService {
  /** Rejects with `Unreachable` when a later try may work, and with a `Refusal` when it will not. */
  summarise(request: SummaryRequest, signal?: AbortSignal): Promise<SummaryReply>;
}

/** Its message is for the user. */
export class Unreachable extends Error {}

export interface SummaryServer {
  /** The full address of its chat completions. */
  endpoint: string;
  model: string;
}

/** How the local service can be told to behave. */
export const SUMMARY_MODES = ["working", "slow", "unreachable", "refusing"] as const;
export type SummaryMode = (typeof SUMMARY_MODES)[number];
