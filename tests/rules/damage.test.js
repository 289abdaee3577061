import { Buffer } from "node:buffer";
import * as fc from "fast-check";
import { deleteEntry, eraseHistory, loadStored, readDamagedTexts, useStored } from "@/hooks/useStored";
import { readBackup, writeBackup } from "@/journal/backup";
import { DEFAULT_SETTINGS } from "@/journal/settings";
import { aDraft, aRecent } from "../support/builders";
import { finish } from "../support/finish.mjs";
import { store } from "../support/memoryStore";
import { anEntry } from "../support/samples.mjs";
import { inMemory, journalOf, launch, put, relaunch, saveEntry, setAside, succeeds, tamper } from "../support/storage";

const entries = journalOf(400);
const everything = {
  entries,
  settings: { ...DEFAULT_SETTINGS, theme: "teal" },
  draft: aDraft({ notes: "secret" }),
  recentFilters: [..."abcde"].map((letter) => aRecent({ keyword: letter.repeat(200) })),
};
const indexName = () => JSON.parse(store.disk.get("entries")).index;
const partName = (at = 1) => JSON.parse(store.disk.get(indexName()))[at][0];
const firstInPart = () => entries.findIndex(({ id }) => id === JSON.parse(store.disk.get(partName()))[0].id);
const damage = () => useStored.getState().damage;
const HARMLESS = { key: "entries", repaired: [], lost: false, skipped: false, regained: false };
const reimported = () =>
  finish(readBackup(Buffer.from([...writeBackup(inMemory().entries, inMemory().settings, 0)].join("")))).entries;

async function launchSkipping(name) {
  store.restart();
  store.throwsOn = (read) => read === name;
  await launch();
  if (useStored.getState().phase === "failed") await loadStored({ skipUnreadable: true });
}

beforeEach(async () => {
  store.reset();
  await launch();
  await put(everything);
});

test("after any damage to any one text, every untouched entry is there, and the export is accepted", () => {
  const texts = store.texts();
  const character = fc.oneof(
    fc.constantFrom(...'"\\{}[],:\n 0123456789'),
    fc.string({ unit: "grapheme-ascii", minLength: 1, maxLength: 1 }),
  );
  // Most of a part is the inside of some text, so its punctuation is picked more often than chance would.
  const place = fc.tuple(fc.nat(), fc.constantFrom(/[^]/g, /\},\n\{"id"|^\[|\]$/g, /[":,]/g, /\d/g), fc.nat(7));
  const kind = fc.constantFrom("deleted", "cut short", "changed", "changed", "changed", "unreadable");

  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(texts)),
      kind,
      place,
      character,
      async (name, how, [nth, among, skip], typo) => {
        const text = texts[name];
        const places = [...text.matchAll(among)];
        const { index = 0, 0: found = " " } = places[nth % places.length] ?? {};
        const at = index + (skip % found.length);
        const [from, to] = { changed: [at, at + 1], "cut short": [at, Infinity] }[how] ?? [0, Infinity];
        const untouched = entries.filter((entry) => {
          const start = name.startsWith("entries/") ? text.indexOf(JSON.stringify(entry)) : -1;
          return start < 0 || start >= to || start + JSON.stringify(entry).length <= from;
        });
        store.reset("android", {
          ...texts,
          [name]: text.slice(0, at) + (how === "changed" ? typo + text.slice(at + 1) : ""),
        });
        if (how === "deleted") store.disk.delete(name);
        if (how === "unreadable") store.disk.set(name, text);

        await launchSkipping(how === "unreadable" && name);
        const added = anEntry();
        await saveEntry(added);
        await launchSkipping(how === "unreadable" && name);
        const kept = new Map(reimported().map((entry) => [entry.id, JSON.stringify(entry)]));
        expect([added, ...untouched].filter((entry) => kept.get(entry.id) !== JSON.stringify(entry))).toEqual([]);
        expect(kept.size).toBeLessThanOrEqual(entries.length + 2);
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 250) },
  );
});

test.each([
  ["a head that is gone", () => store.disk.delete("entries")],
  ["a broken head", () => tamper("entries", () => "{oops")],
  ["an index that is cut short", () => tamper(indexName(), (text) => text.slice(0, 20))],
  ["a wrong name in the index", () => tamper(indexName(), (text) => text.replace(".0", ".x"))],
  ["one name twice in the index", () => tamper(indexName(), (text) => text.replace(partName(1), partName(0)))],
  ["two entries run together", () => tamper(partName(), (text) => text.replace("\n", "x"))],
  ["a broken `pending`", () => store.disk.set("pending", "{oops")],
])("%s costs nothing, and is reported once", async (_, harm) => {
  harm();
  expect([await relaunch(), damage()]).toEqual([everything, [HARMLESS]]);
  expect([await relaunch(), damage()]).toEqual([everything, []]);
});

