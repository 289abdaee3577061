import { changeFilter, useSearch } from "@/hooks/useSearch";
import { GROUPS, type GroupValues } from "@/search/filter";
import { toggled } from "@/search/filters/anyOf";
import type { CountedGroup } from "@/search/filters/group";
import { capitalized } from "@/utils/text";
import { useAnsweredSearch } from "../SearchProvider";
import PanelLine from "./PanelLine";
import ToggleChip, { type Option } from "./ToggleChip";

interface Props<Name extends "types" | "statuses"> {
  group: Name;
  /** What one option is. */
  kind: string;
  options: Readonly<GroupValues[Name]>;
}

export default function ToggleChips<Name extends "types" | "statuses">({ group, kind, options }: Props<Name>) {
  const search = useAnsweredSearch();
  const chosen: Option[] = useSearch((state) => state.filter[group]);
  const { count }: CountedGroup<Option[], Option> = GROUPS[group];
  // An empty journal would be all zeros.
  const countOf =
    search && search.scope.index.docs.length > 0
      ? count(chosen, search.results.eligibleFor(group), search.scope)
      : null;
  const toggle = (option: Option): void =>
    changeFilter({ [group]: toggled<Option>(useSearch.getState().filter[group], option) });

  return (
    <PanelLine label={capitalized(kind)}>
      {options.map((option) => (
        <ToggleChip
          key={option}
          testID={`chip-${kind}-${option}`}
          option={option}
          checked={chosen.includes(option)}
          count={countOf?.(option)}
          onToggle={toggle}
        />
      ))}
    </PanelLine>
  );
}
