import type { Entry } from "@/journal/entry";
import { newestFirst } from "@/journal/order";
import type { Damage, StorageBackend, StoredKey } from "@/types/storage";
import { EMPTY, isEntry, parseJson, VALUE_SCHEMAS } from "./formats";
import { parseHead } from "./heads";
import { parseIndex, type Part } from "./parts";

/** A key as last read or written. */
export interface Snapshot {
  head: string | null;
  value: unknown;
  index: string | null;
  revision?: string;
  parts: Part[];
  /** Null when the key was read whole. */
  damage: Damage | null;
  /** Texts that could not be read in full, by name. They are set aside before the key is next written. */
  damagedTexts: Map<string, string>;
}

export function emptySnapshot(key: StoredKey): Snapshot {
  return { head: null, value: EMPTY[key], index: null, parts: [], damage: null, damagedTexts: new Map() };
}

/** The items of a part, if all of them are sound. */
export function parsePart(key: StoredKey, text: string | null): unknown[] | undefined {
  const items = parseJson(text);
  return Array.isArray(items) && (key !== "entries" || items.every(isEntry)) ? items : undefined;
}

/** Whether the entries are in order, each with an id of its own. */
function isJournal(entries: Entry[]): boolean {
  const ids = new Set<string>();
  for (let at = 0; at < entries.length; at++) {
    if (at > 0 && newestFirst(entries[at - 1], entries[at]) > 0) return false;
    ids.add(entries[at].id);
  }
  return ids.size === entries.length;
}

/** Reads a key through its head and index, except for the parts that are `known`. Null unless every step is sound. */
export async function readWhole(
  backend: StorageBackend,
  key: StoredKey,
  text: string,
  known?: Snapshot,
): Promise<Snapshot | null> {
  const head = parseHead(text);
  if (!head) return null;
  const snapshot = { ...emptySnapshot(key), head: text };
  let json: unknown;

  if ("value" in head) json = key === "entries" ? parsePart(key, JSON.stringify(head.value)) : head.value;
  else {
    const index = parseIndex((await backend.getMany([head.index]))[0]);
    if (!index) return null;
    const knownParts = new Map(known?.revision === head.revision ? known?.parts.map((part) => [part.name, part]) : []);
    const names = index.map(([name]) => name).filter((name) => !knownParts.has(name));
    const texts = new Map((await backend.getMany(names)).map((partText, at) => [names[at], partText]));
    for (const [name, bytes] of index) {
      const items = texts.has(name) ? parsePart(key, texts.get(name) ?? null) : knownParts.get(name)?.items;
      if (!items) return null;
      snapshot.parts.push({ name, items, bytes });
    }
    Object.assign(snapshot, head);
    const items = ([] as unknown[]).concat(...snapshot.parts.map((part) => part.items));
    json = key === "entries" ? items : parseJson(items.join(""));
  }

  const value =
    key === "entries" ? json && isJournal(json as Entry[]) && json : VALUE_SCHEMAS[key].safeParse(json).data;
  return value === undefined || value === false ? null : { ...snapshot, value };
}
