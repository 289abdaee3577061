import { create } from "zustand";
import { emptyCatalog, fillLexicon, updateCatalog, type Catalog } from "@/search/catalog";
import type { Work } from "@/types/work";
import { runInSlices } from "@/utils/slices";
import { useStored } from "./useStored";

interface CatalogState {
  catalog: Catalog;
  /** Set while folding has outlasted its first slice, when the catalog is too old to show. */
  preparing: boolean;
  /** How many documents the near spellings cover. */
  spelled: number;
}

export const useCatalog = create<CatalogState>(() => ({ catalog: emptyCatalog(), preparing: false, spelled: 0 }));

let running = false;

const isBehind = (): boolean => useCatalog.getState().catalog.entries !== useStored.getState().entries;

function* catchUp(): Work<void> {
  running = true;
  try {
    while (isBehind()) {
      const catalog = yield* updateCatalog(useCatalog.getState().catalog, useStored.getState().entries);
      useCatalog.setState({ catalog, preparing: catalog.entries !== useStored.getState().entries });
      for (const fraction of fillLexicon(catalog)) {
        yield fraction;
        if (isBehind()) break;
      }
    }
    useCatalog.setState(({ catalog }) => ({ spelled: catalog.lexicon.size }));
  } finally {
    running = false;
  }
}

/** Brings the catalog up to date between frames. One edit is done before this returns. */
export function prepareSearch(): void {
  if (!running) void runInSlices(catchUp());
  if (isBehind()) useCatalog.setState({ preparing: true });
}
