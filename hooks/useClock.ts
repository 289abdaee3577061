import { AppState } from "react-native";
import { create } from "zustand";
import { dayStart } from "@/journal/days";
import { uses24HourClock } from "@/services/timeFormat";
import { useStored } from "./useStored";

const MINUTE_MS = 60_000;

interface Clock {
  now: number;
  /** The first instant of the local day. */
  today: number;
  /** Changes with the time zone, but not with its summer time. */
  zone: string;
  is24Hour: boolean;
}

function read(): Clock {
  const now = Date.now();
  const offsets = [0, 6].map((month) => new Date(2026, month).getTimezoneOffset());
  return { now, today: dayStart(now), zone: offsets.join(), is24Hour: uses24HourClock() };
}

export const useClock = create<Clock>(read);

/** The device's choice of 24 or 12 hours, which every time on the screen follows. */
export function useIs24Hour(): boolean {
  return useClock((clock) => clock.is24Hour);
}

/** Keeps the clock right: on each minute, on return to the app, and when an entry is saved. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    useClock.setState(read());
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const onReturn = AppState.addEventListener("change", (state) => state === "active" && tick());
  const stopWatching = useStored.subscribe((state, before) => state.entries !== before.entries && tick());
  return () => {
    clearTimeout(timer);
    onReturn.remove();
    stopWatching();
  };
}
