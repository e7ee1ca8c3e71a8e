import { doubleTapGuard } from "@ggr/domain/input/doubleTap";
import { turnOfKey } from "@ggr/domain/reader/turnKeys";
import { tell } from "./channel";
import type { Leaves } from "./leaves";
import { retryPicture } from "./pictures";
import { settings } from "./settings";
import { found } from "./steps";
import { resizableAt } from "./wide";

/** A touch is a swipe once it has gone this far sideways, and further than up or down. */
const SWIPE_FROM = 12;
/** It turns the page after a long pull, or a short and quick one. */
const PULL = { long: 70, short: 30, quickMs: 250 };
/** The share of the width at each side where a tap turns the page. */
const TAP_ZONE = 0.35;
const CONTROLS = "[role=button],[role=checkbox],[role=switch]";

interface Action {
  subject?: string;
  run(): void;
}

function scrollsSideways(target: EventTarget | null): boolean {
  return target instanceof Element && !!target.closest(".wide:not(.fits)");
}

function isSelecting(): boolean {
  return getSelection()?.isCollapsed === false;
}

export function watchInput(leaves: Leaves): void {
  function turn(by: 1 | -1): void {
    leaves.open?.flush();
    tell({ type: "turn", by });
  }

  const counts = doubleTapGuard();

  function tick(id: string, box: Element): void {
    const done = !found.delete(id);
    if (done) found.add(id);
    leaves.relayout(() => leaves.open?.steps.paint());
    tell({ type: "tick", id, found: done, words: box.getAttribute("aria-label") ?? "" });
  }

  /** What a tap there would do. A tick has the id of its step as its subject. */
  function actionAt(target: Element, x: number, y: number): Action | undefined {
    const leaf = leaves.open;
    const spoiler = target.closest(".shut");
    if (spoiler) return { run: () => leaf?.reveal(spoiler) };
    const failed = target.closest(".failed");
    if (failed) return { run: () => retryPicture(failed) };
    const link = target.closest("a[href]");
    const href = link?.getAttribute("href");
    if (href?.startsWith("/media/")) {
      const alt = target.getAttribute("alt") ?? target.textContent ?? "";
      return { run: () => tell({ type: "picture", url: href, alt }) };
    }
    if (href) return { run: () => tell({ type: "link", href, words: link?.textContent ?? "" }) };
    const details = target.closest("summary")?.closest("details");
    if (details) return { run: () => leaf?.toggleSpoiler(details) };
    if (target instanceof HTMLImageElement && target.matches("[role=button]")) {
      const { dataset, alt } = target;
      return { run: () => tell({ type: "picture", url: dataset.url ?? "", alt }) };
    }
    if (target.closest(".chip.filter")) return { run: () => tell({ type: "filterSteps" }) };
    if (target.closest(".chip.layout")) return { run: () => tell({ type: "layout" }) };
    if (isSelecting() && !target.matches("[role]")) return undefined;
    const holder = resizableAt(target);
    if (holder) return { run: () => leaf?.resizeWide(holder, x, y) };
    const step = leaf?.steps.stepAt(target);
    return step && { subject: step.tickId, run: () => tick(step.tickId, step.box) };
  }

  // The frame itself never goes anywhere: the app decides what each link does.
  document.addEventListener("auxclick", (event) => event.preventDefault());
  document.addEventListener("click", (event) => {
    event.preventDefault();
    const { target, clientX: x, clientY: y, timeStamp: at, detail } = event;
    const action = target instanceof Element ? actionAt(target, x, y) : undefined;
    // A screen reader's click has no place, and no thumb to slip.
    if (detail > 0 && !counts({ x, y, at, subject: action?.subject })) return;
    leaves.open?.flush();
    if (action) return action.run();
    if (settings.turnBy !== "tap" || isSelecting() || scrollsSideways(event.target)) return;
    const share = event.clientX / innerWidth;
    if (share < TAP_ZONE) turn(-1);
    else if (share > 1 - TAP_ZONE) turn(1);
  });

  document.addEventListener("keydown", (event) => {
    const { target, key } = event;
    const by = turnOfKey(event);
    if (by && settings.turnBy !== "none" && !scrollsSideways(target)) turn(by);
    const pressed = key === "Enter" || key === " ";
    if (pressed && target instanceof Element && target.matches(CONTROLS)) {
      event.preventDefault();
      const { left, top } = target.getBoundingClientRect();
      if (!event.repeat) actionAt(target, left, top)?.run();
    }
  });

  window.addEventListener("focus", () => {
    if (document.activeElement === document.body) leaves.open?.focus();
  });
  watchSwipes(turn);
}

function watchSwipes(turn: (by: 1 | -1) => void): void {
  // In the screen's coordinates, because the app moves the frame along with the finger.
  let touch: { x: number; y: number; at: number; swiping: boolean } | null = null;

  function letGo(): void {
    if (touch?.swiping) tell({ type: "drag", distance: 0 });
    touch = null;
  }

  document.addEventListener("pointerdown", (event) => {
    letGo();
    if (settings.turnBy !== "swipe" || event.pointerType === "mouse" || !event.isPrimary) return;
    if (scrollsSideways(event.target) || isSelecting()) return;
    touch = { x: event.screenX, y: event.screenY, at: event.timeStamp, swiping: false };
  });
  document.addEventListener("pointermove", ({ screenX, screenY }) => {
    if (!touch) return;
    const distance = screenX - touch.x;
    touch.swiping ||= Math.abs(distance) > Math.max(SWIPE_FROM, Math.abs(screenY - touch.y));
    if (touch.swiping) tell({ type: "drag", distance });
  });
  document.addEventListener("pointerup", ({ screenX, timeStamp }) => {
    if (!touch?.swiping) return letGo();
    const distance = screenX - touch.x;
    const needed = timeStamp - touch.at < PULL.quickMs ? PULL.short : PULL.long;
    if (Math.abs(distance) < needed) return letGo();
    touch = null;
    turn(distance < 0 ? 1 : -1);
  });
  document.addEventListener("pointercancel", letGo);
}
