import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StorageBackend } from "@/types/storage";
import { createQueue } from "@/utils/queue";

/** A phone runs one copy of the app, so there is nobody to announce to, and never evicts its data. */
export const backend: StorageBackend = {
  getMany: async (names) =>
    names.length === 0 ? [] : (await AsyncStorage.multiGet(names)).map(([, text]) => text ?? null),
  set: (name, text) => AsyncStorage.setItem(name, text),
  removeMany: async (names) => (names.length === 0 ? undefined : AsyncStorage.multiRemove(names)),
  names: () => AsyncStorage.getAllKeys(),
  persist: async () => undefined,
  exclusive: createQueue(),
  announce: () => undefined,
  onAnnounced: () => () => undefined,
};
