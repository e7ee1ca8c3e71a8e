import { readdirSync, readFileSync, realpathSync, type Stats, statSync } from "node:fs";
import { basename, join, posix, resolve, sep } from "node:path";
import { compareKeys } from "@ggr/domain/text/sortKey";
import { LRUCache } from "lru-cache";
import { contentHash } from "../../media/mediaStore";
import { Budget } from "../budget";
import { countInWords, LIMITS, sizeInWords } from "../limits";
import { Fault, type Place, quote } from "../problems";

/** What operating systems, editors and tools leave beside a guide's own files. */
const LITTER = /^(\.|~\$|__MACOSX$|node_modules$|Thumbs\.db$|desktop\.ini$)/i;
const NATURAL_ORDER = new Intl.Collator("en", { numeric: true });
/** So that one process, such as a preview, hashes a large picture once. */
const KNOWN_HASHES = new LRUCache<string, string>({
  maxSize: LIMITS.files,
  sizeCalculation: () => 1,
});
/** A file changed more lately than this may change again within the same tick of its clock. */
const SETTLED_MS = 2000;

/**
 * The only door to the editor's files. It lists the folder once and reads nothing that is not in
 * that list, so no path can lead outside. Paths are relative, with forward slashes.
 */
export class GuideFolder {
  readonly name: string;
  readonly budget = new Budget();
  readonly root: string;
  /** Each path, and where it is on disk. */
  private readonly files = new Map<string, string>();
  private readonly byLooseCase = new Map<string, string>();
  private readonly sizes = new Map<string, number>();
  private readonly hashes = new Map<string, string>();

  constructor(location: string) {
    this.name = basename(resolve(location)).normalize();
    this.root = onDisk("", () => realpathSync(location));
    this.list(this.root, "", 0);
  }

  /** The file at `path`, forgiving letter case as Windows and macOS do. */
  find(path: string): string | undefined {
    return this.files.has(path) ? path : this.byLooseCase.get(path.toLowerCase());
  }

  /** The first file that `reference` names, tried from each of the `bases`. */
  resolve(reference: string, bases: string[]): string | undefined {
    for (const base of bases) {
      const file = this.find(joinPath(base, reference));
      if (file) return file;
    }
    return undefined;
  }

  /** Why `resolve` found nothing. */
  whyMissing(reference: string, bases: string[]): string {
    return bases.every((base) => leavesFolder(joinPath(base, reference)))
      ? `${quote(reference)} is outside the guide folder, so it is not read.`
      : `${quote(reference)} is not in the guide folder.`;
  }

  /** Like `resolve`, for a file that the guide cannot do without. */
  require(reference: string, bases: string[], place: Place): string {
    const file = this.resolve(reference, bases);
    if (!file) throw new Fault(place, this.whyMissing(reference, bases));
    return file;
  }

  /** The files at any depth under a folder whose paths from there match, in natural order. */
  under(folder: string, pattern: RegExp): string[] {
    const prefix = folder === "." ? "" : `${folder.toLowerCase()}/`;
    return [...this.files.keys()]
      .filter((path) => path.toLowerCase().startsWith(prefix))
      .filter((path) => pattern.test(path.slice(prefix.length)))
      .sort(naturalOrder);
  }

  bytes(file: string, limit: number): Buffer {
    const { location, stats } = this.locate(file, limit);
    const bytes = onDisk(file, () => readFileSync(location));
    const hash = contentHash(bytes);
    if ((this.hashes.get(file) ?? hash) !== hash) {
      throw new Fault({ file }, "It changed while it was being read. Publish again.");
    }
    this.hashes.set(file, hash);
    if (Date.now() - stats.ctimeMs > SETTLED_MS) KNOWN_HASHES.set(versionOf(location, stats), hash);
    return bytes;
  }

  hashOf(file: string, limit: number = LIMITS.mapPictureBytes): string {
    if (!this.hashes.has(file)) {
      const { location, stats } = this.locate(file, limit);
      const known = KNOWN_HASHES.get(versionOf(location, stats));
      if (known) this.hashes.set(file, known);
      else this.bytes(file, limit);
    }
    return this.hashes.get(file) as string;
  }

  sizeOf(file: string): number {
    return this.sizes.get(file) ?? this.locate(file, Infinity).stats.size;
  }

  filesRead(): string[] {
    return [...this.hashes.keys()];
  }

  /** Changes when any file comes or goes, or one of `sources` is edited. */
  fingerprint(sources: string[]): string {
    const hashes = sources.map((file) => this.files.has(file) && this.hashOf(file));
    return contentHash(JSON.stringify([[...this.files.keys()].sort(), hashes]));
  }

  private locate(file: string, limit: number): { location: string; stats: Stats } {
    const location = this.files.get(file);
    if (!location) throw new Fault({ file }, "There is no such file.");
    const stats = onDisk(file, () => statSync(location));
    this.sizes.set(file, stats.size);
    if (stats.size <= limit) return { location, stats };
    throw new Fault(
      { file },
      `It is ${sizeInWords(stats.size)}; the limit is ${sizeInWords(limit)}.`,
    );
  }

  private list(location: string, prefix: string, depth: number): void {
    if (depth > LIMITS.folderDepth) {
      throw new Fault({ file: prefix }, `Folders may nest ${LIMITS.folderDepth} deep.`);
    }
    for (const entry of onDisk(prefix, () => readdirSync(location, { withFileTypes: true }))) {
      if (isLitter(entry.name)) continue;
      const path = prefix + entry.name.normalize();
      const child = join(location, entry.name);
      if (entry.isDirectory()) this.list(child, `${path}/`, depth + 1);
      else if (entry.isSymbolicLink()) this.add(path, this.followLink(path, child));
      else if (entry.isFile()) this.add(path, child);
    }
  }

  private add(path: string, location: string): void {
    if (this.files.size >= LIMITS.files) {
      throw new Fault({ file: "" }, `A guide may have ${countInWords(LIMITS.files)} files.`);
    }
    this.files.set(path, location);
    this.byLooseCase.set(path.toLowerCase(), path);
  }

  private followLink(file: string, location: string): string {
    const target = onDisk(file, () => realpathSync(location));
    if (target.startsWith(this.root + sep) && statSync(target).isFile()) return target;
    throw new Fault({ file }, "A symbolic link must lead to a file inside the guide folder.");
  }
}

function versionOf(location: string, { ino, size, mtimeMs, ctimeMs }: Stats): string {
  return [location, ino, size, mtimeMs, ctimeMs].join();
}

export function isLitter(name: string): boolean {
  return LITTER.test(name);
}

/** A reference that starts with a slash is read from `base` too, as from a site's root. */
export function joinPath(base: string, reference: string): string {
  return posix.join(base, reference.normalize().replaceAll("\\", "/")).replace(/\/$/, "");
}

export function leavesFolder(path: string): boolean {
  return path === ".." || path.startsWith("../");
}

export function naturalOrder(a: string, b: string): number {
  return NATURAL_ORDER.compare(a, b) || compareKeys(a, b);
}

const CAUSES: Record<string, string> = {
  ENOENT: "It does not exist.",
  ENOTDIR: "It is not a folder. Name the folder that holds guide.yaml.",
  EACCES: "There is no permission to read it.",
};

function onDisk<Result>(file: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    const { code = "" } = error as NodeJS.ErrnoException;
    throw new Fault({ file }, CAUSES[code] ?? `It cannot be read (${code}).`);
  }
}
