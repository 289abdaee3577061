import { z } from "zod";
import { ENTRY_TYPES, STATUSES } from "@/journal/entry";
import { anyOf } from "./filters/anyOf";
import { duration } from "./filters/duration";
import { games } from "./filters/games";
import type { FilterGroup } from "./filters/group";
import { tags } from "./filters/tags";
import { when } from "./filters/when";
import { without } from "./filters/without";
import { keywordKey } from "./parse";

/** Every kind of filter. The filter's type, schema, key, labels and ways out all follow from this list. */
export const GROUPS = {
  types: anyOf(ENTRY_TYPES, "type"),
  statuses: anyOf(STATUSES, "status"),
  games,
  tags,
  when,
  duration,
  without,
};

export type GroupName = keyof typeof GROUPS;
export const GROUP_NAMES = Object.keys(GROUPS) as GroupName[];

export type GroupValues = { [Name in GroupName]: (typeof GROUPS)[Name]["empty"] };
export type Filter = GroupValues & { keyword: string };

/** Ties each group to its own value, for code that handles any of them. */
export function groupOf<Name extends GroupName>(name: Name): FilterGroup<GroupValues[Name]> {
  const groups: { [Each in GroupName]: FilterGroup<GroupValues[Each]> } = GROUPS;
  return groups[name];
}

function eachGroup<Result>(make: (group: FilterGroup<GroupValues[GroupName]>) => unknown): Result {
  return Object.fromEntries(GROUP_NAMES.map((name) => [name, make(groupOf(name))])) as Result;
}

export const NO_FILTER: Filter = { keyword: "", ...eachGroup<GroupValues>(({ empty }) => empty) };

/** A group that a stored filter does not know is off. */
export const filterSchema = z.object({
  keyword: z.string(),
  ...eachGroup<{ [Name in GroupName]: z.ZodType<GroupValues[Name]> }>(({ schema, empty }) => schema.default(empty)),
});

export function isActive(filter: Filter, name: GroupName): boolean {
  return filter[name] !== NO_FILTER[name] && groupOf(name).keys(filter[name]).length > 0;
}

export function activeGroups(filter: Filter): GroupName[] {
  return GROUP_NAMES.filter((name) => isActive(filter, name));
}

export function isEmptyFilter(filter: Filter): boolean {
  return filter.keyword.trim() === "" && activeGroups(filter).length === 0;
}

/** One key for each thing chosen, in any group. */
export function choiceKeys(filter: Filter): string[] {
  return GROUP_NAMES.flatMap((name) =>
    groupOf(name)
      .keys(filter[name])
      .map((key) => `${name} ${key}`),
  );
}

/** Equal for filters that differ only in case, spacing and the order of their choices. */
export function filterKey(filter: Filter): string {
  return JSON.stringify([keywordKey(filter.keyword), ...new Set(choiceKeys(filter).sort())]);
}

export function groupLabel(filter: Filter, name: GroupName): string {
  return groupOf(name).labels(filter[name]).join(", ");
}

export function filterLabel(filter: Filter): string {
  return [filter.keyword, ...activeGroups(filter).map((name) => groupLabel(filter, name))].filter(Boolean).join(" · ");
}
