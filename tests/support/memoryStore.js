// AsyncStorage in memory, with the faults of the real ones. It follows the library's native source.
import { Buffer } from "node:buffer";

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const IOS_INLINE_LENGTH = 1024;

const sizeOf = (texts) => [...texts.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);

export const store = {
  reset(platform = "android", texts = {}) {
    Object.assign(store, { platform, disk: new Map(Object.entries(texts)), writes: 0, bytesWritten: 0 });
    store.restart();
  },

  /** The process starts again: only what reached the disk is left, and every fault is lifted. */
  restart() {
    Object.assign(store, {
      memory: new Map(store.disk),
      capacity: Infinity,
      failsAt: () => false,
      killAt: Infinity,
      dead: false,
      /** Whether a read of this name throws, or never ends. The list of names is read as "". */
      throwsOn: () => false,
      hangsOn: () => false,
    });
  },

  /** Counting from 0 for the next write. */
  failWrite(index, { andAllLater = false } = {}) {
    const target = store.writes + index;
    store.failsAt = (write) => (andAllLater ? write >= target : write === target);
  },

  killAtWrite(index) {
    store.killAt = store.writes + index;
  },

  leaveFree(bytes) {
    store.capacity = sizeOf(store.disk) + bytes;
  },

  texts: () => Object.fromEntries(store.disk),
};
store.reset();

function write(change, { growth = 0, beforeDying = () => {} } = {}) {
  const index = store.writes++;
  if (index === store.killAt) {
    beforeDying();
    store.dead = true;
  }
  if (store.dead) throw new Error("The app was killed");
  const fails =
    store.failsAt(index) || (growth > 0 && store.capacity < Infinity && sizeOf(store.disk) + growth > store.capacity);
  // iOS changes its memory first, and any later write that succeeds flushes it.
  if (!fails || store.platform === "ios") change(store.memory);
  if (fails) throw new Error("database or disk is full");
  store.disk = new Map(store.memory);
}

async function read(name) {
  if (store.hangsOn(name)) await new Promise(() => {});
  if (store.dead || store.throwsOn(name)) throw new Error("disk I/O error");
  const text = store.memory.get(name) ?? null;
  if (store.platform === "android" && text !== null && Buffer.byteLength(text) > ANDROID_ROW_BYTES) {
    throw new Error("Row too big to fit into CursorWindow");
  }
  return text;
}

const AsyncStorage = {
  async setItem(name, text) {
    const old = store.disk.get(name) ?? "";
    // Text crosses to the native side as UTF-8, where half of a surrogate pair does not survive.
    write((memory) => memory.set(name, Buffer.from(text).toString()), {
      growth: Buffer.byteLength(text) - Buffer.byteLength(old),
      beforeDying() {
        const losesItsFile =
          store.platform === "ios" && old.length > IOS_INLINE_LENGTH && text.length <= IOS_INLINE_LENGTH;
        if (losesItsFile) store.disk.delete(name);
      },
    });
    store.bytesWritten += Buffer.byteLength(text);
  },
  multiRemove: async (names) => write((memory) => names.forEach((name) => memory.delete(name))),
  multiGet: (names) => Promise.all(names.map(async (name) => [name, await read(name)])),
  async getAllKeys() {
    await read("");
    return [...store.memory.keys()];
  },
};

export default AsyncStorage;
