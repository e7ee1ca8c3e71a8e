export interface FileRequest {
  address: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** How many have arrived so far. */
  onBytes(bytes: number): void;
}

/** A fetched file that has no name yet. */
export interface Draft {
  size: number;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
  keepAs(name: string): Promise<void>;
  /** Does nothing once it is kept. */
  discard(): void;
}

/** Files that outlive the app and its caches, in folders one level deep. */
export interface StoredFiles {
  folders(): Promise<string[]>;
  names(folder: string): Promise<string[]>;
  /** A file is listed under its name only once it is whole. */
  write(folder: string, files: [name: string, contents: Uint8Array | string][]): Promise<void>;
  /** On a phone, no byte of it passes through JavaScript. Any status but success fails. */
  fetch(folder: string, request: FileRequest): Promise<Draft>;
  /** Null when there is no such file. */
  bytes(folder: string, name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  text(folder: string, name: string): Promise<string | null>;
  /** A WebP file as the page frame takes it; null when there is none. */
  picture(folder: string, name: string): Promise<string | Blob | null>;
  remove(folder: string, names: string[]): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Whether a write's error itself says that there was no room. */
  isFull(error: unknown): boolean;
  /** Runs the job while no other window of the app runs one for this folder. */
  alone(folder: string, job: () => Promise<void>): Promise<void>;
}
