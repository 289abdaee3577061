import { closeTermsOf, type CloseTerm } from "./close/closeTerms";
import { findHits, type Hits } from "./close/hits";
import { rankClose } from "./close/rankClose";
import { findMatches, fitOfGrade, type Matches } from "./find";
import { docsIn, type Corpus, type Indexed } from "./indexing/corpus";
import { Lookup } from "./lookup";
import { parseKeyword, type Query } from "./parse";
import { rankMatches } from "./rank";
import { WHOLE_WORD } from "./text/tokenize";

interface Close<Doc> {
  terms: CloseTerm[];
  hits: Hits;
  /** The documents with a hit that are not matches, in the corpus's order. */
  candidates: Doc[];
}

/** One keyword against one corpus, whatever the filters. Close matches are looked for when first asked for. */
export class TextSearch<Doc extends Indexed> {
  readonly query: Query;
  readonly matches: Matches<Doc>;
  private readonly ranked = new WeakMap<Doc[], Doc[]>();
  private found: Close<Doc> | undefined;

  constructor(
    readonly corpus: Corpus<Doc>,
    keyword: string,
    private readonly lookup = new Lookup(corpus.text),
  ) {
    this.query = parseKeyword(keyword);
    this.matches = findMatches(corpus, lookup, this.query);
  }

  /** A search for another keyword, which looks no word up again. */
  retyped(keyword: string): TextSearch<Doc> {
    return new TextSearch(this.corpus, keyword, this.lookup);
  }

  /** The best `limit` of some of the matches. */
  rankMatches(docs: Doc[], limit: number): Doc[] {
    return rankMatches(this.corpus, this.lookup, this.query, { ...this.matches, docs }, limit);
  }

  /** Not so a keyword that stands for several words of a name, as cod does, unless these matches have it as a word. */
  isOneWord(docs: Doc[]): boolean {
    const { terms } = this.query;
    if (terms.length !== 1 || terms[0].parts.length !== 1) return false;
    if (docs.some(({ slot }) => fitOfGrade(this.matches.grades[0][slot]) === WHOLE_WORD)) return true;
    return !this.corpus.text.names.find(terms[0].parts[0]).some(({ form }) => form.to - form.from > 2);
  }

  get close(): Close<Doc> {
    if (this.found) return this.found;
    const terms = closeTermsOf(this.corpus.text, this.lookup, this.query);
    const hits = findHits(this.corpus.text, terms);
    return (this.found = { terms, hits, candidates: docsIn(this.corpus, hits.slots, this.matches.docs) });
  }

  /** The best of some of the candidates. */
  rankClose(candidates: Doc[]): Doc[] {
    const best =
      this.ranked.get(candidates) ?? rankClose(this.corpus, this.close.hits, this.close.terms.length, candidates);
    this.ranked.set(candidates, best);
    return best;
  }
}
