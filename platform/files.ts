import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService } from "@/libs/services/files";

import { toInputFile } from "./file-store";

const EXPORT_DIRECTORY_NAME = "exports";
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  "DocumentPicker",
  "ImagePicker",
  "ImageManipulator",
];

/** The error codes of iOS and Android. */
const PICKER_CANCELLED_CODES = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes(Object(error).code)) return null;
    throw error;
  }
}

/** On iOS, `createFile` throws if the name is taken, as it is by an earlier backup of the same day. */
function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidateName = name;
  for (let copyNumber = 2; usedNames.has(candidateName); copyNumber += 1) {
    candidateName = name.replace(".", `-${copyNumber}.`);
  }
  return candidateName;
}

export const files: FileService = {
  async pickFile() {
    // A MIME filter disables valid CSV files on Android, so the reader checks the content instead.
    const asset = (await getDocumentAsync({ type: "*/*" })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { ...toInputFile(file), name: asset.name, dispose: () => file.delete() };
  },

  // The file stays until the next launch, because the receiving app may read it late.
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async saveFile({ name, mimeType, text }) {
    const directory = await pickDirectory();
    directory?.createFile(findUnusedName(directory, name), mimeType).write(text);
    return directory !== null;
  },

  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
