import type { Entry } from "./entry";
import { gameKey } from "./games";

/** A comma, unless it stands inside a number such as 1,000; or the space before another #tag. */
const BETWEEN_TAGS = /(?<!\d),|,(?!\d{3})|[，、]|\s(?=#\p{L})/u;

/** The tags in what the player typed, without their leading #. The last is the one being typed, and may be empty. */
export function splitTags(typed: string): string[] {
  return typed.split(BETWEEN_TAGS).map((tag) => tag.replace(/^[\s#＃]+/, "").trim());
}

/** What goes before a tag to show that it is one. A stored tag may start with its own #. */
export function hashPrefix(tag: string): string {
  return tag.startsWith("#") ? "" : "#";
}

export function hashtag(tag: string): string {
  return hashPrefix(tag) + tag;
}

/** Every tag in the journal: those of `game` first, and within each part the most used first. */
export function tagsByUse(entries: Entry[], game: string): string[] {
  const key = gameKey(game);
  const uses = new Map<string, { inGame: number; inAll: number }>();
  for (const entry of entries) {
    for (const tag of entry.tags) {
      let use = uses.get(tag);
      if (!use) uses.set(tag, (use = { inGame: 0, inAll: 0 }));
      use.inAll++;
      if (gameKey(entry.game) === key) use.inGame++;
    }
  }
  return [...uses].sort(([, a], [, b]) => b.inGame - a.inGame || b.inAll - a.inAll).map(([tag]) => tag);
}
