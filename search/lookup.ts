import type { TextIndex } from "./indexing/textIndex";
import { fitIn, INSIDE, WHOLE_WORD, WORD_START, wordsOf } from "./text/tokenize";

/** The tokens that hold a text without spaces. */
export interface TokenHits {
  tokens: number[];
  /** For each token of the vocabulary, how well the text fits it. */
  fits: Uint8Array;
  /** How many positions those tokens have. */
  count: number;
}

/** Looks texts up in an index's vocabulary, each once. One serves all the steps of one search. */
export class Lookup {
  private readonly wordsByText = new Map<string, number[]>();
  private readonly hitsByText = new Map<string, TokenHits>();

  constructor(private readonly index: TextIndex) {}

  wordsContaining(text: string): number[] {
    let words = this.wordsByText.get(text);
    if (!words) this.wordsByText.set(text, (words = this.index.vocabulary.words.containing(text)));
    return words;
  }

  tokensContaining(text: string): TokenHits {
    let hits = this.hitsByText.get(text);
    if (!hits) this.hitsByText.set(text, (hits = this.search(text)));
    return hits;
  }

  private search(text: string): TokenHits {
    const { vocabulary, counts } = this.index;
    const hits: TokenHits = { tokens: [], fits: new Uint8Array(vocabulary.tokens.length), count: 0 };
    const { tokens, fits } = hits;
    const take = (ids: number[], fitOfWord: number): void => {
      for (let at = 0; at < ids.length; at++) {
        const id = ids[at];
        const token = vocabulary.tokens[id];
        const fit = fitOfWord > 0 && token.breaks.length === 0 ? fitOfWord : fitIn(token, text);
        if (fits[id] === 0) {
          tokens.push(id);
          hits.count += counts[id];
        }
        if (fit > fits[id]) fits[id] = fit;
      }
    };

    // There are far fewer words than tokens, and a word's fit is plain to see.
    if (wordsOf(text)[0] !== text) take(vocabulary.tokenTexts.containing(text), 0);
    else {
      this.wordsContaining(text).forEach((id) => {
        const word = vocabulary.words.texts[id];
        take(vocabulary.tokensOfWord[id], word === text ? WHOLE_WORD : word.startsWith(text) ? WORD_START : INSIDE);
      });
    }
    return hits;
  }
}
