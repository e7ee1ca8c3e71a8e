import { signInAsPremium } from "../support/downloads";
import {
  chapters,
  openLeaf,
  pageAddresses,
  paragraphs,
  readTo,
  savedPlaces,
  topParagraph,
} from "../support/reader";
import { expect, test, withSite } from "../support/test";

const site = withSite();
const button = (page, name) => page.getByRole("button", { name, exact: true });
const title = (page) => page.getByTestId("reader-title");
const chapter = (n, text) => ({ [`pages/${n}.md`]: `# Chapter ${n}\n\n${text}` });

async function expectAt(page, heading, paragraph) {
  await expect(title(page)).toHaveText(heading);
  await expect.poll(() => topParagraph(page)).toBe(paragraph);
}

test("the paragraph outlives a page's own links, turns, an open spoiler and relaunches", async ({
  page,
}) => {
  const secret = `<details><summary>The end</summary>\n\n${paragraphs("Secret", 20)}\n\n</details>`;
  await site.publish("own", {
    ...chapters("Own", 3),
    ...chapter(
      1,
      `[Later](#later)\n\n${paragraphs("Early", 20)}\n\n## Later\n\n${paragraphs("Late", 9)}\n\n${secret}`,
    ),
  });
  await page.goto("/guides/own/read");
  await openLeaf(page).getByRole("link", { name: "Later" }).click();
  // The jump stores a paragraph of its own, which must not pass for the scroll's.
  await expect.poll(async () => String(await savedPlaces(page))).toContain('"anchor":"1 ');
  await readTo(page, "Late step 3");
  for (const name of ["Next", "Next", "Previous", "Previous"])
    await button(page, `${name} page`).tap();
  await expectAt(page, "Chapter 1", "Late step 3");
  await button(page, "Back").tap();
  await page.getByRole("button", { name: /^Continue reading/ }).tap();
  await expectAt(page, "Chapter 1", "Late step 3");

  await openLeaf(page).getByText("The end").click();
  await readTo(page, "Secret step 9");
  await expect.poll(async () => String(await savedPlaces(page))).toMatch(/"1 4\d [^"]*\+open/);
  await page.goto("/guides/own/read");
  await expect(openLeaf(page).getByText("Secret step 9.")).toBeInViewport();
  await expect(openLeaf(page).getByText("Secret step 7.")).not.toBeInViewport();
});

test("a chapter that is merged and then split leads to the same paragraph, and writes nothing", async ({
  page,
}) => {
  const files = chapters("Cut", 4);
  await site.publish("cut", files);
  await page.goto((await pageAddresses(site, "cut"))[2]);
  await readTo(page, "Chapter 3 step 22");
  const saved = await savedPlaces(page);

  const { "pages/3.md": third, ...rest } = files;
  await site.publish("cut", {
    ...rest,
    "pages/2.md": `${files["pages/2.md"]}\n\n${paragraphs("More", 40)}\n\n#${third}`,
  });
  await page.goto("/guides/cut");
  await expect(page.getByText("Page 2 of 3 · Chapter 2")).toBeVisible();
  await button(page, "Continue reading").tap();
  await expectAt(page, "Chapter 2", "Chapter 3 step 22");
  await page.reload();
  await expectAt(page, "Chapter 2", "Chapter 3 step 22");

  const cut = third.indexOf("Chapter 3 step 20.");
  await site.publish("cut", {
    ...files,
    "pages/3.md": third.slice(0, cut),
    "pages/3b.md": `# Sequel\n\n${third.slice(cut)}`,
  });
  await page.goto("/guides/cut/read");
  await expectAt(page, "Sequel", "Chapter 3 step 22");
  expect(await savedPlaces(page)).toEqual(saved);
});

test("a device that lies on page 8 never takes the place back from page 14", async ({
  page,
  browser,
}) => {
  await site.publish("two", chapters("Two", 15, 2));
  const other = await (
    await browser.newContext({ baseURL: site.url, serviceWorkers: "block" })
  ).newPage();
  const readOn = async (device, order) => {
    await signInAsPremium(site, "two@example.com", device);
    const synced = device.waitForResponse(
      (reply) =>
        reply.url().endsWith("/api/sync") &&
        !!reply.request().postData()?.includes(`Chapter ${order}`),
    );
    await device.goto((await pageAddresses(site, "two"))[order - 1]);
    await button(device, "Read from here").click();
    await synced;
  };
  await readOn(page, 8);
  await readOn(other, 14);
  await other.context().close();

  await page.reload();
  await expect(title(page)).toHaveText("Chapter 8");
  await page.getByText("Page 14 on another device").tap();
  await expect(title(page)).toHaveText("Chapter 14");
});
