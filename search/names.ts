import { fitOfGrade } from "./find";
import { corpusOf, type Corpus, type Indexed } from "./indexing/corpus";
import { TextIndex } from "./indexing/textIndex";
import { INSIDE } from "./text/tokenize";
import { TextSearch } from "./textSearch";

interface Named {
  name: string;
}

type NameDoc<Item> = Indexed & { item: Item };

const corpora = new WeakMap<Named[], Corpus<NameDoc<Named>>>();

/** A list is indexed once, ahead of its first search if the caller can. */
export function corpusOfNames<Item extends Named>(items: Item[]): Corpus<NameDoc<Item>> {
  if (!corpora.has(items)) {
    const text = new TextIndex();
    const docs = items.map((item, slot) => ({
      item,
      slot,
      entry: { title: "", game: item.name, tags: [], notes: "" },
    }));
    docs.forEach(({ entry }) => text.add(entry));
    corpora.set(items, corpusOf(text, docs));
  }
  return corpora.get(items) as Corpus<NameDoc<Item>>;
}

/**
 * The games or tags that fit every typed word, best first, by the same rules as entries: those that match at the
 * starts of words, then those that come close, then, unless `strict`, those that match only inside a word.
 */
export function searchNames<Item extends Named>(items: Item[], typed: string, { strict = false } = {}): Item[] {
  if (typed.trim() === "") return items;
  const search = new TextSearch(corpusOfNames(items), typed);
  const { docs, grades } = search.matches;
  const { terms, hits } = search.close;
  const isInside = ({ slot }: Indexed): boolean => grades.some((ofTerm) => fitOfGrade(ofTerm[slot]) <= INSIDE);
  const matches = search.rankMatches(docs, docs.length);
  const close = search.close.candidates.filter(({ slot }) => hits.termCounts[slot] === terms.length);
  return [
    ...matches.filter((doc) => !isInside(doc)),
    ...search.rankClose(close),
    ...(strict ? [] : matches.filter(isInside)),
  ].map(({ item }) => item);
}
