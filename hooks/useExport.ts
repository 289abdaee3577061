import { useState } from "react";
import { backupName, writeBackup } from "@/journal/backup";
import { backupFiles } from "@/services/backupFiles";
import { showAlert } from "./useDialogs";
import { useStored } from "./useStored";

/** Success is not announced: a share sheet also ends without an error when it is cancelled. */
export async function shareFile(name: string, pieces: Iterable<string>): Promise<void> {
  const uri = await backupFiles.write(name, pieces).catch(() => null);
  if (uri === null)
    return showAlert("Couldn't export — storage full?", "Your journal is unchanged. Free some space and try again.");
  await backupFiles
    .share(name, uri)
    .catch(() => showAlert("Couldn't open the share sheet", "Your journal is unchanged. Try again."));
}

export function useExport(): { exporting: boolean; exportBackup: () => Promise<void> } {
  const [exporting, setExporting] = useState(false);
  return {
    exporting,
    async exportBackup() {
      const { entries, settings } = useStored.getState();
      setExporting(true);
      await shareFile(backupName(Date.now()), writeBackup(entries, settings, Date.now()));
      setExporting(false);
    },
  };
}
