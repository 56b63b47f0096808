import { createInputFile } from "@/dev/node/services";

export function createFakeFiles() {
  const files = {
    /** The content that the next pick returns. Null cancels the picker. */
    pickedContent: null,
    undisposedCount: 0,
    sharedFiles: [],
    savedFiles: [],
    async pickFile() {
      if (files.pickedContent === null) return null;
      files.undisposedCount += 1;
      return {
        ...createInputFile(files.pickedContent),
        name: "picked-file",
        dispose: () => (files.undisposedCount -= 1),
      };
    },
    shareFile: async (file) => void files.sharedFiles.push(file),
    saveFile: async (file) => files.savedFiles.push(file) > 0,
    deleteTemporaryFiles: () => void files.sharedFiles.splice(0),
  };
  return files;
}

export function createFakeFileStore() {
  const contentsByName = new Map();
  return {
    contentsByName,
    writeFile: async (name, content) => void contentsByName.set(name, content),
    openFile: async (name) => createInputFile(contentsByName.get(name)),
    getUri: (name) => `file:///${name}`,
    async deleteFilesExcept(retainedNames) {
      for (const name of contentsByName.keys()) {
        if (!retainedNames.includes(name)) contentsByName.delete(name);
      }
    },
  };
}
