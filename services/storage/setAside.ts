import { randomUUID } from "expo-crypto";
import type { StorageBackend } from "@/types/storage";
import { namesUnder } from "./parts";
import type { Snapshot } from "./read";
import { skippingUnreadable, UNREADABLE } from "./unreadable";

/** Copies of damaged texts. */
const SET_ASIDE = "setAside";
/** A text that cannot be read cannot be copied. It stays where it is, and `skipped/NAME` keeps it from deletion. */
const SKIPPED = "skipped";

export const ASIDE_FOLDERS = [SET_ASIDE, SKIPPED];

/** Of all the `names` in the store, those that are marked as skipped. */
export function skippedAmong(names: readonly string[]): string[] {
  return names.filter((name) => name.startsWith(`${SKIPPED}/`)).map((name) => name.slice(SKIPPED.length + 1));
}

/** Makes the damaged texts of a key safe from the write that follows. */
export async function setAside(backend: StorageBackend, { damagedTexts }: Snapshot): Promise<void> {
  for (const [name, text] of damagedTexts) {
    if (text !== UNREADABLE) await backend.set(`${SET_ASIDE}/${randomUUID()}/${name}`, text);
    // A head has to be overwritten, and one that cannot be read points to nothing that salvage has not seen.
    else if (name.includes("/")) await backend.set(`${SKIPPED}/${name}`, "");
    // Each is copied once, also when the write that follows fails and is tried again.
    damagedTexts.delete(name);
  }
}

export function unmarkSkipped(backend: StorageBackend, names: string[]): Promise<void> {
  return backend.removeMany(names.map((name) => `${SKIPPED}/${name}`));
}

/** Every damaged text that is kept, by name, with those that there has been no room to copy yet. */
export async function readSetAside(
  backend: StorageBackend,
  snapshots: Snapshot[],
): Promise<[name: string, text: string][]> {
  const names = [...(await namesUnder(backend, SET_ASIDE)), ...skippedAmong(await backend.names())];
  const texts = await skippingUnreadable(backend).getMany(names);
  return [
    ...names.map((name, at): [string, string] => [name, texts[at] ?? UNREADABLE]),
    ...snapshots.flatMap(({ damagedTexts }) => [...damagedTexts]),
  ].filter(([, text]) => text !== UNREADABLE);
}
