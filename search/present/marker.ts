import type { Indexed } from "../indexing/corpus";
import type { Term } from "../parse";
import { isFiller } from "../text/fillers";
import { spellingIn } from "../text/ranges";
import type { TextSearch } from "../textSearch";

export interface MarkerTerm extends Term {
  /** As it was typed. */
  label: string;
  /** For a close match: the words that may stand for it, each with how surely. */
  variants?: [word: string, weight: number][];
  /** A filler word, or a letter or two, which says little where it stands alone. */
  minor: boolean;
}

/** What to mark in the entries of a search. It is plain data, so that it can go along to the Detail screen. */
export interface Marker {
  literal: string;
  terms: MarkerTerm[];
}

export function matchMarker({ query: { literal, terms } }: TextSearch<Indexed>): Marker {
  const isMinor = ([text, ...more]: string[]): boolean =>
    more.length === 0 && (isFiller(text) || /^[a-z]{1,2}$/.test(text));
  return {
    literal,
    terms: terms.map((term) => ({ ...term, label: term.parts.join(" "), minor: isMinor(term.parts) })),
  };
}

export function closeMarker({ query, corpus, close }: TextSearch<Indexed>): Marker {
  const { texts } = corpus.text.vocabulary.words;
  const terms = close.terms.map(({ text, variants, tokens }): MarkerTerm => ({
    parts: [text],
    whole: false,
    label: spellingIn(query.keyword, text),
    variants: tokens.length > 0 ? undefined : [...variants].map(([word, weight]) => [texts[word], weight]),
    minor: false,
  }));
  return { literal: query.literal, terms };
}
