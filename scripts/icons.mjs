// Draws assets/icon.png and assets/glyph.png from assets/glyph.svg.
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { launchOptions } from "./browser.mjs";

const svg = readFileSync("assets/glyph.svg", "utf8");
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
await page.setContent(`<body style="margin: 0; overflow: hidden">${svg}`);
await page.screenshot({ path: "assets/glyph.png", omitBackground: true });
await page.addStyleTag({ content: "html { background: black; overflow: hidden } svg { scale: 1.4 }" });
await page.screenshot({ path: "assets/icon.png" });
await browser.close();
