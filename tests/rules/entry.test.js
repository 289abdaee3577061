import { entrySchema } from "@/journal/entry";
import { blankForm, formOf, readForm, sameForm, withTagEntered, withType } from "@/journal/form";
import { anEntry } from "../support/samples.mjs";

const NOW = Date.parse("2026-07-14T12:00:00Z");
const form = (fields) => ({ ...blankForm("id", NOW), title: "Boss run", game: "Hollow Depths", ...fields });
const read = (fields) => readForm(form(fields), null, NOW);

test.each([
  ["title", 80],
  ["game", 60],
  ["notes", 5000],
])("%s holds %i code points and no more", (field, limit) => {
  expect(read({ [field]: "🐉".repeat(limit) }).errors).toEqual({});
  expect(read({ [field]: "🐉".repeat(limit + 1) }).errors).toEqual({
    [field]: `Use at most ${limit} characters (this has ${limit + 1})`,
  });
});

test("title and game are trimmed before they are counted, and required", () => {
  expect(read({ title: ` ${"a".repeat(80)} `, game: " Hades " }).entry).toMatchObject({
    title: "a".repeat(80),
    game: "Hades",
  });
  expect(read({ title: " ", game: "" }).errors).toEqual({ title: "Title is required", game: "Game is required" });
});

test("tags are lower-cased and de-duplicated before they are counted", () => {
  const ten = [..."abcdefghij"];
  expect(read({ tags: ten, tagText: " A " }).entry.tags).toEqual(ten);
  expect(read({ tags: ten, tagText: "k" }).errors).toEqual({ tags: "Use at most 10 tags" });
  // İ becomes two code points in lower case.
  expect(read({ tagText: "İ".repeat(12) }).errors).toEqual({});
  expect(read({ tagText: "İ".repeat(13) }).errors.tags).toMatch("at most 24");
});

test("Enter makes a chip of a good tag and leaves a bad one in the box", () => {
  expect(withTagEntered(form({ tagText: " Boss " }))).toMatchObject({ tags: ["boss"], tagText: "" });
  expect(withTagEntered(form({ tagText: "x".repeat(25) }))).toMatchObject({ tags: [], tagText: "x".repeat(25) });
});

test.each([
  ["", "95", 95],
  ["1", "35", 95],
  ["", "", 0],
  ["24", "0", 1440],
  [" ２", "05", 125],
])("%p hours and %p minutes are %i minutes", (hours, minutes, durationMin) => {
  expect(read({ hours, minutes }).entry.durationMin).toBe(durationMin);
});

test.each([
  ["24", "1", /between 0 and 1,440/],
  ["", "2000", /between 0 and 1,440/],
  ["", "9".repeat(400), /between 0 and 1,440/],
  ["1.5", "", /whole numbers/],
  ["", "-5", /whole numbers/],
  ["", "1e2", /whole numbers/],
])("%p hours and %p minutes are refused", (hours, minutes, message) => {
  expect(read({ hours, minutes }).errors.durationMin).toMatch(message);
});

test("a change of type changes only a status that was not chosen", () => {
  expect(withType(form(), "quest").status).toBe("planned");
  expect(withType(withType(form(), "quest"), "milestone").status).toBe("completed");
  expect(withType(form({ status: "dropped", statusChosen: true, minutes: "5" }), "milestone")).toMatchObject({
    status: "dropped",
    minutes: "5",
  });
  expect(withType(formOf(anEntry()), "quest").status).toBe("completed");
});

test("editing one field leaves the others exactly as they were", () => {
  const entry = anEntry({ occurredAt: "2026-03-01T10:20:33.456Z", durationMin: 95, notes: " kept \n" });
  expect(readForm({ ...formOf(entry), title: "New" }, entry, NOW).entry).toEqual({
    ...entry,
    title: "New",
    updatedAt: new Date(NOW).toISOString(),
  });
  expect(sameForm(formOf(entry), formOf({ ...entry }))).toBe(true);
});

test.each([
  "2026-02-30T10:00:00Z",
  "2026-13-45T10:00:00Z",
  "2025-02-29T10:00:00Z",
  "2026-01-01T25:00:00Z",
  "2026-01-01T10:00:00",
  "2026-01-01",
  "9999-12-31T23:00:00-05:00",
  "",
])("%p is not an instant", (occurredAt) =>
  expect(entrySchema.safeParse({ ...anEntry(), occurredAt }).error.issues[0].path).toEqual(["occurredAt"]),
);
