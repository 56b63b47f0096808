import { z } from "zod";

import type { Timestamp } from "../../ledger/ordering";
import { timestampSchema, type LedgerData } from "../../ledger/records";
import type { CryptoService } from "../../services/crypto";
import type { InputFile } from "../../services/files";
import { FileRejection, readUtf8Text } from "../file-rejection";
import { computeChecksum } from "./checksum";
import { validateLedgerData } from "./validate-ledger-data";

const SCHEMA_VERSION = 1;
const MAX_BACKUP_MEGABYTES = 100;

export interface Backup {
  exportedAt: Timestamp;
  data: LedgerData;
}

const versionSchema = z.object({ schemaVersion: z.number() });
const envelopeSchema = z.object({
  exportedAt: z.unknown(),
  data: z.looseObject({}),
  checksum: z.string(),
});

export async function writeBackup(
  { exportedAt, data }: Backup,
  crypto: CryptoService,
): Promise<string> {
  const checksum = await computeChecksum(data, crypto);
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, exportedAt, data, checksum });
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? "");
  } catch {
    const cause = text === null ? "It is not UTF-8 text, so it may be" : "It may be";
    throw new FileRejection(
      "This file is not JSON",
      `${cause} another kind of file, or a backup that was cut short. Choose a .json file made with “Back up”.`,
    );
  }
}

function buildMissingPartRejection(part: string): FileRejection {
  return new FileRejection(
    "This is not a Duedot backup",
    `The file is JSON, but it has no valid ${part}. Choose a file made with “Back up”.`,
  );
}

function assertKnownVersion(json: unknown): void {
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) throw buildMissingPartRejection("format version");
  if (version > SCHEMA_VERSION) {
    throw new FileRejection(
      "Made by a newer version",
      "A newer version of Duedot made this backup. Update the app, then try again.",
    );
  }
  if (version !== SCHEMA_VERSION) throw buildMissingPartRejection("format version");
}

/** Checks size, JSON, version, checksum and records, in that order. Rejects with a `FileRejection`. */
export async function readBackup(file: InputFile, crypto: CryptoService): Promise<Backup> {
  const json = parseJson(await readUtf8Text(file, MAX_BACKUP_MEGABYTES));
  assertKnownVersion(json);

  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) throw buildMissingPartRejection("date, data or checksum");
  // Data without a canonical form, such as text with a lone surrogate, matches no checksum.
  const checksum = await computeChecksum(envelope.data, crypto).catch(() => null);
  if (checksum !== envelope.checksum.toLowerCase()) {
    throw new FileRejection(
      "Checksum mismatch",
      "This backup was changed or damaged after it was made. Try another copy of the file.",
    );
  }

  const exportedAt = timestampSchema.safeParse(envelope.exportedAt).data;
  if (exportedAt === undefined) throw buildMissingPartRejection("export date");
  return { exportedAt, data: validateLedgerData(envelope.data) };
}
