import { prepareSearch } from "@/hooks/useCatalog";
import { ask } from "@/hooks/useQuestion";
import { changeStored, useStored } from "@/hooks/useStored";
import { BackupError, checkBackupSize, readBackup, type Backup } from "@/journal/backup";
import { afterMerge, afterReplace } from "@/journal/edits";
import { formatCount } from "@/journal/formatCount";
import { mergeEntries } from "@/journal/order";
import { backupFiles } from "@/services/backupFiles";
import { scheduler } from "@/services/scheduler";
import type { OnProgress } from "@/types/work";
import { runInSlices } from "@/utils/slices";
import { entryCount, SAVE_FAILED } from "@/utils/text";

export interface Outcome {
  tone: "done" | "problem";
  title: string;
  detail: string;
}

export interface Progress {
  step: "Checking" | "Saving";
  percent: number;
}

type Report = (progress: Progress | null) => void;

/** Reports in steps of five percent, since each report draws a frame. */
function reporting(report: Report, step: Progress["step"]): OnProgress {
  let shown = 0;
  report({ step, percent: shown });
  return (fraction) => {
    const percent = 5 * Math.floor(20 * fraction);
    if (percent > shown) report({ step, percent: (shown = percent) });
  };
}

async function pickBackup(report: Report): Promise<Backup | null> {
  const bytes = await backupFiles.pick(checkBackupSize);
  if (!bytes) return null;
  return runInSlices(readBackup(bytes), reporting(report, "Checking"));
}

async function applyBackup(backup: Backup, report: Report): Promise<Outcome | null> {
  const { entries } = useStored.getState();
  const merge = mergeEntries(entries, backup.entries);
  const removed = merge.entries.length - backup.entries.length;
  report(null);
  const way = await ask({
    title: "Import this backup?",
    message:
      `The file has ${entryCount(backup.entries.length)}.\n\n` +
      `Merge adds ${formatCount(merge.added)} and updates ${formatCount(merge.updatedIds.size)}, and keeps your settings.\n\n` +
      `Replace removes ${formatCount(removed)} of yours that the file lacks, and takes the file's entries and settings.`,
    choices: [
      { id: "merge", label: "Merge", testID: "import-merge" },
      { id: "replace", label: "Replace", destructive: true, testID: "import-replace" },
    ],
    dismiss: "Cancel",
  });
  if (!way) return null;

  const saving = reporting(report, "Saving");
  if (way === "merge") {
    await changeStored((stored) => afterMerge(stored, backup), saving);
    return {
      tone: "done",
      title: "Backup merged",
      detail: `Added ${entryCount(merge.added)} and updated ${formatCount(merge.updatedIds.size)}.`,
    };
  }
  const wantsReminders = backup.settings.notifications === true;
  const blocked = wantsReminders && !(await scheduler.requestPermission().catch(() => false));
  const settings = blocked ? { ...backup.settings, notifications: false } : backup.settings;
  await changeStored(
    (stored) => ({ ...afterReplace(stored, backup), settings: { ...stored.settings, ...settings } }),
    saving,
  );
  const detail = `Your journal now has ${entryCount(backup.entries.length)}.${blocked ? " Reminders are off, because notifications aren't allowed here." : ""}`;
  return { tone: "done", title: "Backup restored", detail };
}

/** Picks, checks, asks and stores. Resolves with what to tell the player, or null when they cancel. */
export async function importBackup(report: Report): Promise<Outcome | null> {
  let backup: Backup | null;
  try {
    backup = await pickBackup(report);
  } catch (error) {
    return error instanceof BackupError
      ? { tone: "problem", title: "This file isn't a valid backup", detail: error.message }
      : {
          tone: "problem",
          title: "Couldn't read that file",
          detail: "Nothing was changed. Check that the file is on this device and try again.",
        };
  }
  try {
    return backup && (await applyBackup(backup, report));
  } catch {
    return { tone: "problem", title: SAVE_FAILED, detail: "Nothing was imported. A journal holds up to 100 MB." };
  } finally {
    setTimeout(prepareSearch, 0);
  }
}
