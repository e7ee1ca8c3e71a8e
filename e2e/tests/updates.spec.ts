import { expectAccessible } from "../support/accessible";
import { expect, test, withSite } from "../support/test";

const site = withSite();
// West of Greenwich, a date read as midnight UTC would show as the day before.
test.use({ timezoneId: "America/Los_Angeles" });

test.beforeAll(() =>
  site.publish("moss", {
    "guide.yaml": "title: Moss",
    "updates/a.md":
      "---\nkind: review\ntitle: Slow and green\ndate: 2026-03-01\nscore: 8\n---\nIt grows on you.",
    "updates/b.md": "---\nkind: news\ntitle: A patch\ndate: 2026-05-01\n---\nFixes.",
  }),
);

test("the newest update is first, and a review leads to its game and back", async ({ page }) => {
  await page.goto("/updates");
  const rows = page.getByRole("button", { name: /, Moss, / });
  await expect(rows).toHaveText([/A patch.*1 May 2026/, /Slow and green.*8\.0 \/ 10/]);
  await expectAccessible(page);

  await rows.last().click();
  await expect(page.frameLocator("iframe").getByText("It grows on you.")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Moss/ }).click();
  await page.getByRole("button", { name: /review score/ }).click();
  await expect(rows).toHaveText([/Slow and green/]);
});
