import type { Settings } from "@/journal/settings";
import { PALETTES, type Palette } from "@/utils/theme";
import { reportSaveFailure } from "./useDialogs";
import { changeStored, useStored } from "./useStored";

export function useSettings(): Settings {
  return useStored((state) => state.settings);
}

export function usePalette(): Palette {
  return PALETTES[useStored((state) => state.settings.theme)];
}

export function changeSettings(patch: Partial<Settings>): Promise<void> {
  return changeStored(({ settings }) => ({ settings: { ...settings, ...patch } })).catch(reportSaveFailure);
}
