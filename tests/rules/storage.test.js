import { Buffer } from "node:buffer";
import * as fc from "fast-check";
import { changeStored, eraseHistory, loadStored, useStored } from "@/hooks/useStored";
import { afterDelete, afterMerge, afterReplace } from "@/journal/edits";
import { blankForm } from "@/journal/form";
import { newestFirst, withEntry } from "@/journal/order";
import { DEFAULT_SETTINGS } from "@/journal/settings";
import { makeJournal } from "../support/makeJournal.mjs";
import { store } from "../support/memoryStore";
import { anEntry } from "../support/samples.mjs";

const journalOf = (count, seed = 1) => makeJournal(count, seed, Date.parse("2026-07-14")).entries.sort(newestFirst);
const draftWith = (notes) => ({
  entryId: null,
  original: null,
  savedAt: "",
  fields: { ...blankForm("draft", 0), notes },
});
const put = (changes) => changeStored(() => changes);
const afterSave = ({ entries }, entry) => ({ entries: withEntry(entries, entry), draft: null });
const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );
const setAside = () => [...store.disk].filter(([name]) => name.startsWith("setAside/")).map(([, text]) => text);

function held() {
  const { entries, draft, recentFilters, settings } = useStored.getState();
  return { entries, draft, recentFilters, settings };
}

async function launch() {
  useStored.setState(useStored.getInitialState(), true);
  await loadStored();
  return held();
}

function relaunch() {
  store.restart();
  return launch();
}

/** Changes what is on the disk while the app is closed. */
function tamper(name, change) {
  store.disk.set(name, change(store.disk.get(name)));
  return store.disk.get(name);
}

beforeEach(() => {
  store.reset();
  return launch();
});

test("a first launch yields the defaults and writes nothing", () => {
  expect(held()).toEqual({ entries: [], draft: null, recentFilters: [], settings: DEFAULT_SETTINGS });
  expect(store.writes).toBe(0);
});

test("500 entries with 5,000-character CJK notes survive a relaunch, where one value would not", async () => {
  const entries = journalOf(500).map((entry) => ({ ...entry, notes: "竜".repeat(5000) }));
  await put({ entries });
  expect((await relaunch()).entries).toEqual(entries);

  store.reset("android", { entries: JSON.stringify(entries) });
  await launch();
  expect(useStored.getState().phase).toBe("failed");
});

test("a draft with megabytes pasted into it survives too", async () => {
  const draft = draftWith('x🐉"\n'.repeat(500_000));
  await put({ draft });
  expect((await relaunch()).draft).toEqual(draft);
});

test("one edit among 10,000 entries writes under a tenth of the journal, also after a relaunch", async () => {
  await put({ entries: journalOf(10_000).map((entry) => ({ ...entry, notes: "" })) });
  const whole = store.bytesWritten;
  const { entries } = await relaunch();
  for (const edit of [
    anEntry(),
    { ...entries[5000], notes: "x".repeat(5000) },
    { ...entries[9000], occurredAt: entries[1000].occurredAt },
  ]) {
    store.bytesWritten = 0;
    await changeStored((stored) => afterSave(stored, edit));
    expect(store.bytesWritten).toBeLessThan(whole / 10);
  }
});

test("entries that are logged one by one do not leave a part each", async () => {
  for (const entry of journalOf(400).reverse()) await changeStored((stored) => afterSave(stored, entry));
  expect(store.disk.size).toBeLessThan(10);
});

test("a journal cannot outgrow its own backup", async () => {
  const notes = "竜".repeat(5000);
  const entries = Array.from({ length: 6600 }, (_, at) => anEntry({ at: -at, notes }));
  await expect(put({ entries })).rejects.toThrow("100 MB");
  expect(store.texts()).toEqual({});
});

test("writes keep their order", async () => {
  await Promise.all(
    journalOf(20).map((entry) => changeStored((stored) => afterSave(stored, { ...entry, id: "same" }))),
  );
  expect((await relaunch()).entries).toEqual([{ ...journalOf(20)[19], id: "same" }]);
});

