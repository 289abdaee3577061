import { parseJson } from "./formats";

/** Where an entry starts. Either sign is enough, so damage to one entry never reaches its neighbour. */
const ENTRY_START = /\n\{|(?="id":)/;
/** A name with a text, which may be cut short, or with a number or a list. */
const FIELD = /"(\w+)":(?:"([^"\\]*(?:\\.[^"\\]*)*)|(\d+|\[(?:"[^"\\]*(?:\\.[^"\\]*)*",?)*\]))/g;

/** The fields that can still be made out in a list of entries, which need not be valid JSON. */
export function scavengeEntries(text: string): Record<string, unknown>[] {
  const whole = parseJson(text);
  if (Array.isArray(whole)) return whole.map((item) => Object(item));
  return text
    .split(ENTRY_START)
    .map((stretch) =>
      [...stretch.matchAll(FIELD)].map(([, name, words, other]) => [
        name,
        words === undefined ? parseJson(other) : (parseJson(`"${words}"`) ?? words),
      ]),
    )
    .filter((fields) => fields.length > 0)
    .map((fields) => Object.fromEntries(fields));
}
