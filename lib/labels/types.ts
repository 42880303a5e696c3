import * as z from "zod/mini";

import type { Tone } from "@/constants/palette";

export const LABEL_NAME_LIMIT = 20;

export const LABEL_COLOURS = {
  primary: "Blue",
  success: "Green",
  warning: "Orange",
  violet: "Violet",
  pink: "Pink",
  teal: "Teal",
  error: "Red",
  slate: "Grey",
} satisfies Record<Tone, string>;

export const LABEL_TONES = Object.keys(LABEL_COLOURS) as Tone[];

export const labelSchema = z.object({
  name: z.string().check(
    z.overwrite((name) => name.normalize().replace(/\s+/g, " ").trim()),
    z.refine((name) => /[^\s\p{Cf}]/u.test(name), "Give the label a name."),
    z.refine((name) => [...name].length <= LABEL_NAME_LIMIT, `Keep the name to ${LABEL_NAME_LIMIT} characters.`),
  ),
  color: z.enum(LABEL_TONES),
});

export type LabelInput = z.infer<typeof labelSchema>;
