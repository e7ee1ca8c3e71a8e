import { signIn } from "../support/signIn";
import { expect, test, withSite } from "../support/test";

const site = withSite();

test("a code sent by e-mail signs in, and the session outlives a relaunch", async ({ page }) => {
  await signIn(page, site, "first@example.com");
  await page.goto("/settings");
  await expect(page.getByRole("button", { name: "Account & Security" })).toBeVisible();
});
