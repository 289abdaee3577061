import { DEFAULT_STATUS, entrySchema, LIMITS, type Entry } from "./entry";

export interface RepairedEntry {
  entry: Entry;
  /** The fields that got a default, or were cut to their limit. */
  fields: (keyof Entry)[];
}

const textIn = (value: unknown, limit: number): string =>
  typeof value === "string" ? [...value].slice(0, limit).join("") : "";

/** Takes 31 April for 1 May. */
function nearestInstant(value: unknown): string | undefined {
  const time = typeof value === "string" && /^\d{4}-\d\d-\d\dT/.test(value) ? Date.parse(value) : NaN;
  return Number.isNaN(time) ? undefined : entrySchema.shape.occurredAt.safeParse(new Date(time).toISOString()).data;
}

/** Makes a valid entry of whatever is left of a stored one. Null when neither its title nor its notes can be read. */
export function repairEntry(stored: Record<string, unknown>, newId: () => string, now: number): RepairedEntry | null {
  const title = textIn(stored.title, LIMITS.title).trim();
  const notes = textIn(stored.notes, LIMITS.notes);
  if (title === "" && notes === "") return null;

  const fields: (keyof Entry)[] = [];
  function keep<Field extends keyof Entry>(field: Field, fallback: Entry[Field]): Entry[Field] {
    const { success, data } = entrySchema.shape[field].safeParse(stored[field]);
    if (!success) fields.push(field);
    return success ? (data as Entry[Field]) : fallback;
  }
  const instant =
    [stored.occurredAt, stored.createdAt, stored.updatedAt].map(nearestInstant).find(Boolean) ??
    new Date(now).toISOString();
  const tags = (Array.isArray(stored.tags) ? stored.tags : [])
    .flatMap((tag) => entrySchema.shape.tags.safeParse([tag]).data ?? [])
    .slice(0, LIMITS.tags);

  const id = keep("id", newId());
  const type = keep("type", "session");
  const entry = {
    id,
    type,
    title: keep("title", title || "Untitled"),
    game: keep("game", textIn(stored.game, LIMITS.game).trim() || "Unknown game"),
    status: keep("status", DEFAULT_STATUS[type]),
    occurredAt: keep("occurredAt", instant),
    durationMin: keep("durationMin", 0),
    tags: keep("tags", [...new Set(tags)]),
    notes: keep("notes", notes),
    createdAt: keep("createdAt", nearestInstant(stored.createdAt) ?? instant),
    updatedAt: keep("updatedAt", nearestInstant(stored.updatedAt) ?? instant),
  };
  return { entry, fields };
}
