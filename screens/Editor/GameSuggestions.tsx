import { useState } from "react";
import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import { useStored } from "@/hooks/useStored";
import { gameKey, latestGames, type Game } from "@/journal/games";
import { searchNames } from "@/search/names";
import { haptics } from "@/services/haptics";

const MOST = 6;

const gamesNow = (): Game[] => latestGames(useStored.getState().entries);

/** The games logged most recently, narrowed by what is typed, however loosely. */
export default function GameSuggestions({ typed, onPick }: { typed: string; onPick: (name: string) => void }) {
  // As of opening, so that an auto-saved half of a name is not offered back.
  const [games] = useState(gamesNow);
  if (games.length === 0) return null;
  const key = gameKey(typed);
  const offered = searchNames(games, typed).slice(0, MOST);
  return (
    <ChipRow label="Your games">
      {offered.map((game) => (
        <Chip
          key={game.key}
          text={game.name}
          active={game.key === key}
          onPress={() => {
            haptics.tick();
            onPick(game.name);
          }}
        />
      ))}
    </ChipRow>
  );
}
