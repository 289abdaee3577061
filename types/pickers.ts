import type { Status } from "@/journal/entry";

export type MomentMode = "date" | "time" | "datetime";

export interface MomentPickerProps {
  label: string;
  mode: MomentMode;
  /** Invalid while a browser's field is only partly filled in. */
  value: Date;
  onChange: (value: Date) => void;
  testID?: string;
}

export interface StatusPickerProps {
  value: Status;
  onChange: (status: Status) => void;
}
