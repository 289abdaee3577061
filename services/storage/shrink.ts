import type { StorageBackend } from "@/types/storage";
import { headText, newRevision } from "./heads";
import { byteLength, indexText, partText } from "./parts";
import type { Snapshot } from "./read";
import { commit } from "./write";

const IOS_INLINE_LENGTH = 1024;

/** Overwrites a text with a shorter one. iOS loses a text on its way down past 1,024 characters, so spaces hold it above. */
async function overwrite(backend: StorageBackend, name: string, text: string): Promise<void> {
  const [old] = await backend.getMany([name]);
  await commit(backend, name, (old ?? "").length > IOS_INLINE_LENGTH ? text.padEnd(IOS_INLINE_LENGTH + 1) : text, old);
}

/** The one item that `before` has and `after` lacks, if that is all the difference. */
function onlyRemoved(before: unknown[], after: unknown[]): unknown {
  if (after.length !== before.length - 1) return undefined;
  const gap = before.findIndex((item, at) => item !== after[at]);
  return after.every((item, at) => at < gap || item === before[at + 1]) ? before[gap] : undefined;
}

/**
 * Stores the entries by overwriting one part, when they differ from the stored ones by a single deletion. That needs
 * no free space, so a player can delete entries to make room. Null for any other change.
 */
export async function shrinkInPlace(
  backend: StorageBackend,
  current: Snapshot,
  entries: unknown[],
): Promise<Snapshot | null> {
  const removed = onlyRemoved(current.value as unknown[], entries);
  const part = removed === undefined ? undefined : current.parts.find(({ items }) => items.includes(removed));
  if (!part || entries.length === 0) return null;

  const items = part.items.filter((item) => item !== removed);
  const text = partText(items.map((item) => JSON.stringify(item)));
  const parts = current.parts.map((other) => (other === part ? { ...part, items, bytes: byteLength(text) } : other));
  const { index } = current;
  const revision = newRevision();
  const head = index === null ? current.head : headText({ index, revision });

  // The head comes first, so that no other browser tab goes on trusting its copy of the part.
  if (head !== null && head !== current.head) await commit(backend, "entries", head, current.head);
  await overwrite(backend, part.name, text);
  // The deletion is safe by now. An index that keeps the old size only overstates the journal's.
  if (index !== null) await overwrite(backend, index, indexText(parts)).catch(() => undefined);
  return { ...current, value: entries, parts, head, revision };
}
