import type { OnProgress } from "@/journal/work";
import type { Damage, StorageBackend, Stored, StoredKey } from "@/types/storage";
import { LoadError } from "./errors";
import { EMPTY, HISTORY_KEYS, STORED_KEYS } from "./formats";
import { CLEARING, emptyHead, headShape, isFromNewerApp, parsePending, PENDING, readHeads } from "./heads";
import { namesUnder } from "./parts";
import { emptySnapshot, readWhole, type Snapshot } from "./read";
import { salvageKey } from "./salvage";
import { ASIDE_FOLDERS, readSetAside, setAside, skippedAmong, unmarkSkipped } from "./setAside";
import { shrinkInPlace } from "./shrink";
import { skippingUnreadable, UNREADABLE, withDeadline } from "./unreadable";
import { commit, stage } from "./write";

/**
 * Each key is replaced whole or not at all, and no text is deleted unless it was superseded or cleared.
 * Calls must not overlap: make them inside `backend.exclusive`.
 */
export interface Storage {
  /** The first read of every key. It throws when a read fails or hangs. */
  open(): Promise<void>;
  load(): Promise<{ stored: Stored; damage: Damage[] }>;
  /** Saves the given keys, all or none. */
  save(changes: Partial<Stored>, onProgress?: OnProgress): Promise<void>;
  /** Stores what was salvaged, and finishes what an earlier launch broke off. */
  repair(): Promise<void>;
  /** Deletes everything but the settings. It needs no free space. */
  clear(): Promise<void>;
  damagedTexts(): Promise<[name: string, text: string][]>;
}

/** Whether a key is stored in its head alone, with no parts to delete later. */
const isInline = (key: StoredKey, snapshot?: Snapshot): boolean =>
  snapshot?.index === null && !snapshot.damage && snapshot.head !== emptyHead(key);

const ignore = (): void => undefined;

