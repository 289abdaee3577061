import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const project = mkdtempSync(path.join(tmpdir(), "gamelog-prebuild-"));
const generated = (file) => readFileSync(path.join(project, file), "utf8");
const iosFile = (ending) =>
  generated(`ios/${readdirSync(path.join(project, "ios"), { recursive: true }).find((name) => name.endsWith(ending))}`);

// Prebuild only fills in text templates, so it needs no native toolchain.
beforeAll(() => {
  for (const name of ["app.json", "package.json", "plugins", "assets"])
    cpSync(name, path.join(project, name), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(project, "node_modules"), "junction");
  execFileSync(process.execPath, [path.resolve("node_modules/expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    stdio: "pipe",
  });
});

afterAll(() => rmSync(project, { recursive: true }));

test("Android keeps the journal out of cloud backup and a release off the network", () => {
  const main = generated("android/app/src/main/AndroidManifest.xml");
  expect(main).toMatch('android:allowBackup="false"');
  const asked = [...main.matchAll(/<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g)].map(
    ([, name]) => name,
  );
  expect(asked.sort()).toEqual(["INTERNET", "VIBRATE"]);
  expect(generated("android/app/src/release/AndroidManifest.xml")).toMatch(/permission\.INTERNET" tools:node="remove"/);
});

test("Android's store holds 256 MB", () => {
  expect(generated("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
});

test("iOS has no push entitlement and keeps the journal out of iCloud backup", () => {
  expect(iosFile(".entitlements")).not.toMatch("aps-environment");
  expect(iosFile(`${path.sep}Info.plist`)).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
});
