import { createHash } from "node:crypto";

/**
 * Files that never change once written. `public/` is served to anyone as `/media/…`; `tiles/` and
 * `uploads/` are served only by routes that check who asks.
 */
export interface MediaStore {
  /** Durable and whole when it resolves; a reader never sees part of a file. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** The size in bytes, or null when there is no such file. */
  size(key: string): Promise<number | null>;
  delete(key: string): Promise<void>;
  /** Every file under a prefix that ends in a slash, in any order. */
  list(prefix: string): AsyncIterable<StoredFile>;
}

export interface StoredFile {
  key: string;
  size: number;
}

const PUBLIC_URL = "/media/";

export function contentHash(bytes: Buffer | string): string {
  return createHash("sha256").update(bytes).digest("hex").slice(0, 32);
}

/** `name` is a content hash and an extension. */
export function publicUrl(name: string): string {
  return PUBLIC_URL + name;
}

export function publicKey(url: string): string {
  return `public/${url.slice(PUBLIC_URL.length)}`;
}

/** `set` is the hash of the floor's picture. */
export function tileKey(set: string, z: number, x: number, y: number): string {
  return `tiles/${set}/${z}/${x}/${y}.webp`;
}

/** The address of the route that serves `tileKey(set, …)` to those who may see the map. */
export function tileUrlTemplate(mapId: string, set: string): string {
  return `/api/maps/${encodeURIComponent(mapId)}/tiles/${set}/{z}/{x}/{y}`;
}
