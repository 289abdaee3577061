import { format } from "date-fns/format";
import { z } from "zod";
import { entrySchema, type Entry } from "./entry";
import { formatCount } from "./formatCount";
import { newestFirst } from "./order";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "./settings";
import type { Work } from "./work";

const FORMAT = "gamelog-export";
const VERSION = 1;
export const MAX_BACKUP_BYTES = 100_000_000;
const ENTRIES_PER_PIECE = 200;

export interface Backup {
  entries: Entry[];
  settings: Partial<Settings>;
}

/** Why a file is refused, in words for the player. */
export class BackupError extends Error {}

export function backupName(now: number): string {
  return `gaming-session-log-${format(now, "yyyy-MM-dd")}.json`;
}

/** The text of a backup, in pieces small enough to hand to a phone's file system one at a time. */
export function* writeBackup(entries: Entry[], settings: Settings, now: number): Generator<string> {
  const header = { format: FORMAT, version: VERSION, exportedAt: new Date(now).toISOString() };
  yield `${JSON.stringify(header).slice(0, -1)},"entries":[`;
  for (let at = 0; at < entries.length; at += ENTRIES_PER_PIECE)
    yield (at > 0 ? "," : "") + JSON.stringify(entries.slice(at, at + ENTRIES_PER_PIECE)).slice(1, -1);
  yield `],"settings":${JSON.stringify(settings)}}`;
}

/** How much of a backup may be entries, each with its comma, when the rest of it is at its longest. */
export const MAX_ENTRY_BYTES =
  MAX_BACKUP_BYTES - [...writeBackup([], { ...DEFAULT_SETTINGS, autoSave: false }, 0)].join("").length + 1;

export function checkBackupSize(bytes: number): void {
  if (bytes > MAX_BACKUP_BYTES) throw new BackupError("It is larger than 100 MB.");
}

function orRefuse<T>(read: () => T, cause: (detail: string) => string): T {
  try {
    return read();
  } catch (error) {
    throw new BackupError(cause((error as Error).message));
  }
}

function refusal(place: string, { issues: [{ path, message }] }: z.ZodError): BackupError {
  return new BackupError(`${place}${path.length > 0 ? `, ${String(path[0])}` : ""}: ${message}.`);
}

/** Checks a whole file and returns its entries in journal order, or throws a BackupError. */
export function* readBackup(bytes: Uint8Array): Work<Backup> {
  const text = orRefuse(
    () => new TextDecoder("utf-8", { fatal: true }).decode(bytes),
    () => "It is not UTF-8 text.",
  );
  const json = orRefuse(
    (): unknown => JSON.parse(text),
    (where) => `It is not JSON, or it is cut short. ${where}`,
  );
  const file: Record<string, unknown> = Object(json);
  if (file.format !== FORMAT) throw new BackupError(`Its format is not “${FORMAT}”.`);
  if (typeof file.version === "number" && file.version > VERSION) {
    throw new BackupError(`It is from a newer version of the app (backup version ${file.version}).`);
  }
  if (file.version !== VERSION) throw new BackupError(`Its version is not the number ${VERSION}.`);
  if (!Array.isArray(file.entries)) throw new BackupError("It has no list of entries.");
  const settings = settingsSchema.partial().safeParse(file.settings ?? {});
  if (!settings.success) throw refusal("Settings", settings.error);

  const compiled = z.compile(entrySchema);
  const entries: Entry[] = [];
  const numberById = new Map<string, number>();
  for (const item of file.entries) {
    const number = entries.length + 1;
    const entry = compiled.safeParse(item);
    if (!entry.success) throw refusal(`Entry ${formatCount(number)}`, entry.error);
    const twin = numberById.get(entry.data.id);
    if (twin) throw new BackupError(`Entry ${formatCount(number)}, id: Repeats the id of entry ${formatCount(twin)}.`);
    numberById.set(entry.data.id, number);
    entries.push(entry.data);
    if (number % 50 === 0) yield number / file.entries.length;
  }
  return { entries: entries.sort(newestFirst), settings: settings.data };
}
