import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { writeGuideFolder } from "@ggr/backend/testing/guideFolder";
import { expectAccessible } from "../support/accessible";
import { Fingers, pinsOf } from "../support/map";
import { openLeaf, paragraphs, readTo, topParagraph } from "../support/reader";
import { expect, test, withSite } from "../support/test";

const PIN = "#e8b84a";
const text = (step: string) => `# Gate\n\n${paragraphs("Gate", 60).replace("Gate step 31.", step)}`;
let scratch: string;
const save = (files: Record<string, string>) => writeGuideFolder(join(scratch, "vale"), files);

withSite(async () => {
  scratch = await mkdtemp(join(tmpdir(), "guide-editor-"));
  await save({
    "guide.yaml": "title: Vale",
    "pages/gate.md": text("Gate step 31."),
    "maps/m/map.yaml": `bounds: {left: 0, top: 200, right: 200, bottom: 0}
categories: [{name: Keys, color: "${PIN}"}]`,
    "maps/m/keys.csv": "id,x,y\na,50,50\nb,150,150",
  });
  return { preview: join(scratch, "vale"), env: { TMPDIR: scratch } };
});
test.afterAll(() => rm(scratch, { recursive: true, force: true, maxRetries: 3 }));

test("a saved page shows in place, and an error shows over the last good one", async ({ page }) => {
  await page.goto("/guides/vale/read");
  const bar = page.getByRole("region", { name: "Preview" });
  await expect(bar).toContainText("No problems");
  await readTo(page, "Gate step 30");
  const top = await topParagraph(page);

  await save({ "pages/gate.md": text("Gate step **31**.") });
  await expect(openLeaf(page).locator("strong")).toHaveText("31");
  await save({ "pages/gate.md": text("Gate step 31. Duck.") });
  await expect(openLeaf(page)).toContainText("Duck.");
  expect(await topParagraph(page)).toBe(top);

  await save({ "items.csv": "name_en\nRope" });
  await expect(bar).toContainText('items.csv:1 The header has no "name" column.');
  await expect(openLeaf(page)).toContainText("Duck.");
  await expectAccessible(page);
  await save({ "items.csv": "name\nRope" });
  await expect(bar).toContainText("No problems");
});

test("a tapped spot, pasted into the table, puts a marker there", async ({ page }) => {
  await page.goto("/maps/vale~m");
  const bar = page.getByRole("region", { name: "Preview" });
  await expect(bar).toBeVisible();
  const [a, b] = (await pinsOf(page, PIN, 2)).map(({ at }) => at).sort((p, q) => p[0] - q[0]);
  await (await Fingers.on(page)).tap([b![0], a![1]]);
  const spot = await bar.getByText(/^[\d.]+,[\d.]+$/).innerText();
  const [x, y] = spot.split(",").map(Number);
  expect(Math.hypot(x! - 150, y! - 50)).toBeLessThan(15);

  await save({ "maps/m/keys.csv": `id,x,y\na,50,50\nb,150,150\nc,${spot}` });
  const pins = (await pinsOf(page, PIN, 3)).map(({ at }) => at);
  expect(pins).toContainEqual(a);
});
