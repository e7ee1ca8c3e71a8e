import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";

// Both run off the event loop.

export const inflate: (bytes: Buffer) => Promise<Buffer> = promisify(gunzip);

/** Gives a copy, as zlib's own buffer is part of a larger one. */
export async function deflate(bytes: Buffer): Promise<Buffer> {
  return Buffer.from(await promisify(gzip)(bytes, { level: 3 }));
}
