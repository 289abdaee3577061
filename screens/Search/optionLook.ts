import { entryCount } from "@/utils/text";

interface OptionLook {
  box: string;
  text: string;
  /** For a screen reader. */
  label: string;
}

/** Only a chosen option is filled. An available one has an outline, and one that finds nothing is grey and dashed. */
export function optionLook(
  name: string,
  count?: number,
  checked?: boolean,
  { text, solid } = { text: "text-white", solid: "bg-accent" },
): OptionLook {
  const label = count === undefined ? name : `${name}, ${entryCount(count)}`;
  if (checked) return { label, box: `border-solid border-transparent ${solid}`, text: "text-black" };
  return count === 0
    ? { label, box: "border-dashed border-white/25", text: "text-white/50" }
    : { label, box: "border-solid border-white/30", text };
}
