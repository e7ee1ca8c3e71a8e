import type { Page } from "@playwright/test";
import { seedCatalogue } from "../../bench/catalogue";
import { expectAccessible } from "../support/accessible";
import { SMALL_PHONE, TABLET } from "../support/devices";
import { expect, test, withSite } from "../support/test";

const site = withSite();

const CREPE = {
  "guide.yaml": "title: Assassin's Crêpe 2\npublisher: Aardvark\nreleaseDate: 2099-03-14",
  "pages/1.md": "# Gate\n\nKnock.",
  "pages/2.md": "# Belfry\n\nRing.",
  "maps/vale/map.yaml": "name: Cinder Vale\nbounds: { left: 0, top: 0, right: 9, bottom: 9 }",
  "maps/vale/chests.csv": "title,x,y\nOak chest,1,1\nIron chest,5,5",
};

test.beforeAll(async () => {
  await seedCatalogue(site, 450);
  await site.publish("crepe", CREPE);
});

/** The titles in view and where they are, in the order that a screen reader meets them. */
function rowsInView(page: Page): Promise<{ title: string; x: number; y: number }[]> {
  return page.getByTestId("guide-row").evaluateAll((rows) =>
    rows
      .map((row) => {
        const { x, y } = row.getBoundingClientRect();
        return { title: row.ariaLabel?.split(",")[0] ?? "", x, y };
      })
      .filter(({ y }) => y > 0 && y < innerHeight),
  );
}

const expectFirst = (page: Page, title: string) =>
  expect.poll(async () => (await rowsInView(page))[0]?.title).toBe(title);

/** Gives where the list is scrolled to. A `top` below zero is that far above its end. */
function scrollTo(page: Page, top?: number): Promise<number> {
  return page
    .getByTestId("guide-row")
    .first()
    .evaluate(async (list, top) => {
      while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement!;
      if (top) list.scrollTop = top < 0 ? list.scrollHeight - list.clientHeight + top : top;
      await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
      return list.scrollTop;
    }, top);
}

async function sortBy(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: /^Sort/ }).click();
  await page.getByRole("radio", { name }).click();
}

async function serverTitles(query: string): Promise<string[]> {
  const { items } = await (await fetch(`${site.url}/api/guides?limit=200&${query}`)).json();
  return items.map(({ title }: { title: string }) => title);
}

test("a guest finds a guide, opens its overview and reaches its map", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("searchbox").fill("crepe assassins");
  await expect(page.getByTestId("match")).toHaveText(["Assassin's", "Crêpe"]);
  await expectAccessible(page);
  await page.getByTestId("guide-row").click();
  await expect(page).toHaveURL("/guides/crepe");
  await expect(page.getByText("14 March 2099")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Maps, 1" }).click();
  await expect(page.getByTestId("map-row")).toHaveAccessibleName(/Cinder Vale.*2 markers/);
  await expectAccessible(page);
});

test("the Maps tab searches, and a row opens its map", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByTestId("guide-row").first()).toBeVisible();
  await page.getByRole("tab", { name: "Maps" }).click();
  await page.getByRole("searchbox", { name: "Search maps" }).fill("cindre");
  await page.getByRole("button", { name: "Did you mean “cinder”?" }).click();
  await expect(page.getByTestId("map-row")).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId("map-row").click();
  await expect(page).toHaveURL(/\/maps\/crepe~vale/);
});

test("the sort works by keyboard, and its rows show on relaunch before any reply", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Sort: Updated" }).press("Enter");
  await expect(page.getByRole("radio", { name: "Updated" })).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("button", { name: "Sort: Title" })).toBeFocused();
  const [first = ""] = await serverTitles("sort=title");
  await expectFirst(page, first);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"title"')),
  );

  await page.route("**/api/**", () => {});
  await page.reload();
  await expectFirst(page, first);
  await expect(page.getByRole("button", { name: "Sort: Title" })).toBeVisible();
});

test("going back restores the search and the scroll position", async ({ page }) => {
  await page.goto("/");
  const field = page.getByRole("searchbox");
  await field.fill("r");
  await expect(page.getByText(/\d+ matches/)).toBeVisible();
  await scrollTo(page, 2500);
  await expect.poll(async () => (await rowsInView(page)).length).toBeGreaterThan(2);
  await page.evaluate(() => document.fonts.ready);
  const inView = await rowsInView(page);
  expect(inView).toEqual([...inView].sort((a, b) => a.y - b.y));
  const [before] = inView;
  await page.mouse.click(200, 400);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(field).toHaveValue("r");
  await expectFirst(page, before!.title);

  await field.pressSequentially("e");
  await expectFirst(page, (await serverTitles(`q=${await field.inputValue()}`))[0]!);
  await expect(field).toBeFocused();
});

