import type { FramePage } from "@ggr/domain/reader/frameMessages";
import { settings } from "./settings";

/** Pictures no larger than this are icons in a line of text. */
const ICON_SIZE = 64;
/** The pictures that load before they are scrolled to, so that a turned-to page is whole. */
const EAGER_PICTURES = 4;
/** A cell with more characters than this is given room, or it would be one word wide. */
const WORDY_CELL = 50;
/** Han characters are drawn differently in each of these, so the page must say which it is. */
const LANGUAGES: [tag: string, script: RegExp][] = [
  ["ja", /[\u3041-\u30fa]{2}/],
  ["ko", /[\uac00-\ud7a3]{2}/],
  ["zh", /[\u4e00-\u9fff]{2}/],
];

function describe(element: Element, role: string, label: string): void {
  element.setAttribute("role", role);
  element.setAttribute("aria-label", label);
}

function placePictures(content: ParentNode, images: FramePage["images"]): string[] {
  const objectUrls: string[] = [];
  content.querySelectorAll("img").forEach((picture, index) => {
    const url = picture.getAttribute("src") ?? "";
    const image = images[url];
    picture.dataset.url = url;
    picture.setAttribute("loading", index < EAGER_PICTURES ? "eager" : "lazy");
    picture.setAttribute("decoding", "async");
    if (image instanceof Blob) objectUrls.push((picture.src = URL.createObjectURL(image)));
    else if (typeof image === "string") picture.src = image;
    else picture.removeAttribute("src");

    const [width, height] = ["width", "height"].map((side) => Number(picture.getAttribute(side)));
    // Stated outright, it also holds for a picture that fails to load.
    if (width && height) picture.style.aspectRatio = `${width} / ${height}`;
    picture.alt ||= "";
    if (Math.max(width || Infinity, height || Infinity) <= ICON_SIZE) return;
    picture.classList.add("large");
    if (picture.closest("a[href]")) return;
    picture.alt ||= settings.words.picture;
    picture.setAttribute("role", "button");
    picture.tabIndex = 0;
  });
  return objectUrls;
}

export function retryPictures(): void {
  for (const picture of document.querySelectorAll<HTMLImageElement>("img[src]")) {
    if (picture.complete && picture.naturalWidth === 0) picture.setAttribute("src", picture.src);
  }
}

function shutSpoilers(content: ParentNode): void {
  for (const spoiler of content.querySelectorAll<HTMLElement>(".spoiler")) {
    const secret = document.createElement("span");
    secret.append(...spoiler.childNodes);
    spoiler.append(secret);
    spoiler.classList.add("shut");
    spoiler.tabIndex = 0;
    describe(spoiler, "button", settings.words.spoiler);
  }
  for (const details of content.querySelectorAll("details")) {
    details.open = false;
    if (details.querySelector(":scope > summary")) continue;
    const summary = document.createElement("summary");
    summary.textContent = settings.words.spoiler;
    details.prepend(summary);
  }
}

export function revealSpoiler(spoiler: Element): void {
  spoiler.classList.remove("shut");
  for (const name of ["role", "aria-label", "tabindex"]) spoiler.removeAttribute(name);
}

function letWideScroll(content: ParentNode): void {
  for (const element of content.querySelectorAll("table,pre")) {
    if (element.parentElement?.closest(".wide")) continue;
    const holder = document.createElement("div");
    holder.className = element.localName === "pre" ? "wide code" : "wide";
    element.replaceWith(holder);
    holder.append(element);
  }
  for (const cell of content.querySelectorAll("td")) {
    if ((cell.textContent?.length ?? 0) > WORDY_CELL) cell.className = "wordy";
  }
}

/** Colour alone would not tell everyone a warning from a tip. */
function nameCallouts(content: ParentNode): void {
  for (const kind of ["note", "tip", "warning"] as const) {
    for (const callout of content.querySelectorAll<HTMLElement>(`.callout-${kind}`)) {
      callout.dataset.kind = settings.words[kind];
    }
  }
}

function drawTasks(content: ParentNode): void {
  for (const task of content.querySelectorAll(".task")) {
    const box = document.createElement("span");
    box.className = "box";
    const { done, notDone } = settings.words;
    describe(box, "img", task.classList.contains("task-done") ? done : notDone);
    task.prepend(box);
  }
}

/** Builds a page's elements. Call `release` when they are no longer needed. */
export function drawPage(page: FramePage): { article: HTMLElement; release: () => void } {
  // Nothing in a template loads, so pictures can be pointed at their sources first.
  const template = document.createElement("template");
  template.innerHTML = page.html;
  const { content } = template;
  const objectUrls = placePictures(content, page.images);
  shutSpoilers(content);
  letWideScroll(content);
  nameCallouts(content);
  drawTasks(content);

  const article = document.createElement("article");
  if (page.title) {
    const title = article.appendChild(document.createElement("h1"));
    title.className = "title";
    title.textContent = page.title;
  }
  article.append(content);
  // Each block runs the way its own text does. Code and maps always run left to right.
  for (const block of article.children) {
    if (!block.hasAttribute("dir")) block.setAttribute("dir", "auto");
  }
  const opening = article.textContent?.slice(0, 300) ?? "";
  const language = LANGUAGES.find(([, script]) => script.test(opening));
  if (language) article.lang = language[0];
  return { article, release: () => objectUrls.forEach((url) => URL.revokeObjectURL(url)) };
}

/** A table that fits has nothing to scroll, so a swipe across it may turn the page. */
export function markWhatFits(article: Element): void {
  const holders = [...article.querySelectorAll(".wide")];
  const fitting = holders.map((holder) => holder.scrollWidth <= holder.clientWidth + 1);
  holders.forEach((holder, index) => {
    holder.classList.toggle("fits", fitting[index]);
    if (fitting[index]) holder.removeAttribute("tabindex");
    else holder.setAttribute("tabindex", "0");
  });
}
