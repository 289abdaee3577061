import { newestFirst } from "@/journal/order";
import { emptyCatalog, fillLexicon, foldTexts, updateCatalog } from "@/search/catalog";
import { finish } from "./finish.mjs";

export function catalogOf(entries, { lexicon = true } = {}) {
  const catalog = finish(updateCatalog(emptyCatalog(), [...entries].sort(newestFirst)));
  finish(foldTexts(catalog));
  if (lexicon) finish(fillLexicon(catalog));
  return catalog;
}
