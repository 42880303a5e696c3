import { z } from "zod/v3";

import type { Tone } from "@/constants/palette";
import { lineRule } from "@/lib/text/line-rule";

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

export const LABEL_TONES = Object.keys(LABEL_COLOURS) as [Tone, ...Tone[]];

export const labelSchema = z.object({
  name: lineRule("label", "name", LABEL_NAME_LIMIT),
  color: z.enum(LABEL_TONES),
});

export type LabelInput = z.infer<typeof labelSchema>;
