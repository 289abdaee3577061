// With `anEntry` and `aBackup` in samples.mjs, these make every such value in the tests, so a new field reaches them all.
import { blankForm, formOf } from "@/journal/form";
import { NO_FILTER } from "@/search/filter";

export const aFilter = (fields) => ({ ...NO_FILTER, ...fields });
export const aRecent = (fields) => aFilter({ sort: "best", pinned: false, usedAt: "", ...fields });
export const someGames = (include, exclude = []) => ({ include, exclude });
export const someTags = (include, { exclude = [], all = false } = {}) => ({ include, exclude, all });

/** The draft of an edit to `original`, or else of a new entry. `fields` is what was typed. */
export function aDraft(fields, original = null) {
  const form = original ? formOf(original) : blankForm("draft", 0);
  return { entryId: original?.id ?? null, original, savedAt: "", fields: { ...form, ...fields } };
}
