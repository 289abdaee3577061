import { randomUUID } from "expo-crypto";
import type { Entry } from "@/journal/entry";
import { newestFirst } from "@/journal/order";
import { repairEntry } from "@/journal/repair";
import type { Damage, StorageBackend, StoredKey } from "@/types/storage";
import { isEntry } from "./formats";
import { headText, parseHead } from "./heads";
import { byteLength, parseIndex } from "./parts";
import { emptySnapshot, parsePart, readWhole, type Snapshot } from "./read";
import { scavengeEntries } from "./scavenge";
import { UNREADABLE } from "./unreadable";

type Texts = Map<string, string>;
type Salvage = Snapshot & { damage: Damage };

const isPartName = (name: string): boolean => /\.\d+$/.test(name);

/** Keeps the latest version of each entry. One that has come by the id of another gets a new one. */
function withUniqueIds(found: Entry[]): Entry[] {
  const byId = new Map<string, Entry>();
  for (const entry of found) {
    const twin = byId.get(entry.id);
    const id = twin && twin.createdAt !== entry.createdAt ? randomUUID() : entry.id;
    if (id !== entry.id) byId.set(id, { ...entry, id });
    else if (!twin || twin.updatedAt < entry.updatedAt) byId.set(id, entry);
  }
  return [...byId.values()];
}

/** Adds the entries of one text to `found`: as they are where they are sound, and else repaired. */
function gather(name: string, text: string, salvage: Salvage, found: Entry[]): void {
  const items = parsePart("entries", text) as Entry[] | undefined;
  if (items) {
    if (isPartName(name)) salvage.parts.push({ name, items, bytes: byteLength(text) });
    for (const entry of items) found.push(entry);
    return;
  }
  salvage.damagedTexts.set(name, text);
  if (!isPartName(name) && !text.includes('"title":')) return;
  if (text !== UNREADABLE && !text.trimEnd().endsWith("}]")) salvage.damage.lost = true;
  for (const item of scavengeEntries(text)) {
    const repaired = repairEntry(item, randomUUID, Date.now());
    if (!repaired) salvage.damage.lost = true;
    else if (repaired.fields.length > 0) salvage.damage.repaired.push(repaired);
    if (repaired) found.push(isEntry(item) ? item : repaired.entry);
  }
}

function salvageEntries(salvage: Salvage, texts: Texts, regained: string[]): void {
  const head = parseHead(salvage.head);
  const listed = head && ("index" in head ? parseIndex(texts.get(head.index)) : [])?.map(([name]) => name);
  const missing = listed?.filter((name) => !texts.has(name)).length;
  // Leftovers of earlier saves may hold deleted entries, so they are searched only when the index cannot be followed.
  const names = listed && missing === 0 ? [...new Set([...listed, ...regained])] : [...texts.keys()];
  const found: Entry[] = [];
  for (const name of names) {
    const text = texts.get(name);
    if (text !== undefined && !parseIndex(text)) gather(name, text, salvage, found);
  }
  if (salvage.head !== null && !(head && "index" in head))
    gather("entries", head ? JSON.stringify(head.value) : salvage.head, salvage, found);

  const unlisted = [...texts.keys()].filter((name) => isPartName(name) && !listed?.includes(name)).length;
  if ((missing ?? 0) > unlisted || regained.some((name) => !texts.has(name))) salvage.damage.lost = true;
  salvage.value = withUniqueIds(found).sort(newestFirst);
}

/** Any other key is one value, which is found whole through some index or not at all. */
async function salvageValue(backend: StorageBackend, salvage: Salvage, texts: Texts): Promise<void> {
  const { key } = salvage.damage;
  for (const index of texts.keys()) {
    const whole = await readWhole(backend, key, headText({ index }));
    if (whole) return void (salvage.value = whole.value);
  }
  salvage.damage.lost = true;
  salvage.damagedTexts = salvage.head === null ? texts : texts.set(key, salvage.head);
}

/**
 * Reads whatever can be read of a key that is not whole, from its head and the texts with these `names`. It writes
 * nothing. `regained` are the texts that an earlier launch had to skip, which no index lists any more.
 */
export async function salvageKey(
  backend: StorageBackend,
  key: StoredKey,
  head: string | null,
  names: string[],
  regained: string[],
): Promise<Snapshot> {
  const texts: Texts = new Map((await backend.getMany(names)).map((text, at) => [names[at], text ?? ""]));
  const damage = { key, repaired: [], lost: false, skipped: false, regained: regained.some((name) => texts.has(name)) };
  const salvage: Salvage = { ...emptySnapshot(key), head, damage };
  if (key === "entries") salvageEntries(salvage, texts, regained);
  else await salvageValue(backend, salvage, texts);
  damage.skipped = [...salvage.damagedTexts].some(([name, text]) => text === UNREADABLE && isPartName(name));
  return salvage;
}
