import { QUOTES } from "./text/fold";
import { tokenize } from "./text/tokenize";

export const KEYWORD_LIMIT = 200;

const QUOTE = new RegExp(`[${QUOTES}]`);

/** A word of a keyword, or a quoted phrase. */
export interface Term {
  /** Folded, and split at spaces. */
  parts: string[];
  /** Closed quotes ask for whole words. */
  whole: boolean;
}

export interface Query {
  keyword: string;
  /** As typed, trimmed and in lower case: what the plain substring test looks for. */
  literal: string;
  /** None when the keyword has nothing but characters that matching ignores. */
  terms: Term[];
}

export function parseKeyword(keyword: string): Query {
  const stretches = keyword.split(QUOTE);
  const terms = stretches.flatMap((stretch, at): Term[] => {
    const parts = tokenize(stretch).map(({ text }) => text);
    if (at % 2 === 0) return parts.map((part) => ({ parts: [part], whole: false }));
    return parts.length > 0 ? [{ parts, whole: at < stretches.length - 1 }] : [];
  });
  const distinct = new Map(terms.map((term) => [`${term.whole} ${term.parts.join(" ")}`, term]));
  return { keyword, literal: keyword.trim().toLowerCase(), terms: [...distinct.values()] };
}

/** Equal for keywords that differ only in case, spacing and the kind of quote mark. */
export function keywordKey(keyword: string): string {
  return keyword.trim().toLowerCase().replace(/\s+/g, " ").split(QUOTE).join('"');
}
