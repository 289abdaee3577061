// The fixtures were written by released versions. Add to them when a format changes; never edit one.
import { readFileSync } from "node:fs";
import { loadStored, useStored } from "@/hooks/useStored";
import { readBackup } from "@/journal/backup";
import BACKUP_V1 from "../fixtures/backup-v1.json";
import STORED_V1 from "../fixtures/stored-v1.json";
import { finish } from "../support/finish.mjs";
import { store } from "../support/memoryStore";

const { entries, settings } = BACKUP_V1;

test("a version 1 backup opens whole", () => {
  expect(entries).toHaveLength(171);
  expect(finish(readBackup(readFileSync("tests/fixtures/backup-v1.json")))).toEqual({ entries, settings });
});

test("version 1 storage opens whole", async () => {
  store.reset("android", STORED_V1);
  await loadStored();
  expect(useStored.getState()).toMatchObject({
    phase: "ready",
    damaged: [],
    entries,
    settings: { theme: "teal", autoSave: true, notifications: false, reminderTime: "21:30" },
    recentFilters: [{ keyword: "boss", types: ["session"], statuses: [], game: null, tags: [], when: "last30" }],
    draft: { entryId: entries[0].id, original: entries[0], fields: { minutes: "2000", tagText: "half" } },
  });
});
