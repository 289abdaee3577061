import { getDocumentAsync } from "expo-document-picker";
import type { BackupFiles } from "@/types/services";

/** Long enough for any browser to have started the download. */
const LINK_LIFE_MS = 60_000;

export const backupFiles: BackupFiles = {
  write: async (_name, pieces) => URL.createObjectURL(new Blob([...pieces], { type: "application/json" })),

  async share(name, uri) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  },

  async pick(checkSize) {
    const asset = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    checkSize(asset.file.size);
    return new Uint8Array(await asset.file.arrayBuffer());
  },

  // A browser keeps no copy of its own.
  removeLeftovers: () => undefined,
};
