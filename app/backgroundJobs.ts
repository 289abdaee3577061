import { runReminders } from "@/hooks/reminders";
import { runClock } from "@/hooks/useClock";
import { tell } from "@/hooks/useQuestion";
import { followJournal } from "@/hooks/useSearchIndex";
import { followOtherTabs, useStored } from "@/hooks/useStored";
import { device } from "@/services/storage/device";
import { damageNotice } from "./damageNotice";

function reportDamage(): void {
  const { damage, entries } = useStored.getState();
  if (damage.length > 0) tell(...damageNotice(damage, entries.length));
}

/** Not before there is an entry, since a browser may put the question to the player. */
function persistOnceWorthIt(): () => void {
  const askIfWorthIt = (): void => {
    if (useStored.getState().entries.length === 0) return;
    stop();
    device.persist().catch(() => undefined);
  };
  const stop = useStored.subscribe(askIfWorthIt);
  askIfWorthIt();
  return stop;
}

/** Starts everything that runs beside the screens once the journal has loaded, and returns its stop. */
export function runBackgroundJobs(): () => void {
  reportDamage();
  const stops = [
    runClock(),
    runReminders(),
    followJournal(),
    followOtherTabs(),
    persistOnceWorthIt(),
    useStored.subscribe((state, before) => state.damage !== before.damage && reportDamage()),
  ];
  return () => stops.forEach((stop) => stop());
}
