import { foldName } from "./fold";
import { parseKeyword } from "./keyword";

/** The games or tags whose name holds every typed word, matched as search does. An exact name comes first. */
export function narrowByName<Item extends { name: string }>(items: Item[], typed: string): Item[] {
  const { whole, terms } = parseKeyword(typed);
  if (whole === "") return items;
  const found = items.filter(({ name }) => terms.every((term) => foldName(name).includes(term)));
  const isExact = ({ name }: Item): boolean => foldName(name) === whole;
  return [...found.filter(isExact), ...found.filter((item) => !isExact(item))];
}
