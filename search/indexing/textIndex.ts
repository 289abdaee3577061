import type { Entry } from "@/journal/entry";
import { hashtag } from "@/journal/tags";
import { NameIndex } from "./nameIndex";
import { Vocabulary } from "./vocabulary";

export type SearchedFields = Pick<Entry, "title" | "game" | "tags" | "notes">;

/** The fields, numbered by how much a hit in them counts. Tags count as the title does. */
export const GAME = 0;
export const NOTES = 1;
export const TITLE = 2;

/** Stands in the stream between fields, so that no phrase reaches across. */
export const GAP = -1;

export function searchedTexts({ title, game, tags, notes }: SearchedFields): string[] {
  return [title, game, ...tags, notes];
}

export function lowerCaseText(fields: SearchedFields): string {
  return searchedTexts(fields).join("\0").toLowerCase();
}

function grown(array: Int32Array, length: number): Int32Array {
  const larger = new Int32Array(length);
  larger.set(array);
  return larger;
}

/**
 * A positional inverted index. The tokens of all documents form one stream, and each position links to the previous
 * one with the same token. It only grows: a document keeps its slot, and an edited one is added anew.
 */
export class TextIndex {
  readonly vocabulary = new Vocabulary();
  readonly names = new NameIndex();

  /** For each position: its token, 4 * its slot + its field, and the previous position of its token or 0. */
  stream: Int32Array = Int32Array.of(GAP);
  places: Int32Array = new Int32Array(1);
  previous: Int32Array = new Int32Array(1);
  length = 1;

  /** For each token: its last position, and how many it has. */
  readonly latest: number[] = [];
  readonly counts: number[] = [];

  /** For each slot: its first position. One more item marks the end of the last. */
  readonly starts: number[] = [1];
  /** For each slot, nine sets of letters: by fit, then by field. A single letter is too common to look up. */
  readonly letters: number[] = [];
  /** The fields in lower case, for the slots in which folding could hide a plain substring. */
  readonly literals = new Map<number, string>();

  private hasJoiners = false;

  get size(): number {
    return this.starts.length - 1;
  }

  /** Adds a document under the next slot. */
  add(fields: SearchedFields): void {
    const slot = this.size;
    this.letters.push(0, 0, 0, 0, 0, 0, 0, 0, 0);
    this.hasJoiners = false;
    this.addName(fields.title, TITLE);
    for (let tag = 0; tag < fields.tags.length; tag++) this.addText(hashtag(fields.tags[tag]), TITLE);
    this.addName(fields.game, GAME);
    this.addText(fields.notes.includes("\n") ? fields.notes.split("\n").join(" ") : fields.notes, NOTES);
    if (this.hasJoiners) this.literals.set(slot, lowerCaseText(fields));
    this.starts.push(this.length);
  }

  /** Makes room for about this many more tokens. */
  reserve(tokens: number): void {
    if (this.length + tokens <= this.stream.length) return;
    const length = this.length + Math.max(tokens, this.length >> 3, 1024);
    this.stream = grown(this.stream, length);
    this.places = grown(this.places, length);
    this.previous = grown(this.previous, length);
  }

  private addName(name: string, field: number): void {
    const start = this.length;
    this.addText(name, field);
    this.names.add(name, start, () =>
      Array.from(this.stream.subarray(start, this.length - 1), (token) => this.vocabulary.tokens[token]),
    );
  }

  private addText(text: string, field: number): void {
    this.reserve(text.length + 1);
    const { stream, places, previous, latest, counts, vocabulary, letters } = this;
    const { plainChunks, tokenLetters } = vocabulary;
    const place = 4 * this.size + field;
    const chunks = text.split(" ");
    let position = this.length;
    let inside = 0;
    let starting = 0;
    let whole = 0;
    let waiting: number[] = [];

    for (let at = 0; at < chunks.length || waiting.length > 0;) {
      const token = waiting.length > 0 ? waiting.shift() : plainChunks.get(chunks[at++]);
      if (token === undefined) {
        const { tokenIds, hasJoiners } = vocabulary.learn(chunks[at - 1]);
        while (latest.length < vocabulary.tokens.length) counts[latest.push(0) - 1] = 0;
        if (hasJoiners) this.hasJoiners = true;
        waiting = tokenIds.slice();
        continue;
      }
      stream[position] = token;
      places[position] = place;
      previous[position] = latest[token];
      latest[token] = position++;
      counts[token]++;
      inside |= tokenLetters[3 * token];
      starting |= tokenLetters[3 * token + 1];
      whole |= tokenLetters[3 * token + 2];
    }

    stream[position] = GAP;
    places[position] = place;
    this.length = position + 1;
    const first = 9 * this.size + field;
    letters[first] |= inside;
    letters[first + 3] |= starting;
    letters[first + 6] |= whole;
  }
}
