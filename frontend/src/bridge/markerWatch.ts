import { tell } from "./channel";
import { visiblePartOf } from "./elements";
import { MARKER_LINK } from "./steps";

/** The page must have been still for this long, so that the map does not chase a flick. */
const SETTLE_MS = 150;

const idOf = (link: Element): string => link.getAttribute("href")?.slice(MARKER_LINK.length) ?? "";
const stepOf = (link: Element): HTMLElement | null => link.closest("li[data-step]");

/**
 * Of the links in the window, the one that is being read: that of the first step still to do, or
 * where there is none, the first to a marker still to find. No spoiler gives its marker away.
 */
function markerBeingRead(links: Element[]): string | undefined {
  const seen = links.filter((link) => visiblePartOf(link) === link);
  const step = seen.map(stepOf).find((item) => item && !item.classList.contains("done"));
  const own = seen.filter((link) => stepOf(link) === (step ?? null));
  // A step may name where to start from before what it is about.
  const link = step
    ? (own.find((one) => idOf(one) === step.dataset.tick) ?? own[0])
    : own.find((one) => !one.classList.contains("is-found"));
  return link && idOf(link);
}

/** Tells the app whenever another marker of this page is being read. Gives the way to stop. */
export function watchMarkers(scroller: HTMLElement, visit: number): () => void {
  const links = [...scroller.querySelectorAll(`a[href^="${MARKER_LINK}"]`)];
  const inWindow = new Set<Element>();
  let told: string | undefined;
  let scrolled = false;
  let settling: ReturnType<typeof setTimeout> | undefined;

  const beingRead = (): string | undefined =>
    markerBeingRead(links.filter((link) => inWindow.has(link)));

  function settle(): void {
    clearTimeout(settling);
    settling = setTimeout(() => {
      const id = beingRead();
      if (id && id !== told) tell({ type: "marker", visit, id: (told = id), scrolled });
      scrolled = false;
    }, SETTLE_MS);
  }

  /** A tapped link has the last word, over the scroll that brought it up. */
  function giveWay({ target }: Event): void {
    if (links.some((link) => link.contains(target as Node))) told = beingRead();
  }

  scroller.addEventListener("click", giveWay);
  const sight = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries)
        inWindow[isIntersecting ? "add" : "delete"](target);
      scrolled = true;
      settle();
    },
    { root: scroller },
  );
  for (const link of links) sight.observe(link);
  // Ticks and spoilers.
  const changes = new MutationObserver(settle);
  changes.observe(scroller, { subtree: true, attributeFilter: ["class", "open"] });
  return () => {
    clearTimeout(settling);
    scroller.removeEventListener("click", giveWay);
    sight.disconnect();
    changes.disconnect();
  };
}
