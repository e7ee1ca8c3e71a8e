import { Directory, File, Paths } from "expo-file-system";
import type { StoredFiles } from "./storedFilesApi";

/** Among the documents, which the page frame may read and the system never clears. */
function directory(...path: string[]): Directory {
  return new Directory(Paths.document, "downloads-v1", ...path);
}

function namesIn(parent: Directory): string[] {
  return parent.exists ? parent.list().map(({ name }) => name) : [];
}

function existing(folder: string, name: string): File | null {
  const file = new File(directory(folder), name);
  return file.exists ? file : null;
}

export const storedFiles: StoredFiles = {
  folders: async () => namesIn(directory()),
  names: async (folder) => namesIn(directory(folder)),
  async write(folder, files) {
    const parent = directory(folder);
    if (!parent.exists) parent.create({ intermediates: true });
    for (const [name, contents] of files) {
      const draft = new File(parent, `${name}.part`);
      draft.write(contents);
      await draft.move(new File(parent, name), { overwrite: true });
    }
  },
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
