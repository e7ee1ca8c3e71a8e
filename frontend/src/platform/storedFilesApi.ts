/** Files that outlive the app and its caches, in folders one level deep. */
export interface StoredFiles {
  folders(): Promise<string[]>;
  names(folder: string): Promise<string[]>;
  /** A file is listed under its name only once it is whole. */
  write(folder: string, files: [name: string, contents: Uint8Array | string][]): Promise<void>;
  /** Null when there is no such file. */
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
