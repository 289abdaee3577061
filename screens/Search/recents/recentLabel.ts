import { filterLabel } from "@/search/filter";
import type { RecentFilter } from "@/search/recents/recent";
import { capitalized } from "@/utils/text";

export function recentLabel(recent: RecentFilter): string {
  return filterLabel(recent) + (recent.sort === "best" ? "" : ` · ${capitalized(recent.sort)} first`);
}
