import { CryptoDigestAlgorithm, digest } from "expo-crypto";

export function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer | null> {
  return digest(CryptoDigestAlgorithm.SHA256, bytes);
}
