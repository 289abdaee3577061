import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { BackupFiles } from "@/types/services";

const EXPORTS = "exports";
/** Where the document picker copies a picked file. */
const PICKED = "DocumentPicker";

function removeFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const backupFiles: BackupFiles = {
  async share(name, text) {
    // The file outlives the share sheet, since the receiving app may read it later; the next export replaces it.
    removeFolder(EXPORTS);
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json", dialogTitle: "Keep your backup" });
  },

  async pick(checkSize) {
    // Any type, since Android often labels JSON as application/octet-stream. Only iOS needs a copy to read from:
    // Android would make it on the main thread, at any size, and in a folder that Expo Go may not let the app read.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: Platform.OS === "ios" });
    if (!assets) return null;
    try {
      const file = new File(assets[0].uri);
      checkSize(assets[0].size ?? file.size);
      return await file.bytes();
    } finally {
      removeFolder(PICKED);
    }
  },

  removeLeftovers: () => [EXPORTS, PICKED].forEach(removeFolder),
};
