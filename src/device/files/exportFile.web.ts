import type { FileExporter } from "@/types/services/files";

/** A browser gives no signal when a download has finished reading its URL. */
const REVOKE_DELAY_MS = 60_000;

export const exportFile: FileExporter["exportFile"] = async ({ name, mime, content }) => {
  // One `Blob` per chunk lets the browser move the bytes out of the JavaScript heap.
  const parts: Blob[] = [];
  const appendPart = (part: string | Uint8Array): void => {
    parts.push(new Blob([part as BlobPart]));
  };
  if (typeof content === "function") await content(appendPart);
  else appendPart(content);

  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: mime }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
};
