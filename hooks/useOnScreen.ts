import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useStore, type StoreApi } from "zustand";
import { waitingDraft, type Draft } from "@/journal/draft";
import type { Entry } from "@/journal/entry";
import { useClock } from "./useClock";
import { useSearchIndex } from "./useSearchIndex";
import { useStored } from "./useStored";

/** Makes a hook that reads a store while its screen is in front. A hidden screen keeps its last value, and so does no work. */
function onScreen<State>(store: StoreApi<State>) {
  return function useOnScreen<Value>(select: (state: State) => Value): Value {
    const focused = useIsFocused();
    const [last, setLast] = useState(() => select(store.getState()));
    const value = useStore(store, (state) => (focused ? select(state) : last));
    if (value !== last) setLast(value);
    return value;
  };
}

export const useStoredOnScreen = onScreen(useStored);
export const useIndexOnScreen = onScreen(useSearchIndex);
const useClockOnScreen = onScreen(useClock);

export function useEntries(): Entry[] {
  return useStoredOnScreen((state) => state.entries);
}

export function useWaitingDraft(): Draft | null {
  return waitingDraft({ entries: useEntries(), draft: useStoredOnScreen((state) => state.draft) });
}

export function useToday(): number {
  return useClockOnScreen((state) => state.today);
}

export function useNow(): number {
  return useClockOnScreen((state) => state.now);
}
