// Search as the manual describes it, one entry at a time, with no index.
import { gameKey } from "@/journal/games";
import { timeSpan } from "@/search/filter";
import { fold, foldKeepingQuotes } from "@/search/text/fold";

const fieldsOf = ({ title, game, tags, notes }) => [title, game, ...tags, notes];
const spaced = (text) => text.replace(/\s+/g, " ").trim();
const escaped = (character) => `\\u{${character.codePointAt(0).toString(16)}}`;
const LETTER =
  "(?![\\u0e00-\\u109f\\u1780-\\u17ff\\u2e80-\\u312f\\u3190-\\u9fff\\u{10000}-\\u{10ffff}])[\\p{L}\\p{N}\\p{M}]";
const BOUNDARY = `(?:(?<!${LETTER})|(?!${LETTER}))`;

export const specRule = (entry, keyword) =>
  fieldsOf(entry).some((field) => field.toLowerCase().includes(keyword.toLowerCase()));

export function hasTerm(entry, term, whole) {
  const texts = [entry.title, entry.game, entry.notes, ...entry.tags.map((tag) => tag.replace(/^#?/, "#"))];
  const needle = spaced(fold(term));
  if (needle === "") return true;
  if (!whole) return texts.some((text) => spaced(fold(text)).includes(needle));
  const letters = [...needle].map((character) => (character === " " ? "\\s[\\s']*" : escaped(character)));
  const words = new RegExp(`${BOUNDARY}${letters.join("'*")}${BOUNDARY}`, "u");
  return texts.some((text) => words.test(foldKeepingQuotes(text)));
}

export function matchesKeyword(entry, keyword) {
  const terms = [...keyword.matchAll(/["“”]([^"“”]*)(["“”]?)|[^"“”\s]+/g)];
  const hasAll = terms.every(([word, phrase, closed]) => hasTerm(entry, phrase ?? word, Boolean(closed)));
  return specRule(entry, keyword.trim()) || (fold(keyword).trim() !== "" && hasAll);
}

export function passesFilters(entry, { types, statuses, game, tags, when }, now) {
  const [from, until] = timeSpan(when, now);
  return (
    (types.length === 0 || types.includes(entry.type)) &&
    (statuses.length === 0 || statuses.includes(entry.status)) &&
    (game === null || gameKey(game) === gameKey(entry.game)) &&
    (tags.length === 0 || tags.some((tag) => entry.tags.includes(tag))) &&
    Date.parse(entry.occurredAt) >= from &&
    Date.parse(entry.occurredAt) < until
  );
}

/** The matches among entries that come newest first, with their totals. */
export function referenceSearch(entries, filter, now) {
  const matches = entries.filter((entry) => passesFilters(entry, filter, now) && matchesKeyword(entry, filter.keyword));
  const [playedMin, plannedMin] = [false, true].map((planned) =>
    matches
      .filter(({ type, status }) => type === "session" && (status === "planned") === planned)
      .reduce((sum, { durationMin }) => sum + durationMin, 0),
  );
  return { matches, count: matches.length, playedMin, plannedMin };
}
