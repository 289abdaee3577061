import { create } from "zustand";
import { withoutEntry } from "@/journal/order";
import type { OnProgress } from "@/journal/work";
import { backend } from "@/services/storage/backend";
import { createStorage, type Storage } from "@/services/storage/createStorage";
import { LoadError } from "@/services/storage/errors";
import { EMPTY } from "@/services/storage/formats";
import { withinDeadline } from "@/services/storage/unreadable";
import type { Damage, Stored } from "@/types/storage";

const READ_FAILED = new LoadError("Some of it couldn't be read from this device's storage.", true);

interface StoredState extends Stored {
  phase: "loading" | "ready" | "failed";
  failure: LoadError | null;
  /** The damage that was found last. */
  damage: Damage[];
}

/** A copy of what storage holds. It changes only after a write has succeeded. */
export const useStored = create<StoredState>(() => ({ ...EMPTY, phase: "loading", failure: null, damage: [] }));

let storage: Storage;
const reported = new WeakSet<Damage>();

/** Brings memory up to date with storage, which another browser tab may have written. */
async function refresh(): Promise<void> {
  const loaded = await storage.load();
  const damage = loaded.damage.filter((one) => !reported.has(one));
  damage.forEach((one) => reported.add(one));
  useStored.setState(damage.length > 0 ? { ...loaded.stored, damage } : loaded.stored);
}

/** Resolves once the journal is open, or has failed or stalled. A load that is only slow still opens it in the end. */
export async function loadStored(options?: { skipUnreadable: boolean }): Promise<void> {
  const isOpen = (): boolean => useStored.getState().phase === "ready";
  const load = backend.exclusive(async () => {
    if (isOpen()) return;
    storage = createStorage(backend, options);
    await storage.open();
    await refresh();
    useStored.setState({ phase: "ready" });
    // If there is no room for this now, the next save of each key does it.
    await storage.repair();
  });
  await withinDeadline(load).catch((error) => {
    if (!isOpen()) useStored.setState({ phase: "failed", failure: error instanceof LoadError ? error : READ_FAILED });
  });
}

/** Runs a write in its turn, on what storage holds by then. */
function inTurn(write: () => Promise<void>): Promise<void> {
  return backend.exclusive(async () => {
    if (useStored.getState().phase !== "ready") throw new Error("The journal has not loaded.");
    await write();
    backend.announce();
  });
}

/** Stores the keys that `plan` returns, all or none. Rejects when the write fails. */
export function changeStored(plan: (stored: Stored) => Partial<Stored>, onProgress?: OnProgress): Promise<void> {
  return inTurn(async () => {
    await refresh();
    const changes = plan(useStored.getState());
    await storage.save(changes, onProgress);
    useStored.setState(changes);
  });
}

/** Deletes the entry and its draft in two writes, since one write of both would fail on a full disk. */
export async function deleteEntry(id: string): Promise<void> {
  await changeStored(({ entries }) => ({ entries: withoutEntry(entries, id) }));
  // The draft of an entry that is gone is never shown, so nothing depends on this.
  await changeStored(({ draft }) => (draft?.entryId === id ? { draft: null } : {})).catch(() => undefined);
}

/** The stored texts that could not be read in full, by name. */
export function readDamagedTexts(): Promise<[name: string, text: string][]> {
  return backend.exclusive(() => storage.damagedTexts());
}

/** Deletes everything but the settings. */
export function eraseHistory(): Promise<void> {
  return inTurn(async () => {
    try {
      await storage.clear();
    } finally {
      await refresh();
    }
  });
}

export function followOtherTabs(): () => void {
  // A read that fails here is made again before the next write.
  return backend.onAnnounced(() => void backend.exclusive(refresh).catch(() => undefined));
}