test.each([
  ["status", /"status":"\w+"/, '"status":"completef"', { status: "completed" }],
  [
    "occurredAt",
    /"occurredAt":"[\d-]+T[^"]+"/,
    '"occurredAt":"2026-04-31T10:00:00.000Z"',
    { occurredAt: "2026-05-01T10:00:00.000Z" },
  ],
  ["durationMin", /"durationMin":\d+/, '"durationMin":x5', { durationMin: 0 }],
  ["game", /"game":"[^"]+"/, '"game":" "', { game: "Unknown game" }],
])("an entry with a damaged %s is kept with a default", async (field, sound, damaged, repair) => {
  const entry = { ...entries[firstInPart()], ...repair };
  const text = tamper(partName(), (whole) => whole.replace(sound, damaged));
  expect((await relaunch()).entries).toHaveLength(400);
  expect(damage()).toEqual([{ ...HARMLESS, repaired: [{ entry, fields: [field] }] }]);
  expect(reimported()).toContainEqual(entry);
  expect(await readDamagedTexts()).toEqual([[expect.any(String), text]]);
});

test("an entry that has come by another's id is kept beside it", async () => {
  const at = firstInPart();
  tamper(partName(), (text) => text.replace(entries[at].id, entries[0].id));
  await relaunch();
  expect(reimported().map(({ title }) => title)).toEqual(entries.map(({ title }) => title));
});

test.each([
  ["is gone", () => store.disk.delete(partName())],
  ["is cut short", () => tamper(partName(), (text) => text.slice(0, 1000))],
])("a part that %s is reported as a loss", async (_, harm) => {
  harm();
  await relaunch();
  expect(damage()).toMatchObject([{ key: "entries", lost: true }]);
});

test("a part that cannot be read stays untouched, and its entries come back once it can", async () => {
  const name = partName();
  const text = store.disk.get(name);
  await launchSkipping(name);
  expect(damage()).toEqual([{ ...HARMLESS, skipped: true }]);
  await deleteEntry(entries[0].id);
  await saveEntry({ ...entries[1], title: "Edited" });

  store.restart();
  store.throwsOn = (read) => read === name;
  expect((await launch()).entries).toHaveLength(399 - JSON.parse(text).length);
  expect([damage(), store.disk.get(name)]).toEqual([[], text]);

  const all = [{ ...entries[1], title: "Edited" }, ...entries.slice(2)];
  expect([(await relaunch()).entries, damage()]).toEqual([all, [{ ...HARMLESS, regained: true }]]);
  expect([(await relaunch()).entries, damage()]).toEqual([all, []]);
});

test.each(["settings", "draft", "recentFilters"])("damage to %s yields its default and costs no entry", async (key) => {
  for (const name of store.disk.keys()) if (name.startsWith(key)) tamper(name, () => '{"version":1,"value":7}');
  expect(await relaunch()).toEqual({ ...everything, [key]: useStored.getInitialState()[key] });
  expect(damage()).toMatchObject([{ key, lost: true }]);
  expect(setAside()).toContain('{"version":1,"value":7}');
});

test.each(["draft", "recentFilters"])("%s without its head is recovered", async (key) => {
  store.disk.delete(key);
  expect([await relaunch(), damage()]).toMatchObject([everything, [{ key, lost: false }]]);
});

test("damaged text is never overwritten when there is no room to set it aside, and entries can still be deleted", async () => {
  const name = partName();
  const text = tamper(name, (whole) => whole.slice(1));
  store.restart();
  store.capacity = 0;
  await launch();
  expect(await succeeds(put({ entries: [] }))).toBe(false);
  await deleteEntry(entries[0].id);
  expect([inMemory().entries, await readDamagedTexts()]).toEqual([entries.slice(1), [[name, text]]]);
  store.capacity = Infinity;
  await put({ entries: [] });
  expect(setAside()).toEqual([text]);
});

test("Clear leaves nothing but the settings", async () => {
  tamper(partName(0), (text) => text.slice(1));
  await launchSkipping(partName(1));
  await eraseHistory();
  expect(Object.keys(store.texts())).toEqual(["settings"]);
  expect((await relaunch()).settings.theme).toBe("teal");
});

test.each([
  ["a read that fails", () => (store.throwsOn = () => true)],
  ["a newer stored form", () => store.memory.set("entries", '{"version":2,"index":{"new":"shape"}}')],
])("after %s nothing is written, even when asked to skip it, and Retry loads", async (_, fault) => {
  const { writes } = store;
  fault();
  await launch();
  await loadStored({ skipUnreadable: true });
  expect(useStored.getState().phase).toBe("failed");
  store.restart();
  await expect(put({ entries: [] })).rejects.toThrow("not loaded");
  expect(store.writes).toBe(writes);
  await loadStored();
  expect(inMemory().entries).toEqual(entries);
});
