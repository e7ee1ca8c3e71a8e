import { COMMUNITY_GUIDE } from "@ggr/backend/testing/communityGuide";
import { type LocalIssuer, startLocalIssuer } from "@ggr/backend/testing/localIssuer";
import { expectAccessible } from "../support/accessible";
import { codeFor, signIn, signInByApi } from "../support/signIn";
import { expect, test, withSite } from "../support/test";

let issuer: LocalIssuer;
const site = withSite(async () => ({ demo: true, env: (issuer = await startLocalIssuer()).env }));
test.beforeAll(() => site.publish("game", COMMUNITY_GUIDE));
test.afterAll(() => issuer.close());

test("deleting an account signs out, and its address then makes an empty one @acceptance", async ({
  page,
}) => {
  const button = (name: string) => page.getByRole("button", { name, exact: true });
  await signInByApi(site, "leaver@example.com", page);
  await page.goto("/pages/game~gate/comments");
  await page.getByRole("textbox", { name: "Write a comment" }).fill("Goodbye");
  await button("Post").click();
  await page.getByRole("button", { name: /^Player \d+$/ }).click();
  await button("Edit profile").click();
  await page.getByRole("textbox", { name: "Bio" }).fill("Completionist");
  await page.getByRole("switch", { name: "Xbox" }).click();
  await expectAccessible(page);
  await button("Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("Completionist")).toBeVisible();
  await expectAccessible(page);

  await page.goto("/account");
  await expect(button("Link Google")).toBeVisible();
  await expectAccessible(page);
  await button("Delete account").click();
  await expect(page.getByText(/Cancel that in the App Store/)).toBeVisible();
  await button("Delete my account").click();
  await expect(page.getByText("Type DELETE in capitals to confirm.")).toBeVisible();
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
  await button("Delete my account").click();
  await button("Account and settings").click();
  await expect(page.getByRole("button", { name: /^Sign in/ })).toBeVisible();

  await signIn(page, site, "leaver@example.com");
  await page.goto("/profile");
  await expect(page.getByText("Not filled in")).toHaveCount(3);
  await page.goto("/pages/game~gate/comments");
  await expect(page.getByText("deleted user")).toBeVisible();
});

test("a wrong code says so, and a pasted one signs in", async ({ page }) => {
  const email = "paster@example.com";
  await page.goto("/sign-in");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await expectAccessible(page);
  const code = await codeFor(site, email, () => page.keyboard.press("Enter"));
  const field = page.getByRole("textbox", { name: "Code" });
  await field.pressSequentially(code === "000000" ? "111111" : "000000");
  await expect(page.getByText(/That code is not right/)).toBeVisible();
  await expectAccessible(page);
  await field.fill(`Your code is ${code}\n`);
  await expect(page).toHaveURL("/guides");
});

test("a provider's page signs in through a pop-up that opens within the tap", async ({ page }) => {
  // As strict as Safari: a window opens only while a click is being handled.
  await page.addInitScript(`{
    const open = window.open.bind(window);
    window.open = (...args) => (window.event?.type === "click" ? open(...args) : null);
  }`);
  await page.goto("/sign-in");
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    page.getByRole("button", { name: "Sign in with Google" }).click(),
  ]);
  await popup.getByRole("button", { name: "Allow" }).click();
  await page.getByRole("button", { name: "Account and settings" }).click();
  await expect(page.getByRole("button", { name: /Profile.*Browser/ })).toBeVisible();
});

test("the policy pages open inside the app", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("button", { name: "Privacy policy" }).click();
  await expect(
    page.frameLocator("iframe").first().getByText("Deleting your account"),
  ).toBeVisible();
  await expectAccessible(page);
});
