import { fireEvent, screen } from "@testing-library/react-native";
import { isRunningInExpoGo } from "expo";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { store } from "../support/memoryStore";
import { centre } from "../support/notificationCentre";
import { answer, lastAlert, launch, NOW, stored, tap, type, wait } from "../support/phone";
import { makeJournal } from "../support/makeJournal.mjs";
import { aBackup, anEntry } from "../support/samples.mjs";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: jest.fn() }));

const mine = [anEntry({ at: NOW, notes: "竜 🐉" }), anEntry({ at: NOW - 1 })];
const result = () => screen.getByTestId("import-result");
const exists = (folder) => new Directory(Paths.cache, folder).exists;

async function pick(content) {
  const copy = new File(Paths.cache, "DocumentPicker", "picked");
  copy.create({ intermediates: true });
  await copy.write(typeof content === "string" ? content : JSON.stringify(content));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, mimeType: "application/octet-stream" }],
  });
  await tap("import-backup");
}

beforeEach(async () => {
  await launch({ entries: mine });
  await tap("open-settings");
});

test("an export comes back after Clear, and no file is left behind", async () => {
  await tap("export-backup");
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/gaming-session-log-2026-07-14\.json$/);
  const text = await new File(uri).text();

  await tap("Clear all history");
  await fireEvent.changeText(screen.getByLabelText("Type CLEAR to confirm"), "clear");
  expect(screen.getByText("Type it in capitals: CLEAR")).toBeVisible();
  await fireEvent.changeText(screen.getByLabelText("Type CLEAR to confirm"), "CLEAR");
  await tap("Clear");
  expect([store.texts(), exists("exports")]).toEqual([{}, false]);

  await pick(`\ufeff${text}`);
  await answer("Replace");
  expect(await stored("entries")).toEqual(mine);
  expect(exists("DocumentPicker")).toBe(false);
  expect(screen.queryByText("History cleared")).toBeNull();
});

test("the question gives the numbers, and Merge keeps the local settings", async () => {
  const newer = { ...mine[0], title: "Newer", updatedAt: "2030-01-01T00:00:00.000Z" };
  await pick(aBackup([newer, anEntry({ at: 1 }), anEntry({ at: 2 })], { theme: "lime" }));
  expect(lastAlert()).toMatch(
    /has 3 entries[^]*adds 2 and updates 1[^]*removes 1 .* overwrites 0 with an older version/,
  );
  await answer("Merge");
  expect(result()).toHaveTextContent(/Added 2 entries and updated 1/);
  expect(await stored("entries")).toMatchObject([newer, mine[1], {}, {}]);
  expect(await stored("settings")).toMatchObject({ theme: "emerald" });
});

test("Replace takes the file's settings, but reminders still need permission", async () => {
  centre.answer = "denied";
  await pick(aBackup([], { theme: "lime", notifications: true }));
  await answer("Replace");
  expect(await stored("settings")).toMatchObject({ theme: "lime", notifications: false });
  expect(result()).toHaveTextContent(/Reminders are off/);
});

test("a file over 100 MB is refused before it is read", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///not/readable", size: 100_000_001 }] });
  await tap("import-backup");
  expect(result()).toHaveTextContent(/larger than 100 MB/);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: Platform.OS === "ios" });
});

test("cancelling the picker or the question is harmless", async () => {
  const { writes } = store;
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await tap("import-backup");
  await pick(aBackup([]));
  await answer("Cancel");
  expect([store.writes, screen.queryByTestId("import-result")]).toEqual([writes, null]);
  expect(screen.getByTestId("import-backup")).toBeEnabled();
});

test("storage that fills halfway imports nothing", async () => {
  await pick(aBackup([anEntry()], { theme: "lime" }));
  store.failWrite(1, { andAllLater: true });
  await answer("Replace");
  expect(result()).toHaveTextContent(/Couldn't save — storage full\?/);
  await launch();
  expect([await stored("entries"), (await stored("settings")).theme]).toEqual([mine, "emerald"]);
});

test("only in Expo Go on Android does a full store mention its 6 MB", async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  await pick(aBackup([anEntry()]));
  store.leaveFree(0);
  await answer("Merge");
  expect(result()).not.toHaveTextContent(/100 MB/);
  expect(screen.queryByText(/Expo Go holds 6 MB/) !== null).toBe(Platform.OS === "android");
  isRunningInExpoGo.mockReset();
});

test("a large backup is written and read in pieces", async () => {
  const { entries } = makeJournal(3000, 1, NOW);
  await launch({ entries });
  await tap("open-settings");
  const whole = ["write", "bytes", "text"].map((call) => jest.spyOn(File.prototype, call));
  await tap("export-backup");
  const [uri] = shareAsync.mock.lastCall;
  expect(new File(uri).size).toBeGreaterThan(1_000_000);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  await tap("import-backup");
  await wait(1000);
  expect(lastAlert()).toMatch("The file has 3,000 entries");
  for (const call of whole) expect(call).not.toHaveBeenCalled();
});

test("a share sheet that fails is not called full storage", async () => {
  shareAsync.mockRejectedValueOnce(new Error("Another share request is being processed now"));
  await tap("export-backup");
  expect(lastAlert()).toMatch(/^Couldn't open the share sheet/);
});

test("the outcome of an import reaches a player who has left Settings", async () => {
  await pick(aBackup([anEntry()]));
  await tap(screen.getByLabelText("Back"));
  await answer("Merge");
  expect(lastAlert()).toBe("Backup merged\nAdded 1 entry and updated 0.");
});

test("an unfinished edit is settled before an import", async () => {
  await launch();
  await tap(screen.getAllByTestId("entry-row")[0]);
  await tap("Edit");
  await type("field-minutes", "2000");
  await wait(1000);
  const theirs = { ...mine[0], notes: "From the other phone", updatedAt: "2030-01-01T00:00:00.000Z" };
  for (const choice of ["Resume", "Discard"]) {
    await launch();
    await tap("open-settings");
    await pick(aBackup([theirs]));
    expect(lastAlert()).toMatch(/^Finish your draft before importing/);
    await answer(choice);
    expect(screen.queryByDisplayValue("2000") !== null).toBe(choice === "Resume");
  }
  await answer("Merge");
  expect([await stored("entries"), await stored("draft")]).toEqual([[theirs, mine[1]], null]);
});
