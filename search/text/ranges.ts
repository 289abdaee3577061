import { fold, isAscii, JOINER } from "./fold";

/** From `start` up to, but not including, `end`. */
export interface Range {
  start: number;
  end: number;
}

/** What a reader sees as one character: a flag or other base, with its marks, skin tone and joined emoji. */
const CHARACTER = new RegExp(
  `(?:[\\u{1f1e6}-\\u{1f1ff}]{2}|[^])(?:${JOINER.source}|[\\u{1f3fb}-\\u{1f3ff}\\u{e0020}-\\u{e007f}]|\\u200d[^]?)*`,
  "gu",
);

export function charactersOf(text: string): string[] {
  return isAscii(text) ? text.split("") : (text.match(CHARACTER) ?? []);
}

/** Takes ranges in `convert(text)` back to `text`, widened so that they split no character. */
export function originOf(text: string, convert: (text: string) => string = fold): (range: Range) => Range {
  if (isAscii(text) && convert(text).length === text.length) return (range) => range;
  const origins: Range[] = [];
  let start = 0;
  for (const character of charactersOf(text)) {
    const origin = { start, end: (start += character.length) };
    for (let unit = convert(character).length; unit > 0; unit--) origins.push(origin);
  }
  return (range) => ({ start: origins[range.start]?.start ?? 0, end: origins[range.end - 1]?.end ?? text.length });
}

/** A folded word as `text` spells it, in lower case. */
export function spellingIn(text: string, word: string): string {
  const at = fold(text).indexOf(word);
  if (at < 0) return word;
  const { start, end } = originOf(text)({ start: at, end: at + word.length });
  return text.slice(start, end).toLowerCase();
}

/** Sorts ranges, and joins those that overlap or that `belongTogether` across the gap between them. */
export function joinRanges(ranges: Range[], belongTogether: (gap: Range) => boolean): Range[] {
  const joined: Range[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = joined[joined.length - 1];
    if (last && (start <= last.end || belongTogether({ start: last.end, end: start })))
      last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}
