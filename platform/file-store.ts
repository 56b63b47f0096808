import { File } from "expo-file-system";

import type { FileStore, InputFile } from "@/libs/services/files";

import { getPrivateDirectory, type PrivateDirectoryName } from "./private-directories";

export function toInputFile(file: File): InputFile {
  return { byteCount: file.size, readBytes: () => file.bytes() };
}

/** Callers keep names, never URIs, because the path of the app's container changes on iOS. */
export function createFileStore(directoryName: PrivateDirectoryName): FileStore {
  const getFile = (name: string): File => new File(getPrivateDirectory(directoryName), name);
  return {
    writeFile: async (name, content) => {
      const file = getFile(name);
      file.create();
      file.write(content);
    },
    openFile: async (name) => toInputFile(getFile(name)),
    getUri: (name) => getFile(name).uri,
    deleteFilesExcept: async (retainedNames) => {
      for (const entry of getPrivateDirectory(directoryName).list()) {
        if (!retainedNames.includes(entry.name)) entry.delete();
      }
    },
  };
}
