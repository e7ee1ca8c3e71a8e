import { posix } from "node:path";
import { append } from "../directory";
import { type GuideFolder, joinPath } from "../folder/guideFolder";
import { looseName, withoutExtension } from "../names";
import { type Address, parseAddress } from "./addresses";
import type { Site } from "./site/site";
import { type Element, elementsIn, type Node, WIKI_ATTRIBUTE } from "./tree";
import { PAGE_FILE } from "./vocabulary";

/** A page, and an element on it unless it is the top. */
export interface Destination {
  pageId: string;
  element?: Element;
}

/** What a link or a picture leads to. `file` is the one that a path means, where there is one. */
export interface Reference {
  address: Address;
  file?: string;
  words: Node[];
}

interface Entry {
  top: Destination;
  anchors: Map<string, Destination>;
}

const ENDINGS = [".md", ".html", ".markdown", ".txt", "/README.md", "/index.md", "/index.html"];

/** Says which file an address means, and on which page each file and anchor ended up. */
export class SiteMap {
  private readonly files = new Map<string, Entry>();
  private byName: Map<string, string[]> | undefined;

  constructor(
    private readonly folder: GuideFolder,
    private readonly site: Site,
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
    const { root } = this.site;
    return path.startsWith("/") ? [root, "."] : [posix.dirname(file), root, "."];
  }

  /** Reads a link or a picture that is written in the file `from`. */
  read(from: string, { attributes, children }: Element): Reference {
    const { href, src = "", [WIKI_ATTRIBUTE]: other } = attributes;
    const first = this.resolve(from, href ?? src, other !== undefined);
    if (!other) return { ...first, words: children };
    // Obsidian writes `[[page|words]]`, and a GitHub wiki `[[words|page]]`.
    const second = this.resolve(from, other, true);
    const leads = ({ address, file }: typeof first): boolean => !!file || address.kind === "web";
    const isSwapped = leads(second) && (this.site.isWiki || !leads(first));
    return isSwapped
      ? { ...second, words: [decodeURIComponent(href ?? "")] }
      : { ...first, words: children };
  }

  /** Where a path and an anchor lead. */
  find(from: string, path: string, anchor = ""): ReturnType<SiteMap["inFile"]> {
    return this.inFile(path ? this.fileAt(from, path) : from, anchor);
  }

  /** `exact` is false when the page exists and the anchor does not. */
  inFile(file: string | undefined, anchor: string): (Destination & { exact: boolean }) | undefined {
    const entry = file && this.files.get(file);
    if (!entry) return undefined;
    const found = entry.anchors.get(anchor) ?? entry.anchors.get(looseAnchor(anchor));
    return { ...(found ?? entry.top), exact: !!found || !anchor || anchor === "top" };
  }

  private resolve(from: string, written: string, isName: boolean): Omit<Reference, "words"> {
    const address = parseAddress(written);
    const onSite = this.withinSite(written);
    const local = onSite ? parseAddress(onSite) : undefined;
    const inSite = local?.kind === "file" && local.path ? this.fileAt(from, local.path) : undefined;
    if (local && inSite) return { address: local, file: inSite };
    if (address.kind !== "file" || !address.path) return { address };
    const file = this.fileAt(from, address.path);
    return {
      address,
      file: file ?? (isName || this.site.isWiki ? this.named(address.path) : undefined),
    };
  }

  /** An address on the published site as a path from its root, or "" for any other. */
  private withinSite(written: string): string {
    const { address } = this.site;
    if (!address || !URL.canParse(address, "https://site")) return "";
    const { origin, pathname } = new URL(address.replace(/\/?$/, "/"), "https://site");
    const prefix = [origin + pathname, pathname].find((each) => written.startsWith(each));
    return prefix ? `/${written.slice(prefix.length)}` : "";
  }

  /** A page is also found without its extension, or as a generator renames it. */
  private fileAt(from: string, path: string): string | undefined {
    // Generators serve `a.md` as the folder `a/`, and some paths are written from there.
    const bases = [...this.basesFor(from, path), withoutExtension(from)];
    for (const base of bases) {
      const whole = joinPath(base, path);
      const exact = this.folder.find(whole);
      if (exact) return exact;
      const stem = PAGE_FILE.test(whole) ? withoutExtension(whole) : whole;
      const stems = [stem, stem.replace(/(^|\/)index$/, "$1.")];
      for (const candidate of stems.flatMap((each) => ENDINGS.map((ending) => each + ending))) {
        const file = this.folder.find(posix.normalize(candidate));
        if (file && (!/\.\w+$/.test(stem) || !this.folder.resolve(path, bases))) return file;
      }
    }
    return undefined;
  }

  /** Wikis name a file without its folder, and with spaces for its hyphens. */
  private named(path: string): string | undefined {
    const keyOf = (file: string): string =>
      looseName(posix.basename(PAGE_FILE.test(file) ? withoutExtension(file) : file));
    if (!this.byName) {
      this.byName = new Map();
      for (const file of this.folder.under(".", /./)) append(this.byName, keyOf(file), file);
    }
    const files = this.byName.get(keyOf(path)) ?? [];
    return files.find((file) => file.startsWith(`${this.site.root}/`)) ?? files[0];
  }
}

/** Generators disagree on case and punctuation in a heading's anchor. */
function looseAnchor(anchor: string): string {
  return ` ${anchor.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "")}`;
}
