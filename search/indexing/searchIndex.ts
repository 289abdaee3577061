import { ENTRY_TYPES, isPlayedSession, STATUSES, type Entry } from "@/journal/entry";
import { gameKey } from "@/journal/games";
import type { Work } from "@/journal/work";
import { corpusOf, type Corpus } from "./corpus";
import { TextIndex } from "./textIndex";

/** A little under the usual length of a word with its space. */
const CHARACTERS_PER_TOKEN = 5.5;

/** An entry prepared for searching, with numbers in place of the names that filters compare. */
export interface Doc {
  entry: Entry;
  slot: number;
  time: number;
  type: number;
  status: number;
  game: number;
  tags: number[];
  playedMin: number;
  plannedMin: number;
}

/** What successive indexes share. It only grows, so it changes no answer of an earlier one. */
interface Shared {
  /** Every document made so far, by slot, including those of entries since edited or deleted. */
  slots: Doc[];
  gameIds: Map<string, number>;
  tagIds: Map<string, number>;
  text: TextIndex;
}

/** One state of the journal, ready to be searched. */
export interface SearchIndex {
  entries: Entry[];
  /** In the order of `entries`. */
  docs: Doc[];
  shared: Shared;
  /** Null until `indexText` has run. Filters need no more than `docs`. */
  corpus: Corpus<Doc> | null;
}

export function emptyIndex(): SearchIndex {
  const text = new TextIndex();
  const shared = { slots: [], gameIds: new Map(), tagIds: new Map(), text };
  return { entries: [], docs: [], shared, corpus: corpusOf(text, []) };
}

function idOf(ids: Map<string, number>, name: string): number {
  let id = ids.get(name);
  if (id === undefined) ids.set(name, (id = ids.size));
  return id;
}

function addDoc({ slots, gameIds, tagIds }: Shared, entry: Entry): Doc {
  const doc: Doc = {
    entry,
    slot: slots.length,
    time: Date.parse(entry.occurredAt),
    type: ENTRY_TYPES.indexOf(entry.type),
    status: STATUSES.indexOf(entry.status),
    game: idOf(gameIds, gameKey(entry.game)),
    tags: entry.tags.map((tag) => idOf(tagIds, tag)),
    playedMin: isPlayedSession(entry) ? entry.durationMin : 0,
    plannedMin: entry.type === "session" && !isPlayedSession(entry) ? entry.durationMin : 0,
  };
  slots.push(doc);
  return doc;
}

/** The index for a new state of the journal, ready for filters. Only entries not in `previous` get new documents. */
export function* indexEntries(previous: SearchIndex, entries: Entry[]): Work<SearchIndex> {
  const { entries: old, shared } = previous;
  const shortest = Math.min(old.length, entries.length);
  let head = 0;
  while (head < shortest && old[head] === entries[head]) head++;
  let tail = 0;
  while (head + tail < shortest && old[old.length - 1 - tail] === entries[entries.length - 1 - tail]) tail++;

  const reusable = new Map(previous.docs.slice(head, old.length - tail).map((doc) => [doc.entry, doc]));
  const changed = entries.slice(head, entries.length - tail);
  const unseen = changed.filter((entry) => !reusable.has(entry)).length;
  // After a Replace or a Clear most slots would be stale, and starting over frees them.
  const isWasteful = shared.slots.length + unseen > 1.5 * entries.length + Math.min(entries.length, 100);
  if (isWasteful) return yield* indexEntries(emptyIndex(), entries);

  // Oldest first, so that a later slot is usually a newer entry.
  const docs: Doc[] = [];
  for (let at = changed.length - 1; at >= 0; at--) {
    docs.push(reusable.get(changed[at]) ?? addDoc(shared, changed[at]));
    if (at % 200 === 199) yield 1 - at / changed.length;
  }
  const all = previous.docs.slice(0, head).concat(docs.reverse(), previous.docs.slice(old.length - tail));
  return { entries, docs: all, shared, corpus: null };
}

/** How many documents `indexText` has still to read. */
export function unreadCount({ shared }: SearchIndex): number {
  return shared.slots.length - shared.text.size;
}

/** The same index, ready for keywords too. If it is broken off, the next call carries on. */
export function* indexText(index: SearchIndex): Work<SearchIndex> {
  const { slots, text } = index.shared;
  let characters = 0;
  for (let slot = text.size; slot < slots.length; slot++) characters += slots[slot].entry.notes.length + 50;
  text.reserve(Math.ceil(characters / CHARACTERS_PER_TOKEN));
  while (text.size < slots.length) {
    text.add(slots[text.size].entry);
    if (text.size % 4 === 0) yield text.size / slots.length;
  }
  return { ...index, corpus: corpusOf(text, index.docs) };
}
