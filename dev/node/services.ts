import { createHash, randomUUID } from "node:crypto";

import type { CryptoService } from "@/libs/services/crypto";
import type { DeviceLocale } from "@/libs/services/device";
import type { InputFile } from "@/libs/services/files";

export const nodeCrypto: CryptoService = {
  createId: randomUUID,
  computeSha256: async (text) => createHash("sha256").update(text).digest("hex"),
};

export const US_LOCALE: DeviceLocale = {
  languageTag: "en-US",
  decimalSeparator: ".",
  groupingSeparator: ",",
  currencyCode: "USD",
  firstWeekday: 0,
  uses24HourClock: false,
};

export function createInputFile(content: string | Uint8Array): InputFile {
  const bytes = Buffer.from(content);
  return { byteCount: bytes.length, readBytes: async () => bytes };
}
