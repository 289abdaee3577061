import type { Status } from "@/journal/entry";

export type DateTimeMode = "date" | "time" | "datetime";

export interface DateTimeFieldProps {
  label: string;
  mode: DateTimeMode;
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
