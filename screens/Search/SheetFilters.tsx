import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Keyboard } from "react-native";
import Chip from "@/components/Chip";
import ChipRow from "@/components/ChipRow";
import { useEntries } from "@/hooks/useOnScreen";
import { changeFilter, commitKeyword, useSearch } from "@/hooks/useSearch";
import { gamesOf, shownName } from "@/journal/games";
import { NO_FILTER, toggled } from "@/search/filter";
import { capitalized } from "@/utils/text";
import { groupLabel } from "./labels";
import NameSheet from "./NameSheet";
import Suggestions from "./Suggestions";
import type { Answered } from "./useResults";
import WhenSheet from "./WhenSheet";

const GROUPS = ["game", "tags", "when"] as const;
type SheetGroup = (typeof GROUPS)[number];

/** The three filters that open a sheet. Each chip shows its choice, and a × once it has one. */
export default function SheetFilters({ search }: { search: Answered | null }) {
  const filter = useSearch((state) => state.filter);
  const results = search?.results;
  const entries = useEntries();
  const [open, setOpen] = useState<SheetGroup | null>(null);
  const close = (): void => setOpen(null);
  const show = (group: SheetGroup): void => {
    Keyboard.dismiss();
    commitKeyword();
    setOpen(group);
  };
  const games = gamesOf(entries);
  const game = filter.game === null ? null : shownName(games, filter.game);

  return (
    <>
      <ChipRow label="More filters">
        {search && <Suggestions search={search} />}
        {GROUPS.map((group) => {
          const choice = groupLabel({ ...filter, game }, group);
          const name = capitalized(group);
          return choice === "" ? (
            <Chip key={group} testID={`filter-${group}`} text={name} icon={ChevronDown} onPress={() => show(group)} />
          ) : (
            <Chip
              key={group}
              testID={`filter-${group}`}
              active
              text={choice}
              label={`${name}: ${choice}`}
              onPress={() => show(group)}
              remove={{ label: `Remove ${group} filter`, onPress: () => changeFilter({ [group]: NO_FILTER[group] }) }}
            />
          );
        })}
      </ChipRow>
      {results && open === "game" && (
        <NameSheet
          title="Game"
          kind="games"
          role="radio"
          names={[...games.values()].map(({ name }) => name)}
          chosen={game === null ? [] : [game]}
          countOf={results.counts.game}
          onPick={(name) => {
            changeFilter({ game: name === game ? null : name });
            close();
          }}
          onClose={close}
        />
      )}
      {results && open === "tags" && (
        <NameSheet
          title="Tags"
          kind="tags"
          role="checkbox"
          names={entries.flatMap(({ tags }) => tags)}
          chosen={filter.tags}
          countOf={results.counts.tag}
          onPick={(tag) => changeFilter({ tags: toggled(filter.tags, tag) })}
          onClose={close}
        />
      )}
      {search && open === "when" && <WhenSheet search={search} onClose={close} />}
    </>
  );
}
