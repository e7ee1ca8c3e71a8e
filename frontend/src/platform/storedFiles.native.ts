import { Directory, File, Paths } from "expo-file-system";
import type { StoredFiles } from "./storedFilesApi";

/** Among the documents, which the page frame may read and the system never clears. */
function directory(...path: string[]): Directory {
  return new Directory(Paths.document, "downloads-v1", ...path);
}

function namesIn(parent: Directory): string[] {
  // `list()` would parse an address and make a native object for each of thousands of tiles.
  const entries = parent.exists ? parent.listAsRecords() : [];
  return entries.map(({ uri }) => {
    const end = uri.endsWith("/") ? -1 : uri.length;
    return uri.slice(uri.lastIndexOf("/", uri.length - 2) + 1, end);
  });
}

let drafts = 0;

function newDraft(folder: string): File {
  const parent = directory(folder);
  if (!parent.exists) parent.create({ intermediates: true });
  return new File(parent, `${++drafts}.part`);
}

function keep(draft: File, folder: string, name: string): Promise<void> {
  return draft.move(new File(directory(folder), name), { overwrite: true });
}

function existing(folder: string, name: string): File | null {
  const file = new File(directory(folder), name);
  return file.exists ? file : null;
}

export const storedFiles: StoredFiles = {
  folders: async () => namesIn(directory()),
  names: async (folder) => namesIn(directory(folder)),
  async write(folder, files) {
    for (const [name, contents] of files) {
      const draft = newDraft(folder);
      draft.write(contents);
      await keep(draft, folder, name);
    }
  },
  async fetch(folder, { address, headers, signal, onBytes }) {
    const draft = newDraft(folder);
    let kept = false;
    const discard = (): void => {
      if (!kept && draft.exists) draft.delete();
    };
    await File.downloadFileAsync(address, draft, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
    }).catch((error: unknown) => {
      discard();
      throw error;
    });
    return {
      size: draft.size,
      bytes: () => draft.bytes(),
      keepAs: (name) => keep(draft, folder, name).then(() => void (kept = true)),
      discard,
    };
  },
  bytes: async (folder, name) => existing(folder, name)?.bytes() ?? null,
  text: async (folder, name) => existing(folder, name)?.text() ?? null,
  picture: async (folder, name) => existing(folder, name)?.uri ?? null,
  remove: async (folder, names) => names.forEach((name) => existing(folder, name)?.delete()),
  async removeFolder(folder) {
    if (directory(folder).exists) directory(folder).delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
  isFull: () => false,
  alone: (_folder, job) => job(),
};
