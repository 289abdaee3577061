import { randomUUID } from "expo-crypto";
import { MAX_BACKUP_BYTES } from "@/journal/backup";
import type { Device, StoredKey } from "@/types/storage";
import type { OnProgress } from "@/types/work";
import { FORMATS } from "./formats";
import { layOut, slicesOf } from "./parts";
import { nothingHeld, VERSION, type Held } from "./read";

/** iOS replaces a text safely only while it stays under 1,024 characters, and three heads may share one text. */
const INLINE_LENGTH = 150;
/** A journal never grows past what its own backup may weigh, less the rest of that file. */
const MAX_BYTES = MAX_BACKUP_BYTES - 1000;

export const SET_ASIDE = "setAside";

export async function setAside(device: Device, { unreadable }: Held): Promise<void> {
  for (const [name, text] of unreadable) {
    if (text !== null) await device.set(`${SET_ASIDE}/${randomUUID()}/${name}`, text);
    // Each is copied once, also when the write that follows fails and is tried again.
    unreadable.set(name, null);
  }
}

/** Writes a value's new parts and index under fresh names. Nothing changes until the returned head is stored. */
export async function stage(
  device: Device,
  key: StoredKey,
  value: unknown,
  current: Held,
  onProgress?: OnProgress,
): Promise<Held> {
  const staged = { ...nothingHeld(key), value };
  if (value === null) return staged;
  const list = FORMATS[key].list ? (value as unknown[]) : slicesOf(JSON.stringify(value));
  if (list.length <= 1) {
    const head = JSON.stringify({ version: VERSION, value });
    if (head.length <= INLINE_LENGTH) return { ...staged, head };
  }

  const index = `${key}/${randomUUID().slice(-12)}`;
  let bytes = 0;
  let done = 0;
  for (const laid of layOut(list, current.parts)) {
    const fresh = "text" in laid;
    const part = fresh
      ? { name: `${index}.${done}`, items: laid.items, bytes: new TextEncoder().encode(laid.text).length }
      : laid;
    bytes += part.bytes;
    if (bytes > MAX_BYTES) throw new Error("The journal would pass 100 MB.");
    if (fresh) await device.set(part.name, laid.text);
    staged.parts.push(part);
    done += part.items.length;
    onProgress?.(done / list.length);
  }
  await device.set(index, JSON.stringify(staged.parts.map((part) => [part.name, part.bytes])));
  return { ...staged, index, head: JSON.stringify({ version: VERSION, index }) };
}
