import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import { chromium, type Page } from "@playwright/test";
import { expectAccessible } from "../support/accessible";
import { browserOptions } from "../support/browser";
import { PHONE } from "../support/devices";
import { expect, test, withSite } from "../support/test";

const site = withSite();
test.beforeAll(() => site.publish("ember", MAPPED_GUIDE));

const RELEASED = new URL(
  "../../frontend/src/data/storage/__tests__/fixtures/device-v1.json",
  import.meta.url,
);
const CHECKLIST = "/checklists/ember~shards";
const box = (page: Page, number: number) => page.getByRole("checkbox", { name: `Shard ${number}` });
const ticked = (page: Page) => page.getByRole("checkbox", { checked: true });

test("ticks outlive a kill of the browser 200 ms after the last", async () => {
  const profile = await mkdtemp(join(tmpdir(), "guide-profile-"));
  const start = async () => {
    const context = await chromium.launchPersistentContext(profile, {
      ...browserOptions(),
      ...PHONE,
      serviceWorkers: "block",
    });
    const page = await context.newPage();
    await page.goto(site.url + CHECKLIST);
    return { context, page };
  };
  const first = await start();
  const session = await first.context.browser().newBrowserCDPSession();
  for (const number of [1, 2, 3]) await box(first.page, number).click();
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  await first.page.waitForTimeout(200);
  const closed = first.context.waitForEvent("close");
  // Playwright starts the browser as the leader of its own process group.
  process.kill(-processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
  await closed;

  const second = await start();
  await expect(ticked(second.page)).toHaveText([/Shard 1/, /Shard 2/, /Shard 3/]);
  await second.context.close();
  await rm(profile, { recursive: true, force: true });
});

test("progress that release 0.1.0 kept in localStorage moves over whole", async ({ page }) => {
  await page.goto("/api/health");
  await page.evaluate(
    (rows) => Object.assign(localStorage, rows) && null,
    JSON.parse(await readFile(RELEASED, "utf8")),
  );
  await page.goto(CHECKLIST);
  await expect(ticked(page)).toHaveText([/Shard 1/]);
  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.includes("/guest/")),
  );
  await page.reload();
  await expect(ticked(page)).toHaveText([/Shard 1/]);
});

test("a double tap does not tick the row that slides under the finger", async ({ page }) => {
  await page.goto(CHECKLIST);
  await page.getByRole("switch", { name: "Hide found" }).click();
  await box(page, 1).dblclick({ delay: 40 });
  await page.getByRole("switch", { name: "Hide found" }).click();
  await expect(ticked(page)).toHaveText([/Shard 1/]);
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

/** Makes the browser refuse, or take again, every write of progress. */
function refuseWrites(page: Page, refused: boolean) {
  return page.evaluate((refused) => {
    const store = IDBObjectStore.prototype;
    store.realPut ??= store.put;
    store.put = function (...row) {
      const request = store.realPut.apply(this, row);
      if (refused) this.transaction.abort();
      return request;
    };
  }, refused);
}

test("an exported file merges into another device, a wrong one changes nothing, and one not saved says so", async ({
  page,
}) => {
  await page.goto(CHECKLIST);
  await box(page, 1).click();
  await box(page, 2).click();
  await page.goto("/settings/progress");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export progress" }).click();
  const exported = await readFile(await (await download).path());

  await page.goto("/api/health");
  await page.evaluate(() =>
    new Promise((done) => (indexedDB.deleteDatabase("progress-v1").onsuccess = done)).then(
      () => {},
    ),
  );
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
  await refuseWrites(page, true);
  await importFile(exported);
  await expect(page.getByRole("alert")).toHaveText([/aren't saved/, /couldn't save it/]);
  await refuseWrites(page, false);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("alert")).toHaveText(["Imported 2 ticks."]);
  await expectAccessible(page);

  await page.goto(CHECKLIST);
  await expect(ticked(page)).toHaveText([/Shard 1/, /Shard 2/, /Shard 3/]);
});
