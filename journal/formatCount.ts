let formatter: Intl.NumberFormat | undefined;

/** A whole number with thousands separators. Intl is slow on Android, so small numbers go without it. */
export function formatCount(count: number): string {
  return count < 1000 ? String(count) : (formatter ??= new Intl.NumberFormat("en")).format(count);
}
