import { expectAccessible } from "../support/accessible";
import { TABLET } from "../support/devices";
import {
  chapters,
  openLeaf,
  pageAddresses,
  paragraphs,
  readTo,
  savedPlaces,
  swipe,
  topParagraph,
} from "../support/reader";
import { expect, test, withSite } from "../support/test";

const site = withSite();
let addresses;
test.beforeAll(async () => {
  await site.publish("vale", chapters("Cinder Vale", 60));
  addresses = await pageAddresses(site, "vale");
});

const button = (page, name) => page.getByRole("button", { name, exact: true });
const title = (page) => page.getByTestId("reader-title");

/** Turns to a page, and says whether it slid or faded at any moment. */
async function turnIsAnimated(page, to) {
  const watch = await page.getByTestId("turning-page").evaluateHandle((holder) => {
    const seen = { motion: false };
    new MutationObserver(() => {
      const { opacity, transform } = getComputedStyle(holder);
      seen.motion ||= opacity !== "1" || !new DOMMatrix(transform).isIdentity;
    }).observe(holder, { attributes: true });
    return seen;
  });
  await button(page, "Next page").tap();
  await expect(openLeaf(page).getByRole("heading")).toHaveText(to);
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => setTimeout(done, 250))),
  );
  return (await watch.jsonValue()).motion;
}

test("1: after a relaunch, Continue reading opens page 3 @acceptance", async ({ page }) => {
  await page.goto("/");
  await page.getByTestId("guide-row").first().tap();
  await button(page, "Read").tap();
  await expect(page.getByText("The page turns when you let go.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Next page").tap();
  await button(page, "Next page").tap();
  await expect(page).toHaveURL(addresses[2]);
  await readTo(page, "Chapter 3 step 12");

  await page.goto("/");
  await page.getByTestId("guide-row").first().tap();
  await button(page, "Continue reading").tap();
  await expect(title(page)).toHaveText("Chapter 3");
  await expect.poll(() => topParagraph(page)).toBe("Chapter 3 step 12");
  await expect(page.getByText("The page turns when you let go.")).toBeHidden();
});

test("8: Sepia, OpenDyslexic, 20 pt and no animation are kept @acceptance", async ({ page }) => {
  await page.goto(addresses[0]);
  await expect(openLeaf(page)).toBeVisible();
  expect(await turnIsAnimated(page, "Chapter 2")).toBe(true);

  await button(page, "Reader preferences").tap();
  await page.getByRole("radio", { name: "Sepia" }).tap();
  await page.getByRole("radio", { name: "OpenDyslexic" }).tap();
  await button(page, "Larger text").tap();
  await page.getByRole("switch", { name: "Page-turn animation" }).click();
  await expectAccessible(page);
  await button(page, "Close").click();
  expect(await turnIsAnimated(page, "Chapter 3")).toBe(false);

  await page.reload();
  const paragraph = openLeaf(page).locator("p").first();
  await expect(openLeaf(page)).toHaveCSS("background-color", "rgb(242, 230, 201)");
  await expect(paragraph).toHaveCSS("font-size", "20px");
  await expect(paragraph).toHaveCSS("font-family", /^OpenDyslexic/);
  const loadedFaces = () =>
    paragraph.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === "loaded").map(({ family }) => family),
    );
  await expect.poll(loadedFaces).toContain("OpenDyslexic");
  expect(await turnIsAnimated(page, "Chapter 4")).toBe(false);
});

test("a page turns by swipe, key or tap, and not in motion where that is reduced", async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto(addresses[9]);
  await expect(openLeaf(page)).toBeVisible();
  expect(await turnIsAnimated(page, "Chapter 11")).toBe(false);
  await swipe(page, openLeaf(page), -160);
  await expect(title(page)).toHaveText("Chapter 12");
  for (const key of ["ArrowLeft", "ArrowLeft", "ArrowRight"]) await page.keyboard.press(key);
  await expect(page).toHaveURL(addresses[10]);
  await expect(title(page)).toHaveText("Chapter 11");

  await page.goto("/preferences");
  await page.getByRole("radio", { name: "Tap" }).tap();
  await expectAccessible(page);
  await page.goto("/guides/vale/read");
  await openLeaf(page).tap({ position: { x: 370, y: 300 } });
  await expect(title(page)).toHaveText("Chapter 12");
});

