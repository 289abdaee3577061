import { z } from "zod";
import { fitOfGrade, gradesOf } from "../find";
import { Lookup } from "../lookup";
import { parseKeyword, type Term } from "../parse";
import { WHOLE_WORD, WORD_START } from "../text/tokenize";
import type { FilterGroup } from "./group";

/** A comma, unless it stands inside a number. */
const COMMA = /,(?!\d)|[，、]/;

/** Read as a keyword is, except that commas also set words apart. */
function termsOf(text: string): Term[] {
  return parseKeyword(text).terms.flatMap((term) =>
    term.whole || term.parts.length > 1
      ? term
      : term.parts[0].split(COMMA).flatMap((word) => (word === "" ? [] : { ...term, parts: [word] })),
  );
}

/** Words that an entry must not have. One that is only inside another word does not count: orc spares torch. */
export const without: FilterGroup<string> = {
  schema: z.string(),
  empty: "",
  keys: (text) => termsOf(text).map(({ parts, whole }) => `${whole} ${parts.join(" ")}`),
  labels: (text) => (termsOf(text).length === 0 ? [] : [`without “${text}”`]),

  mark(text, docs, faults, bit, { index }) {
    const lookup = new Lookup(index.shared.text);
    for (const term of termsOf(text)) {
      const grades = gradesOf(index.shared.text, lookup, term);
      const enough = term.whole ? WHOLE_WORD : WORD_START;
      for (let at = 0, end = docs.length; at < end; at++) {
        const grade = grades[docs[at].slot];
        if (grade > 0 && fitOfGrade(grade) >= enough) faults[at] |= bit;
      }
    }
  },
};
