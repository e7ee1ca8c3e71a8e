import { MAPPED_COLORS, MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import type { Page, Route } from "@playwright/test";
import { expectAccessible } from "../support/accessible";
import { SMALL_PHONE } from "../support/devices";
import { Fingers, pinsOf, Shot } from "../support/map";
import { sheetAtRest } from "../support/sheet";
import { expect, test, withSite } from "../support/test";

const site = withSite();
test.beforeAll(() => site.publish("ember", MAPPED_GUIDE));

const { shard: SHARD, cave: CAVE } = MAPPED_COLORS;
const press = (page: Page, name: string | RegExp) => page.getByRole("button", { name }).click();
const foundTick = (page: Page) => page.getByRole("checkbox", { name: "Found", exact: true });

async function closeSheet(page: Page) {
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

/** The drawn shards, from left to right. */
async function shards(page: Page, count: number) {
  return (await pinsOf(page, SHARD, count)).map(({ at }) => at).sort((a, b) => a[0] - b[0]);
}

test("two of five markers ticked and hidden: the count is 3 and they are not drawn @acceptance", async ({
  page,
}) => {
  await page.goto("/maps");
  await page.getByTestId("map-row").click();
  const fingers = await Fingers.on(page);
  await press(page, /^Filters, /);
  await page.getByRole("radio", { name: "Show" }).click();
  await closeSheet(page);

  const drawn = await shards(page, 5);
  for (const number of [2, 4]) {
    await fingers.tap(drawn[number - 1]!);
    await expect(page.getByRole("dialog", { name: `Shard ${number}` })).toBeVisible();
    await foundTick(page).click();
    await closeSheet(page);
  }

  await press(page, /^Filters, /);
  const row = page.getByRole("checkbox", { name: /^Shards/ });
  await expect(row.getByText("5", { exact: true })).toBeVisible();
  await page.getByRole("radio", { name: "Hide" }).click();
  await expect(row.getByText("3", { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await expect(page.getByRole("button", { name: "Filters, 5 shown" })).toBeFocused();

  const left = [drawn[0], drawn[2], drawn[4]];
  expect(await shards(page, 3)).toEqual(left);
  await page.reload();
  expect(await shards(page, 3)).toEqual(left);
});

test("a key turns and a button tilts, the view is remembered, and the compass resets it", async ({
  page,
}) => {
  await page.goto("/maps/ember~vale");
  const upright = await shards(page, 5);
  // Fingers turn the map by themselves, so a touch screen has no button for it.
  await expect(page.getByRole("button", { name: "Rotate right" })).toHaveCount(0);
  await page.getByTestId("map-canvas").press("Shift+ArrowRight");
  await press(page, "Tilt into 3D");
  await expect(page.getByRole("button", { name: "Flatten to 2D" })).toBeVisible();
  const turned = await shards(page, 5);
  // Clockwise, the row of shards slopes down to the right.
  expect(turned[4]![1]).toBeGreaterThan(turned[0]![1] + 40);
  await page.reload();
  expect(await shards(page, 5)).toEqual(turned);

  await press(page, /^Compass/);
  await expect.poll(() => shards(page, 5)).toEqual(upright);
});

test("a tap reaches each marker of a shared spot, and a zone", async ({ page }) => {
  await page.goto("/maps/ember~vale");
  const fingers = await Fingers.on(page);
  const [first, second] = await shards(page, 5);
  const unit = (second![0] - first![0]) / 200;
  const at = (x: number, y: number): [number, number] => [
    first![0] + (x - 100) * unit,
    first![1] + (y - 300) * unit,
  ];

  await fingers.tap(at(250, 650));
  await expect(page.getByRole("dialog", { name: "Salt Marsh" })).toContainText("Slow going.");
  await closeSheet(page);

  await fingers.tap(at(700, 600));
  await press(page, /^Lower chest/);
  await foundTick(page).click();
  await press(page, "1 more here");
  await expect(page.getByRole("checkbox", { name: "Found: Lower chest" })).toBeChecked();
  await expect(page.getByRole("checkbox", { name: "Found: Upper chest" })).not.toBeChecked();
});

test("search flies to a filtered marker on another floor, and a checklist leads back", async ({
  page,
}) => {
  await page.goto("/maps/ember~vale");
  await press(page, /^Filters, /);
  await press(page, "Only Chests");
  await closeSheet(page);
  await press(page, "Search the map");
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.keyboard.type("emile");
  await page.getByRole("button", { name: /Émile's Shard, Shards · Caves/ }).waitFor();
  await expectAccessible(page);
  await press(page, /Émile's Shard/);

  // The badge in the sheet is the second patch of the colour.
  const [pin] = await pinsOf(page, SHARD, 2);
  expect(pin!.at[0]).toBeCloseTo(195, -1);
  expect((await Shot.of(page)).has(CAVE, [pin!.at[0] - 60, pin!.at[1]])).toBe(true);
  await expectAccessible(page);

  await press(page, /^Checklist/);
  await press(page, "Show on map: Shard 4");
  await expect(page.getByRole("dialog", { name: "Shard 4" })).toBeVisible();
  await expect(page.getByTestId("map-canvas")).toHaveCount(1);
  await closeSheet(page);
  await expect(page).toHaveURL("/maps/ember~vale");
  const stepper = page.getByRole("region", { name: "Shards" });
  await expect(stepper).toContainText("Step 4 of 6");
  // The theme's colours outlast the screen that closed.
  await expect(stepper).not.toHaveCSS("background-color", "rgba(0, 0, 0, 0)");
  await expectAccessible(page);

  await press(page, "Next step");
  await page.reload();
  await expect(stepper).toContainText("Step 5 of 6");
  await expect(page.getByRole("button", { name: "Floor: Caves" })).toBeVisible();
});

test("the list view of a crowded map draws only the rows in sight, and reaches the last", async ({
  page,
}) => {
  const rows = Array.from({ length: 450 }, (_, n) => `Seed ${n + 1},${n},${n}`);
  await site.publish("crowd", {
    "guide.yaml": "title: Crowd",
    "maps/all/map.yaml": "name: All\nbounds: { left: 0, top: 0, right: 450, bottom: 450 }",
    "maps/all/seeds.csv": `title,x,y\n${rows.join("\n")}`,
  });
  await page.goto("/maps/crowd~all");
  await page.getByRole("button", { name: "Filters, 450 shown" }).waitFor();
  await press(page, "List view");
  await page.getByRole("button", { name: /^Seed 1,/ }).waitFor();
  expect(await page.getByRole("checkbox").count()).toBeLessThan(60);
  await expect(async () => {
    // Where the list ends up, since its sheet may still be sliding in.
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText("Seed 450")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });

  // A search goes back to its top at the next letter, and keeps the keyboard.
  await closeSheet(page);
  await press(page, "Search the map");
  await sheetAtRest(page);
  await page.getByRole("searchbox").fill("4");
  const best = page.getByRole("button", { name: /^Seed 4,/ });
  await best.hover();
  await page.mouse.wheel(0, 1500);
  await expect(best).not.toBeInViewport();
  await page.keyboard.type("4");
  await expect(page.getByRole("button", { name: /^Seed 44,/ })).toBeInViewport();
  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("on a small phone, a tapped pin comes out from under its sheet", async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE.viewport);
  await page.goto("/maps/ember~vale");
  const fingers = await Fingers.on(page);
  await fingers.tap((await shards(page, 5))[3]!);
  const sheet = page.getByRole("dialog", { name: "Shard 4" });
  await sheet.getByRole("button", { name: "Checklist" }).waitFor();
  await expect(async () => {
    const { y: top } = (await sheet.boundingBox())!;
    const whole = (await Shot.of(page))
      .blobs(SHARD)
      .filter(({ at, width, height }) => at[1] < top && Math.min(width, height) > 30);
    expect(whole).toHaveLength(1);
  }).toPass();
});

test("on a phone on its side, a notice lies beside the sheet and under the title", async ({
  page,
}) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await page.goto("/maps/ember~vale?marker=shard-1");
  await sheetAtRest(page);
  await foundTick(page).click();
  const notice = (await page.getByText("Found Shard 1").boundingBox())!;
  const sheet = (await page.getByRole("dialog").boundingBox())!;
  expect(notice.x).toBeGreaterThan(sheet.x + sheet.width);
  expect(notice.y).toBeGreaterThan(160);
});

test.describe(() => {
  test.use({ serviceWorkers: "block" });

  test("until the graphics arrive, the floor's picture and the list stand in", async ({ page }) => {
    const asked = new Promise<Route>((resolve) => void page.route("**/*.wasm", resolve));
    await page.goto("/maps/ember~vale");
    const picture = page.getByTestId("floor-preview").locator("img").first();
    await expect(picture).toHaveJSProperty("naturalWidth", 256);
    await expect(page.getByRole("progressbar", { name: /interactive map/ })).toBeVisible();
    await expectAccessible(page);
    await press(page, "Show the markers as a list");
    await page.getByRole("checkbox", { name: "Found: Shard 2" }).click();
    await closeSheet(page);

    await (await asked).abort();
    await page.unrouteAll();
    await press(page, "Try again");
    await shards(page, 4);
  });
});
