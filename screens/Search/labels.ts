import { parseISO } from "date-fns/parseISO";
import { hashtag } from "@/journal/tags";
import { activeGroups, type Filter, type Group, type Period, type When } from "@/search/filter";
import type { WayOut } from "@/search/waysOut";
import { capitalized, shortDate } from "@/utils/text";

const PERIOD_NAMES: Record<Period, string> = {
  today: "Today",
  last7: "Last 7 days",
  last30: "Last 30 days",
  thisYear: "This year",
};

export function whenLabel(when: When): string {
  if (typeof when === "string") return PERIOD_NAMES[when];
  return [...new Set([when.from, when.to])].map((day) => shortDate(parseISO(day))).join(" – ");
}

/** What one group of a filter is set to. */
export function groupLabel(filter: Filter, group: Group): string {
  if (group === "game") return filter.game ?? "";
  if (group === "when") return filter.when ? whenLabel(filter.when) : "";
  return filter[group].map((choice) => (group === "tags" ? hashtag(choice) : capitalized(choice))).join(", ");
}

export function filterLabel(filter: Filter): string {
  return [filter.keyword, ...activeGroups(filter).map((group) => groupLabel(filter, group))]
    .filter(Boolean)
    .join(" · ");
}

export function wayOutLabel({ filter: { keyword }, dropped }: WayOut, fruitless: Filter): string {
  const without = dropped.map((group) => groupLabel(fruitless, group)).join(" and ");
  if (keyword === fruitless.keyword) return `Without ${without}`;
  return keyword === "" ? "Without the keyword" : `Search for “${keyword}”${without && ` without ${without}`}`;
}
