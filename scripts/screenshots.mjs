// Remakes the README's pictures from the web build, with a small made-up journal.
import { chromium } from "@playwright/test";
import { playerOn } from "../e2e/player.mjs";
import { anEntry } from "../tests/support/samples.mjs";
import { launchOptions } from "./browser.mjs";
import { serveDist } from "./serve.mjs";

const MARSH = "Curse of the Marsh";
const KART = "Neon Kart 64";
const JOURNAL = [
  [
    "07-14T19:30",
    "Boss run",
    "Hollow Depths",
    { durationMin: 95, tags: ["boss"], notes: "Third phase needs the fire dagger." },
  ],
  ["07-14T18:05", "Any% under 17 minutes", KART, { type: "milestone", durationMin: 0, tags: ["pb"] }],
  ["07-14T17:20", "Split practice", KART, { durationMin: 45 }],
  ["07-14T09:00", "Find every lantern", "Hollow Depths", { type: "quest", status: "playing", durationMin: 0 }],
  [
    "07-13T20:00",
    "Ambush at the ford",
    MARSH,
    { durationMin: 210, notes: "The baron wants his dagger back, and sent twelve guards to say so." },
  ],
  ["07-12T21:10", "Flooded crypt", "Hollow Depths", { durationMin: 70 }],
  ["07-12T15:00", "No-hit attempt", "Ashen Crown", { status: "dropped", durationMin: 25 }],
  [
    "06-29T20:00",
    "Masked ball",
    MARSH,
    { durationMin: 240, notes: "The rogue lifted a silver dagger from the Baron during the waltz." },
  ],
  [
    "04-21T20:00",
    "The baron’s cellar",
    MARSH,
    { durationMin: 185, tags: ["loot"], notes: "An empty case, shaped for a dagger." },
  ],
].map(([at, title, game, more]) => anEntry({ at: `2026-${at}Z`, title, game, ...more }));

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1.5,
  timezoneId: "UTC",
});
await page.clock.install({ time: "2026-07-14T21:15Z" });
const app = playerOn(page);
const shoot = (name) => page.screenshot({ path: `docs/screenshots/${name}.png` });

await app.launch(await serveDist());
await app.seed(JOURNAL);
await shoot("home");
await app.tab("timeline");
await app.text("July 2026").waitFor();
await shoot("timeline");
await app.tab("search");
await app.id("search-keyword").fill("baron dagger");
await app.page.keyboard.press("Enter");
await app.id("chip-type-session").click();
await app.text("baron dagger · Session").waitFor();
await shoot("search");
await app.tab("stats");
await app.id("total-entries").waitFor();
await shoot("stats");
await browser.close();
