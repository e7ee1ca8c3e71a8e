import { anchorOf, fitOf, sceneOf, type Spot } from "@ggr/domain/reader/anchor";
import { fingerprint, ParagraphReader } from "@ggr/domain/reader/paragraphs";
import { visiblePartOf } from "./elements";

/** A block with less than this left in the window has been read. */
const SLIVER = 8;
/** More open spoilers than this do not fit a window. */
const MOST_OPENED = 8;

function read(element: Element, reader: ParagraphReader<Element>): void {
  if (element.localName === "img") return reader.picture(element.getAttribute("src") ?? "");
  reader.open(element.localName, element);
  for (let node = element.firstChild; node; node = node.nextSibling) {
    if (node instanceof Text) reader.text(node.data);
    else if (node instanceof Element) read(node, reader);
  }
  reader.close();
}

function isShown(element: Element): boolean {
  return !element.closest(".away") && visiblePartOf(element) === element;
}

/** A page's paragraphs, rows and pictures from top to bottom, and where they are drawn. */
export class PageBlocks {
  readonly elements: Element[];
  readonly texts: string[];
  /** Each spoiler block, with the fingerprint of its text. */
  private readonly spoilers: [HTMLDetailsElement, string][];

  /** Takes the page as it was published, before the frame adds anything but its title. */
  constructor(article: Element) {
    const reader = new ParagraphReader<Element>();
    read(article, reader);
    const paragraphs = reader.paragraphs();
    this.elements = paragraphs.map(({ handle }) => handle);
    this.texts = paragraphs.map(({ text }) => text);
    this.spoilers = [...article.querySelectorAll("details")].map((details) => [
      details,
      fingerprint(details.textContent ?? ""),
    ]);
  }

  /** Names the spot, and the spoilers that are open in the window. */
  anchorOf(spot: Spot | null, atEnd: boolean): string {
    const opened = this.spoilers.flatMap(([details, print]) => {
      if (!details.open) return [];
      const { top, bottom } = details.getBoundingClientRect();
      return bottom >= 0 && top <= innerHeight ? [print] : [];
    });
    return anchorOf(this.texts, spot, { opened: opened.slice(0, MOST_OPENED), atEnd });
  }

  /** Opens the spoilers that the player had open there, and gives the spot. Null is the top. */
  reopen(anchor: string): Spot | null {
    const fit = fitOf(this.texts, anchor);
    const { opened } = sceneOf(anchor);
    // An edited spoiler is known by the paragraph that was being read in it.
    const within = fit?.exact && opened.length > 0 ? this.elements[fit.spot.index] : undefined;
    for (const [details, print] of this.spoilers) {
      const held = !!within && details.contains(within);
      if (opened.includes(print) || (held && within.localName !== "summary")) details.open = true;
    }
    return fit?.spot ?? null;
  }

  /** The spot drawn at this height in the window. */
  spotAt(height: number): Spot {
    // Tops are in order, as bottoms are not: a list item holds those nested in it.
    let [low, high] = [0, this.elements.length - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if ((this.shownFrom(middle)?.box.top ?? Infinity) > height + SLIVER) high = middle - 1;
      else low = middle;
    }
    const above = this.shownFrom(low);
    const passed = !!above && above.box.bottom <= height + SLIVER;
    const found = (passed && this.shownFrom(above.index + 1)) || above;
    if (!found) return { index: low, share: 0 };
    return { index: found.index, share: (height - found.box.top) / (found.box.height || 1) };
  }

  /** The height in the window at which the spot is drawn, or else what stands in for it. */
  heightOf({ index, share }: Spot): number {
    const element = this.elements[index];
    const cover = element && visiblePartOf(element);
    if (cover && cover !== element && isShown(cover)) return cover.getBoundingClientRect().top;
    const found = this.shownFrom(index);
    if (!found) return element?.closest("article")?.getBoundingClientRect().bottom ?? 0;
    const { top, height } = found.box;
    // Smaller text must not shrink what is left of the block to a sliver.
    const down = Math.min(share * height, Math.max(0, height - SLIVER - 1));
    return found.index === index ? top + down : top;
  }

  /** The first block from this one on that is neither hidden nor in a shut spoiler. */
  private shownFrom(first: number): { index: number; box: DOMRect } | undefined {
    for (let index = first, element; (element = this.elements[index]); index++) {
      if (isShown(element)) return { index, box: element.getBoundingClientRect() };
    }
    return undefined;
  }
}
