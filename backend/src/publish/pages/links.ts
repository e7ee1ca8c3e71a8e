import type { Build } from "../build";
import type { Directory } from "../directory";
import { type Place, quote } from "../problems";
import { parseAddress } from "./addresses";
import type { Document } from "./document";
import type { SiteMap } from "./siteMap";
import { type Element, element, elementsIn } from "./tree";

/** The game's other content, by the scheme that links to it. */
export type Targets = Record<"marker" | "item" | "checklist", Directory<{ id: string }>>;

export interface Linked {
  imageUrls: string[];
  /** The markers, items and checklists that are linked to. */
  mentions: string[];
}

/** Rewrites links and pictures to their published addresses. What is broken becomes plain text. */
export class Linker {
  constructor(
    private readonly build: Build,
    private readonly siteMap: SiteMap,
    private readonly targets: Targets,
  ) {}

  async link(document: Document, pageId: string, blocks: Element[]): Promise<Linked> {
    const imageUrls = new Set<string>();
    const mentions = new Set<string>();
    const insideLinks = new Set<Element>();
    for (const node of elementsIn(blocks)) {
      if (node.tag === "a") {
        const href = this.hrefFor(node.attributes.href ?? "", document, pageId, mentions);
        if (!href) become(node, element("span", node.children));
        else {
          node.attributes.href = href;
          for (const inner of elementsIn(node.children)) insideLinks.add(inner);
        }
      } else if (node.tag === "img") {
        become(node, await this.picture(node, document, insideLinks.has(node)));
        if (node.attributes.src) imageUrls.add(node.attributes.src);
      }
    }
    return { imageUrls: [...imageUrls], mentions: [...mentions] };
  }

  private hrefFor(
    written: string,
    document: Document,
    pageId: string,
    mentions: Set<string>,
  ): string | undefined {
    const warn = (cause: string): undefined =>
      void this.build.problems.warn(() => document.locate(written), `Broken link. ${cause}`);
    const address = parseAddress(written);
    if (address.kind === "web") return address.url;
    if (address.kind === "refused") {
      return warn(`${quote(written)} is not a web, e-mail or guide address.`);
    }
    if (address.kind !== "file") {
      const found = this.targets[address.kind].find(address.reference);
      if ("cause" in found) return warn(found.cause);
      mentions.add(found.value.id);
      return `${address.kind}:${found.value.id}`;
    }

    const { path, anchor } = address;
    if (!path && !anchor) return undefined;
    const found = this.siteMap.find(document.file, path, anchor);
    if (!found) return warn(this.whyNoPage(document.file, path));
    if (!found.exact) warn(`${quote(path || document.file)} has no heading ${quote(anchor)}.`);
    if (!found.element) return found.exact || path ? pageLink(found.pageId) : undefined;
    // Only headings and the targets of links carry an id.
    const id = (found.element.attributes.id ??= found.element.anchors[0] ?? anchor);
    return `${found.pageId === pageId ? "" : pageLink(found.pageId)}#${id}`;
  }

  private whyNoPage(from: string, path: string): string {
    const bases = this.siteMap.basesFor(from, path);
    return this.build.folder.resolve(path, bases)
      ? `${quote(path)} is not a page of this guide.`
      : this.build.folder.whyMissing(path, bases);
  }

  private async picture(node: Element, document: Document, inLink: boolean): Promise<Element> {
    const { src = "", alt = "", width } = node.attributes;
    const place = (): Place => document.locate(src);
    const address = parseAddress(src);
    if (address.kind === "web") {
      this.build.problems.warn(place, `${quote(src)} is on another site, so it becomes a link.`);
      const label = [alt || "Picture"];
      return inLink ? element("span", label) : element("a", label, { href: address.url });
    }
    if (address.kind !== "file") {
      this.build.problems.warn(
        place,
        `The picture ${quote(src)} is not a file in the guide folder.`,
      );
      return element("span", [alt]);
    }
    const bases = this.siteMap.basesFor(document.file, address.path);
    const picture = await this.build.pictures.find(address.path, bases, place);
    if (!picture) return element("span", [alt]);
    // An editor may show a picture smaller than it is, as icons in a line of text are.
    const scale = /^[1-9]\d*(px)?$/.test(width ?? "")
      ? Math.min(1, parseInt(width ?? "") / picture.width)
      : 1;
    return element("img", [], {
      src: picture.url,
      alt,
      width: String(Math.round(picture.width * scale)),
      height: String(Math.max(1, Math.round(picture.height * scale))),
    });
  }
}

function pageLink(pageId: string): string | undefined {
  return pageId ? `page:${pageId}` : undefined;
}

/** Changes an element in place, as links may already point at it. */
function become(node: Element, { tag, attributes, children }: Element): void {
  const { id } = node.attributes;
  Object.assign(node, { tag, children, attributes: id ? { ...attributes, id } : attributes });
}
