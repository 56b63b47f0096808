export interface CryptoService {
  /** Returns a version 4 UUID. */
  createId: () => string;
  /** Returns the SHA-256 digest of the UTF-8 encoding of `text`, in lowercase hexadecimal. */
  computeSha256: (text: string) => Promise<string>;
}
