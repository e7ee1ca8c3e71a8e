/** Null over plain HTTP, where browsers offer no hashing. */
export async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer | null> {
  return globalThis.crypto?.subtle?.digest("SHA-256", bytes) ?? null;
}
