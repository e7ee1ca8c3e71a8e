export type StoredText = [key: string, text: string];

/** Text by key, for what must outlive a kill or a power cut the moment after it was written. */
export interface DurableStore {
  keys(prefix: string): Promise<string[]>;
  /** Leaves out what is absent or cannot be read. */
  read(keys: string[]): Promise<StoredText[]>;
  /** Writes all or none, in the order of the calls, and gives the texts that it replaced. */
  swap(rows: StoredText[]): Promise<(string | null)[]>;
  remove(keys: string[]): Promise<void>;
  /** What release 0.1.0 kept under these keys somewhere else. Forget it once it is written here. */
  leftBehind(prefix: string): { rows: StoredText[]; forget(): void };
  /** Hears what the app's other tabs write, and null for what they remove. */
  onWriteElsewhere(listener: (key: string, text: string | null) => void): void;
  /** Asks the system not to clear it when space is short. */
  askToKeep(): void;
}
