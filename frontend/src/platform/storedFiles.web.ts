import { createStore, del, delMany, get, promisifyRequest, setMany } from "idb-keyval";
import type { UseStore } from "idb-keyval";
import type { StoredFiles } from "./storedFilesApi";

type Key = [folder: string, name: string];

let opened: UseStore | undefined;
const store = (): UseStore => (opened ??= createStore("downloads-v1", "files"));

/** An array sorts after every string. */
const within = (folder: string): IDBKeyRange => IDBKeyRange.bound([folder], [folder, []]);

function keys(range: IDBKeyRange, count?: number): Promise<Key[]> {
  return store()("readonly", (files) =>
    promisifyRequest(files.getAllKeys(range, count)),
  ) as Promise<Key[]>;
}

function read(...key: Key): Promise<Uint8Array<ArrayBuffer> | string | undefined> {
  return get(key, store());
}

// Browsers offer `storage` and `locks` only over HTTPS and on localhost.
export const storedFiles: StoredFiles = {
  // From folder to folder, so that a launch does not read the name of every tile.
  async folders() {
    const found: string[] = [];
    for (;;) {
      const [key] = await keys(IDBKeyRange.lowerBound([found.at(-1) ?? "", []]), 1);
      if (!key) return found;
      found.push(key[0]);
    }
  },
  names: async (folder) => (await keys(within(folder))).map(([, name]) => name),
  write: (folder, files) =>
    setMany(
      files.map(([name, contents]) => [[folder, name], contents]),
      store(),
    ),
  async fetch(folder, { address, headers, signal, onBytes }) {
    const response = await fetch(address, { headers, signal, cache: "no-store" });
    if (!response.ok || !response.body) throw new Error(`The server answered ${response.status}.`);
    let arrived = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, next) {
        onBytes((arrived += chunk.length));
        next.enqueue(chunk);
      },
    });
    const bytes = new Uint8Array(
      await new Response(response.body.pipeThrough(counter)).arrayBuffer(),
    );
    return {
      size: bytes.length,
      bytes: async () => bytes,
      keepAs: (name) => storedFiles.write(folder, [[name, bytes]]),
      discard() {},
    };
  },
  async bytes(folder, name) {
    const contents = await read(folder, name);
    return typeof contents === "object" ? contents : null;
  },
  async text(folder, name) {
    const contents = await read(folder, name);
    return typeof contents === "object" ? new TextDecoder().decode(contents) : (contents ?? null);
  },
  async picture(folder, name) {
    const contents = await read(folder, name);
    return contents ? new Blob([contents], { type: "image/webp" }) : null;
  },
  remove: (folder, names) =>
    delMany(
      names.map((name) => [folder, name]),
      store(),
    ),
  removeFolder: (folder) => del(within(folder) as unknown as IDBValidKey, store()),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },
  isFull: (error) => error instanceof DOMException && error.name === "QuotaExceededError",
  alone: async (folder, job) => navigator.locks?.request(`download ${folder}`, job) ?? job(),
};
