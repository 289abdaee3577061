import { z } from "zod";
import { anyCase } from "./entry";

export const THEMES = ["emerald", "moss", "teal", "lime"] as const;
export type ThemeName = (typeof THEMES)[number];

export const settingsSchema = z.object(
  {
    theme: anyCase(z.enum(THEMES, "Must be emerald, moss, teal or lime")),
    autoSave: z.boolean("Must be true or false"),
    notifications: z.boolean("Must be true or false"),
    reminderTime: z.string("Must be a time like 20:00").regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  },
  "Must be settings with named fields",
);

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: "emerald",
  autoSave: true,
  notifications: false,
  reminderTime: "20:00",
};
