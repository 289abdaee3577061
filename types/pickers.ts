import type { Status } from "@/journal/entry";

export type MomentMode = "date" | "time" | "datetime";

export interface MomentPickerProps {
  label: string;
  mode: MomentMode;
  /** Null when none is chosen, and invalid while a browser's field is only partly filled in. */
  value: Date | null;
  onChange: (value: Date) => void;
  /** A browser's field was emptied. Without this, that counts as invalid. */
  onClear?: () => void;
  testID?: string;
}

export interface StatusPickerProps {
  value: Status;
  onChange: (status: Status) => void;
}
