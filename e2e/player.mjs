import { expect } from "@playwright/test";
import { aBackup } from "../tests/support/samples.mjs";

/** What a player can do in the web build. Hidden screens stay in the page, so only visible things are found. */
export function playerOn(page) {
  const id = (name) => page.getByTestId(name).filter({ visible: true });
  const text = (words, options) => page.getByText(words, options).filter({ visible: true });
  const button = (name) => page.getByRole("button", { name, exact: true });
  const dialog = () => page.getByRole("dialog");

  const player = {
    page,
    id,
    text,
    button,
    dialog,
    rows: () => id("entry-row"),
    answer: (name) => dialog().getByRole("button", { name, exact: true }).click(),
    tab: (name) => id(`tab-${name}`).click(),
    back: () => button("Back").click(),

    async launch(url = "/") {
      await page.goto(url);
      await id("today-play-time").waitFor();
    },

    rowTitles: () => id("entry-row").evaluateAll((rows) => rows.map((row) => row.querySelector("[dir]").textContent)),

    async fill({ type, status, when, ...boxes }) {
      if (type) await page.getByRole("radio", { name: type }).click();
      for (const [name, value] of Object.entries(boxes)) await id(`field-${name}`).fill(String(value));
      if (status) await id("field-status").selectOption({ label: status });
      if (when) await id("field-when").fill(when);
    },

    async save() {
      await id("save-entry").click();
      await expect(id("save-entry")).toBeHidden();
    },

    async log(fields) {
      await id("new-entry").click();
      await player.fill({ title: "Boss run", game: "Hollow Depths", ...fields });
      await player.save();
    },

    async edit(title) {
      await player.rows().filter({ hasText: title }).click();
      await button("Edit").click();
    },

    /** From Settings. Takes a path, or a backup, text or bytes to put in a file. */
    async pickFile(content, mimeType = "application/json") {
      const chooser = page.waitForEvent("filechooser");
      await id("import-backup").click();
      const buffer = Buffer.from(
        typeof content === "string" || Buffer.isBuffer(content) ? content : JSON.stringify(content),
      );
      await (await chooser).setFiles(content.path ?? { name: "backup.json", mimeType, buffer });
    },

    /** From Settings. */
    async exported() {
      const download = page.waitForEvent("download");
      await id("export-backup").click();
      const chunks = await (await (await download).createReadStream()).toArray();
      return { name: (await download).suggestedFilename(), file: JSON.parse(Buffer.concat(chunks).toString()) };
    },

    /** From Home, and back to it. */
    async seed(entries) {
      await id("open-settings").click();
      await player.pickFile(Array.isArray(entries) ? aBackup(entries) : entries);
      await id("import-replace").click();
      await expect(id("import-result")).toContainText("Backup restored", { timeout: 60_000 });
      await player.back();
    },

    /** Every text in the browser's store, by name, once all waiting writes are done. */
    storage: (replacements = {}) =>
      page.evaluate(
        (texts) =>
          navigator.locks.request("gaming-session-log", async () => {
            const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
            const store = (await done(indexedDB.open("keyval-store")))
              .transaction("keyval", "readwrite")
              .objectStore("keyval");
            for (const [name, value] of Object.entries(texts)) store.put(value, name);
            const [names, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
            return Object.fromEntries(names.map((name, at) => [name, values[at]]));
          }),
        replacements,
      ),

    async relaunch() {
      await player.storage();
      await page.reload();
      await id("today-play-time").waitFor();
    },
  };
  return player;
}