test("the paragraph holds through sizes, rotations and a new edition", async ({ page }) => {
  const files = chapters("Zenith", 5);
  await site.publish("zenith", files);
  await page.goto((await pageAddresses(site, "zenith"))[2]);
  await readTo(page, "Chapter 3 step 17");
  const offset = () => openLeaf(page).evaluate((leaf) => leaf.scrollTop);
  const [before, saved] = [await offset(), await savedPlaces(page)];

  await button(page, "Reader preferences").tap();
  for (const [name, size] of Object.entries({ "Larger text": 26, "Smaller text": 18 })) {
    for (let step = 0; step < 4; step++) await button(page, name).tap();
    await expect(openLeaf(page)).toHaveCSS("font-size", `${size}px`);
    await expect.poll(() => topParagraph(page)).toBe("Chapter 3 step 17");
  }
  await button(page, "Close").tap();
  for (const viewport of [
    { width: 844, height: 390 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(viewport);
    await expect(openLeaf(page)).toHaveCSS("width", `${viewport.width}px`);
    await expect.poll(() => topParagraph(page)).toBe("Chapter 3 step 17");
  }
  await expect.poll(offset).toBeCloseTo(before, -0.5);
  expect(await savedPlaces(page)).toEqual(saved);

  await site.publish("zenith", {
    ...files,
    "pages/0.md": "# Before you start\n\nRest first.",
    "pages/3.md": `# The Belfry\n\n${paragraphs("New", 6)}\n\n${paragraphs("Chapter 3", 30)}`,
  });
  await page.reload();
  await expect(title(page)).toHaveText("The Belfry");
  await expect.poll(() => topParagraph(page)).toBe("Chapter 3 step 17");
});

test("a search opens at its match, steps on, and leaves the place alone", async ({ page }) => {
  await page.goto(addresses[4]);
  await readTo(page, "Chapter 5 step 9");
  const saved = await savedPlaces(page);
  await button(page, "Search this guide").tap();
  await page.getByRole("searchbox").fill("chapter 41 step 2");
  await expect(page.getByText("1 result", { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Show", exact: true }).tap();
  await page.getByRole("button", { name: /^Chapter 41/ }).tap();

  const current = openLeaf(page).locator("p:has(mark.current)");
  await expect(current).toContainText("Chapter 41 step 2.");
  await button(page, "Previous match").tap();
  await expect(current).toContainText("Chapter 41 step 29.");
  await expect(current).toBeInViewport();
  expect(await savedPlaces(page)).toEqual(saved);

  await button(page, "Back to 5 · Chapter 5").tap();
  await expect.poll(() => topParagraph(page)).toBe("Chapter 5 step 9");
});

test.describe("on a tablet", () => {
  test.use(TABLET);

  test("9: scrubbing to page 40 highlights it in the pinned contents @acceptance", async ({
    page,
  }) => {
    await page.clock.setFixedTime(0);
    await page.goto("/guides/vale/read");
    await button(page, "Contents").tap();
    const keepOpen = page.getByRole("switch", { name: "Keep open" });
    await keepOpen.tap();
    const contents = page.getByRole("navigation", { name: "Contents" });
    const highlighted = contents.locator("[aria-current=page]");
    await expect(highlighted).toContainText("Chapter 1");
    await expect(page.getByRole("dialog")).toBeHidden();

    const track = await page.getByRole("slider").boundingBox();
    const dragTo = (order) =>
      page.mouse.move(track.x + 10 + ((track.width - 20) * (order - 1)) / 59, track.y + 30, {
        steps: 4,
      });
    await dragTo(1);
    await page.mouse.down();
    await dragTo(40);
    await expect(highlighted).toContainText("Chapter 40");
    await expect(highlighted).toBeInViewport();
    await expect(page.getByTestId("scrubber-bubble")).toHaveText(
      "From 1 · Chapter 140 · Chapter 40",
    );
    await expect(title(page)).toHaveText("Chapter 1");
    await page.mouse.up();
    await expect(title(page)).toHaveText("Chapter 40");

    const first = contents.getByRole("button", { name: "1 Chapter 1, Read" });
    await highlighted.hover();
    await page.mouse.wheel(0, -5000);
    await expect(first).toBeInViewport();
    await page.clock.setFixedTime(2900);
    await button(page, "Next page").tap();
    await expect(openLeaf(page).getByRole("heading")).toHaveText("Chapter 41");
    await expect(first).toBeInViewport();
    await page.clock.setFixedTime(6000);
    await button(page, "Next page").tap();
    await expect(highlighted).toContainText("Chapter 42");
    await expect(highlighted).toBeInViewport();
    await expectAccessible(page);
  });
});
