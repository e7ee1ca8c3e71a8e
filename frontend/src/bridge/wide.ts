import { control, make } from "./elements";
import { settings } from "./settings";

/** A cell with more characters than this is given room, or it would be one word wide. */
const WORDY_CELL = 50;
/** A word as long as this, such as a path in code, may be broken. */
const LONG_WORD = /[!-~]{16}/;
/** Scripts that may break after any character, so that a column can shrink to one. */
const UNSPACED = /[\u3000-\u30ff\u3400-\u9fff\uac00-\ud7a3\uff00-\uffef]/;
/** Their cells keep room for this many characters, if they have them. */
const UNSPACED_ROOM = 6;
/** Lines that would have to be drawn smaller than this are not art, and wrap instead. */
const SMALLEST = 0.3;

/** Puts a table in a holder that scrolls, and a block of fixed lines in one that fits it. */
export function holdWide(content: ParentNode): void {
  for (const element of content.querySelectorAll("table,pre,.original")) {
    if (element.parentElement?.closest(".wide")) continue;
    const isTable = element.localName === "table";
    const holder = make("div", isTable ? "wide" : "wide lines");
    holder.dir = isTable ? (element.closest("[dir]")?.getAttribute("dir") ?? "ltr") : "ltr";
    element.replaceWith(holder);
    holder.append(element);
    if (isTable) continue;
    holder.classList.toggle("code", element.localName === "pre");
    holder.before(control(make("span", "enlarge"), "button", settings.words.enlarge));
  }
  for (const cell of content.querySelectorAll<HTMLElement>("td,th")) {
    const text = cell.textContent?.trim() ?? "";
    cell.classList.toggle("long", LONG_WORD.test(text));
    if (text.length > WORDY_CELL && /\s/.test(text)) cell.classList.add("wordy");
    else if (UNSPACED.test(text)) {
      cell.style.setProperty("--room", String(Math.min(text.length, UNSPACED_ROOM)));
      cell.classList.add("unspaced");
    }
  }
}

function mayWrap(lines: Element, scale: number): boolean {
  if (lines.matches(".original")) return false;
  const isOneLine = !lines.textContent?.trim().includes("\n");
  return scale < SMALLEST || (isOneLine && !lines.matches(".typed"));
}

/** Draws each block of lines as small as the page's width needs. It measures all, then writes. */
export function fitWide(article: Element): void {
  if (article.clientWidth === 0) return;
  const holders = [...article.querySelectorAll<HTMLElement>(".wide")];
  for (const holder of holders) holder.classList.remove("wrapped");
  const measured = holders.map((holder) => {
    const inside = holder.firstElementChild as HTMLElement;
    const { offsetWidth: width, offsetHeight: height } = inside;
    return { holder, inside, height, scale: Math.min(1, (holder.clientWidth + 1) / (width || 1)) };
  });
  for (const { holder, inside, height, scale } of measured) {
    const shrinks = scale < 1 && holder.matches(".lines:not(.enlarged)");
    const wraps = shrinks && mayWrap(inside, scale);
    holder.classList.toggle("shrunk", shrinks && !wraps);
    holder.classList.toggle("wrapped", wraps);
    if (scale === 1) holder.classList.remove("enlarged");
    inside.style.transform = shrinks && !wraps ? `scale(${scale})` : "";
    holder.style.height = shrinks && !wraps ? `${Math.ceil(height * scale)}px` : "";
    // With nothing to scroll, a swipe across it may turn the page.
    const fits = scale === 1 || shrinks;
    holder.classList.toggle("fits", fits);
    if (fits) holder.removeAttribute("tabindex");
    else holder.tabIndex = 0;
    if (!holder.matches(".lines")) continue;
    const { enlarge, fit } = settings.words;
    holder.previousElementSibling?.setAttribute("aria-label", fits ? enlarge : fit);
    holder.previousElementSibling?.classList.toggle("offered", scale < 1 && !wraps);
  }
}

/** The block that a tap here would enlarge, or fit to the screen again. */
export function resizableAt(target: Element): HTMLElement | null {
  const holder = target.closest(".enlarge")?.nextElementSibling ?? target;
  return holder.closest(".shrunk,.enlarged");
}

/** Changes its size about a point of the window, which stays on the same character. */
export function resize(holder: HTMLElement, scroller: Element, x: number, y: number): void {
  const boxOfLines = (): DOMRect => (holder.firstElementChild ?? holder).getBoundingClientRect();
  const before = boxOfLines();
  const down = Math.max(0, (y - before.top) / before.height);
  holder.classList.toggle("enlarged");
  holder.scrollLeft = 0;
  fitWide(holder.closest("article") ?? holder);
  const after = boxOfLines();
  // The button above the block opens it at the start of its lines.
  if (down > 0)
    holder.scrollLeft = ((x - before.left) / before.width) * after.width - (x - after.left);
  scroller.scrollTop += after.top + down * after.height - (before.top + down * before.height);
}
