// Runs in the website's page before anything is painted, and looks after the server's drawing until
// the app takes over. It is built by itself: see scripts/website/finishPage.ts.
import type { FrameCommand, FrameEvent, FrameFont } from "@ggr/domain/reader/frameMessages";
import { parseLink } from "@ggr/domain/reader/links";
import { anchorAt, entryAddress, markerAddress, pageAddress } from "@ggr/domain/site/addresses";
import { PALETTES } from "../theme/palettes";
import { earlyTicks } from "./earlyTicks.web";
import { BUTTONS, type FirstPage, nameOf } from "./firstPageApi";

/** The Latin letters of the faces that a page is set in by default. */
declare const PAGE_FONTS: { family: string; weight: string; url: string }[];

/** Pictures wait no longer than this for the app. */
const PICTURES_WAIT_MS = 2000;

/** Whether the app has run here before. If so, paints the ground in the player's theme. */
function greetReturningPlayer(): boolean {
  try {
    const { theme } = JSON.parse(localStorage.getItem("v1/prefs") ?? "{}") as { theme?: string };
    if (theme === "light") document.body.style.background = PALETTES.light.page;
    return Object.keys(localStorage).some((key) => key.startsWith("v1/"));
  } catch {
    return false;
  }
}

function fitWindow(element: HTMLElement): void {
  const templates = [...element.querySelectorAll("template")];
  const fitting = templates.filter(({ dataset }) => Number(dataset.from) <= innerWidth).pop();
  for (const template of templates) template.remove();
  if (!fitting?.content.hasChildNodes()) return;
  const frame = element.querySelector("iframe");
  if (frame) fitting.content.querySelector("iframe")?.replaceWith(frame);
  element.lastElementChild?.replaceChildren(fitting.content);
}

/** Pictures would take the connection from the app's scripts, so they follow those. */
function loadPicturesInView(element: HTMLElement): void {
  const sources = new Map<Element, string>();
  const observer = new IntersectionObserver((entries) => {
    for (const { target, isIntersecting } of entries) {
      if (!isIntersecting) continue;
      target.setAttribute("src", sources.get(target) ?? "");
      observer.unobserve(target);
    }
  });
  for (const picture of element.querySelectorAll("img")) {
    sources.set(picture, picture.src);
    picture.removeAttribute("src");
  }
  const start = (): void => sources.forEach((_, picture) => observer.observe(picture));
  addEventListener("DOMContentLoaded", start);
  setTimeout(start, PICTURES_WAIT_MS);
}

function addressOf(href: string): string | undefined {
  const link = parseLink(href);
  if (link?.kind === "outside") return link.url;
  if (link?.kind === "marker") return markerAddress(link.id);
  if (link?.kind === "item") return entryAddress("item", link.id);
  return link?.kind === "page" && link.pageId ? pageAddress(link.pageId) : undefined;
}

/** Does for the page's frame the little of the app's job that reading needs. */
function hostFrame(first: FirstPage, frame: HTMLIFrameElement): void {
  const send = (command: FrameCommand): void => frame.contentWindow?.postMessage(command, "*");
  const at = new URLSearchParams(location.search).get("at");
  const commands = JSON.parse(frame.dataset.commands ?? "[]") as FrameCommand[];
  for (const command of commands) {
    if (command.type !== "show") continue;
    if (at) command.target.anchor = anchorAt(at);
    command.found = Object.entries(earlyTicks.read()).flatMap(([id, found]) => (found ? id : []));
  }
  let shown = false;
  function show(): void {
    shown = true;
    for (const font of first.fonts) send({ type: "font", font });
    commands.forEach(send);
  }
  addEventListener("message", ({ source, data }: MessageEvent<FrameEvent>) => {
    if (!source || source !== frame.contentWindow) return;
    if (data.type === "ready") return show();
    if (data.type === "place") {
      if (data.byHand) first.anchor = data.anchor;
      return;
    }
    const address = data.type === "link" && addressOf(data.href);
    if (address) location.assign(address);
    else first.events.push(data);
    if (data.type === "tick") earlyTicks.add(data.id, data.found);
  });
  frame.srcdoc = frame.dataset.document ?? "";

  for (const { url, ...face } of PAGE_FONTS) {
    const take = (source: ArrayBuffer): void => {
      const font: FrameFont = { ...face, style: "normal", source };
      first.fonts.push(font);
      if (shown) send({ type: "font", font });
    };
    // The system's face stands in for one that fails.
    fetch(url)
      .then((file) => file.arrayBuffer())
      .then(take, () => {});
  }
}

const element = document.getElementById("first-page");
// The drawing is a new guest's. Anyone else has their own theme and place, and the app's files.
if (greetReturningPlayer()) element?.remove();
else if (element) {
  const first: FirstPage = (globalThis.firstPage = { element, fonts: [], events: [] });
  fitWindow(element);
  loadPicturesInView(element);
  const frame = element.querySelector("iframe");
  if (frame) hostFrame(first, frame);
  element.querySelector("article")?.remove();
  element.addEventListener("click", (event) => {
    const button = (event.target as Element).closest(BUTTONS);
    if (!button || button.hasAttribute("href")) return;
    event.preventDefault();
    first.pressed = nameOf(button);
  });
  element.style.display = "flex";
  document.getElementById("root")?.setAttribute("aria-hidden", "true");
}
