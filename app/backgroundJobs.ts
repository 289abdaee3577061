import { runReminders } from "@/hooks/reminders";
import { prepareSearch } from "@/hooks/useCatalog";
import { runClock } from "@/hooks/useClock";
import { tell } from "@/hooks/useQuestion";
import { followOtherTabs, useStored } from "@/hooks/useStored";
import type { StoredKey } from "@/types/storage";
import { entryCount } from "@/utils/text";

/** Long enough for Home to have been drawn. */
const PREPARE_AFTER_MS = 50;

const NAMES: Record<StoredKey, string> = {
  entries: "journal",
  draft: "draft",
  recentFilters: "recent filters",
  settings: "settings",
};

function reportDamage(): void {
  const { damaged, entries } = useStored.getState();
  if (damaged.length === 0) return;

  tell(
    "Some data couldn't be read",
    `Part of your ${damaged.map((key) => NAMES[key]).join(" and ")} was damaged and has been set aside on this device. ` +
      `Your journal holds ${entryCount(entries.length)}. If any are missing, import a backup with Merge.`,
  );
}

/** Starts everything that runs beside the screens once the journal has loaded, and returns its stop. */
export function runBackgroundJobs(): () => void {
  reportDamage();
  const timer = setTimeout(prepareSearch, PREPARE_AFTER_MS);
  const stops = [
    runClock(),
    runReminders(),
    followOtherTabs(),
    useStored.subscribe((state, before) => state.damaged !== before.damaged && reportDamage()),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
