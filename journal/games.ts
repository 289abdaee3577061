import { isPlayedSession, type Entry } from "./entry";
import { memoize } from "./memoize";

/** Two spellings name the same game when their keys are equal. */
export const gameKey = memoize((name) =>
  name
    .replace(/[™®©]\ufe0f?/g, "")
    .trim()
    .replace(/\s+/g, " ")
    .toLowerCase()
    .normalize("NFC")
    .replace(/[‘’ʼ]/g, "'"),
);

export interface Game {
  key: string;
  /** The spelling of the entry that was created first. */
  name: string;
  namedAt: string;
  totalMin: number;
  sessionCount: number;
  /** When an entry for the game was last created. */
  loggedAt: string;
}

const gamesByJournal = new WeakMap<Entry[], Map<string, Game>>();

/** Every game by key, worked out once for each state of the journal. */
export function gamesOf(entries: Entry[]): Map<string, Game> {
  const known = gamesByJournal.get(entries);
  if (known) return known;
  const games = new Map<string, Game>();
  const bySpelling = new Map<string, Game>();
  for (let at = 0; at < entries.length; at++) {
    const entry = entries[at];
    const { game: name, createdAt, durationMin } = entry;
    let game = bySpelling.get(name);
    if (!game) {
      const key = gameKey(name);
      game = games.get(key) ?? { key, name, namedAt: createdAt, totalMin: 0, sessionCount: 0, loggedAt: createdAt };
      games.set(key, game);
      bySpelling.set(name, game);
    }
    if (createdAt <= game.namedAt) {
      game.name = name;
      game.namedAt = createdAt;
    } else if (createdAt > game.loggedAt) game.loggedAt = createdAt;
    if (isPlayedSession(entry)) {
      game.totalMin += durationMin;
      game.sessionCount++;
    }
  }
  gamesByJournal.set(entries, games);
  return games;
}

/** The spelling to show for a game. One that is not in the journal is shown as given. */
export function shownName(games: Map<string, Game>, spelling: string): string {
  return games.get(gameKey(spelling))?.name ?? spelling;
}

export function latestGames(entries: Entry[]): Game[] {
  return [...gamesOf(entries).values()].sort((a, b) =>
    a.loggedAt > b.loggedAt ? -1 : a.loggedAt < b.loggedAt ? 1 : 0,
  );
}

/** The entries just before and just after one, among those of its game. */
export function neighboursInGame(entries: Entry[], entry: Entry): { before?: Entry; after?: Entry } {
  const key = gameKey(entry.game);
  const at = entries.indexOf(entry);
  const nearest = (step: number): Entry | undefined => {
    let other = at + step;
    while (entries[other] && gameKey(entries[other].game) !== key) other += step;
    return entries[other];
  };
  return at < 0 ? {} : { before: nearest(1), after: nearest(-1) };
}
