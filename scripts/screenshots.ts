// Takes the README's pictures from the built website and the samples: `npm run screenshots`.
import { join } from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { usingBrowser, usingSite } from "../bench/measure";
import { setTheme } from "../e2e/support/accessible";
import { PHONE } from "../e2e/support/devices";
import { ROOT } from "./run";

const SCALE = 1.5;
const GAP = 24;
const SETTLE_MS = 4000;

const press = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole("button", { name }).first().click();

const SCENES: ((page: Page) => Promise<unknown>)[] = [
  (page) => page.goto("/guides"),
  async (page) => {
    await page.goto("/guides/galewright/read");
    await press(page, "Got it");
  },
  async (page) => {
    await page.goto("/maps/galewright~orrow");
    await page.locator("canvas").waitFor();
    await page.getByTestId("map-canvas").press("+");
    await page.waitForTimeout(SETTLE_MS);
    await press(page, /^Tilt/);
  },
  async (page) => {
    await page.goto("/checklists/galewright~lost-kites");
    await page.getByRole("checkbox").first().click();
    await setTheme(page, "light");
  },
];

const shots = await usingSite({ samples: true }, (site) =>
  usingBrowser(async (browser) => {
    const taken: Buffer[] = [];
    for (const stage of SCENES) {
      const page = await browser.newPage({ ...PHONE, deviceScaleFactor: SCALE, baseURL: site.url });
      await stage(page);
      await page.waitForTimeout(SETTLE_MS);
      taken.push(await page.screenshot());
      await page.close();
    }
    return taken;
  }),
);

await sharp(shots, { join: { across: shots.length, shim: GAP, background: "#00000000" } })
  .webp({ quality: 85 })
  .toFile(join(ROOT, "docs", "screenshots.webp"));
