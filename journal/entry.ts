import { z } from "zod";
import { formatCount } from "./formatCount";

export const ENTRY_TYPES = ["session", "quest", "milestone"] as const;
export const STATUSES = ["planned", "playing", "completed", "dropped"] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];
export type Status = (typeof STATUSES)[number];

export const LIMITS = { id: 100, title: 80, game: 60, notes: 5000, tags: 10, tag: 24, durationMin: 1440 } as const;

export const DEFAULT_STATUS: Record<EntryType, Status> = {
  session: "completed",
  quest: "planned",
  milestone: "completed",
};

/** The length in code points, so that an emoji outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, "_").length;
}

const expecting = (what: string) => ({
  error: ({ input }: { input?: unknown }): string => (input === undefined ? "Missing" : `Must be ${what}`),
});

const text = z.string(expecting("text"));

function upTo(limit: number, schema: z.ZodString): z.ZodString {
  return schema.refine((value) => value.length <= limit || countCharacters(value) <= limit, {
    error: ({ input }) =>
      `Use at most ${formatCount(limit)} characters (this has ${formatCount(countCharacters(String(input)))})`,
  });
}

const YEARS = "Use a year from 1000 to 9999";

/** Instants are kept in this one form, in which text order is time order. */
const utcInstant = z.iso.datetime({ precision: 3, error: YEARS }).regex(/^[1-9]/, YEARS);

const ISO_SPELLINGS = /^(.{10})[T ](\d\d:\d\d)(:[\d.]+)?(?:Z|([+-]\d\d):?(\d\d)?)$/;

/** Writes out what ISO 8601 lets a writer leave off: the seconds, and the offset's colon or minutes. */
function spelledOut(value: string): string {
  return value.replace(
    ISO_SPELLINGS,
    (_, day, time, seconds = ":00", hours = "+00", minutes = "00") => `${day}T${time}${seconds}${hours}:${minutes}`,
  );
}

const dateError = expecting("a real date and time with its zone, like 2026-07-14T19:30:00Z");
const instant = z
  .string(dateError)
  .overwrite(spelledOut)
  .pipe(z.iso.datetime({ offset: true, ...dateError }))
  .transform((value) => new Date(value).toISOString())
  .pipe(utcInstant);

/** The types of an entry's fields. */
export const entryShape = z.object({
  id: text,
  type: z.enum(ENTRY_TYPES, expecting("session, quest or milestone")),
  title: text,
  game: text,
  status: z.enum(STATUSES, expecting("planned, playing, completed or dropped")),
  occurredAt: utcInstant,
  durationMin: z
    .number(expecting("a whole number of minutes"))
    .min(0, "Must not be negative")
    .max(LIMITS.durationMin, "Duration must be between 0 and 1,440 minutes (24 hours)")
    .int(),
  tags: z.array(text),
  notes: text,
  createdAt: utcInstant,
  updatedAt: utcInstant,
});

/** One of a few names, in any case and with any spaces around it, as a hand-edited file may have it. */
export function anyCase<Names extends z.ZodEnum>(names: Names): z.ZodType<z.output<Names>> {
  return z.preprocess((value) => (typeof value === "string" ? value.trim().toLowerCase() : value), names);
}

/** Every field rule. The editor and import both parse with it. */
export const entrySchema = z.object(
  {
    ...entryShape.shape,
    id: upTo(LIMITS.id, text.min(1, "Must not be empty")),
    type: anyCase(entryShape.shape.type),
    status: anyCase(entryShape.shape.status),
    title: upTo(LIMITS.title, text.trim().min(1, "Title is required")),
    game: upTo(LIMITS.game, text.trim().min(1, "Game is required")),
    occurredAt: instant,
    tags: z
      .array(upTo(LIMITS.tag, text.trim().toLowerCase().min(1, "A tag must not be empty")), expecting("a list"))
      .overwrite((tags) => [...new Set(tags)])
      .max(LIMITS.tags, `Use at most ${LIMITS.tags} tags`),
    notes: upTo(LIMITS.notes, text),
    createdAt: instant,
    updatedAt: instant,
  },
  expecting("an entry with named fields"),
);

/** An entry as the app stores it. It meets every rule of import as it stands, so whatever loads can be imported. */
export const storedEntrySchema = entrySchema.extend(
  entryShape.pick({ type: true, status: true, occurredAt: true, createdAt: true, updatedAt: true }).shape,
);

export type Entry = z.infer<typeof entrySchema>;

/** A Planned session lies ahead, and so is in no game's figures. */
export function isPlayedSession({ type, status }: Entry): boolean {
  return type === "session" && status !== "planned";
}
