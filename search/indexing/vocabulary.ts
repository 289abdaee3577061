import { hasJoiners } from "../text/fold";
import { allWordsOf, letterBits, tokenize, type Token } from "../text/tokenize";
import { Dictionary } from "./dictionary";
import { append } from "./multimap";
import { WordDictionary } from "./wordDictionary";

/** First letters that the ear confuses. */
const SOUND_ALIKE = ["aeiouy", "ckqszx", "fpv", "gj"];
const SOUND_OF = new Map(SOUND_ALIKE.flatMap((letters) => [...letters].map((letter) => [letter, letters] as const)));

/** The two shelves that a word stands on: by its first sound, and by its last two letters. A slip moves it off one. */
function shelvesOf(word: string): [string, string] {
  const first = word[0] < "\x80" ? word[0] : word[0].normalize("NFKD")[0];
  return [SOUND_OF.get(first) ?? first, ` ${word.slice(-2)}`];
}

/** What a stretch of unfolded text between spaces turns into, where that is not just one token. */
interface OddChunk {
  tokenIds: number[];
  hasJoiners: boolean;
}

/** The distinct tokens and words of some texts, each under a number. It only grows. */
export class Vocabulary {
  readonly tokens: Token[] = [];
  readonly tokenTexts = new Dictionary();
  /** For each token: the unfolded text that it was first seen as, and its words. */
  readonly spellings: string[] = [];
  readonly wordsOfToken: string[][] = [];
  /** For each token, three sets of letters: those in it, those that start a word, and those that are one. */
  readonly tokenLetters: number[] = [];

  readonly words = new WordDictionary();
  readonly wordIds = new Map<string, number>();
  readonly tokensOfWord: number[][] = [];
  readonly wordLetters: number[] = [];

  /** Each distinct chunk is folded once. Nearly all are one token, and have its number here. */
  readonly plainChunks = new Map<string, number>();
  private readonly oddChunks = new Map<string, OddChunk>();
  private readonly tokenIds = new Map<string, number>();
  private readonly shelves = new Map<string, number[]>();

  /** Takes in a chunk that is not among `plainChunks`. */
  learn(chunk: string): OddChunk {
    const known = this.oddChunks.get(chunk);
    if (known) return known;
    const odd = {
      tokenIds: tokenize(chunk).map((token) => this.idOfToken(token, chunk)),
      hasJoiners: hasJoiners(chunk),
    };
    if (odd.tokenIds.length === 1 && !odd.hasJoiners) this.plainChunks.set(chunk, odd.tokenIds[0]);
    else this.oddChunks.set(chunk, odd);
    return odd;
  }

  /** Lists of words, among which are all that begin or end much like `word`. */
  wordsNear(word: string): [byStart: number[], byEnd: number[]] {
    const [start, end] = shelvesOf(word);
    return [this.shelves.get(start) ?? [], this.shelves.get(end) ?? []];
  }

  private idOfToken(token: Token, spelling: string): number {
    const key = token.breaks.length === 0 ? token.text : `${token.text} ${token.breaks.join()}`;
    const known = this.tokenIds.get(key);
    if (known !== undefined) return known;
    const id = this.tokenTexts.add(token.text);
    const words = allWordsOf(token);
    let inside = 0;
    let starting = 0;
    let whole = 0;
    for (let at = 0; at < words.length; at++) {
      const word = this.idOfWord(words[at]);
      const initial = letterBits(words[at][0]);
      this.tokensOfWord[word].push(id);
      inside |= this.wordLetters[word];
      starting |= initial;
      if (words[at].length === 1) whole |= initial;
    }
    this.tokenIds.set(key, id);
    this.tokens.push(token);
    this.spellings.push(spelling);
    this.wordsOfToken.push(words);
    this.tokenLetters.push(inside, starting, whole);
    return id;
  }

  private idOfWord(word: string): number {
    const known = this.wordIds.get(word);
    if (known !== undefined) return known;
    const id = this.words.add(word);
    this.wordIds.set(word, id);
    this.tokensOfWord.push([]);
    this.wordLetters.push(letterBits(word));
    shelvesOf(word).forEach((shelf) => append(this.shelves, shelf, id));
    return id;
  }
}
