import { entriesOn, streakDays } from "./days";
import { isPlayedSession, type Entry, type EntryType } from "./entry";
import { gamesOf, type Game } from "./games";
import { byPlayTime } from "./library";

const TOP = 5;

interface Dashboard {
  todaysEntries: Entry[];
  todayMin: number;
  activeQuests: number;
  streak: number;
}

export function dashboardOf(entries: Entry[], now: number): Dashboard {
  const todaysEntries = entriesOn(entries, now);
  return {
    todaysEntries,
    todayMin: todaysEntries.reduce((sum, entry) => (entry.type === "session" ? sum + entry.durationMin : sum), 0),
    activeQuests: entries.filter((entry) => entry.type === "quest" && entry.status === "playing").length,
    streak: streakDays(entries, now),
  };
}

interface Completion {
  completed: number;
  total: number;
}

export function completionPercent({ completed, total }: Completion): number {
  return total === 0 ? 0 : Math.round((100 * completed) / total);
}

interface Stats {
  overall: Completion;
  byType: Record<EntryType, Completion>;
  longestSessions: Entry[];
  topGames: Game[];
}

export function statsOf(entries: Entry[]): Stats {
  const none = (): Completion => ({ completed: 0, total: 0 });
  const byType = { session: none(), quest: none(), milestone: none() };
  const longestSessions: Entry[] = [];
  let toBeat = 0;
  for (let at = 0; at < entries.length; at++) {
    const entry = entries[at];
    const tally = byType[entry.type];
    tally.total++;
    if (entry.status === "completed") tally.completed++;
    if (entry.durationMin > toBeat && isPlayedSession(entry)) {
      const place = longestSessions.filter((other) => other.durationMin >= entry.durationMin).length;
      longestSessions.splice(place, 0, entry);
      longestSessions.splice(TOP);
      if (longestSessions.length === TOP) toBeat = longestSessions[TOP - 1].durationMin;
    }
  }
  const completed = Object.values(byType).reduce((sum, tally) => sum + tally.completed, 0);
  const played = [...gamesOf(entries).values()].filter((game) => game.totalMin > 0);
  return {
    overall: { completed, total: entries.length },
    byType,
    longestSessions,
    topGames: played.sort(byPlayTime).slice(0, TOP),
  };
}
