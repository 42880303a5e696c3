import { z } from "zod/v3";

import { isPrivateChannel } from "@/lib/private-channel";
import type { Settings } from "@/lib/settings/types";
import { INVISIBLES } from "@/lib/text/fold";

import type { SummaryServer } from "./types";

/** Without the invisible marks, quotes and brackets that come along when it is copied from a page or a file. */
const unquoted = (typed: string) => typed.replace(INVISIBLES, "").replace(/^[\s"'`“”‘’<]+|[\s"'`“”‘’>,;]+$/g, "");

const OLLAMA_PATH = /\/api\/(?:chat|generate|tags)$/;
const SIBLING_PATH = /\/(?:chat\/completions|completions|models|responses|embeddings|chat)$/;

/** People paste a bare host, a base address, the whole path or another of the same server. Each gives the right one. */
function completeEndpoint(typed: string): string {
  const address = unquoted(typed);
  const onThisPhone = /^(?:localhost|127\.0\.0\.1|\[::1\])(?:[:/]|$)/i.test(address);
  const withScheme = address.includes("://") ? address : `${onThisPhone ? "http" : "https"}://${address}`;
  if (/\s/.test(withScheme) || !z.string().url().safeParse(withScheme).success) return "";
  const url = new URL(withScheme);
  const path = url.pathname.replace(/\/+$/, "");
  const base = path.replace(OLLAMA_PATH, "/v1").replace(SIBLING_PATH, "") || "/v1";
  url.pathname = path.endsWith("/chat/completions") ? path : `${base}/chat/completions`;
  url.hash = "";
  return url.href;
}

const safeAddress = z
  .string()
  .refine(isPrivateChannel, "Use an https:// address. Plain HTTP is only for this phone itself (localhost).")
  .refine(
    (address) => !new URL(address).username && !new URL(address).password,
    "Take the name and password out of the address, and use the key.",
  );

/** The rules of a server, for the configuration and for the form's resolver. */
export const serverRules = z.object({
  endpoint: z
    .string()
    .transform(completeEndpoint)
    .refine(Boolean, "Enter an address, such as https://ai.example.com/v1.")
    .pipe(safeAddress),
  model: z.string().transform(unquoted).refine(Boolean, "Enter the model's name, as the server knows it."),
});

export const originOf = (server: SummaryServer | null) => server && new URL(server.endpoint).origin;

/** Consent holds for one server only. A null server is this phone. */
export function hasConsent({ aiConsent, consentedOrigin }: Settings, server: SummaryServer | null): boolean {
  return aiConsent && consentedOrigin === originOf(server);
}
