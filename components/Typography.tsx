import { Text, type TextProps } from "react-native";

const VARIANTS = {
  hero: "font-display text-3xl",
  title: "font-display text-2xl",
  heading: "font-display text-xl",
  figure: "font-display text-base/[22px]",
  smallFigure: "font-display text-xs",
  /** A title that the player typed, which may be in any script. */
  entryTitle: "text-2xl font-bold",
  large: "text-lg font-bold",
  body: "text-base/[22px] font-bold",
  small: "text-sm/[18px] font-bold",
  chip: "text-[13px] font-bold",
  caption: "text-xs font-bold",
  notes: "text-base",
  snippet: "text-sm/[18px]",
};

const COLORS = {
  text: "text-white",
  dim: "text-dim",
  faint: "text-faint",
  page: "text-black",
  accent: "text-accent",
  danger: "text-danger",
  info: "text-info",
  gold: "text-gold",
};

export type TextColor = keyof typeof COLORS;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
}

/** All text is one of these. `className` is for its place in the layout. */
export default function Typography({ variant = "body", color = "text", className = "", ...props }: Props) {
  return <Text className={`${VARIANTS[variant]} ${COLORS[color]} ${className}`} {...props} />;
}
