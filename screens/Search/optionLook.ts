import { entryCount } from "@/utils/text";

const LOOKS = {
  chosen: { box: "border-accent bg-accent", text: "text-black", quietText: "text-black" },
  fruitless: { box: "border-white/10", text: "text-white/50", quietText: "text-white/50" },
  open: { box: "border-transparent bg-white/10", text: "text-white", quietText: "text-dim" },
};

/** The classes and spoken label of a choice with a count, whether it is a chip or a row. */
export function optionLook(name: string, count?: number, checked?: boolean): typeof LOOKS.open & { label: string } {
  const look = LOOKS[checked ? "chosen" : count === 0 ? "fruitless" : "open"];
  return { ...look, label: count === undefined ? name : `${name}, ${entryCount(count)}` };
}