/** With `skipUnreadable`, a text whose read throws counts as damage and no longer stops the load. */
export function createStorage(platform: StorageBackend, { skipUnreadable = false } = {}): Storage {
  const timed = withDeadline(platform);
  // After the load there is no deadline, which would also pass while a phone keeps the app suspended.
  const backend = skipUnreadable ? skippingUnreadable(timed) : platform;
  const snapshots = new Map<StoredKey, Snapshot>();
  /** Texts that an earlier launch had to skip, and that this one has read. */
  let regained: string[] = [];

  async function read(reader: StorageBackend, key: StoredKey, head: string | null): Promise<Snapshot> {
    // A newer form has another shape. The old shape with a new number may be a damaged digit.
    if (isFromNewerApp(head) && !(skipUnreadable && headShape(head)))
      throw new LoadError("It was saved by a newer version of the app.", headShape(head) !== undefined);
    const whole = head !== null && (await readWhole(reader, key, head, snapshots.get(key)));
    if (whole && regained.length === 0) return whole;
    const marked = skippedAmong(await reader.names()).filter((name) => name.startsWith(`${key}/`));
    const back = marked.filter((name) => regained.includes(name));
    if (whole && back.length === 0) return whole;
    const names = (await namesUnder(reader, key)).filter((name) => back.includes(name) || !marked.includes(name));
    return head === null && names.length === 0 ? emptySnapshot(key) : salvageKey(reader, key, head, names, back);
  }

  /** Reads no more of a key than its head while that is the one last seen. */
  async function current(reader = backend): Promise<Map<StoredKey, Snapshot>> {
    const heads = await readHeads(reader);
    for (const [at, key] of STORED_KEYS.entries())
      if (snapshots.get(key)?.head !== heads[at]) snapshots.set(key, await read(reader, key, heads[at]));
    return snapshots;
  }

  async function finishClear(): Promise<void> {
    await backend.removeMany(await namesUnder(backend, ...HISTORY_KEYS, ...ASIDE_FOLDERS));
    await backend.removeMany([PENDING, ...HISTORY_KEYS.filter((key) => key !== "entries")]);
    await backend.removeMany(["entries"]);
    regained = [];
  }

  /** Carries out a Clear, or a save of several keys, that is committed but not finished. */
  async function settle(): Promise<void> {
    const [pending, entriesHead] = await backend.getMany([PENDING, "entries"]);
    if (entriesHead === CLEARING) return finishClear();
    const heads = pending !== null && parsePending(pending);
    if (!heads) return;
    for (const [key, head] of Object.entries(heads)) await backend.set(key, head);
    await backend.removeMany([PENDING]);
  }

  /** Deletes what earlier saves, whole or broken off, left under the keys that have since been read whole. */
  async function sweep(): Promise<void> {
    const whole = [...(await current())].filter(([, { damage }]) => !damage);
    const names = await backend.names();
    const inUse = whole.flatMap(([, { index, parts }]) => [index, ...parts.map((part) => part.name)]);
    const kept = new Set([...inUse, ...skippedAmong(names)]);
    await backend.removeMany(
      names.filter((name) => !kept.has(name) && whole.some(([key]) => name.startsWith(`${key}/`))),
    );
    await backend.removeMany(
      whole.filter(([key, { head }]) => key !== "settings" && head === emptyHead(key)).map(([key]) => key),
    );
  }

  async function replace(
    before: Map<StoredKey, Snapshot>,
    changes: Partial<Stored>,
    onProgress?: OnProgress,
  ): Promise<void> {
    const after = new Map<StoredKey, Snapshot & { head: string }>();
    const written: string[] = [];
    const tracked: StorageBackend = { ...backend, set: (name, text) => (written.push(name), backend.set(name, text)) };
    try {
      for (const [key, snapshot] of before) {
        await setAside(backend, snapshot);
        after.set(key, await stage(tracked, key, changes[key], snapshot, key === "entries" ? onProgress : undefined));
      }
      const heads = [...after].map(([key, { head }]) => [key, head] as const);
      const [pending, own] = await backend.getMany([PENDING, heads[0][0]]);
      // A damaged `pending` is replaced along with the entries that were salvaged because of it.
      if (heads.length === 1 && (pending === null || !after.has("entries"))) await commit(backend, ...heads[0], own);
      else await commit(backend, PENDING, JSON.stringify(Object.fromEntries(heads)), pending);
    } catch (error) {
      await backend.removeMany(written.filter((name) => name.includes("/"))).catch(ignore);
      await sweep().catch(ignore);
      throw error;
    }
    after.forEach((snapshot, key) => snapshots.set(key, snapshot));
  }

  async function save(changes: Partial<Stored>, onProgress?: OnProgress): Promise<void> {
    const before = new Map(
      [...(await current())].filter(
        ([key, { value, damage }]) => changes[key] !== undefined && (value !== changes[key] || damage),
      ),
    );
    if (before.size === 0) return;
    await settle();

    const entries = before.size === 1 && before.get("entries");
    const shrunk = entries && (await shrinkInPlace(backend, entries, changes.entries ?? []));
    if (shrunk) return void snapshots.set("entries", shrunk);

    await replace(before, changes, onProgress);
    // The save is safe by now. Whatever of this fails, a later save or launch does.
    const keys = [...before.keys()];
    const onlyChangedHead =
      keys.length === 1 && [before, snapshots].every((each) => isInline(keys[0], each.get(keys[0])));
    if (!onlyChangedHead) await tidyUp(keys).catch(ignore);
  }

  async function tidyUp(keys: StoredKey[]): Promise<void> {
    if (keys.includes("entries")) await unmarkSkipped(backend, regained.splice(0));
    await settle();
    await sweep();
  }

  return {
    async open() {
      const skipped = skippedAmong(await timed.names()).filter((name) => name.startsWith("entries/"));
      const texts = await skippingUnreadable(timed).getMany(skipped);
      regained = skipped.filter((_, at) => texts[at] !== UNREADABLE);
      await current(skipUnreadable ? backend : timed);
    },
    async load() {
      const all = [...(await current())];
      return {
        stored: { ...EMPTY, ...Object.fromEntries(all.map(([key, { value }]) => [key, value])) },
        damage: all.flatMap(([, { damage }]) => damage ?? []),
      };
    },
    save,
    async repair() {
      await settle();
      await sweep();
      for (const [key, { value, damage }] of snapshots) if (damage) await save({ [key]: value });
    },
    async clear() {
      await settle();
      const [head] = await backend.getMany(["entries"]);
      // With no head to overwrite, the mark needs room. Without it, what is left of a broken-off Clear shows again.
      await commit(backend, "entries", CLEARING, head).catch((error) => head === null || Promise.reject(error));
      await finishClear();
    },
    damagedTexts: () => readSetAside(backend, [...snapshots.values()]),
  };
}
