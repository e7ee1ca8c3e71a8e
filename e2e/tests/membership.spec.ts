import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import { seedCatalogue } from "../../bench/catalogue";
import { expectAccessible } from "../support/accessible";
import { pinsOf } from "../support/map";
import { signInByApi } from "../support/signIn";
import { expect, test, withSite } from "../support/test";

const SECRET = "#00ff00";
const site = withSite();
test.beforeAll(async () => {
  await site.publish("ember", MAPPED_GUIDE);
  await site.publish("tide", {
    "guide.yaml": "title: Tidekeepers",
    "maps/deep/map.yaml": "name: The Deep\nextra: true",
    "maps/deep/wrecks.csv": "title,x,y\nWreck,5,5\nHulk,9,9",
  });
});

async function buy(page, name) {
  await page.getByRole("button", { name }).click();
  await page.getByRole("button", { name: "Confirm purchase" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test("a Map Pass opens its game's extras, and no other's @acceptance", async ({ page }) => {
  await signInByApi(site, "explorer@example.com", page);
  await page.goto("/maps/ember~vale");
  await page.getByRole("button", { name: /^Filters, / }).click();
  await page.getByRole("button", { name: /^Secrets/ }).click();
  await expect(page.getByText("This is a map extra")).toBeVisible();

  await page.getByRole("button", { name: "See memberships" }).click();
  await expect(page.getByText("This is a demo: no money is taken.")).toBeVisible();
  await expectAccessible(page);
  await buy(page, /^Buy Map Pass/);
  await expect(page.getByText("Emberreach · Lifetime")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("This is a map extra")).toBeHidden();
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await pinsOf(page, SECRET, 1);

  await page.goto("/maps/tide~deep");
  await expect(page.getByText("This is a map extra")).toBeVisible();
});

test("a labelled ad stands among the rows until Ad Free is bought", async ({ page }) => {
  await seedCatalogue(site, 6);
  await signInByApi(site, "quiet@example.com", page);
  await page.goto("/guides");
  await page.getByTestId("guide-row").nth(4).scrollIntoViewIfNeeded();
  await expect(page.getByTestId("ad-row")).toContainText(/^Ad/);

  await page.getByTestId("ad-row").click();
  await buy(page, /^Buy Ad Free.*month/);
  await expect(page.getByText(/^Monthly · Renews/)).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("tab", { name: "Guides" })).toBeVisible();
  await expect(page.getByTestId("ad-row")).toHaveCount(0);
});

test("what Premium ticks on one device is ticked on another", async ({ page, browser }) => {
  await signInByApi(site, "traveller@example.com", page);
  await page.goto("/membership");
  await buy(page, /^Buy Legend/);
  await page.goto("/checklists/ember~shards");
  const sent = page.waitForResponse((reply) => !!reply.request().postData()?.includes("shard-2"));
  await page.getByRole("checkbox", { name: /Shard 2/ }).click();
  await sent;

  const other = await browser.newPage();
  await signInByApi(site, "traveller@example.com", other);
  await other.goto(`${site.url}/checklists/ember~shards`);
  await expect(other.getByRole("checkbox", { name: /Shard 2/ })).toBeChecked();
  await other.close();
});
