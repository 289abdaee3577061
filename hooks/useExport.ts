import { useState } from "react";
import { backupName, writeBackup } from "@/journal/backup";
import { backupFiles } from "@/services/backupFiles";
import { tell } from "./useQuestion";
import { useStored } from "./useStored";

async function shareBackup(): Promise<void> {
  const { entries, settings } = useStored.getState();
  await backupFiles.share(backupName(Date.now()), writeBackup(entries, settings, Date.now()));
}

/** Success is not announced: a share sheet also ends without an error when it is cancelled. */
export function useExport(): { exporting: boolean; exportBackup: () => Promise<void> } {
  const [exporting, setExporting] = useState(false);
  return {
    exporting,
    async exportBackup() {
      setExporting(true);
      await shareBackup().catch(() =>
        tell("Couldn't export — storage full?", "Your journal is unchanged. Free some space and try again."),
      );
      setExporting(false);
    },
  };
}
