import type { Entry } from "@/journal/entry";
import { rememberByText } from "@/journal/remember";
import { searchedFields } from "./catalog";
import { fold, foldLetters, JOINER } from "./fold";
import type { Keyword } from "./keyword";

/** From `start` up to, but not including, `end`, in the original text. */
export interface Range {
  start: number;
  end: number;
}

export interface Run {
  text: string;
  match: boolean;
}

/** What to mark in one entry. */
export interface Marker {
  needles: string[];
  /** The entry was found by the plain substring test alone, so the needle is not folded. */
  plain: boolean;
}

/** What a reader sees as one character: a flag or other base, with its marks, skin tone and joined emoji. */
const CHARACTER = new RegExp(
  `(?:[\\u{1f1e6}-\\u{1f1ff}]{2}|[^])(?:${JOINER.source}|[\\u{1f3fb}-\\u{1f3ff}\\u{e0020}-\\u{e007f}]|\\u200d[^]?)*`,
  "gu",
);

export function charactersOf(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

const foldCharacter = rememberByText((character) => foldLetters(character).replace(/\s/g, " "));
const lowerCase = (text: string): string => text.toLowerCase().replace(/ς/g, "σ");

/** Marks the keyword as one stretch where the entry has it so, and otherwise each of its terms. */
export function markerFor(entry: Entry, { literal, whole, terms }: Keyword): Marker {
  if (literal === "") return { needles: [], plain: false };
  const fields = searchedFields(entry);
  if (whole !== "" && fields.some((field) => fold(field).includes(whole))) return { needles: [whole], plain: false };
  const plain = fields.some((field) => field.toLowerCase().includes(literal));
  return { needles: plain ? [lowerCase(literal)] : terms, plain };
}

/** For each needle, every place where it stands in `text`. No range splits a character. */
export function rangesByNeedle(text: string, { needles, plain }: Marker): Range[][] {
  const quick = needles.length === 0 ? "" : plain ? lowerCase(text) : fold(text);
  if (!needles.some((needle) => quick.includes(needle))) return needles.map(() => []);

  // Fold character by character, noting which part of the text each folded unit came from.
  let folded = "";
  let afterSpace = false;
  const starts: number[] = [];
  const ends: number[] = [];
  let start = 0;
  for (const character of charactersOf(text)) {
    const piece = plain ? lowerCase(character) : foldCharacter(character);
    for (let at = 0; at < piece.length; at++) {
      if (afterSpace && piece[at] === " ") continue;
      afterSpace = !plain && piece[at] === " ";
      folded += piece[at];
      starts.push(start);
      ends.push(start + character.length);
    }
    start += character.length;
  }

  return needles.map((needle) => {
    const ranges: Range[] = [];
    for (let at = folded.indexOf(needle); at >= 0; at = folded.indexOf(needle, at + needle.length)) {
      ranges.push({ start: starts[at], end: ends[at + needle.length - 1] });
    }
    return ranges;
  });
}

/** Sorts ranges and joins those that overlap or lie within `gap` of each other. */
export function joinRanges(ranges: Range[], gap = 0): Range[] {
  const joined: Range[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = joined[joined.length - 1];
    if (last && start <= last.end + gap) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** Cuts a window of `text` into marked and unmarked runs. */
export function runsIn(text: string, matches: Range[], window: Range = { start: 0, end: text.length }): Run[] {
  const runs: Run[] = [];
  let at = window.start;
  const take = (until: number, match: boolean): void => {
    const end = Math.min(until, window.end);
    if (end <= at) return;
    runs.push({ text: text.slice(at, end), match });
    at = end;
  };
  for (const { start, end } of joinRanges(matches)) {
    take(start, false);
    take(end, true);
  }
  take(window.end, false);
  return runs;
}

export function hasMatch(runs: Run[]): boolean {
  return runs.some(({ match }) => match);
}

export function highlight(text: string, marker: Marker): Run[] {
  return runsIn(text, rangesByNeedle(text, marker).flat());
}
