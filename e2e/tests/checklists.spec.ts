import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import { expectAccessible } from "../support/accessible";
import { expect, test, withSite } from "../support/test";

const site = withSite();
test.beforeAll(() => site.publish("ember", MAPPED_GUIDE));

test("three consecutive locations that share a screenshot are one card @acceptance", async ({
  page,
}) => {
  await page.goto("/guides/ember");
  await page.getByRole("button", { name: /checklist/i }).click();
  await page.getByRole("button", { name: /Shards.*0 of 5 found/ }).click();

  const cards = page.getByTestId("checklist-card");
  await expect(cards.first().getByRole("checkbox")).toHaveText([/Shard 1/, /Shard 2/, /Shard 3/]);
  await expect(cards.nth(1).getByRole("checkbox")).toHaveText([/Shard 4/]);
  const picture = cards
    .first()
    .getByRole("button", { name: /Screenshot/ })
    .locator("img");
  await expect(picture).toHaveCount(1);
  await expect(picture).toHaveJSProperty("naturalWidth", 640);

  const second = page.getByRole("checkbox", { name: "Shard 2" });
  await second.press("Space");
  await expect(second).toBeChecked();
  await expect(cards.first().getByRole("checkbox", { checked: true })).toHaveCount(1);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: /Shards.*1 of 5 found/ })).toBeVisible();
  await expectAccessible(page);
});

test("a link opens a long checklist at its location", async ({ page }) => {
  const names = Array.from({ length: 300 }, (_, n) => `seed-${n + 1}`);
  const picture = (n: number) => (n % 7 < 4 ? "nave.svg" : n % 7 === 5 ? "yard.svg" : "");
  await site.publish("long", {
    "maps/all/map.yaml": "name: All\nbounds: { left: 0, top: 0, right: 1, bottom: 1 }",
    "maps/all/seeds.csv": `id,title,x,y\n${names.map((name) => `${name},${name},0,0`).join("\n")}`,
    "checklists/seeds.csv": `marker,screenshot\n${names.map((name, n) => `${name},${picture(n)}`).join("\n")}`,
    "checklists/nave.svg": MAPPED_GUIDE["checklists/nave.svg"]!,
    "checklists/yard.svg": MAPPED_GUIDE["checklists/yard.svg"]!,
    "guide.yaml": "title: Long",
  });
  for (const name of ["seed-20", "seed-214"]) {
    await page.goto(`/checklists/long~seeds?marker=long~all~${name}`);
    await expect(page.getByRole("checkbox", { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
  // Cards have been recycled on the way here, and the Tab key follows the document.
  const numbers = (await page.getByRole("checkbox").allTextContents()).map((text) =>
    Number(/\d+/.exec(text)),
  );
  expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
});
