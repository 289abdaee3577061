import { fold } from "./fold";

const EDGE_PUNCTUATION = /^[("“[]+|[)"”\].,:;!?]+$/g;

export function withoutEdgePunctuation(word: string): string {
  return word.replace(EDGE_PUNCTUATION, "");
}

/**
 * The distinct words of the journal, each with the documents that hold it. A word of a keyword has no
 * spaces, so it can only match inside one of these: scanning them stands in for scanning all the text.
 */
export class Lexicon {
  /** Documents are added in slot order; those from this slot on are not in yet. */
  size = 0;
  /** The words of titles, games and tags, folded, each with the player's own spelling. */
  readonly spellings = new Map<string, string>();
  private readonly spelled = new Set<string>();
  private readonly slotsByWord = new Map<string, number[]>();
  private readonly slotLists: number[][] = [];
  /** All words, each followed by a space, and where each one ends. */
  private joined = "";
  private readonly ends: number[] = [];
  private unjoined: string[] = [];

  add(foldedText: string, names: string): void {
    const slot = this.size++;
    const words = foldedText.split(" ");
    for (let at = 0; at < words.length; at++) {
      const slots = this.slotsByWord.get(words[at]);
      if (slots === undefined) this.addWord(words[at], slot);
      else if (slots[slots.length - 1] !== slot) slots.push(slot);
    }
    names.split(" ").forEach((word) => {
      if (this.spelled.has(word)) return;
      this.spelled.add(word);
      const spelling = withoutEdgePunctuation(word).toLowerCase();
      this.spellings.set(fold(spelling), spelling);
    });
  }

  private addWord(word: string, slot: number): void {
    const slots = [slot];
    this.slotsByWord.set(word, slots);
    this.slotLists.push(slots);
    this.ends.push((this.ends[this.ends.length - 1] ?? 0) + word.length + 1);
    this.unjoined.push(word);
  }

  /** The slot lists of the words that contain `piece`; null once they hold more than `budget` slots. */
  find(piece: string, budget: number): { lists: number[][]; cost: number } | null {
    if (this.unjoined.length > 0) {
      this.joined += `${this.unjoined.join(" ")} `;
      this.unjoined = [];
    }
    const { joined, ends, slotLists } = this;
    const lists: number[][] = [];
    let cost = 0;
    let word = 0;
    for (let at = joined.indexOf(piece); at >= 0; at = joined.indexOf(piece, ends[word])) {
      for (let last = ends.length - 1; word < last;) {
        const middle = (word + last) >>> 1;
        if (ends[middle] > at) last = middle;
        else word = middle + 1;
      }
      lists.push(slotLists[word]);
      // Finding a word takes about as long as visiting ten slots.
      cost += slotLists[word].length + 10;
      if (cost > budget) return null;
    }
    return { lists, cost };
  }
}
