import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { BackupFiles } from "@/types/services";

const EXPORTS = "exports";
/** Where the document picker copies a picked file on both platforms. */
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
    // Any type: Android often labels JSON as application/octet-stream.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets) return null;
    try {
      const file = new File(assets[0].uri);
      checkSize(file.size);
      return await file.bytes();
    } finally {
      removeFolder(PICKED);
    }
  },

  removeLeftovers: () => [EXPORTS, PICKED].forEach(removeFolder),
};
