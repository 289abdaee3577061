import { runReminders } from "@/hooks/reminders";
import { prepareSearch } from "@/hooks/useCatalog";
import { runClock } from "@/hooks/useClock";
import { tell } from "@/hooks/useQuestion";
import { followOtherTabs, useStored } from "@/hooks/useStored";
import { device } from "@/services/storage/device";
import { damageNotice } from "./damageNotice";

/** Long enough for Home to have been drawn. */
const PREPARE_AFTER_MS = 50;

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
  const timer = setTimeout(prepareSearch, PREPARE_AFTER_MS);
  const stops = [
    runClock(),
    runReminders(),
    followOtherTabs(),
    persistOnceWorthIt(),
    useStored.subscribe((state, before) => state.damage !== before.damage && reportDamage()),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
