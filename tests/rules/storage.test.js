import { Buffer } from "node:buffer";
import { changeStored, deleteEntry, eraseHistory, useStored } from "@/hooks/useStored";
import { MAX_BACKUP_BYTES, writeBackup } from "@/journal/backup";
import { replaceEntries } from "@/journal/merge";
import { withEntry } from "@/journal/order";
import { DEFAULT_SETTINGS } from "@/journal/settings";
import { aDraft, aRecent } from "../support/builders";
import { store } from "../support/memoryStore";
import { anEntry } from "../support/samples.mjs";
import { FAULTS, inMemory, journalOf, launch, put, relaunch, saveEntry, succeeds } from "../support/storage";

beforeEach(() => {
  store.reset();
  return launch();
});

test("a first launch yields the defaults and writes nothing", () => {
  expect(inMemory()).toEqual({ entries: [], draft: null, recentFilters: [], settings: DEFAULT_SETTINGS });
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
  const draft = aDraft({ notes: 'x🐉"\n'.repeat(500_000) });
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
    await saveEntry(edit);
    expect(store.bytesWritten).toBeLessThan(whole / 10);
  }
});

test("entries that are logged one by one do not leave a part each", async () => {
  for (const entry of journalOf(400).reverse()) await saveEntry(entry);
  expect(store.disk.size).toBeLessThan(10);
});

test("a journal may be as large as a backup of 100 MB, and one byte more is refused before any write", async () => {
  const settings = { ...DEFAULT_SETTINGS, autoSave: false };
  const entries = Array.from({ length: 6535 }, (_, at) => anEntry({ at: -at, notes: "竜".repeat(5000) }));
  const room = () =>
    [...writeBackup(entries, settings, 0)].reduce((left, piece) => left - Buffer.byteLength(piece), MAX_BACKUP_BYTES);
  for (let left = room(); left > 5000; left = room())
    entries.push(anEntry({ at: -entries.length, notes: "n".repeat(4000) }));
  entries.push(anEntry({ at: -entries.length }));
  entries.at(-1).notes = "n".repeat(room() + 1);
  await expect(put({ entries })).rejects.toThrow("100 MB");
  expect(store.writes).toBe(0);
  entries.at(-1).notes = entries.at(-1).notes.slice(1);
  expect([room(), await succeeds(put({ entries }))]).toEqual([0, true]);
});

test("writes keep their order", async () => {
  await Promise.all(journalOf(20).map((entry) => saveEntry({ ...entry, id: "same" })));
  expect((await relaunch()).entries).toEqual([{ ...journalOf(20)[19], id: "same" }]);
});

describe.each(["android", "ios"])("on %s", (platform) => {
  const before = {
    entries: journalOf(400),
    draft: aDraft({ notes: "x".repeat(2000) }),
    recentFilters: [],
    settings: DEFAULT_SETTINGS,
  };
  const CHANGES = {
    "an edit": ({ entries }) => ({ entries: withEntry(entries, { ...entries[200], title: "Edited" }) }),
    "a save that ends the draft": ({ entries }) => ({
      entries: withEntry(entries, anEntry({ id: "draft", at: 0 })),
      draft: null,
    }),
    "a deletion": ({ entries }) => ({ entries: entries.filter((_, at) => at !== 200) }),
    "a draft that is dropped": () => ({ draft: null }),
    "a draft that shrinks": () => ({ draft: aDraft({ notes: "" }) }),
    "a Replace": () => ({ entries: journalOf(300, 2), draft: null, settings: { ...DEFAULT_SETTINGS, theme: "lime" } }),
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
      expect(inMemory()).toEqual(saved ? after : before);
      expect(await relaunch()).toEqual(saved ? after : before);
      expect(useStored.getState().damage).toEqual([]);
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });

  test("after a Clear that fails at any write, the next launch has what the screen showed", async () => {
    for (let at = 0, cleared = false; !cleared; at++) {
      store.reset(platform);
      await put(before);
      store.failWrite(at);
      cleared = await succeeds(eraseHistory());
      const shown = inMemory();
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

  test.each([0, 20_000])("with %i bytes free, entries can be deleted, which makes room", async (free) => {
    store.reset(platform);
    await put(before);
    store.leaveFree(free);
    expect(await succeeds(saveEntry({ ...before.entries[0], title: "No room" }))).toBe(false);
    const [gone, kept] = [before.entries.slice(100, 300), before.entries.filter((_, at) => at < 100 || at >= 300)];
    for (const { id } of gone) await deleteEntry(id);
    await put({ draft: null });
    await saveEntry({ ...kept[0], title: "Room" });
    expect((await relaunch()).entries).toEqual([{ ...kept[0], title: "Room" }, ...kept.slice(1)]);
    expect(useStored.getState().damage).toEqual([]);
  });

  test("a deletion that is killed while a part falls under 1,024 characters costs no other entry", async () => {
    store.reset(platform);
    const entries = [anEntry({ notes: "n".repeat(900) }), anEntry()];
    await put({ entries });
    store.killAtWrite(0);
    expect(await succeeds(deleteEntry(entries[0].id))).toBe(false);
    expect((await relaunch()).entries).toEqual(entries);
  });

  test("a first save that is killed leaves an empty journal, and no damage", async () => {
    for (let at = 0; at < 5; at++) {
      store.reset(platform);
      await launch();
      store.killAtWrite(at);
      expect(await succeeds(put({ entries: before.entries }))).toBe(false);
      expect([(await relaunch()).entries, useStored.getState().damage, store.texts()]).toEqual([[], [], {}]);
    }
  });

  test("a Clear that is killed after its first write is finished at the next launch", async () => {
    for (let at = 1; at < 4; at++) {
      store.reset(platform, { "setAside/old/entries": "{oops" });
      await put(before);
      store.killAtWrite(at);
      expect(await succeeds(eraseHistory())).toBe(false);
      expect(await relaunch()).toMatchObject({ entries: [], draft: null });
      expect([useStored.getState().damage, store.texts()]).toEqual([[], {}]);
    }
  });
});

test("a journal that fills more than half of the store takes its own backup", async () => {
  await put({ entries: journalOf(2000) });
  store.leaveFree(10_000);
  await changeStored(({ entries }) => ({ entries: replaceEntries(entries, journalOf(2000)).entries }));
  expect((await relaunch()).entries).toEqual(journalOf(2000));
});

test("five everyday recent filters are saved in one write, and come back whole", async () => {
  await launch();
  const recentFilters = [..."abcde"].map((letter) =>
    aRecent({ keyword: `${letter} dagger`, types: ["session"], when: "thisYear", usedAt: new Date(0).toISOString() }),
  );
  await put({ recentFilters: recentFilters.slice(1) });
  const before = store.writes;
  await put({ recentFilters });
  expect(store.writes - before).toBe(1);
  expect(await relaunch()).toMatchObject({ recentFilters });
});
