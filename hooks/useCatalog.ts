import { create } from "zustand";
import { emptyCatalog, fillLexicon, foldTexts, updateCatalog, type Catalog } from "@/search/catalog";
import type { Work } from "@/types/work";
import { runInSlices } from "@/utils/slices";
import { useStored } from "./useStored";

/** What the catalog can answer so far. Each stage adds to the one before. */
type Stage = "nothing" | "filters" | "keywords" | "spellings";

export const useCatalog = create<{ catalog: Catalog; stage: Stage }>(() => ({
  catalog: emptyCatalog(),
  stage: "spellings",
}));

export function canAnswer(stage: Stage, keyword: string): boolean {
  return stage !== "nothing" && (stage !== "filters" || keyword.trim() === "");
}

let running = false;

const isBehind = (): boolean => useCatalog.getState().catalog.entries !== useStored.getState().entries;

function* catchUp(): Work<void> {
  running = true;
  try {
    while (isBehind()) {
      const catalog = yield* updateCatalog(useCatalog.getState().catalog, useStored.getState().entries);
      useCatalog.setState({ catalog, stage: "filters" });
      if (yield* unlessOvertaken(foldTexts(catalog), "keywords"))
        yield* unlessOvertaken(fillLexicon(catalog), "spellings");
    }
  } finally {
    running = false;
  }
}

/** Works towards a stage, but gives up when the journal changes: the next round carries on from there. */
function* unlessOvertaken(work: Work<void>, stage: Stage): Work<boolean> {
  for (const fraction of work) {
    yield fraction;
    if (isBehind()) return false;
  }
  useCatalog.setState({ stage });
  return true;
}

/** Brings the catalog up to date between frames. One edit is done before this returns. */
export function prepareSearch(): void {
  if (!running) void runInSlices(catchUp());
  if (isBehind()) useCatalog.setState({ stage: "nothing" });
}
