import { PLAYED_GUIDE } from "@ggr/backend/testing/playedGuide";
import { expectAccessible } from "../support/accessible";
import { openLeaf } from "../support/reader";
import { expect, test, withSite } from "../support/test";

const site = withSite();
test.beforeAll(() => site.publish("gale", PLAYED_GUIDE));

test("Progress leads to the next step, counts its tick, and works without the server", async ({
  page,
}) => {
  const button = (name: string | RegExp) => page.getByRole("button", { name });
  await page.goto("/guides/gale");
  await button("Progress, 0%, 0 of 13 done").click();
  await expect(page.getByRole("heading", { name: "2 missables before page 3" })).toBeVisible();
  await expectAccessible(page);

  await button("Walkthrough steps, 0 of 5 done").click();
  await openLeaf(page)
    .getByRole("checkbox", { name: /Climb to the red kite/ })
    .click();
  await button("Back").click();
  await expect(button("Kites, 1 of 3 done")).toBeVisible();

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await page.getByRole("checkbox", { name: "Blue kite" }).click();
  await expect(page.getByText("2 of 13 done", { exact: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: "1 missable before page 3" })).toBeVisible();
});
