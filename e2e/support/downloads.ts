import { openContext } from "@ggr/backend/context";
import { grant } from "@ggr/backend/testing/grant";
import type { Page } from "@playwright/test";
import { signInByApi } from "./signIn";
import type { Site } from "./site";

/** The next address that the page opens has the session of a member with Premium. */
export async function signInAsPremium(site: Site, email: string, page: Page): Promise<void> {
  const { userId } = await signInByApi(site, email, page);
  const context = await openContext({ DATA_DIR: site.dataDir });
  await grant(context, userId, "premium");
  await context.db.destroy();
}
