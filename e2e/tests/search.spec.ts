import { SEARCHED_GUIDE } from "@ggr/backend/testing/searchedGuide";
import { expectAccessible } from "../support/accessible";
import { openLeaf } from "../support/reader";
import { expect, test, withSite } from "../support/test";

const site = withSite();
const SECRETS = `# The Gate

<details><summary>Who did it</summary>

${"The road winds on past the mill.\n\n".repeat(60)}It was the abbot.

</details>`;
test.beforeAll(() => site.publish("forge", { ...SEARCHED_GUIDE, "pages/1-gate.md": SECRETS }));

test("a match in a spoiler is gone to once that opens, and later titles can be veiled", async ({
  page,
}) => {
  const button = (name: string | RegExp) => page.getByRole("button", { name });
  await page.goto("/guides/forge/search?q=abbot");
  await expect(button(/The match is inside a spoiler/)).toBeVisible();
  await expectAccessible(page);
  await button(/^The Gate/).click();
  await expect(page.getByText("Match 1 of 1")).toBeVisible();
  await openLeaf(page).getByText("Who did it").click();
  await expect(openLeaf(page).locator("mark.current")).toBeInViewport();

  await button("Contents").click();
  await page.getByRole("switch", { name: "Hide what's ahead" }).click();
  await expect(page.getByText("2 veiled")).toBeVisible();
  await expect(button("4 Appendix")).toBeVisible();
  await button(/^3 Further on/).click();
  await expect(page.getByTestId("reader-title")).toHaveText("The Regent");
});
