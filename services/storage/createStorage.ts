import { z } from "zod";
import type { Device, Stored, StoredKey } from "@/types/storage";
import type { OnProgress } from "@/types/work";
import { STORED_KEYS } from "./formats";
import { parseJson } from "./parts";
import { namesUnder, readKey, type Held } from "./read";
import { SET_ASIDE, setAside, stage } from "./write";

/** New heads for several keys. Storing this one text commits them all; it then outranks the keys' own heads. */
const PENDING = "pending";
const pendingSchema = z.partialRecord(z.enum(STORED_KEYS), z.string().nullable());
type Heads = z.infer<typeof pendingSchema>;

/** Each key is replaced whole or not at all. Calls must not overlap: make them inside `device.exclusive`. */
export interface Storage {
  load<Key extends StoredKey>(key: Key): Promise<{ value: Stored[Key]; damaged: boolean }>;
  save<Key extends StoredKey>(key: Key, value: Stored[Key]): Promise<void>;
  /** Saves several keys, all or none. */
  saveTogether(changes: Partial<Stored>, onProgress?: OnProgress): Promise<void>;
  /** Deletes a key and all its parts. It needs no free space. */
  remove(key: StoredKey): Promise<void>;
  removeSetAside(): Promise<void>;
}

const ignore = (): void => undefined;

export function createStorage(device: Device): Storage {
  const held = new Map<StoredKey, Held>();

  const put = (name: string, text: string | null): Promise<void> =>
    text === null ? device.removeMany([name]) : device.set(name, text);
  const headsIn = (text: string | null): Heads =>
    text === null ? {} : (pendingSchema.safeParse(parseJson(text)).data ?? {});

  /** Reads only the head while it is the one last seen. */
  async function current(key: StoredKey): Promise<Held> {
    const [pending, own] = await device.getMany([PENDING, key]);
    const { [key]: head = own } = headsIn(pending);
    const known = held.get(key);
    if (known?.head === head) return known;
    const read = await readKey(device, key, head, known?.parts ?? []);
    held.set(key, read);
    return read;
  }

  /** iOS keeps a failed write in memory and may flush it later, so the old text is put back. */
  async function commit(name: string, text: string | null, old: string | null): Promise<void> {
    try {
      await put(name, text);
    } catch (error) {
      await put(name, old).catch(ignore);
      throw error;
    }
  }

  async function settlePending(): Promise<void> {
    const [pending] = await device.getMany([PENDING]);
    if (pending === null) return;
    for (const [key, head] of Object.entries(headsIn(pending))) await put(key, head);
    await put(PENDING, null);
  }

  /** Deletes what earlier saves, whole or broken off, left under these keys. */
  async function sweep(keys: StoredKey[]): Promise<void> {
    for (const key of keys) {
      const [{ index, parts, unreadable }, names] = await Promise.all([current(key), namesUnder(device, key)]);
      const inUse = new Set([index, ...parts.map((part) => part.name)]);
      if (unreadable.size === 0) await device.removeMany(names.filter((name) => !inUse.has(name)));
    }
  }

  async function saveTogether(changes: Partial<Stored>, onProgress?: OnProgress): Promise<void> {
    const before = new Map<StoredKey, Held>();
    for (const key of STORED_KEYS.filter((one) => changes[one] !== undefined)) {
      const state = await current(key);
      if (state.value !== changes[key] || state.unreadable.size > 0) before.set(key, state);
    }
    if (before.size === 0) return;
    await settlePending();

    const after = new Map<StoredKey, Held>();

    try {
      for (const [key, state] of before) {
        await setAside(device, state);
        after.set(key, await stage(device, key, changes[key], state, key === "entries" ? onProgress : undefined));
      }
      const heads = [...after].map(([key, { head }]) => [key, head] as const);
      const [name, text] =
        heads.length === 1 ? heads[0] : ([PENDING, JSON.stringify(Object.fromEntries(heads))] as const);
      await commit(name, text, name === PENDING ? null : (before.get(name)?.head ?? null));
    } catch (error) {
      await sweep([...before.keys()]).catch(ignore);
      throw error;
    }

    after.forEach((state, key) => held.set(key, state));
    // The save is safe by now. Whatever of this fails, the next save does.
    await sweep([...after.keys()]).catch(ignore);
    if (after.size > 1) await settlePending().catch(ignore);
  }

  return {
    async load<Key extends StoredKey>(key: Key) {
      const { value, unreadable } = await current(key);
      return { value: value as Stored[Key], damaged: unreadable.size > 0 };
    },
    save: (key, value) => saveTogether({ [key]: value }),
    saveTogether,
    async remove(key) {
      await settlePending();
      await commit(key, null, (await current(key)).head);
      await sweep([key]);
    },
    removeSetAside: async () => device.removeMany(await namesUnder(device, SET_ASIDE)),
  };
}
