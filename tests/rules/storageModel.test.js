import * as fc from "fast-check";
import { changeStored, eraseHistory, useStored } from "@/hooks/useStored";
import { afterAutoSave, afterDiscard, afterImport, afterSave } from "@/journal/edits";
import { formOf } from "@/journal/form";
import { mergeEntries, replaceEntries } from "@/journal/merge";
import { newestFirst, withEntry, withoutEntry } from "@/journal/order";
import { EMPTY_LOG } from "@/journal/revision";
import { createStorage } from "@/services/storage/createStorage";
import { backend } from "@/services/storage/backend";
import { aDraft } from "../support/builders";
import { store } from "../support/memoryStore";
import { anEntry } from "../support/samples.mjs";
import { FAULTS, inMemory, launch, put, relaunch, setAside, succeeds } from "../support/storage";

// Long notes, so that even these few entries take several parts.
const entry = fc
  .record({ id: fc.nat(40).map(String), at: fc.nat(50), version: fc.nat(900), length: fc.constantFrom(0, 5000, 5000) })
  .map(({ id, at, version, length }) =>
    anEntry({ id, at, updatedAt: new Date(version).toISOString(), notes: "n".repeat(length) }),
  );
const step = fc.record({
  kind: fc.constantFrom(
    ..."add add edit edit edit discard delete delete merge mergeOld replace clear relaunch".split(" "),
  ),
  inOtherTab: fc.boolean(),
  // The clock jumps both ways, around the entries' own stamps.
  now: fc.nat(900),
  field: fc.constantFrom("title", "notes"),
  entry,
  file: fc
    .uniqueArray(entry, { maxLength: 35, size: "max", selector: ({ id }) => id })
    .map((list) => list.sort(newestFirst)),
  fault: fc.option(fc.tuple(fc.constantFrom(...Object.keys(FAULTS)), fc.nat(8)), { freq: 2 }),
});

const listOf = (map) => [...map.values()].sort(newestFirst);

/** What a step does to the stored journal, and to a plain map of entries. `seen` is the journal some steps ago. */
function planOf({ kind, now, field, entry: one, file }, model, seen, number) {
  const next = new Map(kind === "replace" || kind === "clear" ? [] : model);
  const current = listOf(model)[Number(one.id) % model.size];
  const stamp = (old, changes) => new Date(Math.max(now, Date.parse(old.updatedAt) + 1) + changes - 1).toISOString();

  if ((kind === "edit" || kind === "discard") && current) {
    // The editor may have been open since before another tab changed the entry.
    const opened = seen.find(({ id }) => id === current.id) ?? current;
    const edit = { entryId: opened.id, opened, form: { ...formOf(opened), [field]: `Step ${number}` }, log: EMPTY_LOG };
    if (kind === "edit") {
      next.set(current.id, { ...current, [field]: `Step ${number}`, updatedAt: stamp(current, 1) });
      return { next, change: (stored) => afterSave(stored, edit, now) };
    }
    next.set(current.id, { ...current, updatedAt: stamp(current, 2) });
    const change = (stored) => {
      const autoSaved = afterAutoSave(stored, edit, now);
      return afterDiscard(autoSaved, { ...edit, log: autoSaved.log }, now);
    };
    return { next, change };
  }
  if (kind === "delete" && current) {
    next.delete(current.id);
    return { next, change: ({ entries }) => ({ entries: withoutEntry(entries, current.id) }) };
  }
  if (kind === "merge" || kind === "mergeOld" || kind === "replace") {
    const incoming = kind === "mergeOld" ? seen : file;
    for (const theirs of incoming)
      if (!(next.get(theirs.id)?.updatedAt >= theirs.updatedAt)) next.set(theirs.id, theirs);
    const join = kind === "replace" ? replaceEntries : mergeEntries;
    return { next, change: (stored) => afterImport(stored, join(stored.entries, incoming).entries) };
  }
  if (kind === "add") {
    next.set(one.id, one);
    return { next, change: ({ entries }) => ({ entries: withEntry(entries, one), draft: null }) };
  }
  return { next, change: () => ({}) };
}

test.each(["android", "ios"])(
  "on %s, in long runs of two tabs with faults and clock jumps, nothing acknowledged is lost and nothing refused appears",
  (platform) =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 60 }), async (steps) => {
        store.reset(platform);
        await launch();
        const otherTab = createStorage(backend);
        const history = [[]];
        let model = new Map();
        for (const [number, one] of steps.entries()) {
          const { next, change } = planOf(one, model, history.at(-3) ?? [], number);
          await put({ draft: aDraft({ notes: "x".repeat(number) }) });
          if (one.fault) FAULTS[one.fault[0]](one.fault[1]);
          const inOtherTab = async () => otherTab.save(change((await otherTab.load()).stored));
          const inThisTab = () => changeStored(change);
          const run = { clear: eraseHistory, relaunch }[one.kind] ?? (one.inOtherTab ? inOtherTab : inThisTab);
          const acknowledged = await succeeds(run());
          Object.assign(store, { failsAt: () => false, killAt: Infinity });
          await (store.dead ? relaunch() : put({}));
          // A Clear that reports a failure may have been committed.
          if (acknowledged || (one.kind === "clear" && inMemory().entries.length === 0)) model = next;
          expect(inMemory().entries).toEqual(listOf(model));
          expect(useStored.getState().damage).toEqual([]);
          history.push(listOf(model));
        }
        expect((await relaunch()).entries).toEqual(listOf(model));
        expect(setAside()).toEqual([]);
      }),
      { numRuns: 20 },
    ),
);
