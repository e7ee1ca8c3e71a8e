import { expectAccessible } from "../support/accessible";
import { expect, test, withSite } from "../support/test";

const site = withSite();

test.beforeAll(() =>
  site.publish("moss", {
    "guide.yaml": "title: Moss",
    "items.csv": "id,name,category,Weight\nkey,Rusty Key,Keys,1\naxe,Axe,Weapons,4",
    "creatures.csv": [
      "number,name,types,evolvesTo",
      ...Array.from(
        { length: 150 },
        (_, at) => `${at + 1},Sprout ${at + 1},wood,${at < 2 ? "Kiln" : ""}`,
      ),
      "151,Kiln,wood|metal,",
    ].join("\n"),
    "types.csv": "attacker,defender,multiplier\nfire,wood,2\nfire,metal,2",
    "maps/vale/map.yaml": "name: Vale\nbounds: { left: 0, top: 0, right: 10, bottom: 10 }",
    "maps/vale/chests.csv": "id,x,y,title,item\nmill,1,1,Under the mill,key",
  }),
);

test("an item's location opens the map at its marker, which opens the item", async ({ page }) => {
  await page.goto("/guides/moss");
  await page.getByRole("button", { name: "Database, 153" }).click();
  await page.getByRole("button", { name: "Category: All categories" }).click();
  await page.getByRole("radio", { name: "Keys (1)" }).click();
  await expect(page.getByRole("button", { name: /^Axe/ })).toBeHidden();
  await expectAccessible(page);

  await page.getByRole("button", { name: /^Rusty Key/ }).click();
  await page.getByRole("button", { name: "Under the mill Vale" }).click();
  await expect(page).toHaveURL("/maps/moss~vale?marker=moss~vale~mill");
  await page.getByRole("button", { name: "Item", exact: true }).click();
  await expect(page).toHaveURL("/items/moss~key");
});

test("the creature grid returns to where it was", async ({ page }) => {
  await page.goto("/games/moss/database");
  await page.getByRole("radio", { name: "Creatures (151)" }).click();
  await page.getByRole("button", { name: /^Sprout 1,/ }).hover();
  const last = page.getByRole("button", { name: /^Kiln/ });
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await expectAccessible(page);
  const before = await last.boundingBox();

  await last.click();
  await expect(page.getByText("×4 Weak")).toBeVisible();
  await expect(page.getByText("Stage 2 · From Sprout 1, Sprout 2")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Back" }).click();
  await expect.poll(() => last.boundingBox()).toEqual(before);
});
