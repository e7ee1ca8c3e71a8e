import { wordingOf } from "@ggr/domain/reader/paragraphs";
import type { PageBlocks } from "./blocks";
import { visiblePartOf } from "./elements";
import { settings } from "./settings";

/** The paragraphs of one page that are new since the player read it. */
export class NewParagraphs {
  private marked: Element[] = [];
  /** The first of each run of new paragraphs, and which was last led to. */
  private runs: Element[] = [];
  private at = -1;

  constructor(private readonly blocks: PageBlocks) {}

  /** Marks those whose wording is not among `former`, and counts them. */
  mark(former: string[] | null): number {
    for (const element of this.marked) {
      element.classList.remove("new");
      element.removeAttribute("aria-description");
    }
    [this.marked, this.runs, this.at] = [[], [], -1];
    if (!former) return 0;

    const known = new Set(former);
    let [count, last] = [0, -2];
    this.blocks.elements.forEach((element, index) => {
      if (element.matches(".title") || known.has(wordingOf(this.blocks.texts[index] ?? ""))) return;
      if (index !== last + 1) this.runs.push(element);
      [count, last] = [count + 1, index];
      // A shut spoiler shows that something in it is new, and no more.
      this.marked.push(element, visiblePartOf(element));
    });
    for (const element of this.marked) {
      element.classList.add("new");
      element.setAttribute("aria-description", settings.words.new);
    }
    return count;
  }

  next(): Element | undefined {
    const shown = this.runs.filter((element) => !element.closest(".away"));
    const element = shown[++this.at % shown.length];
    return element && visiblePartOf(element);
  }
}
