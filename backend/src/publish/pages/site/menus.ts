import { posix } from "node:path";
import type { Build } from "../../build";
import { readText } from "../../folder/text";
import { LIMITS } from "../../limits";
import type { Place } from "../../problems";
import { LOST_TEXT } from "../../warningKinds";
import { parseDocument } from "../document";
import type { SiteMap } from "../siteMap";
import { titleOf } from "../split";
import { type Element, element, elementsIn, headingLevel, isElement, type Node } from "../tree";
import { PAGE_FILE } from "../vocabulary";
import type { Site } from "./site";

/** A line of the contents: a page's file, or a section that only holds the lines under it. */
export interface ContentsLine {
  file?: string;
  depth: number;
  title?: string;
}

export interface Menu {
  file: string | undefined;
  lines: ContentsLine[];
}

/** The order that the editor gave in `SUMMARY.md`, `mkdocs.yml` or `_Sidebar.md`. */
export function readMenu(build: Build, site: Site, siteMap: SiteMap): Menu | undefined {
  const find = (name: string): string | undefined => build.folder.find(posix.join(site.root, name));
  const summary = find("SUMMARY.md");
  const file = summary ?? (site.nav ? undefined : find("_Sidebar.md"));
  if (!file && !site.nav) return undefined;
  const menu = new MenuReader(build, siteMap, file ?? posix.join(site.root, "index.md"));
  if (file) menu.readPage(file, file === summary);
  else if (site.nav) menu.readNav(site.nav.value, 0, site.nav.at);
  return { file, lines: menu.lines };
}

class MenuReader {
  readonly lines: ContentsLine[] = [];
  private readonly seen = new Set<string>();

  constructor(
    private readonly build: Build,
    private readonly siteMap: SiteMap,
    /** The file that links are tried from. */
    private readonly from: string,
  ) {}

  /** Entries are `page.md`, `Title: page.md` and `Section: [entries]`. */
  readNav(
    entry: unknown,
    depth: number,
    at: (...path: PropertyKey[]) => Place,
    title?: string,
  ): void {
    if (typeof entry === "string") {
      return void this.addPage(element("a", [title ?? ""], { href: entry }), depth, at());
    }
    if (!entry || typeof entry !== "object") return;
    let inner = depth;
    if (title !== undefined) {
      // A section that opens with an untitled index page is that page.
      const [first] = Object.values(entry);
      const hasIndex =
        typeof first === "string" &&
        Array.isArray(entry) &&
        /(^|\/)(index|readme)\.md$/i.test(first);
      if (!hasIndex || !this.addPage(element("a", [title], { href: first }), depth, at(0)))
        this.addSection([title], depth);
      inner++;
    }
    for (const [key, value] of Object.entries(entry)) {
      const step = Array.isArray(entry) ? Number(key) : key;
      this.readNav(
        value,
        inner,
        (...path) => at(step, ...path),
        Array.isArray(entry) ? undefined : key,
      );
    }
  }

  /** Nested lists of links, under headings that divide them. */
  readPage(file: string, isSummary: boolean): void {
    this.seen.add(file);
    const source = readText(this.build.folder, file, LIMITS.pageBytes);
    const { blocks } = parseDocument(file, source);
    const headings = blocks.filter(headingLevel);
    let depth = 0;
    blocks.forEach((block, index) => {
      const isMenuTitle =
        index === 0 &&
        block === headings[0] &&
        (isSummary ? block.tag === "h1" : headings.length === 1 || block.tag !== headings[1]?.tag);
      const isLabel =
        !isSummary &&
        block.tag === "p" &&
        isList(blocks[index + 1]) &&
        isElement(block.children[0], "strong");
      if (isMenuTitle || block.tag === "hr") depth = 0;
      if (!isMenuTitle && (headingLevel(block) || isLabel))
        depth = Number(this.addLine(block.children, 0));
      else this.visit(block, isSummary && block.tag === "p" ? 0 : depth);
    });
  }

  private visit(node: Element, depth: number): void {
    if (node.tag === "a") return void this.addPage(node, depth);
    const children = node.children.filter((child) => isElement(child));
    if (node.tag !== "li" && node.tag !== "details")
      return children.forEach((child) => this.visit(child, depth));
    const isNested = (child: Node): boolean =>
      node.tag === "li" ? isList(child) : !isElement(child, "summary");
    const added = this.addLine(
      node.children.filter((child) => !isNested(child)),
      depth,
    );
    for (const child of children.filter(isNested)) this.visit(child, depth + Number(added));
  }

  /** False for a draft or a broken link. Lines under it take its place, so no level is skipped. */
  private addLine(nodes: Node[], depth: number): boolean {
    const links = elementsIn(nodes).filter(({ tag }) => tag === "a");
    if (links.length > 0) return links.filter((link) => this.addPage(link, depth)).length > 0;
    return this.addSection(nodes, depth);
  }

  private addSection(label: Node[], depth: number): boolean {
    const title = titleOf(element("p", label)).replace(/:$/, "");
    return !!title && this.lines.push({ title, depth }) > 0;
  }

  private addPage(
    link: Element,
    depth: number,
    place: Place = { file: this.from, line: link.line },
  ): boolean {
    const { address, words, file } = this.siteMap.read(this.from, link);
    if (address.kind !== "file" || !address.path) return false;
    if (!file) {
      const cause = this.build.folder.whyMissing(
        address.path,
        this.siteMap.basesFor(this.from, address.path),
      );
      this.build.problems.warn(place, `The page ${cause}`, LOST_TEXT);
    }
    if (!file || !PAGE_FILE.test(file) || this.seen.has(file)) return false;
    this.seen.add(file);
    this.lines.push({ file, depth, title: titleOf(element("p", words)) });
    return true;
  }
}

function isList(node: Node | undefined): boolean {
  return isElement(node, "ul") || isElement(node, "ol");
}
