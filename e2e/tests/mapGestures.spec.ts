import type { Point } from "@ggr/domain/content/map";
import { between, distance } from "@ggr/domain/map/geometry";
import type { Page, Route } from "@playwright/test";
import sharp from "sharp";
import { Fingers, pinsOf, Shot } from "../support/map";
import { sheetAtRest } from "../support/sheet";
import { expect, test, withSite } from "../support/test";

const site = withSite();

const [RED, BLUE, YELLOW, GREEN] = ["#ff0000", "#0040ff", "#ffe000", "#00c000"];
/** The picture: all grass, but for a pond under the red marker. */
const [GRASS, POND] = ["#305030", "#ff00ff"];

const feature = (type: string, coordinates: unknown, properties: object) => ({
  type: "Feature",
  properties,
  geometry: { type, coordinates },
});

test.beforeAll(async () => {
  const svg = `<svg width="1000" height="1000"><rect width="1000" height="1000" fill="${GRASS}"/>
    <circle cx="350" cy="350" r="90" fill="${POND}"/></svg>`;
  const categories = `categories:
  - { id: red, name: Red, icon: star, color: "${RED}" }
  - { id: blue, name: Blue, icon: star, color: "${BLUE}" }
  - { id: yellow, name: Yellow, icon: star, color: "${YELLOW}" }`;
  const marsh = [
    [560, 560],
    [800, 560],
    [800, 800],
    [560, 800],
    [560, 560],
  ];
  await site.publish("field", {
    "guide.yaml": "title: Field",
    "maps/green/map.yaml": `name: Green\nfloors: [{ id: main, name: Main, image: main.png }]\n${categories}`,
    "maps/green/main.png": await sharp(Buffer.from(svg)).png().toBuffer(),
    "maps/green/markers.csv":
      "id,title,category,x,y\nruby,Ruby,red,350,350\nlapis,Lapis,blue,650,350\namber,Amber,yellow,350,650",
    "maps/green/shapes.geojson": JSON.stringify({
      type: "FeatureCollection",
      features: [feature("Polygon", [marsh], { title: "Marsh", showTitle: false, color: GREEN })],
    }),
    "maps/crowd/map.yaml": `name: Crowd
bounds: { left: 0, top: 0, right: 1000, bottom: 1000 }
${categories}
labels: [{ text: 灰の谷, x: 150, y: 100, arrowTo: [850, 100] }]`,
    "maps/crowd/markers.csv": `id,title,category,x,y
a,Left twin,red,490,500\nb,Right twin,red,510,500
c,Upper coin,blue,200,800\nd,Lower coin,blue,200,800\ne,Amber,yellow,500,300`,
  });
});

async function pin(page: Page, color: string): Promise<Point> {
  return (await pinsOf(page, color, 1))[0]!.at;
}

async function corners(page: Page): Promise<{ red: Point; blue: Point; yellow: Point }> {
  const red = await pin(page, RED);
  const shot = await Shot.of(page);
  return { red, blue: shot.blobs(BLUE)[0]!.at, yellow: shot.blobs(YELLOW)[0]!.at };
}

const degrees = (from: Point, to: Point) =>
  (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
const moved = ([x, y]: Point, right: number, down: number): Point => [x + right, y + down];
const heading = (page: Page, name: string) => page.getByRole("heading", { name });

test("fingers pan, pinch, turn and tilt the map, and taps still land", async ({ page }) => {
  await page.goto("/maps/field~green");
  const fingers = await Fingers.on(page);
  const start = await corners(page);
  const [size] = await pinsOf(page, RED, 1);
  const side = distance(start.red, start.blue);

  await fingers.slide([start.red, moved(start.red, 30, -20)]);
  const red = await pin(page, RED);
  expect(distance(red, moved(start.red, 30, -20))).toBeLessThan(2);

  await fingers.slide(
    [moved(red, -60, 0), moved(red, -75, 0)],
    [moved(red, 60, 0), moved(red, 75, 0)],
  );
  const pinched = await corners(page);
  expect(distance(pinched.red, red)).toBeLessThan(2);
  expect(distance(pinched.red, pinched.blue) / side).toBeCloseTo(1.25, 1);

  // The first ten degrees only tell a twist from a pinch.
  await fingers.twist(red, (55 * Math.PI) / 180);
  const turned = await corners(page);
  expect(Math.abs(degrees(turned.red, turned.blue) - 45)).toBeLessThan(2);

  await fingers.slide(
    [
      [130, 650],
      [130, 500],
    ],
    [
      [250, 650],
      [250, 500],
    ],
  );
  const tilted = await corners(page);
  expect(degrees(tilted.red, tilted.blue)).toBeLessThan(35);
  const shot = await Shot.of(page);
  // The picture lies down, in register with the pins, while they stay upright and keep their size.
  const [pond] = shot.blobs(POND);
  expect(distance(pond!.at, tilted.red)).toBeLessThan(3);
  expect(pond!.height / pond!.width).toBeLessThan(0.65);
  expect(shot.blobs(RED)[0]).toMatchObject({ width: size!.width, height: size!.height });

  await fingers.tap(moved(tilted.blue, 12, 8));
  await expect(heading(page, "Lapis")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(heading(page, "Lapis")).toBeHidden();
  const now = await corners(page);
  await fingers.tap(between(now.red, between(now.blue, now.yellow, 0.5), 2.2));
  await expect(heading(page, "Marsh")).toBeVisible();
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: /^Compass/ }).tap();
  await expect(async () => {
    const reset = await corners(page);
    expect([degrees(reset.red, reset.blue), degrees(reset.red, reset.yellow)]).toEqual([0, 90]);
  }).toPass();
});

