/** expo-localization gives no answer in a browser. This is the same setting that its date and time fields follow. */
const is24Hour = !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;

export function uses24HourClock(): boolean {
  return is24Hour;
}
