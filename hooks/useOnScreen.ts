import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useStore, type StoreApi } from "zustand";
import { waitingDraft, type Draft } from "@/journal/draft";
import type { Entry } from "@/journal/entry";
import { useClock } from "./useClock";
import { useStored } from "./useStored";

/** Reads a store while the screen is in front. A hidden screen keeps its last value, and so does no work. */
export function useOnScreen<State, Value>(store: StoreApi<State>, select: (state: State) => Value): Value {
  const focused = useIsFocused();
  const [last, setLast] = useState(() => select(store.getState()));
  const value = useStore(store, (state) => (focused ? select(state) : last));
  if (value !== last) setLast(value);
  return value;
}

// The compiler takes a name that starts with "use" for a hook, and refuses one that is passed as a value.
const stored = useStored;
const clock = useClock;

export function useEntries(): Entry[] {
  return useOnScreen(stored, (state) => state.entries);
}

export function useWaitingDraft(): Draft | null {
  return waitingDraft({ entries: useEntries(), draft: useOnScreen(stored, (state) => state.draft) });
}

export function useToday(): number {
  return useOnScreen(clock, (state) => state.today);
}

export function useNow(): number {
  return useOnScreen(clock, (state) => state.now);
}
