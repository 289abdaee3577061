import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import type { DateTimeFieldProps } from "@/types/pickers";

const FIELDS = {
  date: { type: "date", pattern: "yyyy-MM-dd", max: "9999-12-31", day: "" },
  // Any day without a clock change would do.
  time: { type: "time", pattern: "HH:mm", max: undefined, day: "2001-01-15T" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm", max: "9999-12-31T23:59", day: "" },
};

/** The browser's own date and time field. While it has the focus it shows what is typed, even a half date. */
export default function DateTimeField({ label, mode, value, onChange, onClear, testID }: DateTimeFieldProps) {
  const { type, pattern, max, day } = FIELDS[mode];
  const [typed, setTyped] = useState<string | null>(null);
  const report = (input: HTMLInputElement): void => {
    setTyped(input.value);
    if (onClear && input.value === "" && !input.validity.badInput) onClear();
    else onChange(parseISO(input.value && day + input.value));
  };
  return (
    <input
      aria-label={label}
      data-testid={testID}
      type={type}
      max={max}
      value={typed ?? (value && isValid(value) ? format(value, pattern) : "")}
      onChange={({ target }) => report(target)}
      // A browser fires no change event between an empty field and a half-filled one.
      onKeyUp={({ currentTarget }) => currentTarget.value === "" && report(currentTarget)}
      onBlur={() => setTyped(null)}
      className="min-h-12 w-full min-w-0 rounded-2xl border-2 border-transparent bg-white/10 px-4 font-sans text-[17px] font-semibold text-white outline-none focus-within:border-accent"
    />
  );
}
