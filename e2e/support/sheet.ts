import { expect, type Page } from "@playwright/test";

/** Waits until the open sheet has slid in. A tap aimed before that lands where its button was. */
export async function sheetAtRest(page: Page): Promise<void> {
  const sheet = page.getByRole("dialog");
  await expect(sheet).toBeInViewport();
  await sheet.evaluate(async (element) => {
    let top = NaN;
    for (let stillFrames = 0; stillFrames < 5;) {
      await new Promise(requestAnimationFrame);
      const now = element.getBoundingClientRect().top;
      stillFrames = now === top ? stillFrames + 1 : 0;
      top = now;
    }
  });
}
