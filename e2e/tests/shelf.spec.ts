import { type SteamMock, startSteamMock } from "@ggr/backend/testing/steamMock";
import type { Page } from "@playwright/test";
import { expectAccessible } from "../support/accessible";
import { signInByApi } from "../support/signIn";
import { storedProgress } from "../support/storedProgress";
import { expect, test, withSite } from "../support/test";

const PUBLIC_ID = "76561197960265851";
const PRIVATE_ID = "76561197960265852";
const games = [
  { appid: 1, name: "MOSS", playtime_forever: 90, playtime_2weeks: 30 },
  { appid: 2, name: "Attic <b>&</b> Cellar", playtime_forever: 20, playtime_2weeks: 20 },
];

let steam: SteamMock;
const site = withSite(async () => {
  steam = await startSteamMock([
    { steamId: PUBLIC_ID, games },
    { steamId: PRIVATE_ID, games, hides: "profile" },
  ]);
  return { demo: true, env: steam.env };
});

test.beforeAll(() =>
  site.publish("moss", {
    "guide.yaml": "title: Moss\nsteamAppId: 1",
    "pages/a.md": "# Arrival",
    "pages/b.md": "# Leaving",
  }),
);
test.afterAll(() => steam.close());

async function importProfile(page: Page, profile: string): Promise<void> {
  await page.getByRole("textbox", { name: "Steam profile ID" }).fill(profile);
  await page.getByRole("button", { name: "Import", exact: true }).click();
}

test(
  "a public Steam ID adds games to Currently Playing, and a private profile says so",
  { tag: "@acceptance" },
  async ({ page }) => {
    await signInByApi(site, "importer@example.com", page);
    await page.goto("/my-games");
    await page.getByRole("button", { name: "Import from Steam" }).click();
    await importProfile(page, PRIVATE_ID);
    await expect(page.getByText("Profile is private")).toBeVisible();
    await expectAccessible(page);

    await importProfile(page, PUBLIC_ID);
    await expect(page.getByText("The library of Player")).toBeVisible();
    await page.getByRole("button", { name: "Add to My Games" }).click();
    await expect(page.getByText("Added 2 games to Currently Playing.")).toBeVisible();
    await page.getByRole("button", { name: "Done" }).click();
    await expect(page.getByRole("radio", { name: "Currently Playing (2)" })).toBeChecked();
    await expect(page.getByText("Attic <b>&</b> Cellar")).toBeVisible();
    await expectAccessible(page);

    await page.getByRole("button", { name: /^Moss/ }).click();
    await expect(page).toHaveURL("/guides/moss");
  },
);

test("a guest sees the guides they are reading, and is offered sign-in", async ({ page }) => {
  await page.goto("/guides/moss");
  await page.getByRole("button", { name: "Read", exact: true }).click();
  await expect(page.getByTestId("reader-title")).toHaveText("Arrival");
  await page.getByRole("button", { name: "Next page" }).click();
  // The reading place is stored once the page's body has been drawn, which is after its title.
  await expect.poll(() => storedProgress(page, "/position/")).not.toEqual([]);

  await page.goto("/my-games");
  await expect(page.getByRole("button", { name: /^Moss.*Page 2 of 2/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page).toHaveURL("/sign-in");
});
