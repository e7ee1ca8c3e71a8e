import { plainPicture } from "@ggr/backend/testing/guideFolder";
import { expectAccessible } from "../support/accessible";
import { SMALL_PHONE } from "../support/devices";
import { signInByApi } from "../support/signIn";
import { expect, test, withSite } from "../support/test";

const site = withSite();
test.use(SMALL_PHONE);

test.beforeAll(() =>
  site.publish("moss", {
    "guide.yaml": "title: Moss\nroadmap: plan.md",
    "pages/bells.md": "# Every bell",
    "pages/plan.md": "# The plan",
    "achievements.csv": [
      "id,name,platform,requirement,difficulty,hours,page",
      "ring,Ringer,ps,Ring every bell,4,,bells.md",
      "walk,Walker,xbox,,,,",
    ].join("\n"),
  }),
);

test("a guest finds an achievement by its requirement, and reads its guide", async ({ page }) => {
  await page.goto("/achievements");
  await expect(page.getByRole("button", { name: /^Moss, 1 achievement/ })).toBeVisible();
  await page.getByRole("searchbox", { name: "Search achievements" }).fill("every BELL");
  const hit = page.getByRole("button", { name: /^Ringer/ });
  await expect(hit).toBeVisible();
  await expectAccessible(page);

  await hit.click();
  await expect(page.getByRole("listitem").filter({ hasText: "Unknown" })).toHaveText("TimeUnknown");
  await page.getByRole("button", { name: "Read the guide" }).click();
  await expect(page.getByTestId("reader-title")).toHaveText("Every bell");
});

test("a member's tick, ratings and screenshot are kept", async ({ page }) => {
  await signInByApi(site, "hunter@example.com", page);
  await page.goto("/games/moss/achievements");
  await page.getByRole("checkbox", { name: "Earned: Ringer" }).click();
  await expect(page.getByText("1 of 1 earned")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: /^Ringer/ }).click();
  const choosing = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose photo" }).click();
  const buffer = await plainPicture(64, 48);
  await (await choosing).setFiles({ name: "shot.png", mimeType: "image/png", buffer });
  await expect(page.getByRole("img", { name: "Screenshot" })).toBeVisible();
  await page.getByRole("radio", { name: "7 of 10" }).click();
  await page.getByRole("textbox", { name: "Hours it took you" }).fill("2,5");
  await page.getByRole("button", { name: "Save time" }).click();
  await expect(page.getByText("Time saved")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("checkbox", { name: "Earned", exact: true })).toBeChecked();
  await expect(page.getByRole("radio", { name: "7 of 10" })).toBeChecked();
  await expect(page.getByRole("textbox", { name: "Hours it took you" })).toHaveValue("2.5");
  await expect(page.getByRole("img", { name: "Screenshot" })).toBeVisible();
  await expect(page.getByText("Needs 4 more ratings")).toHaveCount(2);
  await expectAccessible(page);
});
