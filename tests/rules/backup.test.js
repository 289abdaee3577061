import { Buffer } from "node:buffer";
import * as fc from "fast-check";
import { BackupError, checkBackupSize, readBackup, writeBackup } from "@/journal/backup";
import { afterImport } from "@/journal/edits";
import { entrySchema } from "@/journal/entry";
import { formOf } from "@/journal/form";
import { mergeEntries, replaceEntries } from "@/journal/merge";
import { DEFAULT_SETTINGS } from "@/journal/settings";
import { entries, instantBetween } from "../support/arbitraries";
import { aDraft } from "../support/builders";
import { aBackup, anEntry } from "../support/samples.mjs";
import { finish } from "../support/finish.mjs";

const read = (file) =>
  finish(readBackup(Buffer.from(typeof file === "string" || Buffer.isBuffer(file) ? file : JSON.stringify(file))));
const entry = anEntry({ occurredAt: "2026-07-14T10:30:00.000Z", notes: "Café\nline two", tags: ["boss"] });
const clean = aBackup([entry]);
const withField = (fields) => aBackup([anEntry(), { ...entry, ...fields }]);

test("any valid journal comes back from its export with identical fields", () => {
  const anyUnits = fc.array(fc.nat(0xffff), { maxLength: 12 }).map((units) => String.fromCharCode(...units));
  const text = fc.oneof(fc.string({ unit: "binary" }), anyUnits);
  const journal = entries({
    title: text,
    game: text,
    notes: text,
    tags: fc.array(text),
    occurredAt: instantBetween("1000-01-01", "9999-12-31"),
  });
  fc.assert(
    fc.property(
      journal,
      (list) =>
        void expect(read([...writeBackup(list, DEFAULT_SETTINGS, 0)].join(""))).toEqual({
          entries: list,
          settings: DEFAULT_SETTINGS,
        }),
    ),
  );
});

test("merging twice equals merging once, and keeps the newer of each entry", () => {
  const journal = entries(
    { id: fc.constantFrom(..."abcdefgh"), updatedAt: fc.constantFrom("2026-01-01T00:00:00Z", "2026-01-02T00:00:00Z") },
    6,
  );
  fc.assert(
    fc.property(journal, journal, (local, file) => {
      const once = mergeEntries(local, file).entries;
      expect(mergeEntries(once, file)).toEqual({ entries: once, added: 0, updated: 0 });
      expect(once).toHaveLength(new Set([...local, ...file].map(({ id }) => id)).size);
      for (const kept of once) {
        const [mine, theirs] = [local, file].map((list) => list.find(({ id }) => id === kept.id));
        expect(kept).toBe(!mine || Date.parse(theirs?.updatedAt) > Date.parse(mine.updatedAt) ? theirs : mine);
      }
    }),
  );
});

test("updatedAt is compared as an instant, not as text", () => {
  const older = read(aBackup([{ ...entry, title: "Theirs", updatedAt: "2026-07-14T12:00:00+02:00" }])).entries;
  expect(mergeEntries([entry], older).entries).toEqual([entry]);
});

test.each([
  ["a byte-order mark", `\ufeff${JSON.stringify(clean)}`],
  ["CRLF and indentation", `${JSON.stringify(clean, null, "\t").replaceAll("\n", "\r\n")}\r\n`],
  [
    "another key order",
    Object.fromEntries(Object.entries(aBackup([Object.fromEntries(Object.entries(entry).reverse())])).reverse()),
  ],
  ["unknown keys", { ...aBackup([{ ...entry, mood: 5 }], { sound: true }), app: "x" }],
  ["an offset", aBackup([{ ...entry, occurredAt: "2026-07-14T16:00:00.000+05:30" }])],
  ["an offset without its colon", aBackup([{ ...entry, occurredAt: "2026-07-14T16:00:00+0530" }])],
  ["a space for the T and an offset in hours", aBackup([{ ...entry, occurredAt: "2026-07-14 07:30:00-03" }])],
  [
    "names in another case, or with spaces",
    aBackup([{ ...entry, type: "Session", status: " completed" }], { theme: "EMERALD" }),
  ],
  ["no milliseconds", aBackup([{ ...entry, occurredAt: "2026-07-14T10:30:00Z" }])],
  ["no seconds", aBackup([{ ...entry, occurredAt: "2026-07-14T10:30Z" }])],
  ["microseconds", aBackup([{ ...entry, occurredAt: "2026-07-14T10:30:00.000000+00:00" }])],
])("a file with %s reads like a clean one", (_, file) =>
  expect(JSON.stringify(read(file))).toBe(JSON.stringify(read(clean))),
);

