import { plainPicture } from "@ggr/backend/testing/guideFolder";
import { expectAccessible } from "../support/accessible";
import { signInAsPremium } from "../support/downloads";
import { openLeaf, pageAddresses, paragraphs, swipe } from "../support/reader";
import { expect, test, withSite } from "../support/test";

const site = withSite();
const table = (cell, columns) =>
  [cell, "---", cell].map((text) => `|${`${text}|`.repeat(columns)}`).join("\n");
let addresses;

test.beforeAll(async () => {
  await site.publish("kiln", {
    "guide.yaml": "title: The Last Kiln",
    "maps/kiln/map.yaml": "name: Kiln\nbounds: { left: 0, top: 0, right: 10, bottom: 10 }",
    "maps/kiln/shards.csv": "id,title,x,y\nshard,Bell Shard,5,5",
    "checklists/shards.csv": "marker\nshard",
    "pages/1.md": [
      "# Gate",
      table("Resistance", 12),
      'The warden is <span class="spoiler">your brother</span>.',
      "![The gate](gate.png)",
      "שלום לכל השחקנים, Warden.",
      paragraphs("Gate", 20),
      "Now [tick the shards](checklist:shards) or read [the wiki](https://example.com/wiki).",
      paragraphs("After", 10),
    ].join("\n\n"),
    "pages/gate.png": await plainPicture(1200, 600),
    "pages/2.md": "# Yard\n\nQuiet.",
    "pages/3.md": "# Crypt\n\nDark.",
    "pages/4.md": `---\ndir: rtl\n---\n# שער\n\nWarden of the Bells שומר.\n\n${table("עמודה", 12)}`,
    "pages/5.md": [
      "# Fits",
      "|Key|Meaning|\n|-|-|\n|`common.items.weapons.sword.starter_weapon`|The sword that every new player is given at the gate|",
      table("攻撃力が上がる", 4),
      `\`\`\`\n${`+${"-".repeat(78)}+\n`.repeat(4)}\`\`\``,
      "![The gate](gate.png)",
    ].join("\n\n"),
    "pages/6.md": `# Errands\n\n${["Buy", "Sell", "Rest"].map((verb) => `- [ ] ${verb} here`).join("\n")}`,
  });
  addresses = await pageAddresses(site, "kiln");
});

test("tables, spoilers, pictures and right-to-left text behave", async ({ page }) => {
  let sendPicture;
  const held = new Promise((resolve) => (sendPicture = resolve));
  await page.route("**/media/**", async (route) => held.then(() => route.continue()));
  await page.goto(addresses[0], { waitUntil: "commit" });
  const leaf = openLeaf(page);
  const picture = leaf.getByRole("button", { name: "The gate" });
  expect(await picture.boundingBox()).toMatchObject({ width: 350, height: 175 });
  sendPicture();
  await expect(picture).toHaveJSProperty("naturalWidth", 1200);

  await swipe(page, leaf.getByRole("table"), -160);
  await expect
    .poll(() => leaf.locator(".wide").evaluate((wide) => wide.scrollLeft))
    .toBeGreaterThan(0);
  await expect(leaf.getByText("your brother")).toBeHidden();
  await leaf.getByRole("button", { name: "Spoiler" }).click();
  await expect(leaf.getByText("your brother")).toBeVisible();
  await expect(leaf.getByText("שלום")).toHaveCSS("direction", "rtl");

  await picture.click();
  // Not a tap: Chromium would spend it on stopping the table, which is still gliding.
  await page.getByRole("button", { name: "Zoom in" }).click();
  await expect(page.getByTestId("zoomed-picture")).toHaveCSS("transform", /^matrix\(1\.6,/);
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByTestId("reader-title")).toHaveText("Gate");
});

test("a right-to-left page runs so throughout, and its table opens at the first column", async ({
  page,
}) => {
  await page.goto(addresses[3]);
  await expect(openLeaf(page).getByText("Warden of")).toHaveCSS("direction", "rtl");
  await expect(openLeaf(page).getByText("Warden of")).toHaveCSS("unicode-bidi", "isolate");
  await expect(openLeaf(page).getByRole("columnheader").first()).toBeInViewport({ ratio: 0.9 });
});

