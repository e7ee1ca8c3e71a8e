import { expect, type Page } from "@playwright/test";

/** A tap aimed at a sheet that is sliding in lands where its button was, so every step waits. */
export function waitOutSlides(page: Page): Promise<void> {
  return page.addLocatorHandler(page.getByTestId("sliding-sheet").first(), async () => {});
}

/** For a step that names no element, such as a touch at a point. */
export function sheetAtRest(page: Page): Promise<void> {
  return expect(page.getByTestId("sheet")).toBeVisible();
}
