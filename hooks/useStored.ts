import { create } from "zustand";
import { createStorage, type Storage } from "@/services/storage/createStorage";
import { device } from "@/services/storage/device";
import { EMPTY, STORED_KEYS } from "@/services/storage/formats";
import type { Stored, StoredKey } from "@/types/storage";
import type { OnProgress } from "@/types/work";

interface StoredState extends Stored {
  phase: "loading" | "ready" | "failed";
  /** Why loading failed. */
  failure: string;
  /** Keys that could not be read in full since the launch. */
  damaged: StoredKey[];
}

/** A copy of what storage holds. It changes only after a write has succeeded. */
export const useStored = create<StoredState>(() => ({ ...EMPTY, phase: "loading", failure: "", damaged: [] }));

let storage: Storage;

/** Brings memory up to date with storage, which another browser tab may have written. */
async function refresh(): Promise<StoredKey[]> {
  const loaded = await Promise.all(STORED_KEYS.map((key) => storage.load(key)));
  const damaged = STORED_KEYS.filter((_, at) => loaded[at].damaged);
  const values = Object.fromEntries(STORED_KEYS.map((key, at) => [key, loaded[at].value]));
  const known = useStored.getState().damaged;
  const fresh = damaged.filter((key) => !known.includes(key));
  useStored.setState({ ...values, damaged: fresh.length > 0 ? [...known, ...fresh] : known });
  return damaged;
}

export async function loadStored(): Promise<void> {
  try {
    await device.exclusive(async () => {
      storage = createStorage(device);
      const damaged = await refresh();
      useStored.setState({ phase: "ready" });
      // Saving sets the unreadable texts aside. If there is no room now, the next save of that key does it.
      for (const key of damaged) await storage.save(key, useStored.getState()[key]).catch(() => undefined);
    });
  } catch (error) {
    useStored.setState({ phase: "failed", failure: error instanceof Error ? error.message : "" });
  }
}

/** Runs a write in its turn, on what storage holds by then. */
function inTurn(write: () => Promise<void>): Promise<void> {
  return device.exclusive(async () => {
    if (useStored.getState().phase !== "ready") throw new Error("The journal has not loaded.");
    await write();
    device.announce();
  });
}

/** Stores the keys that `plan` returns, all or none. Rejects when the write fails. */
export function changeStored(plan: (stored: Stored) => Partial<Stored>, onProgress?: OnProgress): Promise<void> {
  return inTurn(async () => {
    await refresh();
    const changes = plan(useStored.getState());
    await storage.saveTogether(changes, onProgress);
    useStored.setState(changes);
  });
}

/** Deletes everything but the settings. */
export function eraseHistory(): Promise<void> {
  return inTurn(async () => {
    try {
      await storage.removeSetAside();
      for (const key of ["draft", "recentFilters", "entries"] as const) await storage.remove(key);
    } finally {
      await refresh();
    }
  });
}

export function followOtherTabs(): () => void {
  // A read that fails here is made again before the next write.
  return device.onAnnounced(() => void device.exclusive(refresh).catch(() => undefined));
}
