import { findNameForm, nameWordsOf, openingsOf, type NameForm, type NameWord } from "../text/nameForms";
import { letterBits, type Token } from "../text/tokenize";
import { append } from "./multimap";

/** A distinct title or game. */
export interface Name {
  words: NameWord[];
  /** Every letter that a form of it may have. */
  letters: number;
  /** Where it starts in the stream, each time. */
  positions: number[];
}

/** What numerals and "and" add to the letters of a name. */
const OTHER_LETTERS = letterBits("ivxn");

/** The titles and games, which can also be found by forms that are not in their text. */
export class NameIndex {
  private readonly bySpelling = new Map<string, Name>();
  private readonly byOpening = new Map<string, Name[]>();

  add(spelling: string, position: number, tokens: () => Token[]): void {
    const known = this.bySpelling.get(spelling);
    if (known) return void known.positions.push(position);
    const words = nameWordsOf(tokens());
    const letters = letterBits(words.map(({ text }) => text).join("")) | OTHER_LETTERS;
    const name = { words, letters, positions: [position] };
    this.bySpelling.set(spelling, name);
    openingsOf(words).forEach((opening) => append(this.byOpening, opening, name));
  }

  find(term: string): { name: Name; form: NameForm }[] {
    const letters = letterBits(term);
    const names = this.byOpening.get(term.slice(0, 2)) ?? [];
    const found: { name: Name; form: NameForm }[] = [];
    for (let at = 0; at < names.length; at++) {
      const name = names[at];
      const form = (name.letters & letters) === letters && findNameForm(name.words, term);
      if (form) found.push({ name, form });
    }
    return found;
  }
}
