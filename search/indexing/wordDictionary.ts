import { letterBits } from "../text/tokenize";
import { Dictionary } from "./dictionary";
import { append } from "./multimap";

/** A longer word is a key held down. It is not worth its trigrams, and is searched as it is. */
const LONGEST = 40;

/** A dictionary of words, which finds three or more characters through their trigrams and so without a scan. */
export class WordDictionary extends Dictionary {
  /** A word's first trigram starts with a space. */
  private readonly byTrigram = new Map<string, number[]>();
  private readonly overlong: { id: number; letters: number }[] = [];

  override add(word: string): number {
    const id = super.add(word);
    const padded = ` ${word}`;
    if (word.length > LONGEST) this.overlong.push({ id, letters: letterBits(word) });
    else for (let at = 3; at <= padded.length; at++) append(this.byTrigram, padded.slice(at - 3, at), id);
    return id;
  }

  override containing(substring: string): number[] {
    if (substring.length < 3) return super.containing(substring);
    const wanted = letterBits(substring);
    return this.withRarestTrigram(substring)
      .concat(this.overlong.flatMap(({ id, letters }) => ((letters & wanted) === wanted ? [id] : [])))
      .filter((id) => this.texts[id].includes(substring));
  }

  /** For a prefix of two or more characters. Overlong words are left out. */
  startingWith(prefix: string): number[] {
    return this.withRarestTrigram(` ${prefix}`).filter((id) => this.texts[id].startsWith(prefix));
  }

  private withRarestTrigram(text: string): number[] {
    let rarest: number[] | undefined;
    for (let at = 3; at <= text.length; at++) {
      const ids = this.byTrigram.get(text.slice(at - 3, at)) ?? [];
      if (!rarest || ids.length < rarest.length) rarest = ids;
    }
    return rarest ?? [];
  }
}
