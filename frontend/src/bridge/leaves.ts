import type { FrameCommand, FramePage } from "@ggr/domain/reader/frameMessages";
import { Leaf } from "./leaf";

/** Neighbours are laid out once the page that was turned to has been painted. */
const PREPARE_AFTER_MS = 60;
/** Laying out a page of more characters than this would hold up the one being read. */
const LONGEST_PREPARED = 200_000;

/** The page on show, and its neighbours, laid out unseen so that a turn only has to paint. */
export class Leaves {
  open: Leaf | undefined;
  private readonly byKey = new Map<string, Leaf>();
  private preparing: ReturnType<typeof setTimeout> | undefined;

  show({ page, target, visit, steps }: Extract<FrameCommand, { type: "show" }>): void {
    clearTimeout(this.preparing);
    const hadFocus = document.hasFocus();
    const leaf = this.leafOf(page);
    if (leaf !== this.open) this.open?.hide();
    this.open = leaf;
    leaf.show(target, visit, steps);
    if (hadFocus) leaf.focus();
  }

  prepare(pages: FramePage[]): void {
    clearTimeout(this.preparing);
    this.preparing = setTimeout(() => {
      for (const [key, leaf] of this.byKey) {
        if (leaf === this.open || pages.some((page) => page.key === key)) continue;
        leaf.remove();
        this.byKey.delete(key);
      }
      for (const page of pages) if (page.html.length <= LONGEST_PREPARED) this.leafOf(page);
    }, PREPARE_AFTER_MS);
  }

  /** Makes a change that may move the text, and keeps the place through it. */
  relayout(change: () => void): void {
    this.open?.notePlace();
    change();
    this.open?.returnToPlace();
  }

  private leafOf(page: FramePage): Leaf {
    let leaf = this.byKey.get(page.key);
    if (!leaf) this.byKey.set(page.key, (leaf = new Leaf(page)));
    return leaf;
  }
}
