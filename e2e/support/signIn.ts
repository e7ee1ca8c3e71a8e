import type { NewSession } from "@ggr/domain/api/accounts";
import { expect, type Page } from "@playwright/test";
import type { Site } from "./site";

/** The code that a `--demo` server prints for this address once `ask` has run. */
export async function codeFor(
  site: Site,
  email: string,
  ask: () => Promise<unknown>,
): Promise<string> {
  const start = site.output().length;
  const printed = (): string | undefined =>
    site
      .output()
      .slice(start)
      .split(`code for ${email}: `)[1]
      ?.match(/^\d{6}/)?.[0];
  await ask();
  await expect.poll(printed, { intervals: [20], timeout: 20_000 }).toBeDefined();
  return printed()!;
}

/** Fills in the sign-in screen, which is already open, and waits for it to close. */
export async function finishSignIn(page: Page, site: Site, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  const code = await codeFor(site, email, () =>
    page.getByRole("button", { name: "Send code" }).click(),
  );
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await expect(page.getByRole("textbox", { name: "Code" })).toBeHidden();
}

/** Signs in through the screens, and ends on Guides. */
export async function signIn(page: Page, site: Site, email: string): Promise<void> {
  await page.goto(`${site.url}/sign-in`);
  await finishSignIn(page, site, email);
}

/** Signs in through the API alone. With a page, the next address it opens has that session. */
export async function signInByApi(site: Site, email: string, page?: Page): Promise<NewSession> {
  const post = async (step: string, body: object): Promise<Response> => {
    const response = await fetch(`${site.url}/api/auth/email/${step}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(await response.text());
    return response;
  };
  const code = await codeFor(site, email, () => post("code", { email }));
  const session = (await (await post("verify", { email, code })).json()) as NewSession;
  await page?.goto(`${site.url}/api/health`);
  await page?.evaluate((text) => localStorage.setItem("session.v1", text), JSON.stringify(session));
  return session;
}
