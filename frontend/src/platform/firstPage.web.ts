import { earlyTicks } from "./earlyTicks.web";
import { BUTTONS, type FirstPage, nameOf, type Successor } from "./firstPageApi";

/** Frames in which nothing is left to wait for. A page is painted by another process, and later. */
const CALM_FRAMES = { screen: 2, page: 4 };
/** After this many, it is shown though its page or its list never caught up. */
const PATIENT_FRAMES = 120;

let takingOver = false;
let pageShown = false;

/** For a frame that is about to show a page: the server's drawing of it, if that is on screen. */
export function continuePage(): FirstPage | undefined {
  pageShown = true;
  return globalThis.firstPage;
}

function scrollerIn(root: Element): Element | undefined {
  return [...root.querySelectorAll("[role=main] div")].findLast(
    (each) => each.scrollHeight > each.clientHeight && getComputedStyle(each).overflowY === "auto",
  );
}

/** Scrolls the app after the drawing, a window at a time, so that a list measures every row. */
function catchUp(root: Element, wanted: number): boolean {
  const scroller = wanted > 0 ? scrollerIn(root) : undefined;
  if (!scroller) return wanted === 0;
  if (Math.abs(scroller.scrollTop - wanted) < 1) return true;
  scroller.scrollTop = Math.min(wanted, scroller.scrollTop + scroller.clientHeight / 2);
  return false;
}

/** Shows the app, and does there what was typed, ticked and pressed before it could answer. */
function reveal({ element, anchor, events, pressed }: FirstPage, root: HTMLElement): void {
  const [typed, field] = [element, root].map((each) => each.querySelector("input"));
  const typing = !!typed && typed === document.activeElement;
  element.remove();
  root.removeAttribute("aria-hidden");
  globalThis.firstPage = undefined;

  const source = root.querySelector("iframe")?.contentWindow;
  source?.focus();
  if (anchor) events.unshift({ type: "place", visit: 0, anchor, byHand: false });
  for (const data of events) dispatchEvent(new MessageEvent("message", { source, data }));
  if (field && typing) field.focus();
  if (field && typed?.value) {
    // React ignores a value that is set through the element's own property.
    Reflect.set(HTMLInputElement.prototype, "value", typed.value, field);
    field.dispatchEvent(new Event("input", { bubbles: true }));
  }
  if (!pressed) return;
  const buttons = [...root.querySelectorAll<HTMLElement>(BUTTONS)];
  buttons.findLast((button) => nameOf(button) === pressed)?.click();
}

/** They may be from another page, or from a tab that was closed before the app started. */
function handOverTicks({ saveTicks }: Successor): void {
  const ticks = earlyTicks.read();
  if (Object.keys(ticks).length > 0) void saveTicks(ticks).then(earlyTicks.clear);
}

/** Replaces the server's drawing with the app under it, once that looks the same. */
export function takeOver(app: Successor): void {
  const first = globalThis.firstPage;
  const root = document.getElementById("root");
  if (!first) return handOverTicks(app);
  if (!root || takingOver) return;
  takingOver = true;
  const { element } = first;
  const hasPage = !!element.querySelector("iframe");
  const scroller = scrollerIn(element);
  let [calm, waited] = [0, 0];
  function check(): void {
    const offset = scroller?.scrollTop ?? 0;
    const loaded = !app.isLoading(offset > 0);
    const alike = loaded && (hasPage ? pageShown : catchUp(root!, offset));
    calm = alike ? calm + 1 : 0;
    if (loaded) waited++;
    if (calm < CALM_FRAMES[hasPage ? "page" : "screen"] && waited < PATIENT_FRAMES)
      return void requestAnimationFrame(check);
    reveal(first!, root!);
    handOverTicks(app);
  }
  // A test id names one element, which from here on is the app's.
  for (const each of element.querySelectorAll("[data-testid]")) each.removeAttribute("data-testid");
  requestAnimationFrame(check);
}
