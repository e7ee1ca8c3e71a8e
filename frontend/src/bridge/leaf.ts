import type { Spot } from "@ggr/domain/reader/anchor";
import type { FramePage, FrameSteps, PageTarget } from "@ggr/domain/reader/frameMessages";
import type { PageBlocks } from "./blocks";
import { NewParagraphs } from "./changes";
import { tell } from "./channel";
import { drawPage, revealSpoiler } from "./drawPage";
import { visiblePartOf } from "./elements";
import { watchMarkers } from "./markerWatch";
import { markMatches, removeMarks } from "./marks";
import { settings } from "./settings";
import { PageSteps } from "./steps";
import { fitWide, resize } from "./wide";

const REPORT_EVERY_MS = 100;
/** A match is shown this far down the window, so that what leads up to it can be read. */
const MATCH_AT = 0.3;
const HEADING_GAP = 12;
/** With no more than this left to scroll, the last line is in the window. */
const END_MARGIN = 72;

/** One page, in a scroller of its own, which holds its place through any change of layout. */
export class Leaf {
  readonly steps: PageSteps;
  readonly changes: NewParagraphs;
  private readonly scroller = document.createElement("div");
  private readonly article: HTMLElement;
  private readonly blocks: PageBlocks;
  private readonly release: () => void;
  private readonly resizes = new ResizeObserver(() => {
    this.fit();
    this.returnToPlace();
  });
  private visit: number | null = null;
  /** Null at the top. Only the player moves it, never a layout, so it cannot drift. */
  private spot: Spot | null = null;
  /** The scroll offset and the sizes under which `spot` was last at the top of the window. */
  private settled = { top: 0, layout: "" };
  private stopWatching: (() => void) | undefined;
  private reporting: ReturnType<typeof setTimeout> | undefined;
  private marks: HTMLElement[][] = [];
  private match = 0;

  constructor(page: FramePage) {
    const { article, blocks, head, release } = drawPage(page);
    [this.article, this.blocks, this.release] = [article, blocks, release];
    this.steps = new PageSteps(article, head);
    this.changes = new NewParagraphs(blocks);
    this.scroller.className = "leaf";
    this.scroller.tabIndex = 0;
    this.scroller.append(this.article);
    this.scroller.addEventListener("scroll", () => this.notePlace(), { passive: true });
    this.hide();
    document.body.append(this.scroller);
    this.resizes.observe(this.article);
    this.resizes.observe(this.scroller);
  }

  show({ anchor, fragment, step, find }: PageTarget, visit: number, steps?: FrameSteps): void {
    this.stopReporting();
    this.visit = visit;
    this.scroller.classList.add("open");
    this.watchMarkers();
    this.unmark();
    const sought = this.steps.seek(step);
    if (steps) this.steps.setLook(steps);
    else this.steps.paint();
    this.spot = anchor ? this.blocks.reopen(anchor) : null;
    this.fit();
    // Whatever the offset is now, it is from another visit.
    this.settled = { top: 0, layout: "" };
    this.returnToPlace();

    if (anchor === undefined) {
      const named = fragment ? this.elementNamed(fragment) : undefined;
      if (named) this.bringIntoView(named, HEADING_GAP);
      if (sought) this.bringIntoView(visiblePartOf(sought), this.scroller.clientHeight * MATCH_AT);
    }
    if (!find) return;
    const { marks, best } = markMatches(this.article, find.query);
    this.marks = marks;
    const index = { best, first: 0, last: Math.max(0, marks.length - 1) }[find.at];
    this.goToMatch(index, anchor === undefined);
  }

  hide(): void {
    this.stopReporting();
    this.visit = null;
    this.scroller.classList.remove("open");
    this.watchMarkers();
  }

  /** Starts afresh if the app wants it and this page is on show, and otherwise stops. */
  watchMarkers(): void {
    this.stopWatching?.();
    const { visit, scroller } = this;
    const wanted = settings.watchesMarkers && visit !== null;
    this.stopWatching = wanted ? watchMarkers(scroller, visit) : undefined;
  }

  remove(): void {
    this.hide();
    this.resizes.disconnect();
    this.scroller.remove();
    this.release();
  }

  focus(): void {
    this.scroller.focus({ preventScroll: true });
  }

  scrollBy(share: number): void {
    this.scroller.scrollTop += share * this.scroller.clientHeight;
  }

