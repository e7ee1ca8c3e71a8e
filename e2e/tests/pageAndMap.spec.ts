import { MAPPED_COLORS, MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import type { Page } from "@playwright/test";
import { expectAccessible } from "../support/accessible";
import { TABLET } from "../support/devices";
import { pinsOf, Shot } from "../support/map";
import { openLeaf, paragraphs, readTo, savedPlaces, topParagraph } from "../support/reader";
import { expect, test, withSite } from "../support/test";

const site = withSite();
test.beforeAll(() =>
  site.publish("ember", {
    ...MAPPED_GUIDE,
    "pages/belfry.md": `# The Belfry
- [ ] Take [the first shard](marker:shard-1).
- [ ] Dive for [the sixth](marker:shard-6).

${paragraphs("Nave", 20)}

## The roof

- [ ] Take [the fifth](marker:shard-5).

${paragraphs("Roof", 20)}`,
  }),
);

const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();

test("a sheet shows the ground without Skia; headings and bookmarks lead into the page", async ({
  page,
}) => {
  const asked: string[] = [];
  page.on("request", (request) => asked.push(request.url()));
  await page.goto("/guides/ember/read");
  await openLeaf(page).getByText("the sixth").click();
  await expect(page.getByRole("dialog", { name: "Émile's Shard" })).toContainText(
    "Under the falls.",
  );
  await expect(async () => {
    const { x, y } = (await page.getByTestId("ground").boundingBox())!;
    expect((await Shot.of(page)).has(MAPPED_COLORS.cave, [x + 30, y + 30])).toBe(true);
  }).toPass();
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  expect(asked.filter((url) => /canvaskit|marker-table/.test(url))).toEqual([]);
  expect(await savedPlaces(page)).toEqual([]);

  await readTo(page, "Nave step 9");
  await press(page, "Bookmark this page");
  await press(page, "Contents");
  await press(page, "The roof");
  await expect.poll(() => topParagraph(page)).toBe("Roof step 1");
  await page.goto("/guides/ember/bookmarks");
  await page.getByRole("button", { name: /^The Belfry/ }).click();
  await expect.poll(() => topParagraph(page)).toBe("Nave step 9");
});

test.describe("on a tablet", () => {
  test.use(TABLET);

  test("the map beside the page follows the step being read", async ({ page }) => {
    await page.goto("/guides/ember/read");
    await press(page, "Map");
    const side = page.getByRole("complementary", { name: "Map" });
    await pinsOf(page, MAPPED_COLORS.shard, 1);
    await openLeaf(page)
      .getByRole("checkbox", { name: /first shard/ })
      .click();
    await expect(side).toContainText("Caves");
    await openLeaf(page).getByText("the fifth").scrollIntoViewIfNeeded();
    await expect(side).toContainText("Surface");

    await openLeaf(page).getByText("the fifth").click();
    const sheet = (await side.getByRole("dialog", { name: "Shard 5" }).boundingBox())!;
    expect(sheet.x).toBeGreaterThanOrEqual((await side.boundingBox())!.x);
    await side.getByRole("checkbox", { name: "Found" }).click();
    await expect(openLeaf(page).getByRole("checkbox", { name: /fifth/ })).toBeChecked();
    await expectAccessible(page);
  });
});
