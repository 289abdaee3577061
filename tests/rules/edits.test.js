import * as fc from "fast-check";
import { draftForm } from "@/journal/draft";
import { afterAutoSave, afterDiscard, afterSave } from "@/journal/edits";
import { FORM_FIELDS, formOf, readForm } from "@/journal/form";
import { EMPTY_LOG } from "@/journal/revision";
import { aDraft } from "../support/builders";
import { anEntry } from "../support/samples.mjs";

const NOW = Date.parse("2026-07-14T12:00:00Z");
const entry = anEntry({ at: NOW - 1000, tags: ["#kept"] });
const typing = (name, ...texts) => fc.constantFrom(...texts).map((text) => ({ [name]: text }));
const keystrokes = fc.array(
  fc.oneof(
    typing("title", "Boss run", "Boss r", "", " Boss run "),
    typing("minutes", "30", "200", "2000", "x"),
    typing("hours", "0", "", "1.5"),
    typing("notes", "", "a", "n".repeat(5001)),
    typing("tagText", "", "spee"),
    typing("occurredAt", "", entry.occurredAt, "2026-01-01T00:00:00.000Z"),
  ),
  { minLength: 1 },
);

function autoSaved(patches) {
  let state = { entries: [entry], draft: null, log: EMPTY_LOG };
  let form = formOf(entry);
  const edit = () => ({ entryId: entry.id, opened: entry, form, log: state.log });
  for (const patch of patches) {
    form = { ...form, ...patch };
    state = afterAutoSave(state, edit(), NOW);
  }
  return { state, edit: edit(), form };
}

test("after any typing, each stored field has its typed value if that is valid, and else its opening value", () =>
  fc.assert(
    fc.property(keystrokes, (patches) => {
      const { state, form } = autoSaved(patches);
      const { values } = readForm({ ...form, tagText: "" });
      for (const field of FORM_FIELDS) expect(state.entries[0][field]).toEqual(values[field] ?? entry[field]);
    }),
  ));

test("a draft is kept just when the form holds more than the entry, and reopens as that form", () =>
  fc.assert(
    fc.property(keystrokes, (patches) => {
      const { state, form } = autoSaved(patches);
      const unfinished = Object.keys(readForm(form).errors).length > 0 || form.tagText !== "";
      expect(state.draft !== null).toBe(unfinished);
      expect(readForm(draftForm(state) ?? formOf(state.entries[0]))).toEqual(readForm(form));
    }),
  ));

test("Discard after any typing gives the opening entry, and Save the typed one", () =>
  fc.assert(
    fc.property(keystrokes, (patches) => {
      const { state, edit, form } = autoSaved(patches);
      const stamped = (fields) => ({ entries: [{ ...entry, ...fields, updatedAt: expect.any(String) }], draft: null });
      expect(afterDiscard(state, edit, NOW)).toMatchObject(stamped({}));
      const { values, errors } = readForm(form);
      if (Object.keys(errors).length === 0) expect(afterSave(state, edit, NOW)).toMatchObject(stamped(values));
    }),
  ));

test("a version 1 draft that auto-save had already stored in full is no draft", () => {
  const saved = { ...entry, notes: "Shown as saved" };
  const draft = aDraft(formOf(saved), entry);
  expect(draftForm({ entries: [saved], draft })).toBeNull();
});
