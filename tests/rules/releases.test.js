// The fixtures were written by released versions. Add to them when a format changes; never edit one.
import { readFileSync } from "node:fs";
import { readDamagedTexts, useStored } from "@/hooks/useStored";
import { readBackup } from "@/journal/backup";
import { draftForm } from "@/journal/draft";
import BACKUP_V1 from "../fixtures/backup-v1.json";
import STORED_V1 from "../fixtures/stored-v1.json";
import STORED_V1_MARKED from "../fixtures/stored-v1-marked.json";
import STORED_V1_PINNED from "../fixtures/stored-v1-pinned.json";
import { aRecent, someGames, someTags } from "../support/builders";
import { finish } from "../support/finish.mjs";
import { store } from "../support/memoryStore";
import { launch } from "../support/storage";

const { entries, settings } = BACKUP_V1;

test("a version 1 backup opens whole", () => {
  expect(entries).toHaveLength(171);
  expect(finish(readBackup(readFileSync("tests/fixtures/backup-v1.json")))).toEqual({ entries, settings });
});

test("version 1 storage opens whole", async () => {
  store.reset("android", STORED_V1);
  await launch();
  expect(useStored.getState()).toMatchObject({
    phase: "ready",
    damage: [],
    entries,
    settings: { theme: "teal", autoSave: true, notifications: false, reminderTime: "21:30" },
    recentFilters: [aRecent({ keyword: "boss", types: ["session"], when: "last30", usedAt: expect.any(String) })],
    draft: { entryId: entries[0].id, original: entries[0], fields: { minutes: "2000", tagText: "half" } },
  });
});

test("a version 1 draft reopens with what was unfinished", async () => {
  store.reset("android", STORED_V1);
  await launch();
  expect(draftForm(useStored.getState())).toMatchObject({ title: entries[0].title, minutes: "2000", tagText: "half" });
});

test("version 1 storage with a revision, a skipped part and set-aside text opens whole", async () => {
  store.reset("android", STORED_V1_MARKED);
  await launch();
  expect(useStored.getState()).toMatchObject({ entries: entries.slice(1), damage: [{ regained: true, lost: false }] });
  expect(await readDamagedTexts()).toEqual([[expect.stringMatching(/settings$/), "{oops"]]);
});

test("version 1 storage with a pinned filter of every group opens whole", async () => {
  store.reset("android", STORED_V1_PINNED);
  await launch();
  expect(useStored.getState()).toMatchObject({
    damage: [],
    recentFilters: [
      {
        keyword: "boss",
        types: ["session"],
        statuses: ["completed"],
        games: someGames(["Hades"], ["Hades II"]),
        tags: someTags(["any%", "pb"], { exclude: ["race"], all: true }),
        when: { from: null, to: "2026-03-31" },
        duration: { min: null, max: 40 },
        without: "practice",
        sort: "shortest",
        pinned: true,
      },
    ],
  });
});
