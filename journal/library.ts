import { isPlayedSession, type Entry } from "./entry";
import { gameKey, gamesOf, type Game } from "./games";
import { firstBefore } from "./order";

export type LibraryOrder = "time" | "name";

export interface GameSummary extends Game {
  /** The latest played session that is not in the future. */
  lastPlayedAt: string | null;
}

let collator: Intl.Collator | undefined;

function byName(a: Game, b: Game): number {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(a.name, b.name);
}

export function byPlayTime(a: Game, b: Game): number {
  return b.totalMin - a.totalMin || (a.key < b.key ? -1 : 1);
}

export function libraryOf(entries: Entry[], now: number, order: LibraryOrder): GameSummary[] {
  const games = gamesOf(entries);
  const lastPlayed = new Map<string, string>();
  for (let at = firstBefore(entries, now + 1); at < entries.length && lastPlayed.size < games.size; at++) {
    const entry = entries[at];
    if (!isPlayedSession(entry)) continue;
    const key = gameKey(entry.game);
    if (!lastPlayed.has(key)) lastPlayed.set(key, entry.occurredAt);
  }
  return [...games.values()]
    .map((game) => ({ ...game, lastPlayedAt: lastPlayed.get(game.key) ?? null }))
    .sort(order === "time" ? byPlayTime : byName);
}
