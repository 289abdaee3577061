import { activeGroups, groupOf, type Filter, type GroupName } from "./filter";
import type { Scope } from "./filters/group";
import type { Doc } from "./indexing/searchIndex";

/** Some documents, held against each active group of a filter. */
export interface Filtered {
  groups: GroupName[];
  /** For each document, the groups that it fails, as bits in the order of `groups`. */
  faults: Uint16Array;
  /** Those that fail none. */
  docs: Doc[];
  /** Those that fail no other group, and so are what this group chooses from. */
  eligibleFor(name: GroupName): Doc[];
}

function failingOnly(docs: Doc[], faults: Uint16Array, spared: number): Doc[] {
  const kept = new Array<Doc>(docs.length);
  let length = 0;
  for (let at = 0, end = docs.length; at < end; at++) if ((faults[at] | spared) === spared) kept[length++] = docs[at];
  kept.length = length;
  return kept;
}

export function applyFilter(all: Doc[], filter: Filter, scope: Scope): Filtered {
  const groups = activeGroups(filter);
  const faults = new Uint16Array(all.length);
  groups.forEach((name, at) => groupOf(name).mark(filter[name], all, faults, 1 << at, scope));
  const docs = groups.length === 0 ? all : failingOnly(all, faults, 0);
  return {
    groups,
    faults,
    docs,
    eligibleFor(name) {
      if (!groups.includes(name)) return docs;
      return groups.length === 1 ? all : failingOnly(all, faults, 1 << groups.indexOf(name));
    },
  };
}
