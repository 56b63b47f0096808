import { del, entries, set } from "idb-keyval";

import type { FileService, FileStore, InputFile, OutputFile } from "@/libs/services/files";

import { isSimulated } from "../simulations";

function toInputFile(blob: Blob): InputFile {
  return {
    byteCount: blob.size,
    readBytes: async () =>
      isSimulated("slow-files") ? new Promise(() => {}) : new Uint8Array(await blob.arrayBuffer()),
  };
}

export function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", ...options });
    input.addEventListener("change", () => resolve([...(input.files ?? [])]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

async function downloadFile({ name, mimeType, text }: OutputFile): Promise<void> {
  if (isSimulated("export-failure")) throw new Error("simulated export failure");
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

export const files: FileService = {
  pickFile: async () => {
    const [file] = await chooseFiles();
    return file ? { ...toInputFile(file), name: file.name } : null;
  },
  shareFile: downloadFile,
  saveFile: (file) => downloadFile(file).then(() => true),
  deleteTemporaryFiles: () => {},
};

/** Keeps files in IndexedDB, and an object URL for each because `getUri` is synchronous. */
export async function openFileStore(directoryName: string): Promise<FileStore> {
  const keyPrefix = `${directoryName}/`;
  const urlsByName = new Map<string, string>();
  for (const [key, blob] of await entries<string, Blob>()) {
    if (key.startsWith(keyPrefix)) {
      urlsByName.set(key.slice(keyPrefix.length), URL.createObjectURL(blob));
    }
  }
  const getUri = (name: string): string => urlsByName.get(name) ?? "blob:missing";

  return {
    getUri,
    writeFile: async (name, content) => {
      const blob = new Blob([content]);
      await set(keyPrefix + name, blob);
      urlsByName.set(name, URL.createObjectURL(blob));
    },
    openFile: async (name) => toInputFile(await (await fetch(getUri(name))).blob()),
    deleteFilesExcept: async (retainedNames) => {
      for (const name of [...urlsByName.keys()].filter(
        (storedName) => !retainedNames.includes(storedName),
      )) {
        urlsByName.delete(name);
        await del(keyPrefix + name);
      }
    },
  };
}
