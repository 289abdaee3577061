import { createContext, useContext, type ReactNode } from "react";
import type { Entry } from "@/journal/entry";
import { gamesOf, shownName } from "@/journal/games";
import { useEntries } from "./useOnScreen";

const EntriesContext = createContext<Entry[]>([]);

/** Goes around each screen, so that its rows share one subscription to the journal. */
export function GameNameProvider({ children }: { children: ReactNode }) {
  return <EntriesContext value={useEntries()}>{children}</EntriesContext>;
}

/** The spelling under which the journal shows a game. */
export function useGameName(spelling: string): string {
  return shownName(gamesOf(useContext(EntriesContext)), spelling);
}
