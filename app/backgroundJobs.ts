import { runClock } from "@/hooks/useClock";
import { showAlert } from "@/hooks/useDialogs";
import { followJournal } from "@/hooks/useSearchIndex";
import { followOtherTabs, useStored } from "@/hooks/useStored";
import { backend } from "@/services/storage/backend";
import { damageNotice } from "./damageNotice";
import { runReminders } from "./reminders";

function reportDamage(): void {
  const { damage, entries } = useStored.getState();
  if (damage.length > 0) showAlert(...damageNotice(damage, entries.length));
}

/** Asks a browser to keep the data. It may prompt the player, so this waits for the first entry. */
function persistOnceWorthIt(): () => void {
  const askIfWorthIt = (): void => {
    if (useStored.getState().entries.length === 0) return;
    stop();
    backend.persist().catch(() => undefined);
  };
  const stop = useStored.subscribe(askIfWorthIt);
  askIfWorthIt();
  return stop;
}

/** Starts everything that runs beside the screens once the journal has loaded, and returns a function that stops it all. */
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
