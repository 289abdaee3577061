import type { Entry } from "@/journal/entry";
import { hashPrefix } from "@/journal/tags";
import {
  charactersOf,
  highlight,
  joinRanges,
  rangesByNeedle,
  runsIn,
  type Marker,
  type Range,
  type Run,
} from "./highlight";

/** About how many characters of context one line has room for, before and around its matches. */
const CONTEXT = 16;
/** The last fragment runs on past the end of any line. */
const RUN_ON = 80;

const unmarked = (text: string): Run => ({ text, match: false });

/** The leading `characters` that fit in `room`, up to a space where there is one. Wide scripts count double. */
function fitting(characters: string[], room: number): string {
  let count = 0;
  while (count < characters.length && (room -= characters[count] >= "\u2e80" ? 2 : 1) >= 0) count++;
  const space = count === characters.length ? -1 : characters.lastIndexOf(" ", count);
  return characters.slice(0, space < 0 ? count : space).join("");
}

function windowAround(text: string, { start, end }: Range, before: number, after: number): Range {
  const reach = 2 * RUN_ON;
  return {
    start: start - fitting(charactersOf(text.slice(Math.max(0, start - reach), start)).reverse(), before).length,
    end: end + fitting(charactersOf(text.slice(end, end + reach)), after).length,
  };
}

function noteFragments(notes: string, matches: Range[], anchors: Range[], context: number): Run[] {
  const windows = joinRanges(
    anchors.map((anchor, at) => windowAround(notes, anchor, context, at === anchors.length - 1 ? RUN_ON : context)),
    3,
  );
  const runs = windows.flatMap((window, at) => [
    ...(window.start > 0 ? [unmarked(at === 0 ? "…" : " … ")] : []),
    ...runsIn(notes, matches, window),
  ]);
  return windows[windows.length - 1].end < notes.length ? [...runs, unmarked("…")] : runs;
}

/** One line that shows where an entry's tags or notes match; empty when neither does. */
export function snippetOf(entry: Entry, marker: Marker): Run[] {
  const inTags = entry.tags.map((tag) => rangesByNeedle(tag, marker));
  const inNotes = rangesByNeedle(entry.notes, marker);
  const inHeading = [entry.title, entry.game].map((text) => rangesByNeedle(text, marker));

  // Each needle is shown once. Those that the title and game do not already show get the line first.
  const all = marker.needles.map((_, needle) => needle);
  const unseen = all.filter((needle) => inHeading.every((ranges) => ranges[needle].length === 0));
  const tags = new Set<string>();
  const anchors: Range[] = [];
  for (const needle of unseen.length > 0 ? unseen : all) {
    const tag = inTags.findIndex((ranges) => ranges[needle].length > 0);
    if (tag >= 0) tags.add(entry.tags[tag]);
    else if (inNotes[needle].length > 0) anchors.push(inNotes[needle][0]);
  }

  const parts = [...tags].map((tag) => [unmarked(hashPrefix(tag)), ...highlight(tag, marker)]);
  if (anchors.length > 0) {
    const context = Math.floor(CONTEXT / (tags.size + 2 * anchors.length - 1));
    parts.push(noteFragments(entry.notes, inNotes.flat(), joinRanges(anchors), context));
  }
  return parts
    .flatMap((runs, at) => (at === 0 ? runs : [unmarked(" · "), ...runs]))
    .map(({ text, match }) => ({ text: text.replace(/\s+/g, " "), match }));
}
