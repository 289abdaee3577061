import { ENTRY_TYPES, STATUSES, type EntryType, type Status } from "@/journal/entry";
import { gameKey } from "@/journal/games";
import { PERIODS, timeSpan, type Filter, type Period } from "./filter";
import type { Doc, SearchIndex } from "./indexing/searchIndex";

/** For each option, how many entries it would find alone in its group, under the keyword and the other groups. */
export interface Counts {
  type: (type: EntryType) => number;
  status: (status: Status) => number;
  game: (name: string) => number;
  tag: (tag: string) => number;
  period: (period: Period) => number;
}

export interface Narrowed {
  docs: Doc[];
  /** For each set of groups, as bits in the order of `GROUPS`: how many documents fail just those. */
  failing: number[];
  playedMin: number;
  plannedMin: number;
  counts: Counts;
}

// One bit for each group that a document fails.
const TYPE = 1;
const STATUS = 2;
const GAME = 4;
const TAGS = 8;
const WHEN = 16;

let known = { now: NaN, spans: [] as [number, number][] };

/** Local time is slow on Hermes, and the screen passes the same `now` all day. */
function periodSpans(now: number): [number, number][] {
  if (known.now !== now) known = { now, spans: PERIODS.map((period) => timeSpan(period, now)) };
  return known.spans;
}

/** Filters, counts and totals some documents in one pass. */
export function narrow(index: SearchIndex, docs: Doc[], filter: Filter, now: number): Narrowed {
  const { gameIds, tagIds } = index.shared;
  const typeFault = ENTRY_TYPES.map((type) => (filter.types.length === 0 || filter.types.includes(type) ? 0 : TYPE));
  const statusFault = STATUSES.map((status) =>
    filter.statuses.length === 0 || filter.statuses.includes(status) ? 0 : STATUS,
  );
  const anyGame = filter.game === null;
  const wantedGame = filter.game === null ? undefined : gameIds.get(gameKey(filter.game));
  const anyTag = filter.tags.length === 0;
  const wantedTags = new Uint8Array(tagIds.size);
  for (const tag of filter.tags) wantedTags[tagIds.get(tag) ?? tagIds.size] = 1;
  const spans = periodSpans(now);
  const [from, until] =
    typeof filter.when === "string" ? spans[PERIODS.indexOf(filter.when)] : timeSpan(filter.when, now);
  const earliestPeriod = Math.min(...spans.map(([start]) => start));

  const zeros = (length: number): Int32Array => new Int32Array(length);
  const types = zeros(ENTRY_TYPES.length);
  const statuses = zeros(STATUSES.length);
  const games = zeros(gameIds.size);
  const tags = zeros(tagIds.size);
  const periods = zeros(PERIODS.length);
  let playedMin = 0;
  let plannedMin = 0;

  const failing = zeros(2 * WHEN);
  const kept = new Array<Doc>(docs.length);
  let count = 0;
  for (let at = 0, end = docs.length; at < end; at++) {
    const doc = docs[at];
    const { time, type, status, game, tags: own } = doc;
    let faults = typeFault[type] | statusFault[status];
    if (!anyGame && game !== wantedGame) faults |= GAME;
    if (time < from || time >= until) faults |= WHEN;
    if (!anyTag) {
      let tag = own.length - 1;
      while (tag >= 0 && wantedTags[own[tag]] === 0) tag--;
      if (tag < 0) faults |= TAGS;
    }
    failing[faults]++;
    if (faults === 0) {
      kept[count++] = doc;
      playedMin += doc.playedMin;
      plannedMin += doc.plannedMin;
    } else if ((faults & (faults - 1)) !== 0) continue;

    // A document counts for a group when no other group shuts it out.
    if (faults === 0 || faults === TYPE) types[type]++;
    if (faults === 0 || faults === STATUS) statuses[status]++;
    if (faults === 0 || faults === GAME) games[game]++;
    if (faults === 0 || faults === TAGS) for (let tag = own.length - 1; tag >= 0; tag--) tags[own[tag]]++;
    if (time >= earliestPeriod && (faults === 0 || faults === WHEN)) {
      for (let span = 0; span < spans.length; span++)
        if (time >= spans[span][0] && time < spans[span][1]) periods[span]++;
    }
  }

  kept.length = count;
  return {
    docs: kept,
    failing: [...failing],
    playedMin,
    plannedMin,
    counts: {
      type: (type) => types[ENTRY_TYPES.indexOf(type)],
      status: (status) => statuses[STATUSES.indexOf(status)],
      game: (name) => games[gameIds.get(gameKey(name)) ?? -1] ?? 0,
      tag: (tag) => tags[tagIds.get(tag) ?? -1] ?? 0,
      period: (period) => periods[PERIODS.indexOf(period)],
    },
  };
}
