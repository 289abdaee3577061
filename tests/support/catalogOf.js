import { newestFirst } from "@/journal/order";
import { emptyCatalog, fillLexicon, updateCatalog } from "@/search/catalog";
import { finish } from "./finish.mjs";

export function catalogOf(entries, { lexicon = true } = {}) {
  const catalog = finish(updateCatalog(emptyCatalog(), [...entries].sort(newestFirst)));
  if (lexicon) finish(fillLexicon(catalog));
  return catalog;
}
