import type { ReminderDay } from "@/journal/reminders";

export interface Scheduler {
  /** False in a browser, which cannot remind while it is closed. */
  available: boolean;
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces every pending reminder. No days means none. */
  schedule(time: string, days: ReminderDay[]): Promise<void>;
}

export interface BackupFiles {
  /** Writes a file, and returns its address. */
  write(name: string, pieces: Iterable<string>): Promise<string>;
  /** Hands that file to the player: the share sheet on a phone, a download in a browser. */
  share(name: string, uri: string): Promise<void>;
  /** The bytes of a file that the player picks, or null on cancel. `checkSize` may throw before the read. */
  pick(checkSize: (bytes: number) => void): Promise<Uint8Array | null>;
  removeLeftovers(): void;
}