test("at 320 px, tables can be read, 80 columns fit, and a failed picture is tried again", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 900 });
  await page.route("**/media/**", (route) => route.abort());
  await page.goto(addresses[4]);
  const leaf = openLeaf(page);
  const widthOf = async (locator) => (await locator.boundingBox()).width;
  await expect(leaf.getByRole("cell", { name: "The sword" })).toBeInViewport({ ratio: 0.95 });
  expect(await widthOf(leaf.getByRole("cell", { name: "攻撃力" }).first())).toBeGreaterThan(90);
  expect(await widthOf(page.getByTestId("reader-title"))).toBeGreaterThan(280);

  const lines = leaf.locator("pre");
  expect(await widthOf(lines)).toBeLessThan(283);
  await lines.click();
  expect(await widthOf(lines)).toBeGreaterThan(600);
  await leaf.getByRole("button", { name: "Fit to screen" }).click();
  expect(await widthOf(lines)).toBeLessThan(283);

  const retry = leaf.getByRole("button", { name: /didn't load/ });
  await retry.waitFor();
  await page.unrouteAll();
  await retry.click();
  await expect(leaf.locator("img")).toHaveJSProperty("naturalWidth", 1200);

  await page.getByText("5 / 6").click({ force: true });
  await expect(page.getByTestId("reader-title")).toHaveText("Fits");
});

test("a step is a large checkbox that never turns the page, and works from a download", async ({
  page,
  context,
}) => {
  await signInAsPremium(site, "steps@example.com", page);
  await page.goto("/preferences");
  await page.getByRole("radio", { name: "Tap" }).tap();
  await page.goto("/guides/kiln");
  await page.getByRole("button", { name: "Download", exact: true }).tap();
  await page.getByRole("button", { name: /^Download \d/ }).click();
  await expect(page.getByText(/^Downloaded/).first()).toBeVisible();
  await page.getByRole("button", { name: "Read", exact: true }).tap();
  await openLeaf(page).waitFor();
  await context.setOffline(true);
  await page.getByRole("slider").press("End");

  const leaf = openLeaf(page);
  const box = (name) => leaf.getByRole("checkbox", { name });
  expect(await box("Buy here").boundingBox()).toMatchObject({ width: 44, height: 44 });
  await leaf.getByRole("button", { name: "Steps" }).click();
  await page.getByRole("radio", { name: "Hide" }).tap();
  await page.getByRole("button", { name: "Close" }).tap();
  // The second half lands on the step that slid under the finger.
  await box("Buy here").dblclick({ delay: 40 });
  await expect(leaf.getByText("1 of 3 done")).toBeVisible();
  await expect(leaf.getByRole("checkbox")).toHaveCount(2);
  await box("Rest here").press("Space");
  await expect(leaf.getByText("2 of 3 done")).toBeVisible();
  await expect(page.getByTestId("reader-title")).toHaveText("Errands");
  await expectAccessible(page);
});

test("links open over the reader, and Back returns to the same sentence", async ({ page }) => {
  await page.addInitScript(() => (window.open = (url) => void (window.opened = String(url))));
  await page.goto(addresses[0]);
  await openLeaf(page).getByRole("link", { name: "the wiki" }).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toBe("https://example.com/wiki");

  const link = openLeaf(page).getByRole("link", { name: "tick the shards" });
  const before = await link.boundingBox();
  await link.click();
  await page.getByRole("checkbox", { name: /Bell Shard/ }).tap();
  await page.getByRole("button", { name: "Back", exact: true }).tap();
  await expect.poll(async () => (await link.boundingBox())?.y).toBeCloseTo(before.y, -0.5);
});

test("a page that got past publishing with scripts in it runs none", async ({ context }) => {
  // A page of its own: the usual one fails a test that meets the content security policy.
  const page = await context.newPage();
  await page.route("**/api/pages/*", async (route) => {
    const real = await (await route.fetch()).json();
    const html = `<p>Words</p><script>self.ran = 1</script><details open ontoggle="self.ran = 1"></details><p onclick="self.ran = 1">Tap</p>`;
    await route.fulfill({ json: { ...real, html } });
  });
  await page.goto(addresses[1]);
  await openLeaf(page).getByText("Tap").click();
  expect(await openLeaf(page).evaluate(() => [self.ran, self.origin])).toEqual([undefined, "null"]);
});

test("offline, a page that is not here says so, and opens on reconnecting", async ({
  page,
  context,
}) => {
  await page.goto(addresses[0]);
  await page.getByRole("button", { name: "Read from here" }).tap();
  await page.getByRole("button", { name: "Bookmark this page" }).tap();
  await page.getByRole("button", { name: "Contents" }).tap();
  await expect(page.getByRole("button", { name: "1 Gate, Read, Bookmarked" })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole("button", { name: "3 Crypt" }).tap();
  await expect(page.getByText("Not downloaded – connect to read")).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(openLeaf(page)).toContainText("Dark.");

  await page.goto("/guides/kiln/bookmarks");
  await expect(page.getByRole("button", { name: "Gate Page 1" })).toBeVisible();
  await expectAccessible(page);
});
