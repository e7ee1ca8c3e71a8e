import { COMMUNITY_GUIDE } from "@ggr/backend/testing/communityGuide";
import { plainPicture } from "@ggr/backend/testing/guideFolder";
import type { Page } from "@playwright/test";
import { expectAccessible } from "../support/accessible";
import { finishSignIn, signInByApi } from "../support/signIn";
import { expect, test, withSite } from "../support/test";

const site = withSite();
test.beforeAll(() => site.publish("game", COMMUNITY_GUIDE));

const MAP = "/maps/game~vale";
const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

test("a guest who taps the compose box gets sign-in, and then the box @acceptance", async ({
  page,
}) => {
  await page.goto("/guides/game/read/game~gate");
  await button(page, "Comments").click();
  await button(page, "Write a comment").click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();

  await finishSignIn(page, site, "talker@example.com");
  await field(page, "Write a comment").fill("<b>Left</b> stair");
  await page.reload();
  await expect(field(page, "Write a comment")).toHaveValue("<b>Left</b> stair");
  await button(page, "Post").click();
  await expect(field(page, "Write a comment")).toHaveValue("");
  await expect(page.getByText("<b>Left</b> stair")).toBeVisible();
  await expectAccessible(page);
});

test("a marker is pending for its author alone until staff approve it @acceptance", async ({
  page,
}) => {
  const photo = page.getByRole("img", { name: "Screenshot of Hidden chest" });
  const become = async (email: string, path: string) => {
    await signInByApi(site, email, page);
    await page.goto(path);
  };

  await become("author@example.com", MAP);
  await button(page, "Add marker").click();
  await button(page, "Use this spot").click();
  await button(page, "Category").click();
  await page.getByRole("radio", { name: "Chests" }).click();
  await field(page, "Title").fill("Hidden chest");
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Choose photo").click(),
  ]);
  await chooser.setFiles({
    name: "shot.png",
    mimeType: "image/png",
    buffer: await plainPicture(2000, 500),
  });
  await expect(page.getByRole("img", { name: "Screenshot" })).toHaveJSProperty(
    "naturalWidth",
    1600,
  );
  await expectAccessible(page);
  await button(page, "Submit marker").click();
  await expect(page).toHaveURL(MAP);

  await page.goto("/my-markers");
  await expect(page.getByText("Pending review")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Show on map").click();
  await expect(page.getByText("Pending review. Other players can't see it yet.")).toBeVisible();
  await expect(photo).toHaveJSProperty("naturalWidth", 1600);
  const link = page.url();

  await become("second@example.com", link);
  await expect(page.getByRole("button", { name: "Filters, 1 shown" })).toBeVisible();
  await expect(page.getByText("This marker is no longer on the map.")).toBeVisible();
  await expect(page.getByText("Hidden chest")).toBeHidden();

  await become("reviewer@example.com", "/api/health");
  await site.command("staff", "Reviewer@example.com");
  await page.goto("/settings");
  await button(page, "Review queue").click();
  await expect(photo).toHaveJSProperty("naturalWidth", 1600);
  await expectAccessible(page);
  await button(page, "Show on map").click();
  await expect(page.getByRole("dialog", { name: "Hidden chest" })).toBeVisible();
  await button(page, "Back").last().click();
  await button(page, "Approve").click();
  await expect(page.getByText("No markers are waiting")).toBeVisible();

  for (const email of ["second@example.com", "author@example.com"]) {
    await become(email, link);
    await expect(page.getByRole("dialog", { name: "Hidden chest" })).toContainText("0 of 2 found");
    await expect(page.getByRole("dialog").locator("img")).toHaveJSProperty("naturalWidth", 1600);
  }
});

test("a long press pins a note, and a tap on its pin edits it", async ({ page }) => {
  await signInByApi(site, "noter@example.com", page);
  await page.goto(MAP);
  const canvas = page.getByTestId("map-canvas");
  await expect(canvas.locator("canvas")).toBeVisible();
  const position = { x: 120, y: 420 };
  await canvas.hover({ position });
  await page.mouse.down();
  await field(page, "Note").fill("Come back with a key");
  await page.mouse.up();
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(field(page, "Note")).toBeHidden();

  // The pin is drawn a frame after the dialog closes.
  await expect(async () => {
    await canvas.click({ position, timeout: 2000 });
    await expect(field(page, "Note")).toHaveValue("Come back with a key", { timeout: 2000 });
  }).toPass();
  await button(page, "Delete note").click();
  await expect(page.getByText("Note deleted.")).toBeVisible();
});
