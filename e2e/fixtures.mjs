import { test as base, expect } from "@playwright/test";
import { anEntry } from "../tests/support/samples.mjs";
import { playerOn } from "./player.mjs";

/** Every test starts at noon in Berlin on this day, with the clock running. */
export const NOW = Date.parse("2026-07-14T12:00:00+02:00");
export const DAY = 86_400_000;

/** Entries a minute apart, newest first, unless they give their own time. */
export const listOf = (...list) => list.map((fields, at) => anEntry({ at: NOW - 60_000 * (at + 1), ...fields }));

/** A launched app. Any console error or request to another address fails the test. */
export const test = base.extend({
  async app({ context, page, baseURL }, run) {
    const faults = [];
    context.on("console", (message) => message.type() === "error" && faults.push(message.text()));
    context.on("weberror", (error) => faults.push(error.error().message));
    context.on(
      "request",
      (request) =>
        request
          .url()
          .replace(/^blob:/, "")
          .startsWith(baseURL) || faults.push(request.url()),
    );
    await context.clock.install({ time: NOW });
    const app = playerOn(page);
    await app.launch();
    await run(app);
    expect(faults).toEqual([]);
  },
});

export { expect };
