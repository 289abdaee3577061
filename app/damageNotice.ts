import type { Entry } from "@/journal/entry";
import { formatCount } from "@/journal/formatCount";
import type { RepairedEntry } from "@/journal/repair";
import type { Damage } from "@/types/storage";
import { entryCount } from "@/utils/text";

const MOST_NAMED = 3;
const SAVE_IT = "Settings can save the damaged text to a file.";

const FIELD_NAMES: Partial<Record<keyof Entry, string>> = {
  occurredAt: "date",
  durationMin: "duration",
  createdAt: "creation time",
  updatedAt: "time of the last change",
};

const OTHER_KEYS = {
  draft: { name: "Your draft was", lost: `couldn't be read. ${SAVE_IT}` },
  recentFilters: { name: "Your recent filters were", lost: "have been emptied." },
  settings: { name: "Your settings were", lost: "are back at their defaults." },
};

function aboutRepairs(repaired: RepairedEntry[]): string {
  const named = repaired
    .slice(0, MOST_NAMED)
    .map(({ entry, fields }) => `“${entry.title}” (${fields.map((field) => FIELD_NAMES[field] ?? field).join(", ")})`);
  const more = repaired.length > MOST_NAMED ? ` and ${formatCount(repaired.length - MOST_NAMED)} more` : "";
  return `Damaged fields were given defaults in ${named.join(", ")}${more}.`;
}

function aboutEntries({ repaired, lost, skipped, regained }: Damage, count: number): string {
  const findings = [
    regained && "The part of your journal that couldn't be read before is back.",
    skipped && "Part of your journal couldn't be read. It is left untouched, and is tried again at each launch.",
    repaired.length > 0 && aboutRepairs(repaired),
    lost &&
      "Part of your journal was damaged, and entries may be missing. Import a backup with Merge to get them back.",
  ].filter(Boolean);
  const story = findings.join(" ") || "The way your journal is stored was damaged, and has been put right.";
  return `${story} Your journal holds ${entryCount(count)}.`;
}

/** What to tell the player: only what was damaged, and what became of it. */
export function damageNotice(damage: Damage[], count: number): [title: string, message: string] {
  const paragraphs = damage.map((one) => {
    if (one.key === "entries") return aboutEntries(one, count);
    const { name, lost } = OTHER_KEYS[one.key];
    return `${name} damaged, and ${one.lost ? lost : "recovered in full."}`;
  });
  const allKept = damage.every(({ lost, skipped }) => !lost && !skipped);
  return [allKept ? "Some data was recovered" : "Some data couldn't be read", paragraphs.join("\n\n")];
}
