import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useEntries } from "@/hooks/useOnScreen";
import { noteShown, noteUsed } from "@/hooks/useRecents";
import { useSearch } from "@/hooks/useSearch";
import { NO_FILTER } from "@/search/filter";
import { useAnsweredSearch } from "../SearchProvider";

/** Tells the recent filters of each search once it is on screen, and again when it is used. It draws nothing. */
export default function RecentsRecorder() {
  const search = useAnsweredSearch();
  const focused = useIsFocused();
  const entries = useEntries();
  const used = useSearch((state) => state.used);
  const noted = useRef({ filter: NO_FILTER, sort: "best", used });

  useEffect(() => {
    if (!focused || search?.scope.index.entries !== entries) return;
    const { filter, sort, results } = search;
    const last = noted.current;
    if (last.filter !== filter || last.sort !== sort) noteShown({ ...filter, sort }, results.count > 0);
    if (used === filter && last.used !== used && results.count > 0) noteUsed();
    noted.current = { filter, sort, used };
  }, [focused, entries, search, used]);

  return null;
}