  goToMatch(index: number, scroll = true): void {
    if (this.visit === null) return;
    this.match = index;
    for (const mark of this.article.querySelectorAll(".current")) mark.classList.remove("current");
    const shown = (this.marks[index] ?? []).map(visiblePartOf);
    for (const mark of shown) mark.classList.add("current");
    if (shown[0] && scroll) this.bringIntoView(shown[0], this.scroller.clientHeight * MATCH_AT);
    tell({ type: "matches", visit: this.visit, index, count: this.marks.length });
  }

  goToChange(): void {
    const element = this.changes.next();
    if (element) this.bringIntoView(element, this.scroller.clientHeight * MATCH_AT);
  }

  /** Opens or shuts a spoiler block, which is as much reading as a scroll is. */
  toggleSpoiler(details: HTMLDetailsElement): void {
    details.open = !details.open;
    this.fit();
    this.adoptPlace();
    this.report(true);
    this.followMatchInto(details);
  }

  reveal(spoiler: Element): void {
    revealSpoiler(spoiler);
    this.followMatchInto(spoiler);
  }

  /** While a spoiler is shut it stands in for the match that it holds. */
  private followMatchInto(spoiler: Element): void {
    const [mark] = this.marks[this.match] ?? [];
    if (!mark || !spoiler.contains(mark)) return;
    const { top, bottom } = visiblePartOf(mark).getBoundingClientRect();
    this.goToMatch(this.match, top < 0 || bottom > this.scroller.clientHeight);
  }

  resizeWide(holder: HTMLElement, x: number, y: number): void {
    resize(holder, this.scroller, x, y);
    this.adoptPlace();
  }

  unmark(): void {
    removeMarks(this.article, this.marks);
    this.marks = [];
  }

  /** Takes the scroll offset as the place, if it is the player who changed it. */
  notePlace(): void {
    const { top, layout } = this.settled;
    // After a change of layout, the offset is the browser's doing.
    if (this.visit === null || layout !== this.layout()) return;
    if (Math.abs(this.scroller.scrollTop - top) < 1) return;
    this.adoptPlace();
    this.reporting ??= setTimeout(() => this.report(true), REPORT_EVERY_MS);
  }

  /** Takes what is on screen as the place, as after a spoiler has opened under the finger. */
  private adoptPlace(): void {
    const { scrollTop } = this.scroller;
    this.spot =
      scrollTop > 0 ? this.blocks.spotAt(this.scroller.getBoundingClientRect().top) : null;
    this.settled = { top: scrollTop, layout: this.layout() };
  }

  returnToPlace(): void {
    // A frame under another screen has no size.
    if (this.visit === null || this.scroller.clientHeight === 0) return;
    this.notePlace();
    if (this.spot) this.scrollTo(this.blocks.heightOf(this.spot));
    else this.scroller.scrollTop = 0;
    this.settled = { top: this.scroller.scrollTop, layout: this.layout() };
  }

  /** Says at once where the player is, before something that may lead away from here. */
  flush(): void {
    this.notePlace();
    if (this.reporting) this.report(true);
  }

  private report(byHand: boolean): void {
    this.stopReporting();
    if (this.visit === null) return;
    const { scrollTop, clientHeight, scrollHeight } = this.scroller;
    const atEnd = scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - END_MARGIN;
    const anchor = this.blocks.anchorOf(this.spot, atEnd);
    tell({ type: "place", visit: this.visit, anchor, byHand });
  }

  private stopReporting(): void {
    clearTimeout(this.reporting);
    this.reporting = undefined;
  }

  /** Measuring shortens the page for a moment, which must not pass for a scroll. */
  private fit(): void {
    const { scrollTop } = this.scroller;
    fitWide(this.article);
    if (this.scroller.scrollTop !== scrollTop) this.scroller.scrollTop = scrollTop;
  }

  private layout(): string {
    const { clientWidth, clientHeight, scrollHeight } = this.scroller;
    return `${clientWidth} ${clientHeight} ${scrollHeight}`;
  }

  /** Brings what is now at this height in the window to its top. */
  private scrollTo(height: number): void {
    this.scroller.scrollTop += height - this.scroller.getBoundingClientRect().top;
  }

  private bringIntoView(element: Element, gap: number): void {
    const { top, left, right } = element.getBoundingClientRect();
    const wide = element.closest(".wide");
    if (wide?.matches(":not(.fits)") && (left < 0 || right > innerWidth))
      wide.scrollLeft += left - innerWidth / 3;
    this.scrollTo(top - gap);
    this.adoptPlace();
    this.report(false);
  }

  private elementNamed(fragment: string): Element | undefined {
    const named = [...this.article.querySelectorAll("[id]")].find(
      ({ id }) => id === fragment || encodeURIComponent(id) === fragment,
    );
    return named && visiblePartOf(named);
  }
}
