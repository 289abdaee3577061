import { useState } from "react";
import { useRecents } from "@/hooks/useRecents";
import { applyRecent, useSearch } from "@/hooks/useSearch";
import { useStored } from "@/hooks/useStored";
import { filterKey } from "@/search/filter";
import type { RecentFilter } from "@/search/recents/recent";
import { haptics } from "@/services/haptics";

/**
 * The recent filters, pinned ones first. One that `apply` makes the newest moves up only once the search has changed
 * again, so that the row never reorders under a finger.
 */
export function useSteadyRecents(): { recents: RecentFilter[]; apply: (recent: RecentFilter) => void } {
  const currentKey = useSearch((state) => filterKey(state.filter));
  const stored = useRecents();
  const [held, setHeld] = useState<{ order: string[]; key: string } | null>(null);
  if (held && held.key !== currentKey) setHeld(null);
  const placeOf = (recent: RecentFilter): number => (held ? held.order.indexOf(filterKey(recent)) : 0);
  const recents = [...stored].sort((a, b) => Number(b.pinned) - Number(a.pinned) || placeOf(a) - placeOf(b));
  const apply = (recent: RecentFilter): void => {
    const order = useStored.getState().recentFilters.map(filterKey);
    haptics.tick();
    applyRecent(recent);
    setHeld((before) => ({ order: before?.order ?? order, key: filterKey(recent) }));
  };
  return { recents, apply };
}
