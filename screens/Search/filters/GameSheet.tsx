import { useState } from "react";
import { gamesOf, shownName } from "@/journal/games";
import { games } from "@/search/filters/games";
import FilterSheet, { type SheetProps } from "./FilterSheet";
import NamePicker from "./NamePicker";

export default function GameSheet({ search, onClose }: SheetProps) {
  const { filter, results, scope } = search;
  const known = gamesOf(scope.index.entries);
  // A recent filter may hold a spelling that the journal no longer shows.
  const respelled = (names: string[]): string[] => names.map((name) => shownName(known, name));
  const [value, setValue] = useState({
    include: respelled(filter.games.include),
    exclude: respelled(filter.games.exclude),
  });
  return (
    <FilterSheet tall title="Games" group="games" value={value} search={search} onClose={onClose}>
      <NamePicker
        kind="games"
        names={Array.from(known.values(), ({ name }) => name)}
        value={value}
        countOf={games.count(value, results.eligibleFor("games"), scope)}
        onChange={setValue}
      />
    </FilterSheet>
  );
}