test("scrolling loads every page, and offline they can be searched and sorted", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await sortBy(page, "Title");
  const lastPage = page.waitForResponse(async (reply) => {
    return reply.url().includes("cursor=") && !(await reply.json()).nextCursor;
  });
  let loaded = false;
  void lastPage.then(() => (loaded = true));
  await expect.poll(() => scrollTo(page, 1e6).then(() => loaded), { intervals: [100] }).toBe(true);

  await context.setOffline(true);
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await page.getByRole("searchbox").fill("wyrm");
  await sortBy(page, "Release date");
  const expected = await serverTitles("q=wyrm&sort=releaseDate");
  await expect(page.getByText(`${expected.length} matches`)).toBeVisible();
  await expect
    .poll(async () => (await rowsInView(page)).slice(0, 3).map(({ title }) => title))
    .toEqual(expected.slice(0, 3));
});

test("pulling down, or coming back later, shows what was published since", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await expect(page.getByTestId("guide-row").first()).toBeVisible();
  await site.publish("fresh", { "guide.yaml": "title: Fresh", "pages/1.md": "# One\n\nText." });
  const touch = await context.newCDPSession(page);
  const at = (y: number) => [{ x: 200, y }];
  await touch.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(200) });
  for (const y of [240, 300, 380]) {
    await touch.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(y) });
  }
  await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expectFirst(page, "Fresh");
  await expect(page).toHaveURL("/guides");

  await site.command("unpublish", "fresh");
  await page.getByRole("tab", { name: "Maps" }).click();
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.getByRole("tab", { name: "Guides" }).click();
  await expectFirst(page, "Assassin's Crêpe 2");
});

test("far down a list that changes order, Back returns to the same row", async ({
  page,
  context,
}) => {
  const riser = (text: string) =>
    site.publish("riser", {
      "guide.yaml": "title: Riser\nupdated: 1990-01-01",
      "pages/1.md": `# One\n\n${text}`,
    });
  await riser("First.");
  await page.goto("/");
  const last = page.getByRole("button", { name: /^Riser/ });
  await expect
    .poll(() => scrollTo(page, 1e6).then(() => last.count()), { intervals: [100] })
    .toBe(1);
  await page.evaluate(() => document.fonts.ready);

  await scrollTo(page, -600);
  await expect.poll(async () => (await rowsInView(page)).length).toBeGreaterThan(2);

  /** Rows above come or go, so the list must scroll for the opened row to stay where it was. */
  async function expectHeld(whileAway: () => Promise<unknown>): Promise<void> {
    const { title, y } = (await rowsInView(page))[1]!;
    const top = await scrollTo(page);
    await page.mouse.click(200, y + 40);
    await whileAway();
    await page.getByRole("button", { name: "Back" }).click();
    await expect.poll(async () => Math.abs((await scrollTo(page)) - top)).toBeGreaterThan(50);
    await expect
      .poll(async () => (await rowsInView(page)).find((row) => row.title === title)?.y)
      .toBeCloseTo(y, -1);
  }

  await expectHeld(() => riser("Second."));
  await expectHeld(async () => {
    await page.getByText("What changed").waitFor();
    await context.setOffline(true);
    await page.getByText("Offline", { exact: true }).filter({ visible: true }).waitFor();
    await site.command("unpublish", "riser");
    const readAgain = page.waitForResponse(/cursor=/);
    await context.setOffline(false);
    await readAgain;
  });
});

test("rows fit a small phone, and take three columns on a tablet", async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE.viewport);
  await page.goto("/");
  const row = page.getByTestId("guide-row").first();
  await expect(row).toBeVisible();
  const spill = await page
    .getByTestId("guide-row")
    .locator("*")
    .evaluateAll(
      (parts) =>
        parts.filter((part) => part.getBoundingClientRect().right > innerWidth - 15).length,
    );
  expect(spill).toBe(0);
  await page.setViewportSize(TABLET.viewport);
  await expect.poll(async () => new Set((await rowsInView(page)).map(({ x }) => x)).size).toBe(3);
});

test("a tap while the code that screens share is still on its way waits for it", async ({
  page,
}) => {
  const shared = page.waitForRequest("**/shared-*");
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/shared-*", (route) => released.then(() => route.continue()));
  const ownCode = page.waitForEvent("requestfinished", (request) =>
    request.url().includes("GuideOverviewScreen"),
  );
  await page.goto("/");
  await Promise.all([shared, ownCode]);
  await page.getByTestId("guide-row").first().click();
  release();
  await expect(page.getByRole("button", { name: "Search this guide" })).toBeVisible();
});
