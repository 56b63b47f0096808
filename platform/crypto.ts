import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import type { CryptoService } from "@/libs/services/crypto";

export const cryptoService: CryptoService = {
  createId: randomUUID,
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
