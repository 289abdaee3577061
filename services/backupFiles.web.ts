import { getDocumentAsync } from "expo-document-picker";
import type { BackupFiles } from "@/types/services";

/** Long enough for any browser to have started the download. */
const LINK_LIFE_MS = 60_000;

export const backupFiles: BackupFiles = {
  async share(name, text) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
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
