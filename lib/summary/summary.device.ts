import axios, { isAxiosError, type AxiosRequestConfig } from "axios";
import type { fetch as expoFetch, FetchRequestInit } from "expo/fetch";
import { z } from "zod/v3";

import { untilAborted } from "@/lib/abort";
import { Refusal } from "@/lib/failure";

import { chatBody, replyRules } from "./prompt";
import { Unreachable, type SummaryReply, type SummaryServer, type SummaryService } from "./types";

const TIMEOUT_MS = 20_000;
const CUT_OFF = "The model's reply was cut off.";
const MALFORMED = "The server's reply was not a summary. Check the address and the model in Settings.";

const completionRules = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** The server's own words are never shown or stored, since they can quote the note. */
function causeOf(status: number): string {
  // A browser gives a redirect the status 0.
  if (status < 400) return "The server points to another address, and the note was not sent on. Check it in Settings.";
  if (status === 401 || status === 403) return `The server refused the request (${status}). Check the key in Settings.`;
  if (status === 404) return "The server does not know that address or model (404). Check them in Settings.";
  if (status === 429) return "The server is busy, or its limit has been reached (429).";
  return status >= 500 ? `The server had an error (${status}).` : `The server refused the request (${status}).`;
}

function failureOf(error: unknown): Error {
  const timedOut = isAxiosError(error) && error.code === "ETIMEDOUT";
  return new Unreachable(timedOut ? "The server did not answer in time." : "The server could not be reached.");
}

function readReply(body: unknown): SummaryReply {
  if (body === "") throw new Refusal(CUT_OFF);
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

/** A body that breaks off reads as empty. One that stalls ends with the request's signal, which Expo's reader ignores. */
function withBoundedBody(fetch: typeof expoFetch) {
  return async (url: string, init: FetchRequestInit & { signal: AbortSignal }) => {
    const reply = await fetch(url, init);
    const read = () => reply.text().catch((error: unknown) => (init.signal.aborted ? Promise.reject(error) : ""));
    return {
      status: reply.status,
      headers: reply.headers,
      text: () => untilAborted(read(), init.signal, new Error("Stopped")),
    };
  };
}

/** Speaks the chat-completions protocol that llama.cpp, Ollama and vLLM share. */
export function createHttpsSummaryServices(fetch: typeof expoFetch, timeout = TIMEOUT_MS) {
  // React Native's own Request hides its body from Expo's fetch, so axios must not build one. Its types omit the null.
  const env = { fetch: withBoundedBody(fetch), Request: null, Response: null } as unknown as AxiosRequestConfig["env"];
  // XMLHttpRequest always follows a redirect, which would post the note to a host that has no consent.
  const client = axios.create({ adapter: "fetch", env, maxRedirects: 0, timeout, validateStatus: null });

  return ({ endpoint, model }: SummaryServer, key: string | null): SummaryService => ({
    async summarise(request, signal) {
      const headers = key ? { Authorization: `Bearer ${key}` } : {};
      const { status, data } = await client
        .post<unknown>(endpoint, chatBody(model, request), { headers, signal })
        .catch((error: unknown) => Promise.reject(failureOf(error)));
      if (status < 200 || status >= 300) throw new Refusal(causeOf(status));
      return readReply(data);
    },
  });
}
