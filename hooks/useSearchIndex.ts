import { create } from "zustand";
import type { Work } from "@/journal/work";
import { emptyIndex, indexEntries, indexText, unreadCount, type SearchIndex } from "@/search/indexing/searchIndex";
import { prepareSuggestions } from "@/search/suggestions";
import { runInSlices } from "@/utils/slices";
import { useStored } from "./useStored";

/** Long enough for the screen that changed the journal, or Home at launch, to have been drawn. */
const DELAY_MS = 30;
/** With more new entries than this, filters get their index ahead of keywords. */
const MANY = 200;

/** Null until the first index is ready. */
export const useSearchIndex = create<{ index: SearchIndex | null }>(() => ({ index: null }));

/** Keeps the index up to date with the journal, between frames, until the returned function is called. */
export function followJournal(): () => void {
  let index = emptyIndex();
  let running = false;
  let isFirst = true;
  let stopped = false;
  let timer: ReturnType<typeof setTimeout>;
  const isBehind = (): boolean => index.entries !== useStored.getState().entries;

  function* catchUp(): Work<void> {
    do {
      index = yield* indexEntries(index, useStored.getState().entries);
      if (unreadCount(index) > MANY) useSearchIndex.setState({ index });
      // Reading is broken off when the journal changes, and the next round carries on from there.
      const reading = indexText(index);
      let step = reading.next();
      for (; !step.done && !isBehind() && !stopped; step = reading.next()) yield step.value;
      if (step.done) useSearchIndex.setState({ index: (index = step.value) });
    } while (isBehind() && !stopped);
    running = false;
    if (stopped || !isFirst) return;
    // Suggestions are prepared only at launch. After an edit the next keyword does it, so that saving stays quick.
    isFirst = false;
    yield 1;
    prepareSuggestions(index.entries);
  }

  function startSoon(): void {
    if (running) return;
    running = true;
    timer = setTimeout(() => runInSlices(catchUp()), DELAY_MS);
  }

  startSoon();
  const stopWatching = useStored.subscribe(() => isBehind() && startSoon());
  return () => {
    stopped = true;
    clearTimeout(timer);
    stopWatching();
  };
}
