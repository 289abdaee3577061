import { z } from "zod";
import type { Device, StoredKey } from "@/types/storage";
import { EMPTY, FORMATS } from "./formats";
import { parseJson, readItems, type Part } from "./parts";

export const VERSION = 1;

/** What a key's own name holds: a small value itself, or the name of the index of its parts. */
const headSchema = z.object({
  version: z.int().min(1),
  value: z.unknown().optional(),
  index: z.string().optional().catch(undefined),
});
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** A key as last read or written. */
export interface Held {
  head: string | null;
  value: unknown;
  index: string | null;
  parts: Part[];
  /** Texts that could not be read in full, by name. They are copied aside before the key is next written. */
  unreadable: Map<string, string | null>;
}

export function nothingHeld(key: StoredKey): Held {
  return { head: null, value: EMPTY[key], index: null, parts: [], unreadable: new Map() };
}

export async function namesUnder(device: Device, folder: string): Promise<string[]> {
  return (await device.names()).filter((name) => name.startsWith(`${folder}/`));
}

/** Reads whatever can be read of a key. It writes nothing, and throws only where it cannot tell what is there. */
export async function readKey(device: Device, key: StoredKey, headText: string | null, known: Part[]): Promise<Held> {
  const held = { ...nothingHeld(key), head: headText };
  if (headText === null) return held;
  const format = FORMATS[key];
  const head = headSchema.safeParse(parseJson(headText)).data;
  if (head && head.version > VERSION) throw new Error("It was saved by a newer version of the app.");

  const inline = head?.value !== undefined;
  held.index = head?.index ?? null;
  const [indexText] = held.index === null ? [null] : await device.getMany([held.index]);
  const index = inline ? [] : indexSchema.safeParse(parseJson(indexText)).data;

  // Without an index, every text under the key is searched for what it still holds.
  const listed = index ?? (await namesUnder(device, key)).map((name) => [name, 0] as const);
  const knownByName = new Map(known.map((part) => [part.name, part]));
  const names = listed.map(([name]) => name).filter((name) => !knownByName.has(name));
  const texts = new Map((await device.getMany(names)).map((text, at) => [names[at], text]));

  const take = (name: string, text: string | null, bytes: number): Part => {
    const { items, whole } = readItems(text);
    const kept = format.list ? format.keep(items) : items;
    if (!whole || kept.length < items.length) held.unreadable.set(name, text);
    return { name, items: kept, bytes };
  };
  const parts = listed.map(([name, bytes]) => knownByName.get(name) ?? take(name, texts.get(name) ?? null, bytes));
  const items = ([] as unknown[]).concat(...parts.map((part) => part.items));

  let whole = index !== undefined;
  if (format.list) {
    const inHead = whole && !inline ? [] : take(key, inline ? JSON.stringify(head.value) : headText, 0).items;
    held.value = whole && !inline && held.unreadable.size === 0 ? items : format.mend(items.concat(inHead));
  } else {
    const parsed = format.schema.safeParse(inline ? head.value : parseJson(items.join("")));
    if (parsed.success) held.value = parsed.data;
    else texts.forEach((text, name) => held.unreadable.set(name, text));
    whole &&= parsed.success;
  }
  if (!whole) held.unreadable.set(key, headText);
  if (index) held.parts = parts.filter(({ name }) => !held.unreadable.has(name));
  return held;
}
