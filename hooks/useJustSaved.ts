import { create } from "zustand";

export const GLOW_MS = 1200;

/** The entry whose row glows because it was saved a moment ago. */
export const useJustSaved = create<{ id: string | null }>(() => ({ id: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function markJustSaved(id: string): void {
  clearTimeout(timer);
  useJustSaved.setState({ id });
  timer = setTimeout(() => useJustSaved.setState({ id: null }), GLOW_MS);
}
