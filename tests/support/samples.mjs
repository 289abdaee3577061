import { randomUUID } from "node:crypto";

const SETTINGS = { theme: "emerald", autoSave: true, notifications: false, reminderTime: "20:00" };
let serial = 0;

/** `at` is a local time. Without it, each entry is dated a moment before the last one made. */
export function anEntry({ at, ...fields } = {}) {
  const instant = fields.occurredAt ?? new Date(at ?? Date.now() - 100 * ++serial).toISOString();
  return {
    id: randomUUID(),
    type: "session",
    title: "Boss run",
    game: "Hollow Depths",
    status: "completed",
    occurredAt: instant,
    durationMin: 30,
    tags: [],
    notes: "",
    createdAt: instant,
    updatedAt: instant,
    ...fields,
  };
}

export function aBackup(entries, settings = {}) {
  return {
    format: "gamelog-export",
    version: 1,
    exportedAt: "2026-07-14T12:00:00.000Z",
    entries,
    settings: { ...SETTINGS, ...settings },
  };
}
