/** More texts than this are seldom all in use, so the cache starts over. */
const MOST_KEPT = 20_000;

/** Caches a pure function of a short, often repeated text, such as a word or a game's name. */
export function memoize<T>(compute: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size === MOST_KEPT) known.clear();
      known.set(text, (value = compute(text)));
    }
    return value;
  };
}
