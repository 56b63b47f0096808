import { useState } from "react";

import { FileRejection } from "@/libs/formats/file-rejection";
import type { PickedFile } from "@/libs/services/files";

import { useTask } from "./use-task";

interface FileReader {
  rejection: FileRejection | null;
  loadFile: () => Promise<void>;
}

/** Opens a file, passes it to `readFile` and disposes of it. Keeps the latest file's rejection. */
export function useFileReader(
  operation: string,
  openFile: () => Promise<PickedFile | null>,
  readFile: (file: PickedFile) => Promise<void>,
): FileReader {
  const [rejection, setRejection] = useState<FileRejection | null>(null);

  const loadFile = useTask(
    operation,
    "That file couldn’t be opened. Nothing was changed.",
    async () => {
      const file = await openFile();
      if (file === null) return;
      setRejection(null);
      try {
        await readFile(file);
      } catch (error) {
        if (!(error instanceof FileRejection)) throw error;
        setRejection(error);
      } finally {
        file.dispose?.();
      }
    },
  );

  return { rejection, loadFile };
}
