import { descending } from "./descending";
import type { Sort } from "./filter";
import type { Doc } from "./indexing/searchIndex";

/** The first `limit` of some documents that come newest first. Ties stay in that order. */
export function sortDocs(docs: Doc[], sort: Sort, limit: number): Doc[] {
  if (sort === "oldest") return docs.slice(-limit).reverse();
  if (sort !== "longest") return docs.slice(0, limit);
  const order = descending(Int32Array.from(docs, ({ entry }) => entry.durationMin));
  return Array.from(order.subarray(0, limit), (at) => docs[at]);
}
