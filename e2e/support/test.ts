import { test as base, expect } from "@playwright/test";
import { waitOutSlides } from "./sheet";
import { type Site, type SiteOptions, startSite } from "./site";

/**
 * Gives the tests of one file a server of their own, with `page.goto("/guides")` pointing at it.
 * Publish what they need in `test.beforeAll`.
 */
export function withSite(
  options: SiteOptions | (() => Promise<SiteOptions>) = { demo: true },
): Site {
  const site = {} as Site;
  test.beforeAll(async () => {
    Object.assign(site, await startSite(typeof options === "function" ? await options() : options));
  });
  test.afterAll(() => site.stop());
  test.use({ baseURL: async ({}, use) => use(site.url) });
  return site;
}

/** A test also fails when the app throws, or breaks its own content security policy. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
    page.on("console", (line) => {
      if (line.text().includes("Content Security Policy")) faults.push(line.text());
    });
    await waitOutSlides(page);
    await use(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
