import { distance } from "fastest-levenshtein";
import type { Catalog } from "./catalog";
import { activeGroups, isEmptyFilter, NO_FILTER, type Filter, type Group } from "./filter";
import { fold } from "./fold";
import { withoutEdgePunctuation } from "./lexicon";
import { recentKey } from "./recents";
import { runSearch } from "./results";

const MOST_SPELLINGS = 3;
/** Past this many words a keyword is pasted text, not a guess worth mending word by word. */
const MOST_WORDS = 12;

type Change =
  | { kind: "spelling" }
  | { kind: "group"; group: Group }
  | { kind: "allGroups" }
  | { kind: "word"; word: string }
  | { kind: "closest" }
  | { kind: "keyword" };

/** A filter one step away from a fruitless one, and how many entries it finds. */
export type WayOut = Change & { filter: Filter; count: number };

const sortedLetters = (word: string): string => [...word].sort().join("");

/** The player's own words that are one slip away from `typed`, or two for a long word. Nearest first. */
function nearSpellings({ lexicon }: Catalog, typed: string): string[] {
  const word = fold(typed);
  const allowed = word.length < 3 ? 0 : word.length < 6 ? 1 : 2;
  const near: { spelling: string; slips: number }[] = [];
  lexicon.spellings.forEach((spelling, known) => {
    if (Math.abs(known.length - word.length) > allowed) return;
    let slips = distance(word, known);
    // Two letters swapped are one slip.
    if (slips === 2 && sortedLetters(word) === sortedLetters(known)) slips = 1;
    if (slips > 0 && slips <= allowed) near.push({ spelling, slips });
  });
  return near.sort((a, b) => a.slips - b.slips).map(({ spelling }) => spelling);
}

/** As many of the words as find something together, bare of punctuation. The rarest are kept first. */
function closestKeyword(words: string[], countOf: (keyword: string) => number): string {
  const bare = [...new Set(words.map(withoutEdgePunctuation))].filter(Boolean);
  const rarestFirst = bare
    .map((word) => ({ word, count: countOf(word) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.count - b.count);
  const kept: string[] = [];
  for (const { word } of rarestFirst) if (countOf([...kept, word].join(" ")) > 0) kept.push(word);
  return bare.filter((word) => kept.includes(word)).join(" ");
}

export function waysOut(catalog: Catalog, filter: Filter, now: number): WayOut[] {
  const countOf = (tried: Filter): number => runSearch(catalog, tried, "newest", now).count;
  const attempt = (change: Change, patch: Partial<Filter>): WayOut[] => {
    const tried = { ...filter, ...patch };
    const count = isEmptyFilter(tried) && change.kind !== "group" ? 0 : countOf(tried);
    return count > 0 ? [{ ...change, filter: tried, count }] : [];
  };

  // Words stand at the even places, with the spaces and quotes between them at the odd ones.
  const pieces = filter.keyword.trim().split(/([\s"“”]+)/);
  const words = [...new Set(pieces.filter((piece, at) => at % 2 === 0 && piece !== ""))];
  const rewritten = (swap: (piece: string) => string): string => pieces.map(swap).join("").replace(/\s+/g, " ").trim();
  const mendable = words.length <= MOST_WORDS ? words : [];

  // The first unknown word tries several spellings while any others take their nearest.
  const unknown = mendable.filter((word) => countOf({ ...NO_FILTER, keyword: word }) === 0);
  const spellings = unknown.map((word) => nearSpellings(catalog, word));
  const respelled = (spellings[0] ?? [])
    .slice(0, 4 * MOST_SPELLINGS)
    .flatMap((spelling) => {
      const keyword = rewritten((piece) =>
        piece === unknown[0] ? spelling : (spellings[unknown.indexOf(piece)]?.[0] ?? piece),
      );
      return attempt({ kind: "spelling" }, { keyword });
    })
    .slice(0, MOST_SPELLINGS);

  const groups = activeGroups(filter);
  const loosened = groups.flatMap((group) => attempt({ kind: "group", group }, { [group]: NO_FILTER[group] }));
  const closest = closestKeyword(mendable, (keyword) => countOf({ ...filter, keyword }));
  const ways = [
    ...respelled,
    ...loosened,
    ...(loosened.length === 0 && groups.length > 1
      ? attempt({ kind: "allGroups" }, { ...NO_FILTER, keyword: filter.keyword })
      : []),
    ...(words.length > 1 ? mendable : []).flatMap((word) =>
      attempt({ kind: "word", word }, { keyword: rewritten((piece) => (piece === word ? "" : piece)) }),
    ),
    ...(closest === "" ? [] : attempt({ kind: "closest" }, { keyword: closest })),
    ...(words.length > 0 ? attempt({ kind: "keyword" }, { keyword: "" }) : []),
  ];
  const keys = ways.map((way) => recentKey(way.filter));
  return ways.filter((_, at) => keys.indexOf(keys[at]) === at);
}
