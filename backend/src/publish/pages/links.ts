import type { Build } from "../build";
import type { Directory } from "../directory";
import type { Picture } from "../media/pictures";
import { quote } from "../problems";
import { BROKEN_LINK, LOST_PICTURE, lost } from "../warningKinds";
import type { OpenFile } from "./openFile";
import { REMOTE_PICTURE } from "./remarks";
import type { Reference, SiteMap } from "./siteMap";
import { type Element, element, elementsIn } from "./tree";
import { PICTURE_FILE } from "./vocabulary";

/** The game's other content, by the scheme that links to it. */
export type Targets = Record<"marker" | "item" | "checklist", Directory<{ id: string }>>;

export interface Linked {
  imageUrls: string[];
  /** The markers, items and checklists that are linked to. */
  mentions: string[];
}

type Origin = Pick<OpenFile, "file" | "locate">;

const RECORDING = /\.(webm|mp4|m4[av]|mov|mkv|og[agv]|mp3|wav|flac)$/i;
const LOST_RECORDING = lost("Videos and sounds left out");

/** Rewrites links and pictures to their published addresses. What is broken becomes plain text. */
export class Linker {
  constructor(
    private readonly build: Build,
    private readonly siteMap: SiteMap,
    private readonly targets: Targets,
  ) {}

  async link(document: Origin, pageId: string, blocks: Element[]): Promise<Linked> {
    const imageUrls = new Set<string>();
    const mentions = new Set<string>();
    const insideLinks = new Set<Element>();
    for (const node of elementsIn(blocks)) {
      if (node.tag !== "a" && node.tag !== "img") continue;
      const reference = this.siteMap.read(document.file, node);
      if (node.tag === "img") {
        become(node, await this.picture(node, reference, document, insideLinks.has(node)));
        if (node.attributes.src) imageUrls.add(node.attributes.src);
        continue;
      }
      const { words, file = "" } = reference;
      if (PICTURE_FILE.test(file)) {
        const picture = await this.build.pictures.find(file, ["."], document.locate(node));
        become(node, picture ? linkTo(picture, node) : element("span", words));
        if (picture) imageUrls.add(picture.url);
      } else {
        const href = this.hrefFor(node, reference, document, pageId, mentions);
        become(node, href ? element("a", words, { href }) : element("span", words));
      }
      if (node.tag === "a") for (const inner of elementsIn(words)) insideLinks.add(inner);
    }
    return { imageUrls: [...imageUrls], mentions: [...mentions] };
  }

  private hrefFor(
    node: Element,
    { address, file }: Reference,
    document: Origin,
    pageId: string,
    mentions: Set<string>,
  ): string | undefined {
    const { problems, folder } = this.build;
    const warn = (cause: string): undefined =>
      void problems.warn(document.locate(node), `Broken link. ${cause}`, BROKEN_LINK);
    if (address.kind === "web") return address.url;
    if (address.kind === "refused") {
      return warn(`${quote(node.attributes.href ?? "")} is not a web, e-mail or guide address.`);
    }
    if (address.kind !== "file") {
      const found = this.targets[address.kind].find(address.reference);
      if ("cause" in found) return warn(found.cause);
      mentions.add(found.value.id);
      return `${address.kind}:${found.value.id}`;
    }

    const { path, anchor } = address;
    if (!path && !anchor) return undefined;
    if (RECORDING.test(path)) {
      const cause =
        "Videos and sounds are not published. Put it on a video site, and link to it there.";
      if (node.isMedia) node.children.length = 0;
      return void problems.warn(
        document.locate(node),
        `${quote(path)} is left out. ${cause}`,
        LOST_RECORDING,
      );
    }
    const found = this.siteMap.inFile(path ? file : document.file, anchor);
    if (!found) {
      const bases = this.siteMap.basesFor(document.file, path);
      return warn(
        file ? `${quote(path)} is not a page of this guide.` : folder.whyMissing(path, bases),
      );
    }
    if (!found.exact) warn(`${quote(path || document.file)} has no heading ${quote(anchor)}.`);
    if (!found.element) return found.exact || path ? pageLink(found.pageId) : undefined;
    // Only headings and the targets of links carry an id.
    const id = (found.element.attributes.id ??= found.element.anchors[0] ?? anchor);
    return `${found.pageId === pageId ? "" : pageLink(found.pageId)}#${id}`;
  }

  private async picture(
    node: Element,
    { address, file }: Reference,
    document: Origin,
    inLink: boolean,
  ): Promise<Element> {
    const { src = "", alt = "", width } = node.attributes;
    const { problems, pictures } = this.build;
    const place = document.locate(node);
    if (address.kind === "web") {
      problems.warn(
        place,
        `${quote(src)} is on another site, so it becomes a link.`,
        REMOTE_PICTURE,
      );
      const label = [alt || "Picture"];
      return inLink ? element("span", label) : element("a", label, { href: address.url });
    }
    if (address.kind !== "file") {
      problems.warn(
        place,
        `The picture ${quote(src)} is not a file in the guide folder.`,
        LOST_PICTURE,
      );
      return element("span", [alt]);
    }
    const bases = file ? ["."] : this.siteMap.basesFor(document.file, address.path);
    const picture = await pictures.find(file ?? address.path, bases, place);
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

function linkTo({ url, width, height }: Picture, { children }: Element): Element {
  return element("a", children, {
    href: url,
    "data-width": `${width}`,
    "data-height": `${height}`,
  });
}

function pageLink(pageId: string): string | undefined {
  return pageId ? `page:${pageId}` : undefined;
}

/** Changes an element in place, as links may already point at it. */
function become(node: Element, { tag, attributes, children }: Element): void {
  const { id, title } = node.attributes;
  if (title && tag !== "span") attributes.title = title;
  Object.assign(node, { tag, children, attributes: id ? { ...attributes, id } : attributes });
}
