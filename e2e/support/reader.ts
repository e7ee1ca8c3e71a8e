import type { GuideFiles } from "@ggr/backend/testing/guideFolder";
import type { PageEntry } from "@ggr/domain/content/page";
import { expect, type FrameLocator, type Locator, type Page } from "@playwright/test";
import type { Site } from "./site";
import { storedProgress } from "./storedProgress";

export function paragraphs(name: string, count: number): string {
  const rest =
    "Follow the wall past the well, climb the broken stair and wait for the warden to turn.";
  return Array.from({ length: count }, (_, n) => `${name} step ${n + 1}. ${rest}`).join("\n\n");
}

/** A guide whose pages are called "Chapter 1" and so on. */
export function chapters(title: string, count: number, steps = 30): GuideFiles {
  const files: GuideFiles = { "guide.yaml": `title: ${title}` };
  for (let n = 1; n <= count; n++) {
    files[`pages/${n}.md`] = `# Chapter ${n}\n\n${paragraphs(`Chapter ${n}`, steps)}`;
  }
  return files;
}

/** The address of each of a guide's pages, in order. */
export async function pageAddresses(site: Site, guideId: string): Promise<string[]> {
  const reply = await fetch(`${site.url}/api/guides/${guideId}/pages`);
  const { items } = (await reply.json()) as { items: PageEntry[] };
  return items.map(({ id }) => `/guides/${guideId}/read/${id}`);
}

export function pageFrame(page: Page): FrameLocator {
  return page.locator("iframe:visible").contentFrame();
}

/** The scroller of the page on show. Its neighbours are in the frame too, unseen. */
export function openLeaf(page: Page): Locator {
  return pageFrame(page).locator(".leaf.open");
}

/** The first words of the paragraph at the top of the window. */
export function topParagraph(page: Page): Promise<string | undefined> {
  return openLeaf(page).evaluate((leaf) => {
    const top = [...leaf.querySelectorAll("p")].find((p) => p.getBoundingClientRect().bottom > 8);
    return top?.textContent.split(".")[0];
  });
}

async function scrollToParagraph(page: Page, words: string): Promise<void> {
  // The app sends the typeface after the page, and it moves every line.
  const hasTypeface = (): boolean =>
    [...document.fonts].some(({ status, weight }) => status === "loaded" && weight === "400");
  await expect.poll(() => openLeaf(page).evaluate(hasTypeface)).toBe(true);
  await openLeaf(page)
    .getByText(`${words}.`)
    .evaluate(async (paragraph) => {
      await document.fonts.ready;
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      paragraph.closest(".leaf")?.scrollBy(0, paragraph.getBoundingClientRect().top + 20);
    });
}

export function savedPlaces(page: Page): Promise<[string, string][]> {
  return storedProgress(page, "/position/");
}

/** Scrolls as a player does, and waits until the place is stored with a paragraph. */
export async function readTo(page: Page, words: string): Promise<void> {
  const anchors = async (): Promise<string> =>
    String(await savedPlaces(page))
      .match(/"anchor":"1 [^"]*"/g)
      ?.join() ?? "";
  const before = await anchors();
  await scrollToParagraph(page, words);
  await expect.poll(async () => ["", before].includes(await anchors())).toBe(false);
}

/** A real touch, which the browser may turn into a scroll as it would on a phone. */
export async function swipe(page: Page, from: Locator, distance: number): Promise<void> {
  const box = await from.boundingBox();
  const [x, y] = [195 - distance / 2, (box?.y ?? 0) + Math.min(40, (box?.height ?? 0) / 2)];
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (let step = 1; step <= 5; step++) {
    const touchPoints = [{ x: x + (distance * step) / 5, y }];
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
