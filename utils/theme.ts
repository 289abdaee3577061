import tinycolor from "tinycolor2";
import type { ThemeName } from "@/journal/settings";

const tint = (color: string): string => tinycolor.mix("#000000", color, 22).toHexString();

const SHARED = {
  page: "#000000",
  text: "#FFFFFF",
  dim: "#A3A3A3",
  faint: "#808080",
  raised: "#1A1A1A",
  danger: "#FF6367",
  info: "#51A2FF",
  gold: "#FCC800",
};

export type Palette = Record<
  keyof typeof SHARED | "accent" | "selection" | `${"accent" | "danger" | "info" | "gold"}-tint`,
  string
>;
export type ColorToken = keyof Palette;

function paletteFor(accent: string): Palette {
  const { danger, info, gold } = SHARED;
  return {
    ...SHARED,
    accent,
    selection: tinycolor.mix("#000000", accent, 42).toHexString(),
    "accent-tint": tint(accent),
    "danger-tint": tint(danger),
    "info-tint": tint(info),
    "gold-tint": tint(gold),
  };
}

/** Every colour in the app. Class names reach them as variables; see tailwind.config.js. */
export const PALETTES: Record<ThemeName, Palette> = {
  emerald: paletteFor("#00D560"),
  moss: paletteFor("#93AE62"),
  teal: paletteFor("#22D3C5"),
  lime: paletteFor("#C2F52B"),
};
