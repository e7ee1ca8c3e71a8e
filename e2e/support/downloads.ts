import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { signInByApi } from "./signIn";
import type { Site } from "./site";

/** On a `--demo` server. The next address that the page opens has a Premium member's session. */
export async function signInAsPremium(site: Site, email: string, page: Page): Promise<void> {
  const { token } = await signInByApi(site, email, page);
  await page.request.post(`${site.url}/api/receipts`, {
    headers: { authorization: `Bearer ${token}` },
    data: { store: "local", productId: "premium.month", proof: randomUUID() },
    failOnStatusCode: true,
  });
}
