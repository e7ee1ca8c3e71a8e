import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import type { Page } from "@playwright/test";
import {
  chapters,
  openLeaf,
  paragraphs,
  readTo,
  savedPlaces,
  topParagraph,
} from "../support/reader";
import { expect, test, withSite } from "../support/test";

const CERTIFICATE = Array(32).fill("AB").join(":");
const site = withSite({
  demo: true,
  env: {
    DRAW_PAGES: "1",
    APP_ID: "org.example.guides",
    APPLE_TEAM_ID: "TEAM",
    ANDROID_CERT_SHA256: CERTIFICATE,
  },
});
const TITLE = `$& </title><script>"Well`;
const WELL = "/guides/well/read/well~1";

test.beforeAll(async () => {
  await site.publish("ember", MAPPED_GUIDE);
  await site.publish("well", {
    "achievements.csv": "name,secret\nDrown the gardener,yes",
    ...chapters(`'${TITLE}'`, 2),
    "pages/1.md": `# Chapter 1\n\nThe thief is ||the gardener||.\n\n- [ ] Draw water.\n\n::: spoiler Ending\nEveryone drowns.\n:::\n\n${paragraphs("Chapter 1", 30)}`,
  });
});

async function read(address: string): Promise<{ status: number; text: string }> {
  const reply = await fetch(site.url + address);
  return { status: reply.status, text: await reply.text() };
}

/** Opens an address with the app's scripts held back. What it gives lets the app take over. */
async function beforeTheApp(page: Page, address: string): Promise<() => Promise<void>> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/_expo/**", (route) => released.then(() => route.continue()));
  await page.goto(address, { waitUntil: "commit" });
  return async () => {
    release();
    await expect(page.locator("#first-page")).toHaveCount(0);
  };
}

test("each address describes itself, and gives away nothing hidden", async () => {
  const { text } = await read(WELL);
  expect(text).toContain("<title>Chapter 1 · $&amp; &lt;/title&gt;&lt;script&gt;&quot;Well · Game");
  expect(text).toContain('<meta property="og:description" content="The thief is …. Draw water.');
  expect(text).toContain(`<link rel="canonical" href="${site.url}${WELL}">`);
  expect(text).toContain("<p>Chapter 1 step 30.");
  expect(text).not.toMatch(/gardener|drowns/);

  const marker = async (name: string) =>
    (await read(`/maps/ember~vale?marker=ember~vale~${name}`)).text;
  expect(await marker("shard-1")).toContain("<title>Shard 1 · Cinder Vale · Emberreach");
  expect(await marker("secret-1")).not.toContain("False wall");
  const { items } = JSON.parse((await read("/api/games/well/achievements")).text);
  const secret = `/achievements/${items[0].id}`;
  expect(secret).not.toContain("gardener");
  expect((await read(secret)).text).toContain("<title>A secret achievement");
  expect((await read("/sitemap.xml")).text).not.toContain(secret);
  expect((await read("/account")).text).toContain('content="noindex"');
  for (const gone of ["/nowhere", "/guides/no", "/guides/ember/read/well~1", "/items/ember~no"]) {
    expect((await read(gone)).status, gone).toBe(404);
  }

  expect((await read("/robots.txt")).text).toContain(`Sitemap: ${site.url}/sitemap.xml`);
  const listed = [...(await read("/sitemap.xml")).text.matchAll(/<loc>http:..[^/]+([^<]+)/g)];
  expect(listed.map(([, address]) => address)).toContain(WELL);
  for (const [, address] of listed) expect((await read(address!)).status, address).toBe(200);
  expect((await read("/.well-known/apple-app-site-association")).text).toContain(
    "TEAM.org.example.guides",
  );
  expect((await read("/.well-known/assetlinks.json")).text).toContain(CERTIFICATE);

  await site.publish("ember", { ...MAPPED_GUIDE, "guide.yaml": "title: Emberfall" });
  expect(await marker("shard-1")).toContain("Emberfall");
});

test("rows lead to a page before the app starts, which then keeps the tick and the scroll", async ({
  page,
}) => {
  const start = await beforeTheApp(page, "/guides");
  await page.getByRole("link", { name: /Well/ }).click();
  await page.getByRole("link", { name: "Read", exact: true }).click();
  await openLeaf(page)
    .getByRole("checkbox", { name: /Draw water/ })
    .click();
  await page.mouse.wheel(0, 1500);
  await expect.poll(() => page.evaluate("firstPage.anchor")).toBeTruthy();
  const top = await topParagraph(page);

  await start();
  await expect.poll(() => topParagraph(page)).toBe(top);
  await expect(openLeaf(page).getByRole("checkbox", { name: /Draw water/ })).toBeChecked();
  await expect(openLeaf(page)).toContainText("the gardener");
});

test("a tick outlives a tab that closes before the app starts", async ({ page, context }) => {
  const tick = { name: /Draw water/ };
  const closed = await context.newPage();
  await beforeTheApp(closed, WELL);
  await openLeaf(closed).getByRole("checkbox", tick).click();
  await expect.poll(() => closed.evaluate("firstPage.events.length")).toBeGreaterThan(0);
  await closed.close();

  await (
    await beforeTheApp(page, "/guides")
  )();
  await expect(page.getByRole("button", { name: /Well.* done/ })).toBeVisible();
  await page.goto(WELL);
  await expect(openLeaf(page).getByRole("checkbox", tick)).toBeChecked();
});

test("a search typed before the app starts is answered", async ({ page }) => {
  const start = await beforeTheApp(page, "/guides");
  await page.locator("#first-page input").fill("ember");
  await start();
  await expect(page.getByTestId("guide-row")).toHaveCount(1);
  await expect(page.locator("input")).toBeFocused();
});

test("a shared paragraph opens for a new guest, and leaves a player's place alone", async ({
  page,
  context,
  browser,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await (
    await beforeTheApp(page, "/guides/well/read")
  )();
  await readTo(page, "Chapter 1 step 12");
  await page.getByRole("button", { name: "Share" }).click();
  await expect(page.getByText("Link copied")).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const friend = await browser.newPage();
  const start = await beforeTheApp(friend, link);
  await expect.poll(() => topParagraph(friend)).toBe("Chapter 1 step 12");
  await start();
  await expect.poll(() => topParagraph(friend)).toBe("Chapter 1 step 12");
  await friend.close();

  await readTo(page, "Chapter 1 step 20");
  const places = await savedPlaces(page);
  await page.goto(link);
  expect(await page.locator("#first-page").count()).toBe(0);
  await expect.poll(() => topParagraph(page)).toBe("Chapter 1 step 12");
  await page.mouse.wheel(0, 300);
  await expect(page.getByRole("button", { name: "Read from here" })).toBeVisible();
  expect(await savedPlaces(page)).toEqual(places);
});
