import { directionOf } from "@ggr/domain/reader/direction";
import type { FramePage } from "@ggr/domain/reader/frameMessages";
import { PageBlocks } from "./blocks";
import { control, make } from "./elements";
import { placePictures } from "./pictures";
import { settings } from "./settings";
import { holdWide } from "./wide";

/** Han characters are drawn differently in each of these, so the page must say which it is. */
const LANGUAGES: [tag: string, script: RegExp][] = [
  ["ja", /[\u3041-\u30fa]{2}/],
  ["ko", /[\uac00-\ud7a3]{2}/],
  ["zh", /[\u4e00-\u9fff]{2}/],
];

export interface DrawnPage {
  article: HTMLElement;
  blocks: PageBlocks;
  /** Under the title, for what is the reader's and not the guide's. */
  head: HTMLElement;
  /** To call when the elements are no longer needed. */
  release(): void;
}

function shutSpoilers(content: ParentNode): void {
  for (const spoiler of content.querySelectorAll<HTMLElement>(".spoiler")) {
    spoiler.append(make("span", "", ...spoiler.childNodes));
    spoiler.classList.add("shut");
    spoiler.classList.toggle("with-picture", !!spoiler.querySelector("img"));
    control(spoiler, "button", settings.words.spoiler);
  }
  for (const details of content.querySelectorAll("details")) {
    details.open = false;
    if (details.querySelector(":scope > summary")) continue;
    details.prepend(make("summary", "", settings.words.spoiler));
  }
}

export function revealSpoiler(spoiler: Element): void {
  spoiler.classList.remove("shut");
  for (const name of ["role", "aria-label", "tabindex"]) spoiler.removeAttribute(name);
}

/** Colour alone would not tell everyone a warning from a tip. */
function nameCallouts(content: ParentNode): void {
  for (const kind of ["note", "tip", "warning"] as const) {
    for (const callout of content.querySelectorAll<HTMLElement>(`.callout-${kind}`)) {
      callout.dataset.kind = settings.words[kind];
    }
  }
}

/** A task that is no step, as in an article, is a plain item. The editor's tick is only a mark. */
function markTasks(content: ParentNode): void {
  for (const task of content.querySelectorAll(".task-done:not([data-step])")) {
    const mark = make("span", "ticked");
    mark.setAttribute("role", "img");
    mark.setAttribute("aria-label", settings.words.done);
    task.prepend(mark);
  }
}

/** The editor's word decides. Without it, each block runs the way that its own text does. */
function setDirections(article: HTMLElement, texts: readonly string[]): void {
  const opening = texts
    .slice(0, 20)
    .map((text) => text.slice(0, 100))
    .join(" ");
  const stated = [...article.children].filter((block) => block.hasAttribute("dir"));
  const statedForAll = stated.length >= article.children.length - 1;
  article.dir = (statedForAll && stated[0]?.getAttribute("dir")) || (directionOf(opening) ?? "ltr");
  for (const block of article.children) {
    if (statedForAll || block.hasAttribute("dir")) continue;
    const own = directionOf(block.textContent ?? "");
    if (own && own !== article.dir) block.setAttribute("dir", own);
  }
  const language = LANGUAGES.find(([, script]) => script.test(opening));
  if (language) article.lang = language[0];
}

function layoutSwitch(original: boolean): HTMLElement {
  const button = control(make("span", "chip layout"), "switch", settings.words.originalLayout);
  button.setAttribute("aria-checked", String(original));
  return button;
}

export function drawPage(page: FramePage): DrawnPage {
  // Nothing in a template loads, so pictures can be pointed at their sources first.
  const template = document.createElement("template");
  const original = page.layout === "original";
  const body = original ? `<div class="original">${page.html}</div>` : page.html;
  template.innerHTML = `<article>${body}</article>`;
  const article = template.content.firstElementChild as HTMLElement;
  const title = make("h1", "title", page.title);
  article.prepend(title);
  const blocks = new PageBlocks(article);
  setDirections(article, blocks.texts);

  const head = make("div", "head");
  head.dir = "ltr";
  if (page.layout) head.append(layoutSwitch(original));
  title.after(head);
  if (!page.title) title.remove();

  const objectUrls = placePictures(article, page.images);
  shutSpoilers(article);
  holdWide(article);
  nameCallouts(article);
  markTasks(article);
  const release = (): void => objectUrls.forEach((url) => URL.revokeObjectURL(url));
  return { article, blocks, head, release };
}