test.each([
  ["", /not JSON/],
  [JSON.stringify(clean).slice(0, -9), /cut short/],
  [Buffer.from(JSON.stringify(clean), "latin1"), /not UTF-8/],
  [Buffer.from(`\ufeff${JSON.stringify(clean)}`, "utf16le"), /not UTF-8/],
  [JSON.stringify(clean).replace(",", ""), /not JSON.*position 26/],
  ["null", /format/],
  [[entry], /format/],
  [{ ...clean, version: 2 }, /newer version/],
  [{ ...clean, version: "1" }, /not the number 1/],
  [{ ...clean, entries: {} }, /no list of entries/],
  [aBackup([], { theme: "pink" }), /^Settings, theme/],
  [aBackup([], { reminderTime: "25:00" }), /^Settings, reminderTime: Must be a time/],
  [aBackup([null]), /^Entry 1: Must be an entry/],
  [withField({ title: undefined }), /^Entry 2, title: Missing/],
  [withField({ durationMin: 2000 }), /^Entry 2, durationMin/],
  [withField({ durationMin: 1.5 }), /^Entry 2, durationMin: Must be a whole/],
  [withField({ tags: [""] }), /^Entry 2, tags/],
  [withField({ createdAt: "2026-02-30T10:00:00Z" }), /^Entry 2, createdAt: Must be a real date/],
  [aBackup([entry, anEntry(), entry]), /^Entry 3, id: Repeats the id of entry 1/],
])("bad file %# is refused with its cause", (file, cause) => {
  expect(() => read(file)).toThrow(BackupError);
  expect(() => read(file)).toThrow(cause);
});

test("100 MB is the limit", () => {
  expect(() => checkBackupSize(100_000_000)).not.toThrow();
  expect(() => checkBackupSize(100_000_001)).toThrow("100 MB");
});

test("a damaged backup is refused or imported whole", () => {
  const bytes = Buffer.from(JSON.stringify(aBackup([entry, anEntry({ at: 0, id: "b" }), anEntry({ at: 1, id: "c" })])));
  const damage = fc.tuple(
    fc.nat(bytes.length),
    fc.nat(12),
    fc.oneof(fc.uint8Array({ maxLength: 3 }), fc.jsonValue({ maxDepth: 1 }).map(JSON.stringify)),
  );
  const outcomes = { refused: 0, imported: 0 };
  fc.assert(
    fc.property(damage, ([at, length, insert]) => {
      const file = Buffer.concat([bytes.subarray(0, at), Buffer.from(insert), bytes.subarray(at + length)]);
      let backup;
      try {
        backup = read(file);
      } catch (error) {
        expect(error).toBeInstanceOf(BackupError);
        return void outcomes.refused++;
      }
      expect(backup.entries).toHaveLength(JSON.parse(file.toString()).entries.length);
      expect(backup.entries.map((one) => entrySchema.parse(one))).toEqual(backup.entries);
      outcomes.imported++;
    }),
    { numRuns: 1500 },
  );
  expect(Math.min(outcomes.refused, outcomes.imported)).toBeGreaterThan(10);
});

test("Replace counts what it removes, and what it overwrites with an older version", () => {
  const [same, edited, gone] = [anEntry(), anEntry(), anEntry()];
  const local = [same, { ...edited, updatedAt: "2999-01-01T00:00:00.000Z" }, gone];
  const { entries: after, ...counts } = replaceEntries(local, [{ ...same }, edited, anEntry()]);
  expect(counts).toEqual({ removed: 1, reverted: 1 });
  expect([after[0] === same, after[1]]).toEqual([true, edited]);
});

test("an import keeps a waiting draft, and wakes none that was done with", () => {
  const ofEntry = (fields) => ({
    entries: [entry],
    draft: aDraft({ ...formOf(entry), ...fields }, { ...entry, title: "Before" }),
  });
  const ofNew = {
    entries: [entry],
    draft: aDraft({ title: "a" }),
  };
  const newer = [{ ...entry, title: "Theirs" }];
  expect(afterImport(ofNew, []).draft).toBe(ofNew.draft);
  expect(afterImport(ofEntry({ minutes: "2000" }), newer).draft).not.toBeNull();
  expect(afterImport(ofEntry({ minutes: "2000" }), []).draft).toBeNull();
  expect(afterImport(ofEntry({}), newer).draft).toBeNull();
});
