import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { BackupFiles } from "@/types/services";

const EXPORTS = "exports";
/** Where a picked file is copied. */
const PICKED = "DocumentPicker";

/** Android holds what it reads or writes at least twice in a small heap, so a file goes piece by piece. */
const PIECE_BYTES = 1_000_000;

function removeFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** A cloud drive on Android may give a pipe, which has no size and cannot be read through a file handle. */
async function localCopy(picked: File): Promise<File> {
  if (Platform.OS === "ios") return picked;
  new Directory(Paths.cache, PICKED).create({ intermediates: true, idempotent: true });
  const copy = new File(Paths.cache, PICKED, "import");
  await picked.copy(copy, { overwrite: true });
  return copy;
}

async function readInPieces(file: File): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) bytes.set(await handle.readBytes(PIECE_BYTES), at);
  } finally {
    handle.close();
  }
  return bytes;
}

export const backupFiles: BackupFiles = {
  async write(name, pieces) {
    // The file outlives the share sheet, since the receiving app may read it later; the next export replaces it.
    removeFolder(EXPORTS);
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      for (const piece of pieces) await handle.writeBytes(new TextEncoder().encode(piece));
    } finally {
      handle.close();
    }
    return file.uri;
  },

  share: (_name, uri) =>
    shareAsync(uri, { mimeType: "application/json", UTI: "public.json", dialogTitle: "Keep this file" }),

  async pick(checkSize) {
    // Any type, since Android often labels JSON as application/octet-stream. Only on iOS does the picker make the copy:
    // Android would make it on the main thread, at any size, and in a folder that Expo Go may not let the app read.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: Platform.OS === "ios" });
    if (!assets) return null;
    try {
      checkSize(assets[0].size ?? 0);
      const file = await localCopy(new File(assets[0].uri));
      checkSize(file.size);
      return await readInPieces(file);
    } finally {
      removeFolder(PICKED);
    }
  },

  removeLeftovers: () => [EXPORTS, PICKED].forEach(removeFolder),
};
