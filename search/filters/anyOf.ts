import { z } from "zod";
import { capitalized } from "@/utils/text";
import type { CountedGroup } from "./group";

/** A group of any number of fixed options. A document's `field` holds the position of its own. */
export function anyOf<Option extends string>(
  options: readonly Option[],
  field: "type" | "status",
): CountedGroup<Option[], string> {
  return {
    schema: z.array(z.enum(options)),
    empty: [],
    keys: (chosen) => chosen,
    labels: (chosen) => chosen.map(capitalized),

    mark(chosen, docs, faults, bit) {
      const faultOf = options.map((option) => (chosen.includes(option) ? 0 : bit));
      for (let at = 0, end = docs.length; at < end; at++) faults[at] |= faultOf[docs[at][field]];
    },

    count(_, docs) {
      const counts = options.map(() => 0);
      for (let at = 0, end = docs.length; at < end; at++) counts[docs[at][field]]++;
      return (option) => counts[options.findIndex((other) => other === option)];
    },
  };
}

export function toggled<Item>(list: Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}
