import axios, { isAxiosError } from "axios";
import * as z from "zod/mini";

import { Refusal } from "@/lib/failure";

import { chatBody, replyRules } from "./prompt";
import { Unreachable, type SummaryReply, type SummaryServer, type SummaryService } from "./types";

const TIMEOUT_MS = 20_000;
const CUT_OFF = "The model's reply was cut off.";
const MALFORMED = "The server's reply was not a summary. Check the address and the model in Settings.";

const completionRules = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.nullish(z.string()),
      message: z.object({ content: z.nullish(z.string()), refusal: z.nullish(z.string()) }),
    }),
  ),
});

function causeOf(status: number): string {
  if (status === 401 || status === 403) return `The server refused the request (${status}). Check the key in Settings.`;
  if (status === 404) return "The server does not know that address or model (404). Check them in Settings.";
  if (status === 429) return "The server is busy, or its limit has been reached (429).";
  return status >= 500 ? `The server had an error (${status}).` : `The server refused the request (${status}).`;
}

/** The server's own words are never shown or stored, since they can quote the note. */
function failureOf(error: unknown): Error {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response?.status) return new Refusal(response.status < 300 ? CUT_OFF : causeOf(response.status));
  const timedOut = isAxiosError(error) && error.code === "ECONNABORTED";
  return new Unreachable(timedOut ? "The server did not answer in time." : "The server could not be reached.");
}

function readReply(body: unknown): SummaryReply {
  const choice = completionRules.safeParse(body).data?.choices[0];
  if (!choice) throw new Refusal(MALFORMED);
  if (choice.message.refusal || choice.finish_reason === "content_filter")
    throw new Refusal("The model declined to summarise this note.");
  if (choice.finish_reason === "length") throw new Refusal(CUT_OFF);
  // Servers that ignore the schema let the model think aloud, or fence its JSON.
  const json = choice.message.content
    ?.replace(/^\s*<think>[^]*?<\/think>/, "")
    .replace(/^\s*```(?:json)?|```\s*$/g, "");
  try {
    return replyRules.parse(JSON.parse(json ?? ""));
  } catch {
    throw new Refusal(MALFORMED);
  }
}

/** Speaks the chat-completions protocol that llama.cpp, Ollama and vLLM share. */
export function createHttpsSummaryService(
  { endpoint, model }: SummaryServer,
  key: string | null,
  timeout = TIMEOUT_MS,
): SummaryService {
  return {
    async summarise(request, signal) {
      const headers = key ? { Authorization: `Bearer ${key}` } : {};
      const response = await axios
        .post<unknown>(endpoint, chatBody(model, request), { headers, timeout, signal, maxRedirects: 0 })
        .catch((error: unknown) => Promise.reject(failureOf(error)));
      return readReply(response.data);
    },
  };
}
