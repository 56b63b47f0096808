import { requireOptionalNativeModule } from "expo";
import { Directory, Paths } from "expo-file-system";

/** Every directory that holds the user's data. `SQLite` is expo-sqlite's default. */
const DIRECTORY_NAMES = ["SQLite", "recovery", "screenshots"] as const;

export type PrivateDirectoryName = (typeof DIRECTORY_NAMES)[number];

// The module exists only on iOS. Android excludes all app data in its manifest.
const backupExclusion = requireOptionalNativeModule<{ excludeDirectory: (uri: string) => void }>(
  "BackupExclusion",
);

export function getPrivateDirectory(name: PrivateDirectoryName): Directory {
  return new Directory(Paths.document, name);
}

/** Creates each private directory and excludes it from system backups. */
export function preparePrivateDirectories(): void {
  for (const directory of DIRECTORY_NAMES.map(getPrivateDirectory)) {
    directory.create({ idempotent: true });
    backupExclusion?.excludeDirectory(directory.uri);
  }
}
