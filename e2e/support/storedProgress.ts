import type { Page } from "@playwright/test";

/** The browser's stored progress, as keys and texts: all of it, or the keys that hold `part`. */
export function storedProgress(page: Page, part = "/progress/"): Promise<[string, string][]> {
  return page.evaluate(async (part) => {
    const opening = indexedDB.open("progress-v1");
    await new Promise((resolve) => opening.addEventListener("success", resolve));
    const reading = opening.result.transaction("texts");
    const [keys, texts] = [
      reading.objectStore("texts").getAllKeys(),
      reading.objectStore("texts").getAll(),
    ];
    await new Promise((resolve) => reading.addEventListener("complete", resolve));
    opening.result.close();
    return keys.result
      .map((key, at): [string, string] => [String(key), texts.result[at]])
      .filter(([key]) => key.includes(part));
  }, part);
}
