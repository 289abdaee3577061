import { LIMITS } from "@/journal/entry";
import { descending } from "./descending";
import type { Doc } from "./indexing/searchIndex";

/** Without a keyword every entry is as good a match as any other, so the best is the newest. */
export const SORTS = ["best", "newest", "oldest", "longest", "shortest"] as const;
export type Sort = (typeof SORTS)[number];

/** The first `limit` of some documents that come newest first. Ties stay in that order. */
export function sortDocs(docs: Doc[], sort: Sort, limit: number): Doc[] {
  if (sort === "best" || sort === "newest") return docs.slice(0, limit);
  if (sort === "oldest") return docs.slice(-limit).reverse();
  const scores = new Int32Array(docs.length);
  for (let at = 0; at < docs.length; at++) {
    const { durationMin } = docs[at].entry;
    // An entry with no duration comes last either way.
    scores[at] = sort === "longest" || durationMin === 0 ? durationMin : LIMITS.durationMin + 1 - durationMin;
  }
  return Array.from(descending(scores).subarray(0, limit), (at) => docs[at]);
}
