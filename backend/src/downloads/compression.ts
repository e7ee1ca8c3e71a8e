import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";

// Both run off the event loop.

export const inflate: (bytes: Buffer) => Promise<Buffer> = promisify(gunzip);

export function deflate(bytes: Buffer): Promise<Buffer> {
  return promisify(gzip)(bytes, { level: 3 });
}
