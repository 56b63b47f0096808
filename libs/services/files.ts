export interface InputFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface PickedFile extends InputFile {
  name: string;
  /** Deletes the copy, where the picker made one. */
  dispose?: () => void;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet. The result does not tell whether the user shared or cancelled. */
  shareFile: (file: OutputFile) => Promise<void>;
  /** Writes `file` to a directory that the user picks. Resolves to false if the user cancels. */
  saveFile: (file: OutputFile) => Promise<boolean>;
  /** Deletes the copies that picking and sharing leave in the cache. */
  deleteTemporaryFiles: () => void;
}

/** A private, persistent directory that system backups exclude. */
export interface FileStore {
  writeFile: (name: string, content: string | Uint8Array<ArrayBuffer>) => Promise<void>;
  openFile: (name: string) => Promise<InputFile>;
  /** Returns a URI that an image view or the mail composer can load. */
  getUri: (name: string) => string;
  deleteFilesExcept: (retainedNames: string[]) => Promise<void>;
}
