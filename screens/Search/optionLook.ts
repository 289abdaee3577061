import type { TextColor } from "@/components/Typography";
import { entryCount } from "@/utils/text";

interface OptionLook {
  box: string;
  color: TextColor;
  /** For a screen reader. */
  label: string;
}

/** Only a chosen option is filled. An available one has an outline, and one that finds nothing is grey and dashed. */
export function optionLook(
  name: string,
  count?: number,
  checked?: boolean,
  { color, solid }: { color: TextColor; solid: string } = { color: "text", solid: "bg-accent" },
): OptionLook {
  const label = count === undefined ? name : `${name}, ${entryCount(count)}`;
  if (checked) return { label, box: `border-solid border-transparent ${solid}`, color: "page" };
  return count === 0
    ? { label, box: "border-dashed border-white/25", color: "faint" }
    : { label, box: "border-solid border-white/30", color };
}
