// Search as the manual describes it, one entry at a time, with no index.
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { gameKey } from "@/journal/games";
import { fold, foldKeepingQuotes } from "@/search/text/fold";

const fieldsOf = ({ title, game, tags, notes }) => [title, game, ...tags, notes];
const spaced = (text) => text.replace(/\s+/g, " ").trim();
const escaped = (character) => `\\u{${character.codePointAt(0).toString(16)}}`;
const LETTER =
  "(?![\\u0e00-\\u109f\\u1780-\\u17ff\\u2e80-\\u312f\\u3190-\\u9fff\\u{10000}-\\u{10ffff}])[\\p{L}\\p{N}\\p{M}]";
const BOUNDARY = `(?:(?<!${LETTER})|(?!${LETTER}))`;

export const specRule = (entry, keyword) =>
  fieldsOf(entry).some((field) => field.toLowerCase().includes(keyword.toLowerCase()));

/** `fit` asks for the term "anywhere", at a word's "start", or as "whole" words. */
export function hasTerm(entry, term, fit) {
  const texts = [entry.title, entry.game, entry.notes, ...entry.tags.map((tag) => tag.replace(/^#?/, "#"))];
  const needle = spaced(fold(term));
  if (needle === "") return true;
  if (fit === "anywhere") return texts.some((text) => spaced(fold(text)).includes(needle));
  const letters = [...needle].map((character) => (character === " " ? "\\s[\\s']*" : escaped(character)));
  const words = new RegExp(`${BOUNDARY}${letters.join("'*")}${fit === "whole" ? BOUNDARY : ""}`, "u");
  return texts.some((text) => words.test(foldKeepingQuotes(text)));
}

export function matchesKeyword(entry, keyword) {
  const terms = [...keyword.matchAll(/["“”]([^"“”]*)(["“”]?)|[^"“”\s]+/g)];
  const hasAll = terms.every(([word, phrase, closed]) => hasTerm(entry, phrase ?? word, closed ? "whole" : "anywhere"));
  return specRule(entry, keyword.trim()) || (fold(keyword).trim() !== "" && hasAll);
}

function isWithin(occurredAt, when, now) {
  const same = (pattern) => format(occurredAt, pattern) === format(now, pattern);
  const isAmongLast = (days) =>
    differenceInCalendarDays(now, occurredAt) >= 0 && differenceInCalendarDays(now, occurredAt) < days;
  const day = format(occurredAt, "yyyy-MM-dd");
  if (typeof when !== "string") return day >= (when?.from ?? day) && day <= (when?.to ?? day);
  return {
    today: isAmongLast(1),
    last7: isAmongLast(7),
    last30: isAmongLast(30),
    thisMonth: same("yyyy-MM"),
    thisYear: same("yyyy"),
  }[when];
}

const passesNames = ({ include, exclude, all }, has) =>
  !exclude.some(has) && (all || include.length === 0 ? include.every(has) : include.some(has));

const PASSES = {
  types: (entry, types) => types.length === 0 || types.includes(entry.type),
  statuses: (entry, statuses) => statuses.length === 0 || statuses.includes(entry.status),
  games: (entry, games) => passesNames(games, (game) => gameKey(game) === gameKey(entry.game)),
  tags: (entry, tags) => passesNames(tags, (tag) => entry.tags.includes(tag)),
  when: (entry, when, now) => isWithin(entry.occurredAt, when, now),
  duration: ({ durationMin }, { min, max }) => durationMin >= (min ?? 0) && durationMin <= (max ?? durationMin),
  without: (entry, words) =>
    ![...words.matchAll(/"([^"]+)"|[^\s,]+/g)].some(([word, phrase]) =>
      hasTerm(entry, phrase ?? word, phrase ? "whole" : "start"),
    ),
};

export function passesFilters(entry, { keyword, ...groups }, now) {
  return Object.entries(groups).every(([name, value]) => PASSES[name](entry, value, now));
}

/** The matches among entries that come newest first, with their totals. */
export function referenceSearch(entries, filter, now) {
  const matches = entries.filter((entry) => passesFilters(entry, filter, now) && matchesKeyword(entry, filter.keyword));
  const [playedMin, plannedMin] = [false, true].map((planned) =>
    matches
      .filter(({ type, status }) => type === "session" && (status === "planned") === planned)
      .reduce((sum, { durationMin }) => sum + durationMin, 0),
  );
  const timed = matches.filter(
    ({ type, status, durationMin }) => type === "session" && status !== "planned" && durationMin > 0,
  );
  const averageMin = timed.length > 1 ? Math.round(playedMin / timed.length) : null;
  return { matches, count: matches.length, playedMin, plannedMin, averageMin };
}
