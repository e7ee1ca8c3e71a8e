import { expectAccessible } from "../support/accessible";
import { expect, test, withSite } from "../support/test";

withSite();

test("the root opens Guides, and the header leads to settings and back", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("tab", { name: "Guides", selected: true })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Account and settings" }).click();
  await expect(page).toHaveURL("/settings");
  await expect(page.getByRole("button", { name: /Reader preferences/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL("/guides");
});

test("an unknown address offers the way home", async ({ page }) => {
  await page.goto("/no/such/place");
  await page.getByRole("button", { name: "Go to Guides" }).click();
  await expect(page).toHaveURL("/guides");
});
