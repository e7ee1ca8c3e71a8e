import type { Blocks, Spot } from "@ggr/domain/reader/anchor";

const BLOCKS = "h1,h2,h3,h4,h5,h6,p,li,dt,dd,tr,pre,details,blockquote,aside,figure,div,img";
/** Blocks whose insides sit side by side or come and go. */
const INDIVISIBLE = "tr,details,p";
/** A block with less than this left in the window has been read. */
const SLIVER = 8;

function innermost(parent: Element, found: Element[]): Element[] {
  for (let child = parent.firstElementChild; child; child = child.nextElementSibling) {
    const before = found.length;
    if (!child.matches(INDIVISIBLE)) innermost(child, found);
    const inLine = child.localName === "img" && parent.textContent?.trim() && parent.matches("li");
    if (found.length === before && child.matches(BLOCKS) && !inLine) found.push(child);
  }
  return found;
}

/** A page's paragraphs, rows and pictures from top to bottom, and where they are drawn. */
export class PageBlocks implements Blocks {
  private readonly elements: Element[];
  readonly count: number;

  constructor(article: Element) {
    this.elements = innermost(article, []);
    this.count = this.elements.length;
  }

  textAt(index: number): string {
    const element = this.elements[index];
    const picture = element?.closest("img") ?? element?.querySelector("img");
    return element?.textContent?.trim() || (picture?.dataset.url ?? "");
  }

  /** The spot drawn at this height in the window. */
  spotAt(height: number): Spot {
    let [low, high] = [0, this.count - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.boxOf(middle).bottom > height + SLIVER) high = middle;
      else low = middle + 1;
    }
    const box = this.boxOf(low);
    return { index: low, share: (height - box.top) / (box.height || 1) };
  }

  /** The height in the window at which the spot is drawn. */
  heightOf({ index, share }: Spot): number {
    const box = this.boxOf(index);
    // Smaller text must not shrink what is left of the block to a sliver.
    return box.top + Math.min(share * box.height, Math.max(0, box.height - SLIVER - 1));
  }

  private boxOf(index: number): DOMRect {
    return (this.elements[index] ?? document.body).getBoundingClientRect();
  }
}
