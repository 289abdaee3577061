import { hashtag } from "@/journal/tags";
import type { SearchedFields } from "../indexing/textIndex";
import { charactersOf, joinRanges, type Range } from "../text/ranges";
import { runsIn, type Run } from "./highlight";
import type { EntryMarks } from "./marks";
import { bestPassage, type Passage } from "./passage";

/** About how many characters two lines of a narrow phone have room for, up to the last match. */
const ROOM = 64;
/** What leads up to a match gets this much, since the answer mostly follows it, or twice this if the sentence ends early. */
const LEAD = 24;
/** The last fragment runs on past the end of any two lines. */
const RUN_ON = 120;

/** The length of the leading `characters` that fit in `room`, up to a space where there is one. Wide scripts count double. */
function fitting(characters: string[], room: number): number {
  let count = 0;
  while (count < characters.length && (room -= characters[count] >= "\u2e80" ? 2 : 1) >= 0) count++;
  const space = count === characters.length ? -1 : characters.lastIndexOf(" ", count);
  return characters.slice(0, space < 0 ? count : space).join("").length;
}

function windowAround(text: string, sentence: Range, { start, end }: Range, before: number, after: number): Range {
  const lead = text.slice(Math.max(sentence.start, start - 2 * ROOM), start);
  const tail = text.slice(end, Math.min(sentence.end, end + 2 * RUN_ON)).trimEnd();
  return {
    start: start - fitting(charactersOf(lead).reverse(), before),
    end: end + fitting(charactersOf(tail), after),
  };
}

function fragmentsOf(notes: string, marks: Range[], passage: Passage, room: number): Run[] {
  const { anchors } = passage;
  const last = anchors.length - 1;
  const spare = room - (anchors[last].end - anchors[0].start);
  const context = spare >= 0 ? room : Math.floor(room / 2 / (2 * last + 1));
  const leftOver = Math.min(2 * LEAD, room - (passage.end - anchors[0].start));
  const lead = Math.max(leftOver, Math.min(LEAD, spare >= 0 ? spare : context));
  const windows = joinRanges(
    anchors.map((anchor, at) =>
      windowAround(
        notes,
        passage,
        anchor,
        at === 0 ? lead : Math.min(context, anchor.start - anchors[at - 1].start),
        at === last ? RUN_ON : context,
      ),
    ),
    ({ start, end }) => end - start <= 3,
  );
  const runs = windows.flatMap((window, at) => [
    ...(window.start > passage.start ? [{ text: at === 0 ? "…" : " … " }] : []),
    ...runsIn(notes, marks, window),
  ]);
  return notes.slice(windows[windows.length - 1].end, passage.end).trim() ? [...runs, { text: "…" }] : runs;
}

/** Up to two lines that show the tags that match and the best sentence of the notes. Empty when neither has a mark. */
export function snippetOf({ tags, notes }: SearchedFields, marks: EntryMarks): Run[] {
  const parts = tags.flatMap((tag, at) => (marks.tags[at].length > 0 ? [runsIn(hashtag(tag), marks.tags[at])] : []));
  const passage = bestPassage(notes, marks);
  const room = Math.max(LEAD, ROOM - parts.flat().reduce((sum, { text }) => sum + text.length, 0));
  if (passage) parts.push(fragmentsOf(notes, marks.notes, passage, room));
  return parts
    .flatMap((runs, at) => (at === 0 ? runs : [{ text: " · " }, ...runs]))
    .map(({ text, match }) => ({ text: text.replace(/\s+/g, " "), match }));
}
