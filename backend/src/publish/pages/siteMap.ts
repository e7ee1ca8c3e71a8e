import { posix } from "node:path";
import { type GuideFolder, joinPath } from "../folder/guideFolder";
import { withoutExtension } from "../names";
import { type Element, elementsIn } from "./tree";

export const PAGE_FILE = /\.(md|markdown|x?html?)$/i;
export const INDEX_FILE = /(^|\/)(readme|_?index)\.[a-z]+$/i;

/** A page, and an element on it unless it is the top. */
export interface Destination {
  pageId: string;
  element?: Element;
}

interface Entry {
  top: Destination;
  anchors: Map<string, Destination>;
}

const ENDINGS = [".md", ".html", "/README.md", "/index.md", "/index.html"];

/** The page file that a path means, also without its extension or as a generator renames it. */
export function findPageFile(
  folder: GuideFolder,
  path: string,
  bases: string[],
): string | undefined {
  for (const base of bases) {
    const whole = joinPath(base, path);
    const stem = PAGE_FILE.test(whole) ? withoutExtension(whole) : whole;
    const stems = [stem, stem.replace(/(^|\/)index$/, "$1.")];
    const found = [whole, ...stems.flatMap((each) => ENDINGS.map((ending) => each + ending))]
      .map((candidate) => folder.find(posix.normalize(candidate)))
      .find((file) => file && PAGE_FILE.test(file));
    if (found) return found;
  }
  return undefined;
}

/** Says on which page each file and anchor ended up. */
export class SiteMap {
  private readonly files = new Map<string, Entry>();

  constructor(
    private readonly folder: GuideFolder,
    /** The pages folder. */
    readonly root: string,
  ) {}

  /** Add a file's pages in order. `topAnchors` lead to the page's top. */
  add(file: string, pageId: string, topAnchors: string[], blocks: Element[]): void {
    const entry = this.files.get(file) ?? { top: { pageId }, anchors: new Map() };
    this.files.set(file, entry);
    const note = (anchor: string, destination: Destination): void => {
      for (const key of [anchor, looseAnchor(anchor)]) {
        if (!entry.anchors.has(key)) entry.anchors.set(key, destination);
      }
    };
    for (const anchor of topAnchors) note(anchor, { pageId });
    for (const element of elementsIn(blocks)) {
      for (const anchor of element.anchors) note(anchor, { pageId, element });
    }
  }

  /** The folders that a path written in `file` is tried from. */
  basesFor(file: string, path: string): string[] {
    return path.startsWith("/") ? [this.root, "."] : [posix.dirname(file), this.root, "."];
  }

  /** `exact` is false when the page exists and the anchor does not. */
  find(from: string, path: string, anchor = ""): (Destination & { exact: boolean }) | undefined {
    const file = path ? findPageFile(this.folder, path, this.basesFor(from, path)) : from;
    const entry = file && this.files.get(file);
    if (!entry) return undefined;
    const found = entry.anchors.get(anchor) ?? entry.anchors.get(looseAnchor(anchor));
    return { ...(found ?? entry.top), exact: !!found || !anchor || anchor === "top" };
  }
}

/** Generators disagree on case and punctuation in a heading's anchor. */
function looseAnchor(anchor: string): string {
  return ` ${anchor.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "")}`;
}