describe.each(["android", "ios"])("on %s", (platform) => {
  const before = {
    entries: journalOf(400),
    draft: draftWith("x".repeat(2000)),
    recentFilters: [],
    settings: DEFAULT_SETTINGS,
  };
  const CHANGES = {
    "an edit": ({ entries }) => ({ entries: afterSave({ entries }, { ...entries[200], title: "Edited" }).entries }),
    "a save that ends the draft": (stored) => afterSave(stored, anEntry({ id: "draft", at: 0 })),
    "a draft that shrinks": () => ({ draft: draftWith("") }),
    "a Replace": () => ({ entries: journalOf(300, 2), draft: null, settings: { ...DEFAULT_SETTINGS, theme: "lime" } }),
  };
  const FAULTS = {
    fails: (at) => store.failWrite(at),
    "fails from then on": (at) => store.failWrite(at, { andAllLater: true }),
    "is killed": (at) => store.killAtWrite(at),
  };
  const table = Object.keys(CHANGES).flatMap((change) => Object.keys(FAULTS).map((fault) => [change, fault]));

  test.each(table)("%s that %s at any write leaves the whole old or the whole new state", async (change, fault) => {
    store.reset(platform);
    await put(before);
    const texts = store.texts();
    const after = { ...before, ...CHANGES[change](before) };
    const outcomes = new Set();
    for (let at = 0, reached = true; reached; at++) {
      store.reset(platform, texts);
      await launch();
      FAULTS[fault](at);
      const saved = await succeeds(changeStored(CHANGES[change]));
      reached = store.writes > at;
      outcomes.add(saved);
      expect(held()).toEqual(saved ? after : before);
      expect(await relaunch()).toEqual(saved ? after : before);
      expect(useStored.getState().damaged).toEqual([]);
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });

  test("after a Clear that fails at any write, the next launch has what the screen showed", async () => {
    for (let at = 0, cleared = false; !cleared; at++) {
      store.reset(platform);
      await put(before);
      store.failWrite(at);
      cleared = await succeeds(eraseHistory());
      const shown = held();
      expect([before.entries, []]).toContainEqual(shown.entries);
      expect(await relaunch()).toEqual(shown);
    }
  });

  test("storage that fills halfway through an import changes nothing and gets its room back", async () => {
    store.reset(platform);
    await put(before);
    const texts = store.texts();
    store.capacity = Buffer.byteLength(Object.values(texts).join("")) + 150_000;
    expect(await succeeds(put({ entries: journalOf(1000, 2), draft: null }))).toBe(false);
    expect(store.texts()).toEqual(texts);
    store.capacity = 0;
    await eraseHistory();
    expect(store.texts()).toEqual({});
  });

  test("in long random runs nothing acknowledged is lost and nothing refused appears", () => {
    // Long notes, so that even these few entries take several parts.
    const entry = fc
      .record({
        id: fc.nat(40).map(String),
        at: fc.nat(50),
        version: fc.nat(9),
        length: fc.constantFrom(0, 5000, 5000),
      })
      .map(({ id, at, version, length }) =>
        anEntry({ id, at, updatedAt: new Date(version).toISOString(), notes: "n".repeat(length) }),
      );
    const file = fc
      .uniqueArray(entry, { maxLength: 35, size: "max", selector: ({ id }) => id })
      .map((list) => list.sort(newestFirst));
    const kind = fc.constantFrom(
      "save",
      "save",
      "save",
      "save",
      "delete",
      "delete",
      "merge",
      "replace",
      "clear",
      "relaunch",
    );
    const fault = fc.option(fc.tuple(fc.constantFrom(...Object.keys(FAULTS)), fc.nat(8)), { freq: 2 });

    return fc.assert(
      fc.asyncProperty(
        fc.array(fc.record({ kind, entry, file, fault }), { minLength: 40, maxLength: 60 }),
        async (steps) => {
          store.reset(platform);
          await launch();
          let model = new Map();
          const listOf = (map) => [...map.values()].sort(newestFirst);
          for (const step of steps) {
            const next = new Map(step.kind === "replace" || step.kind === "clear" ? [] : model);
            if (step.kind === "save") next.set(step.entry.id, step.entry);
            if (step.kind === "delete") next.delete(step.entry.id);
            if (step.kind === "merge" || step.kind === "replace") {
              for (const one of step.file) if (!(next.get(one.id)?.updatedAt >= one.updatedAt)) next.set(one.id, one);
            }

            await put({ draft: { ...draftWith(""), fields: blankForm(step.entry.id, 0) } });
            if (step.fault) FAULTS[step.fault[0]](step.fault[1]);
            const acknowledged = await succeeds(
              {
                save: () => changeStored((stored) => afterSave(stored, step.entry)),
                delete: () => changeStored((stored) => afterDelete(stored, step.entry.id)),
                merge: () => changeStored((stored) => afterMerge(stored, { entries: step.file })),
                replace: () => changeStored((stored) => afterReplace(stored, { entries: step.file })),
                clear: eraseHistory,
                relaunch,
              }[step.kind](),
            );
            Object.assign(store, { failsAt: () => false, killAt: Infinity });
            if (store.dead) await relaunch();
            // A Clear that reports a failure may have got as far as the entries.
            if (acknowledged || (step.kind === "clear" && held().entries.length === 0)) model = next;
            expect(held().entries).toEqual(listOf(model));
          }
          expect((await relaunch()).entries).toEqual(listOf(model));
          expect(setAside()).toEqual([]);
        },
      ),
      { numRuns: 20 },
    );
  });
});

describe("damage", () => {
  const entries = journalOf(400);
  const indexName = () => JSON.parse(store.disk.get("entries")).index;
  const partName = () => JSON.parse(store.disk.get(indexName()))[1][0];
  beforeEach(() => put({ entries, settings: { ...DEFAULT_SETTINGS, theme: "teal" }, draft: draftWith("secret") }));

  test.each([
    ["the head", () => tamper("entries", () => "{oops"), 0],
    ["the index", () => tamper(indexName(), (text) => text.slice(0, 20)), 0],
    ["the end of a part", () => tamper(partName(), (text) => text.slice(0, -20)), 1],
    ["one entry's field", () => tamper(partName(), (text) => text.replace('"type":"', '"type":"x')), 1],
    ["one entry's date", () => tamper(partName(), (text) => text.replace(/("occurredAt":"\d+-\d+-)\d+/, "$139")), 1],
  ])("to %s is set aside and reported once, and the readable entries are kept", async (_, damage, lost) => {
    const text = damage();
    const kept = (await relaunch()).entries;
    expect(useStored.getState().damaged).toEqual(["entries"]);
    expect(kept).toHaveLength(400 - lost);
    expect(entries).toEqual(expect.arrayContaining(kept));

    await changeStored((stored) => afterSave(stored, anEntry()));
    expect((await relaunch()).entries).toHaveLength(401 - lost);
    expect(useStored.getState().damaged).toEqual([]);
    expect(setAside()).toContain(text);
  });

  test("a part that is gone is reported", async () => {
    const lost = JSON.parse(store.disk.get(partName())).length;
    store.disk.delete(partName());
    expect((await relaunch()).entries).toHaveLength(400 - lost);
    expect(useStored.getState().damaged).toEqual(["entries"]);
  });

  test.each(["settings", "draft", "recentFilters"])("to %s yields its default and costs no entry", async (key) => {
    tamper(key, () => '{"version":1,"value":7}');
    expect(await relaunch()).toMatchObject({ entries, [key]: useStored.getInitialState()[key] });
    expect(setAside()).toContain('{"version":1,"value":7}');
  });

  test("is never overwritten, also when there is no room to set it aside", async () => {
    const name = partName();
    const text = tamper(name, (whole) => whole.slice(0, -20));
    store.restart();
    store.capacity = 0;
    expect((await launch()).entries).toHaveLength(399);
    expect(await succeeds(put({ entries: [] }))).toBe(false);
    expect(store.disk.get(name)).toBe(text);
    store.capacity = Infinity;
    await put({ entries: [] });
    expect(setAside()).toEqual([text]);
  });

  test("Clear leaves nothing but the settings", async () => {
    tamper(partName(), (text) => text.slice(1));
    await relaunch();
    await eraseHistory();
    expect(Object.keys(store.texts())).toEqual(["settings"]);
    expect((await relaunch()).settings.theme).toBe("teal");
  });

  test.each([
    ["a read that fails", () => (store.unreadable = true)],
    ["a newer stored form", () => store.memory.set("entries", '{"version":2,"index":{"new":"shape"}}')],
  ])("after %s nothing is written, and Retry loads", async (_, fault) => {
    const { writes } = store;
    fault();
    await launch();
    expect(useStored.getState().phase).toBe("failed");
    store.restart();
    await expect(put({ entries: [] })).rejects.toThrow("not loaded");
    expect(store.writes).toBe(writes);
    await loadStored();
    expect(held().entries).toEqual(entries);
  });
});
