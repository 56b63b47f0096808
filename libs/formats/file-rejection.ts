import type { InputFile } from "../services/files";

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A file that cannot be used. Users read `title` and `message`. */
export class FileRejection extends Error {
  readonly title: string;

  constructor(title: string, message: string) {
    super(message);
    this.title = title;
  }
}

/** Reads `file` as UTF-8, without its byte-order mark. Resolves to null for any other encoding. */
export async function readUtf8Text(file: InputFile, maxMegabytes: number): Promise<string | null> {
  if (file.byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new FileRejection(
      "This file is too large",
      `Duedot reads files of up to ${maxMegabytes} MB here. Check that you picked the right one.`,
    );
  }
  const bytes = await file.readBytes();
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
