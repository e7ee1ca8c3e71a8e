import { readFile } from "node:fs/promises";
import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import type { Page } from "@playwright/test";
import { expectAccessible } from "../support/accessible";
import { expect, test, withSite } from "../support/test";

const site = withSite();
test.beforeAll(() => site.publish("ember", MAPPED_GUIDE));

const CHECKLIST = "/checklists/ember~shards";
const box = (page: Page, number: number) => page.getByRole("checkbox", { name: `Shard ${number}` });
const ticked = (page: Page) => page.getByRole("checkbox", { checked: true });

/** Fills the browser's storage to its last character. */
function fillStorage(page: Page, prefix: string) {
  return page.evaluate((prefix) => {
    for (let size = 2 ** 20, count = 0; size >= 1;) {
      try {
        localStorage.setItem(prefix + count++, "x".repeat(size));
      } catch {
        size /= 2;
      }
    }
  }, prefix);
}

test("a tick is stored within the task of its tap, so a kill cannot lose it", async ({
  page,
  context,
}) => {
  await page.goto(CHECKLIST);
  const stored = await box(page, 1).evaluate(async (tick: HTMLElement) => {
    tick.click();
    for (let turn = 0; turn < 100; turn++) await Promise.resolve();
    return Object.keys(localStorage).filter((key) => key.startsWith("v1/progress/"));
  });
  expect(stored).toHaveLength(1);
  await page.close({ runBeforeUnload: false });

  const again = await context.newPage();
  await again.goto(CHECKLIST);
  await expect(box(again, 1)).toBeChecked();
});

test("two tabs see and keep each other's ticks", async ({ page, context }) => {
  const other = await context.newPage();
  await Promise.all([page.goto(CHECKLIST), other.goto(CHECKLIST)]);
  await Promise.all([box(page, 1).click(), box(other, 2).click()]);
  await box(page, 3).click();
  await expect(ticked(other)).toHaveCount(3);
  await box(other, 1).click();
  await expect(ticked(page)).toHaveText([/Shard 2/, /Shard 3/]);
  await other.close();
  await page.reload();
  await expect(ticked(page)).toHaveText([/Shard 2/, /Shard 3/]);
});

test("a full cache gives way, and a save that still fails is shown until it works", async ({
  page,
}) => {
  await page.goto(CHECKLIST);
  await box(page, 1).waitFor();
  await fillStorage(page, "v1/cache/");
  await box(page, 1).click();
  await expect(box(page, 1)).toBeChecked();
  await expect(page.getByRole("alert")).toHaveCount(0);

  await fillStorage(page, "other/");
  await box(page, 2).click();
  await expect(page.getByRole("alert")).toContainText("aren't saved");
  await page.evaluate(() => localStorage.removeItem("other/0"));
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await page.reload();
  await expect(ticked(page)).toHaveText([/Shard 1/, /Shard 2/]);
});

test("an exported file merges into another device, and a wrong one changes nothing", async ({
  page,
}) => {
  await page.goto(CHECKLIST);
  await box(page, 1).click();
  await box(page, 2).click();
  await page.goto("/settings/progress");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export progress" }).click();
  const exported = await readFile(await (await download).path());

  await page.evaluate(() => localStorage.clear());
  await page.goto(CHECKLIST);
  await box(page, 3).click();
  await page.goto("/settings/progress");
  async function importFile(buffer: Buffer) {
    const chooser = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: "Import progress" }).click();
    await (await chooser).setFiles({ name: "progress.json", mimeType: "text/plain", buffer });
  }
  await importFile(exported.subarray(0, -20));
  await expect(page.getByRole("alert")).toContainText("damaged or incomplete");
  await importFile(exported);
  await expect(page.getByRole("alert")).toHaveText("Imported 2 ticks.");
  await expectAccessible(page);

  await page.goto(CHECKLIST);
  await expect(ticked(page)).toHaveText([/Shard 1/, /Shard 2/, /Shard 3/]);
});
