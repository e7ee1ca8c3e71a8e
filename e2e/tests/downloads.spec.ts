import { plainPicture } from "@ggr/backend/testing/guideFolder";
import { MAPPED_COLORS, MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import { expectAccessible } from "../support/accessible";
import { signInAsPremium } from "../support/downloads";
import { Shot } from "../support/map";
import { openLeaf } from "../support/reader";
import { signInByApi } from "../support/signIn";
import { startSite } from "../support/site";
import { expect, test, withSite } from "../support/test";

const site = withSite();
test.use({ serviceWorkers: "allow" });

const PLACES = ["Gate", "Stair", "Belfry", "Kiln"];
async function guide(title, ending = "The end.") {
  const files = { "guide.yaml": `title: ${title}` };
  for (const [n, place] of PLACES.entries()) {
    files[`pages/${n}.md`] = `# ${place}\n\nClue${n} is here. ![The ${place}](${n}.png)`;
    files[`pages/${n}.png`] = await plainPicture(300 + n, 200);
  }
  files["pages/3.md"] += `\n\n${ending}`;
  return files;
}
const button = (page, name) => page.getByRole("button", { name, exact: true });

async function download(page, address) {
  await page.goto(address);
  await button(page, "Download").click();
  await page.getByRole("button", { name: /^Download \d/ }).click();
  await expect(page.getByText("Downloaded", { exact: true })).toBeVisible();
}

/** A cold start, with nothing to lean on but what the app itself has stored. */
async function relaunch(page, address) {
  const session = await page.context().newCDPSession(page);
  await session.send("Network.clearBrowserCache");
  await page.goto("about:blank");
  await page.goto(address);
}

test.beforeAll(async () => void (await site.publish("vale", await guide("Vale"))));

test("6: a Premium member's download has every page, picture and map in airplane mode @acceptance", async ({
  page,
  context,
}) => {
  const own = await startSite({ demo: true });
  try {
    await own.publish("reach", await guide("Reach"));
    await signInAsPremium(own, "premium@example.com", page);
    await download(page, `${own.url}/guides/reach`);
    await own.publish("ember", MAPPED_GUIDE);
    await download(page, `${own.url}/guides/ember`);
  } finally {
    await own.stop();
  }
  await context.setOffline(true);
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith("v1/cache/")) localStorage.removeItem(key);
    }
    localStorage.setItem("v1/prefs", JSON.stringify({ typeface: "openDyslexic" }));
  });
  await relaunch(page, `${own.url}/guides/reach`);

  await button(page, "Read").click();
  for (const [n, place] of PLACES.entries()) {
    if (n > 0) await button(page, "Next page").click();
    await expect(page.getByTestId("reader-title")).toHaveText(place);
    await expect(openLeaf(page)).toContainText(`Clue${n} is here`);
    await expect(openLeaf(page).locator("img")).toHaveJSProperty("naturalWidth", 300 + n);
  }
  const faces = () =>
    openLeaf(page).evaluate(() =>
      [...document.fonts].filter(({ status }) => status === "loaded").map(({ family }) => family),
    );
  await expect.poll(faces).toContain("OpenDyslexic");

  await page.getByRole("button", { name: /^Search/ }).click();
  await page.getByRole("searchbox").fill("clue1");
  await page.getByRole("button", { name: /Stair.*Clue1/ }).click();
  await expect(page.getByTestId("reader-title")).toHaveText("Stair");

  await relaunch(page, `${own.url}/guides/ember/read`);
  await openLeaf(page).getByText("the first shard").click();
  await expect(page.getByText("Behind the broken pew.")).toBeVisible();
  const tile = page.getByTestId("ground").locator("img").first();
  await expect(tile).toHaveJSProperty("naturalWidth", 256);

  await relaunch(page, `${own.url}/maps/ember~vale?marker=shard-6`);
  await expect(page.getByText("Under the falls.")).toBeVisible();
  await expect(async () => {
    const shot = await Shot.of(page);
    for (const color of Object.values(MAPPED_COLORS)) expect(shot.blobs(color)).not.toEqual([]);
  }).toPass();
  await button(page, "Checklist").click();
  await expect(page.locator("img[src^='blob:']").last()).toHaveJSProperty("naturalWidth", 640);
});

test("7: Download takes a free member, and a guest, to the membership screen @acceptance", async ({
  page,
}) => {
  for (const email of [null, "free@example.com"]) {
    if (email) await signInByApi(site, email, page);
    await page.goto("/guides/vale");
    await button(page, "Download").click();
    await expect(page.getByRole("heading", { name: "Membership & Billing" })).toBeVisible();
    await expect(page.getByRole("button", { name: /^Buy / }).first()).toHaveAccessibleName(
      /Premium/,
    );
  }
});

test("Downloads shows the size and an update, and deleting frees the files", async ({ page }) => {
  await site.publish("salt", await guide("Salt"));
  await signInAsPremium(site, "updates@example.com", page);
  await download(page, "/guides/salt");
  await site.publish("salt", await guide("Salt", "A new ending."));
  await page.goto("/downloads");
  await expect(page.getByText(/Update available · \d+ KB/)).toBeVisible();
  await expectAccessible(page);

  const asked = [];
  page.on("request", (request) => asked.push(request.url()));
  await button(page, "Update: Salt").click();
  await page.getByRole("button", { name: /Salt.*Downloaded · \d+ KB/ }).click();
  expect(asked.filter((url) => /\/download\/(part|files)|\/media\//.test(url))).toEqual([
    expect.stringContaining("/download/files/"),
  ]);
  await expectAccessible(page);
  await button(page, "Delete").click();
  await expect(page.getByText("No downloads yet")).toBeVisible();
  const storedFiles = () =>
    page.evaluate(async () => {
      const answer = (request) => new Promise((done) => (request.onsuccess = done));
      const { target: opened } = await answer(indexedDB.open("downloads-v1"));
      const files = opened.result.transaction("files").objectStore("files");
      return (await answer(files.count())).target.result;
    });
  await expect.poll(storedFiles).toBe(0);
});

test("a guest's lists show after a relaunch offline, and little is stored", async ({
  page,
  context,
}) => {
  await page.goto("/guides");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const stored = await page.evaluate(async () =>
    (await (await caches.open("app-v1")).keys()).map(({ url }) => url),
  );
  expect(stored.filter((url) => /\/api\/|canvaskit|OpenDyslexic/.test(url))).toEqual([]);

  await context.setOffline(true);
  await relaunch(page, "/guides");
  await expect(page.getByTestId("guide-row").filter({ hasText: "Vale" })).toBeVisible();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
});
