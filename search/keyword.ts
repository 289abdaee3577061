import { fold } from "./fold";

export const KEYWORD_LIMIT = 200;

const QUOTE = /["“”„‟＂«»]/;

export interface Keyword {
  /** As typed, trimmed and in lower case: what the plain substring test looks for. */
  literal: string;
  /** All of it, folded. Empty when it is nothing but apostrophes or quote marks. */
  whole: string;
  /** Its words and quoted phrases, folded. */
  terms: string[];
}

export function parseKeyword(typed: string): Keyword {
  const terms = typed.split(QUOTE).flatMap((stretch, index) => {
    const folded = fold(stretch).trim();
    return index % 2 === 1 ? [folded] : folded.split(" ");
  });
  return { literal: typed.trim().toLowerCase(), whole: fold(typed).trim(), terms: [...new Set(terms)].filter(Boolean) };
}
