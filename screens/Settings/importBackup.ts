import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";
import { showDialog } from "@/hooks/useDialogs";
import { changeStored, useStored } from "@/hooks/useStored";
import { BackupError, checkBackupSize, readBackup, type Backup } from "@/journal/backup";
import { waitingDraft, type Draft } from "@/journal/draft";
import { afterImport } from "@/journal/edits";
import { formatCount } from "@/journal/formatCount";
import { mergeEntries, replaceEntries } from "@/journal/merge";
import type { OnProgress } from "@/journal/work";
import { backupFiles } from "@/services/backupFiles";
import { scheduler } from "@/services/scheduler";
import { explainSaveFailure } from "@/services/storage/errors";
import { runInSlices } from "@/utils/slices";
import { entryCount } from "@/utils/text";
import type { Outcome } from "./useOutcome";

type Result = Omit<Outcome, "from">;

/** The app's own build raises this limit; see plugins/withLargeStorage.js. */
const EXPO_GO_LIMIT = " Expo Go holds 6 MB, which must fit your journal and the entries that change.";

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

function askHow({ entries: incoming }: Backup): Promise<"merge" | "replace" | null> {
  const { entries } = useStored.getState();
  const { added, updated } = mergeEntries(entries, incoming);
  const { removed, reverted } = replaceEntries(entries, incoming);
  return showDialog({
    title: "Import this backup?",
    message:
      `The file has ${entryCount(incoming.length)}.\n\n` +
      `Merge adds ${formatCount(added)} and updates ${formatCount(updated)}, and keeps your settings.\n\n` +
      `Replace removes ${formatCount(removed)} of yours that the file lacks, ` +
      `overwrites ${formatCount(reverted)} with an older version, and takes the file's settings.`,
    choices: [
      { id: "merge", label: "Merge", testID: "import-merge" },
      { id: "replace", label: "Replace", destructive: true, testID: "import-replace" },
    ],
    dismiss: "Cancel",
  });
}

async function merge(backup: Backup, saving: OnProgress): Promise<Result> {
  let detail = "";
  await changeStored((stored) => {
    const { entries, added, updated } = mergeEntries(stored.entries, backup.entries);
    detail = `Added ${entryCount(added)} and updated ${formatCount(updated)}.`;
    return afterImport(stored, entries);
  }, saving);
  return { tone: "done", title: "Backup merged", detail };
}

async function replace(backup: Backup, saving: OnProgress): Promise<Result> {
  const wantsReminders = backup.settings.notifications === true;
  const blocked = wantsReminders && !(await scheduler.requestPermission().catch(() => false));
  const settings = blocked ? { ...backup.settings, notifications: false } : backup.settings;
  await changeStored(
    (stored) => ({
      ...afterImport(stored, replaceEntries(stored.entries, backup.entries).entries),
      settings: { ...stored.settings, ...settings },
    }),
    saving,
  );
  const detail = `Your journal now has ${entryCount(backup.entries.length)}.${blocked ? " Reminders are off, because notifications aren't allowed here." : ""}`;
  return { tone: "done", title: "Backup restored", detail };
}

/** Picks, checks, asks and stores. Resolves with what to tell the player, or null when they cancel. */
export async function importBackup(
  report: Report,
  settleDraft: (draft: Draft, title: string) => Promise<boolean>,
): Promise<Result | null> {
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
  report(null);
  if (!backup) return null;
  // The draft of a new entry touches nothing that a file can bring.
  const draft = waitingDraft(useStored.getState());
  if (draft?.original && !(await settleDraft(draft, "Finish your draft before importing?"))) return null;
  const way = await askHow(backup);
  try {
    return way && (await { merge, replace }[way](backup, reporting(report, "Saving")));
  } catch (error) {
    const limit = Platform.OS === "android" && isRunningInExpoGo() ? EXPO_GO_LIMIT : "";
    return { tone: "problem", ...explainSaveFailure(error, `Nothing was imported.${limit}`) };
  }
}
