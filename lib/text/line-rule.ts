import { z } from "zod/v3";

import { foldText } from "./fold";

/** One typed line, such as a task's title. Its spaces are tidied, and something visible must be left. */
export function lineRule(owner: string, part: string, limit: number) {
  return z
    .string()
    .transform((typed) => typed.normalize().replace(/\s+/g, " ").trim())
    .refine((line) => /[^\s\p{Cf}]/u.test(foldText(line)), `Give the ${owner} a ${part}.`)
    .refine((line) => [...line].length <= limit, `Keep the ${part} to ${limit} characters.`);
}
