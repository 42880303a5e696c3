export type Scheme = "light" | "dark";

/** `fill` is for shapes, `onFill` for what is drawn on them, and `ink` for text on the page or on the tone's tint. */
interface Swatch {
  fill: string;
  onFill: string;
  ink: string;
}

const WHITE = "#FFFFFF";
const NIGHT = "#0D0F14";
const swatch = (fill: string, onFill: string, ink = fill): Swatch => ({ fill, onFill, ink });

/** The one colour table. It feeds Tailwind's classes and the code. */
export const PALETTE = {
  light: {
    neutrals: { page: "#F8FAFF", surface: WHITE, ink: NIGHT, muted: "#646B79", line: "#E2E8F0" },
    tones: {
      primary: swatch("#0057FF", WHITE, "#0050EB"),
      success: swatch("#00C896", NIGHT, "#007254"),
      warning: swatch("#FF9500", NIGHT, "#935600"),
      error: swatch("#FF3B30", WHITE, "#C2221A"),
      violet: swatch("#7C3AED", WHITE, "#6D28D9"),
      pink: swatch("#D42272", WHITE, "#B3165A"),
      teal: swatch("#0E7490", WHITE, "#0C6A84"),
      slate: swatch("#64748B", WHITE, "#4B586C"),
    },
  },
  dark: {
    neutrals: { page: NIGHT, surface: "#161A24", ink: "#F0F4FF", muted: "#939DB0", line: "#232B3D" },
    tones: {
      primary: swatch("#3D7FFF", NIGHT, "#6B9FFF"),
      success: swatch("#00E5A8", NIGHT),
      warning: swatch("#FFB340", NIGHT),
      error: swatch("#FF453A", WHITE, "#FF6B62"),
      violet: swatch("#B197FC", NIGHT),
      pink: swatch("#F783BC", NIGHT),
      teal: swatch("#3BC9E8", NIGHT),
      slate: swatch("#A3B0C4", NIGHT),
    },
  },
} satisfies Record<Scheme, unknown>;

export type Tone = keyof typeof PALETTE.light.tones;

/** The top of the call screens, which fades to the dark page. */
export const CALL_NAVY = "#0D1F3C";
export const SWITCH_THUMB = WHITE;

/** The colours behind Tailwind's classes: `page`, `primary`, `primary-ink`, `on-primary` and so on. */
export function namedColours(scheme: Scheme): [name: string, hex: string][] {
  const { neutrals, tones } = PALETTE[scheme];
  return [
    ...Object.entries(neutrals),
    ...Object.entries(tones).flatMap(([tone, { fill, onFill, ink }]): [string, string][] => [
      [tone, fill],
      [`on-${tone}`, onFill],
      [`${tone}-ink`, ink],
    ]),
  ];
}
