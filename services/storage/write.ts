import { randomUUID } from "expo-crypto";
import { MAX_ENTRY_BYTES } from "@/journal/backup";
import type { OnProgress, Work } from "@/journal/work";
import type { StorageBackend, StoredKey } from "@/types/storage";
import { runInSlices } from "@/utils/slices";
import { JournalTooLargeError } from "./errors";
import { storedForm } from "./formats";
import { emptyHead, headText, newRevision } from "./heads";
import { byteLength, indexText, layOut, slicesOf, type Part } from "./parts";
import { emptySnapshot, type Snapshot } from "./read";

/**
 * iOS replaces a text safely only while it stays under 1,024 characters. Three heads may share one text, but never
 * that of the recent filters, which are saved by themselves.
 */
const inlineLength = (key: StoredKey): number => (key === "recentFilters" ? 1000 : 150);

/** Overwrites a text. iOS keeps a failed write in memory and may flush it later, so the old text is put back. */
export async function commit(backend: StorageBackend, name: string, text: string, old: string | null): Promise<void> {
  try {
    await backend.set(name, text);
  } catch (error) {
    await (old === null ? backend.removeMany([name]) : backend.set(name, old)).catch(() => undefined);
    throw error;
  }
}

/** The parts of a list, with the text of each new one. It refuses a list that is too large before any is written. */
function* planParts(list: unknown[], stored: Part[], index: string): Work<{ part: Part; text?: string }[]> {
  const plan: { part: Part; text?: string }[] = [];
  let bytes = 0;
  let done = 0;
  for (const laid of layOut(list, stored)) {
    const text = "text" in laid ? laid.text : undefined;
    const part = "text" in laid ? { name: `${index}.${done}`, items: laid.items, bytes: byteLength(laid.text) } : laid;
    // A backup has no line break after each entry.
    bytes += part.bytes - part.items.length;
    if (bytes > MAX_ENTRY_BYTES) throw new JournalTooLargeError("The journal would pass 100 MB.");
    plan.push({ part, text });
    done += part.items.length;
    yield done / list.length;
  }
  return plan;
}

/** Writes a value's new parts and index under fresh names. Nothing changes until the returned head is stored. */
export async function stage(
  backend: StorageBackend,
  key: StoredKey,
  value: unknown,
  current: Snapshot,
  onProgress?: OnProgress,
): Promise<Snapshot & { head: string }> {
  const staged = { ...emptySnapshot(key), value };
  const json = storedForm(key, value);
  const list = key === "entries" ? (json as unknown[]) : slicesOf(JSON.stringify(json));
  if (list.length <= 1) {
    const head = headText({ value: json });
    if (head.length <= inlineLength(key)) return { ...staged, head };
  }

  const index = `${key}/${randomUUID().slice(-12)}`;
  const plan = await runInSlices(planParts(list, current.parts, index));
  if (current.head === null && !current.damage) await commit(backend, key, emptyHead(key), null);
  for (const { part, text } of plan) {
    if (text !== undefined) await backend.set(part.name, text);
    staged.parts.push(part);
    onProgress?.(staged.parts.length / plan.length);
  }
  await backend.set(index, indexText(staged.parts));
  const { revision = newRevision() } = current;
  return { ...staged, index, revision, head: headText({ index, revision }) };
}