test("clusters part when tapped, and markers on one spot can each be reached", async ({ page }) => {
  await page.goto("/maps/field~crowd");
  const fingers = await Fingers.on(page);
  const amber = await pin(page, YELLOW);
  // The floor fills the phone's width, less 28 points on each side.
  const place = (x: number, y: number) => moved(amber, (x - 500) * 0.334, (y - 300) * 0.334);
  const shot = await Shot.of(page);
  // Each pair is one pin, in its category's colour.
  expect([shot.blobs(RED).length, shot.blobs(BLUE).length]).toEqual([1, 1]);

  const [, arrowY] = place(0, 100);
  const white = shot.blobs("#e8e8e8", 3).concat(shot.blobs("#ffffff", 3));
  const dashes = white.filter(({ at, width }) => Math.abs(at[1] - arrowY) < 2 && width < 8);
  expect(dashes.length).toBeGreaterThan(10);

  await fingers.tap(place(200, 800));
  await expect(page.getByText("Upper coin")).toBeVisible();
  await sheetAtRest(page);
  await page.getByText("Lower coin").tap();
  await expect(heading(page, "Lower coin")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(heading(page, "Lower coin")).toBeHidden();

  await fingers.tap(moved(await pin(page, YELLOW), 0, 200 * 0.334));
  const twins = await pinsOf(page, RED, 2);
  expect(distance(twins[0]!.at, twins[1]!.at)).toBeGreaterThan(100);
});

test("a double tap, the mouse and the keys move the map, which cannot be lost", async ({
  page,
}) => {
  await page.goto("/maps/field~green");
  const fingers = await Fingers.on(page);
  const start = await corners(page);
  const side = distance(start.red, start.blue);
  const sideNow = async () => {
    const { red, blue } = await corners(page);
    return distance(red, blue) / side;
  };

  // There and back, and lifted only once it is still, so that it is no flick.
  await page.mouse.move(...start.red);
  await Promise.all([page.mouse.down(), page.mouse.move(...moved(start.red, 20, 0))]);
  for (const to of [moved(start.red, 40, 30), start.red]) {
    await page.mouse.move(...to);
    await expect.poll(async () => distance(await pin(page, RED), to)).toBeLessThan(2);
  }
  await page.waitForTimeout(150);
  await page.mouse.up();

  await fingers.tap(between(start.blue, start.yellow, 0.5), 2);
  await expect.poll(sideNow).toBeCloseTo(2, 1);
  await page.mouse.move(195, 480);
  await page.mouse.wheel(0, 240);
  await expect.poll(sideNow).toBeLessThan(1.6);

  await page.getByTestId("map-canvas").focus();
  await page.keyboard.press("Shift+ArrowRight");
  await page.keyboard.press("Shift+ArrowRight");
  await expect(async () => {
    const { red, blue } = await corners(page);
    expect(Math.abs(degrees(red, blue) - 30)).toBeLessThan(2);
  }).toPass();

  for (let press = 0; press < 12; press++) await page.keyboard.press("ArrowLeft");
  await pinsOf(page, BLUE, 0);
  expect((await Shot.of(page)).blobs(GRASS, 2000)).not.toEqual([]);
});

test("a coarse tile stands in until a failed one is fetched again", async ({ page }) => {
  let failing = true;
  const answered = new Set<string>();
  await page.route(/\/tiles\/\w+\/[1-9]\//, (route) => {
    if (failing) return route.fulfill({ status: 429, json: { message: "Busy" } });
    answered.add(route.request().url());
    return route.continue();
  });
  const refused = page.waitForResponse((response) => response.status() === 429);
  await page.goto("/maps/field~green");
  const url = (await refused).url();
  // The pin first, since a plain picture of the floor shows until the canvas has loaded.
  const red = await pin(page, RED);
  expect(distance(await pin(page, POND), red)).toBeLessThan(3);
  failing = false;
  await expect.poll(() => answered.has(url)).toBe(true);
});

test.describe(() => {
  test.use({ serviceWorkers: "block" });

  test("the canvas takes over just where the floor's picture was, however it was turned", async ({
    page,
  }) => {
    const asked = new Promise<Route>((resolve) => void page.route("**/*.wasm", resolve));
    await page.goto("/maps/field~green");
    const graphics = await asked;
    await page.getByTestId("map-canvas").press("Shift+ArrowRight");
    await page.getByRole("button", { name: "Tilt into 3D" }).tap();
    await page.getByRole("button", { name: "Flatten to 2D" }).waitFor();
    const pictured = await pin(page, POND);

    await graphics.continue();
    await pin(page, RED);
    expect(distance(await pin(page, POND), pictured)).toBeLessThan(3);
  });
});
