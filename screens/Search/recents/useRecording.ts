import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useEntries } from "@/hooks/useOnScreen";
import { noteShown, noteUsed } from "@/hooks/useRecents";
import { useSearch } from "@/hooks/useSearch";
import { NO_FILTER, type Filter } from "@/search/filter";
import type { Answered } from "../useResults";

/** Tells the recent filters of each search once it is on screen. Call the result when the player uses it. */
export function useRecording(search: Answered | null): () => void {
  const focused = useIsFocused();
  const entries = useEntries();
  const noted = useRef({ filter: NO_FILTER, sort: "best" });
  // Enter may come before the results do.
  const [used, setUsed] = useState<Filter | null>(null);
  const notedUse = useRef(used);

  useEffect(() => {
    if (!focused || search?.scope.index.entries !== entries) return;
    const { filter, sort, results } = search;
    if (noted.current.filter !== filter || noted.current.sort !== sort)
      noteShown({ ...filter, sort }, results.count > 0);
    if (used === filter && notedUse.current !== used && results.count > 0) noteUsed();
    noted.current = { filter, sort };
    notedUse.current = used;
  }, [focused, entries, search, used]);

  return () => setUsed(useSearch.getState().filter);
}
