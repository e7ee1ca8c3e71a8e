import { turnOfKey } from "@ggr/domain/reader/turnKeys";
import { tell } from "./channel";
import { revealSpoiler } from "./drawPage";
import type { Leaves } from "./leaves";
import { settings } from "./settings";

/** A touch is a swipe once it has gone this far sideways, and further than up or down. */
const SWIPE_FROM = 12;
/** It turns the page after a long pull, or a short and quick one. */
const PULL = { long: 70, short: 30, quickMs: 250 };
/** The share of the width at each side where a tap turns the page. */
const TAP_ZONE = 0.35;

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

  /** False when there is nothing to act on at the target. */
  function activate(target: Element): boolean {
    const spoiler = target.closest(".shut");
    const details = target.closest("summary")?.closest("details");
    const href = target.closest("a[href]")?.getAttribute("href");
    leaves.open?.flush();
    if (spoiler) revealSpoiler(spoiler);
    else if (href) tell({ type: "link", href });
    else if (details) {
      details.open = !details.open;
      leaves.open?.adoptPlace();
    } else if (target instanceof HTMLImageElement && target.matches("[role=button]")) {
      tell({ type: "picture", url: target.dataset.url ?? "", alt: target.alt });
    } else return false;
    return true;
  }

  // The frame itself never goes anywhere: the app decides what each link does.
  document.addEventListener("auxclick", (event) => event.preventDefault());
  document.addEventListener("click", (event) => {
    event.preventDefault();
    if (event.target instanceof Element && activate(event.target)) return;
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
    if (pressed && target instanceof Element && target.matches("[role=button]")) {
      event.preventDefault();
      activate(target);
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
