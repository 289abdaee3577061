import { ENTRY_TYPES, isPlayedSession, STATUSES, type Entry } from "@/journal/entry";
import { gameKey } from "@/journal/games";
import { rememberByText } from "@/journal/remember";
import type { Work } from "@/types/work";
import { fold, foldName, hasJoiners } from "./fold";
import { Lexicon } from "./lexicon";

/** Folded text has no line breaks, so no phrase can reach across this. */
const BETWEEN_FIELDS = " \n ";

const nameHasJoiners = rememberByText(hasJoiners);

/** An entry prepared for searching, with numbers in place of the names that filters compare. */
export interface Doc {
  entry: Entry;
  slot: number;
  /** The folded fields. Empty until `foldTexts` gets to it. */
  text: string;
  /** The fields in lower case, kept only where folding could hide a plain substring. */
  literal: string | null;
  time: number;
  type: number;
  status: number;
  game: number;
  tags: number[];
  playedMin: number;
  plannedMin: number;
}

/** One state of the journal, ready to be searched. */
export interface Catalog {
  entries: Entry[];
  /** In the order of `entries`. */
  docs: Doc[];
  /** Every document made so far, by slot, including those of entries since edited or deleted. */
  slots: Doc[];
  gameIds: Map<string, number>;
  tagIds: Map<string, number>;
  lexicon: Lexicon;
}

export function emptyCatalog(): Catalog {
  return { entries: [], docs: [], slots: [], gameIds: new Map(), tagIds: new Map(), lexicon: new Lexicon() };
}

export function searchedFields({ title, game, tags, notes }: Entry): string[] {
  return [title, game, ...tags, notes];
}

export function lowerCaseText(entry: Entry): string {
  return searchedFields(entry).join("\0").toLowerCase();
}

function idOf(ids: Map<string, number>, name: string): number {
  let id = ids.get(name);
  if (id === undefined) ids.set(name, (id = ids.size));
  return id;
}

function addDoc({ slots, gameIds, tagIds }: Catalog, entry: Entry): Doc {
  const doc: Doc = {
    entry,
    slot: slots.length,
    text: "",
    literal: null,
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

/** The catalog for a new state of the journal, ready for filters. Only entries not in `previous` get new documents. */
export function* updateCatalog(previous: Catalog, entries: Entry[]): Work<Catalog> {
  const old = previous.entries;
  const shared = Math.min(old.length, entries.length);
  let head = 0;
  while (head < shared && old[head] === entries[head]) head++;
  let tail = 0;
  while (head + tail < shared && old[old.length - 1 - tail] === entries[entries.length - 1 - tail]) tail++;

  const reusable = new Map(previous.docs.slice(head, old.length - tail).map((doc) => [doc.entry, doc]));
  const changed = entries.slice(head, entries.length - tail);
  const unseen = changed.filter((entry) => !reusable.has(entry)).length;
  // After a Replace or a Clear most slots would be stale, and starting over frees them.
  if (previous.slots.length + unseen > 1.5 * entries.length + 100) return yield* updateCatalog(emptyCatalog(), entries);

  const docs = previous.docs.slice(0, head);
  let made = 0;
  for (const entry of changed) {
    const known = reusable.get(entry);
    docs.push(known ?? addDoc(previous, entry));
    if (!known && ++made % 100 === 0) yield made / unseen;
  }
  return { ...previous, entries, docs: docs.concat(previous.docs.slice(old.length - tail)) };
}

/** Folds the newest documents. A keyword can be matched once this has ended. */
export function* foldTexts({ slots, lexicon }: Catalog): Work<void> {
  let folded = 0;
  for (const doc of slots.slice(lexicon.size)) {
    if (doc.text !== "") continue;
    const { title, game, tags, notes } = doc.entry;
    doc.text = [fold(title), foldName(game), ...tags.map(foldName), fold(notes)].join(BETWEEN_FIELDS);
    if (hasJoiners(title) || hasJoiners(notes) || nameHasJoiners(game) || tags.some(nameHasJoiners))
      doc.literal = lowerCaseText(doc.entry);
    if (++folded % 10 === 0) yield doc.slot / slots.length;
  }
}

/** Adds the folded documents to the lexicon. Searches are right before this ends, only slower. */
export function* fillLexicon({ slots, lexicon }: Catalog): Work<void> {
  while (lexicon.size < slots.length) {
    const { text, entry } = slots[lexicon.size];
    lexicon.add(text, `${entry.title} ${entry.game} ${entry.tags.join(" ")}`);
    if (lexicon.size % 10 === 0) yield lexicon.size / slots.length;
  }
}
