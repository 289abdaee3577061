import { entrySchema } from "@/journal/entry";
import {
  blankForm,
  changedFields,
  formOf,
  readForm,
  sameForm,
  startBeforeMidnight,
  withTagsEntered,
  withType,
} from "@/journal/form";
import { hashtag, tagsByUse } from "@/journal/tags";
import { anEntry } from "../support/samples.mjs";

const NOW = Date.parse("2026-07-14T12:00:00Z");
const form = (fields) => ({ ...blankForm("id", NOW), title: "Boss run", game: "Hollow Depths", ...fields });
const read = (fields) => readForm(form(fields));

test.each([
  ["title", 80],
  ["game", 60],
  ["notes", 5000],
])("%s holds %i code points and no more", (field, limit) => {
  expect(read({ [field]: "🐉".repeat(limit) }).errors).toEqual({});
  expect(read({ [field]: "🐉".repeat(limit + 1) }).errors).toEqual({
    [field]: `Use at most ${limit.toLocaleString("en")} characters (this has ${(limit + 1).toLocaleString("en")})`,
  });
});

test("title and game are trimmed before they are counted, and required", () => {
  expect(read({ title: ` ${"a".repeat(80)} `, game: " Hades " }).values).toMatchObject({
    title: "a".repeat(80),
    game: "Hades",
  });
  expect(read({ title: " ", game: "" }).errors).toEqual({ title: "Title is required", game: "Game is required" });
});

test("tags are lower-cased and de-duplicated before they are counted", () => {
  const ten = [..."abcdefghij"];
  expect(read({ tags: ten, tagText: " A " }).values.tags).toEqual(ten);
  expect(read({ tags: ten, tagText: "k" }).errors).toEqual({ tags: "Use at most 10 tags" });
  // İ becomes two code points in lower case.
  expect(read({ tagText: "İ".repeat(12) }).errors).toEqual({});
  expect(read({ tagText: "İ".repeat(13) }).errors.tags).toMatch("at most 24");
});

test("Enter makes a chip of a good tag and leaves a bad one in the box", () => {
  expect(withTagsEntered(form({ tagText: " Boss " }))).toMatchObject({ tags: ["boss"], tagText: "" });
  expect(withTagsEntered(form({ tagText: "x".repeat(25) }))).toMatchObject({ tags: [], tagText: "x".repeat(25) });
});

test.each([
  ["boss, co-op", ["boss", "co-op"]],
  ["#raid", ["raid"]],
  ["#raid #Loot,", ["raid", "loot"]],
  ["c#, boss #2", ["c#", "boss #2"]],
  ["1,000 kills,100%", ["1,000 kills", "100%"]],
  ["ボス、協力", ["ボス", "協力"]],
  [" #, ", []],
])("%p is the tags %j", (tagText, tags) => expect(read({ tagText }).values.tags).toEqual(tags));

test("a stored tag is not rewritten, and is shown with one #", () => {
  expect(read({ tags: ["#raid", "a, b"], tagText: "x" }).values.tags).toEqual(["#raid", "a, b", "x"]);
  expect(["#raid", "raid"].map(hashtag)).toEqual(["#raid", "#raid"]);
});

test("a game's own tags come first, and then the most used", () => {
  const list = [{ tags: ["rare", "often"] }, { tags: ["often"] }, { game: "Celeste", tags: ["any%"] }].map(anEntry);
  expect(tagsByUse(list, "celeste ")).toEqual(["any%", "often", "rare"]);
});

test.each([
  [{ hours: "3" }, "2026-07-13T21:30:00.000Z"],
  [{ minutes: "30" }, null],
  [{ hours: "3", timeChosen: true }, null],
  [{ hours: "3", type: "quest" }, null],
  [{ hours: "30" }, null],
])("at 00:30, %j started before midnight at %p", (fields, start) =>
  expect(startBeforeMidnight(form({ occurredAt: "2026-07-14T00:30:00.000Z", ...fields }))).toBe(start),
);

test.each([
  ["", "95", 95],
  ["1", "35", 95],
  ["", "", 0],
  ["24", "0", 1440],
  [" ２", "05", 125],
  ["1.5", "", 90],
  ["1,5", "", 90],
  ["1:30", "", 90],
  [".25", "5", 20],
  ["1.", "", 60],
  ["1:", "", 60],
  ["1.33", "", 80],
])("%p hours and %p minutes are %i minutes", (hours, minutes, durationMin) => {
  expect(read({ hours, minutes }).values.durationMin).toBe(durationMin);
});

test.each([
  ["24", "1", /between 0 and 1,440/],
  ["", "2000", /between 0 and 1,440/],
  ["", "9".repeat(400), /between 0 and 1,440/],
  ["9".repeat(400), "", /between 0 and 1,440/],
  ["1:75", "", /like 2, 1.5 or 1:30/],
  ["1.5.5", "", /like 2, 1.5 or 1:30/],
  ["", "1.5", /whole minutes/],
  ["", "-5", /whole minutes/],
  ["", "1e2", /whole minutes/],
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
  expect(changedFields({ ...formOf(entry), title: "New" }, entry)).toEqual(["title"]);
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
