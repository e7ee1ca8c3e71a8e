import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { expect, type Page } from "@playwright/test";

declare const axe: typeof import("axe-core");

const AXE = readFileSync(fileURLToPath(import.meta.resolve("axe-core/axe.min.js")), "utf8");
const CONTROLS =
  "[role=button],[role=tab],[role=checkbox],[role=radio],[role=switch],[role=slider],[role=link],[role=combobox],button,input,textarea";
const PAGE_COLORS = { dark: "rgb(14, 14, 19)", light: "rgb(245, 236, 215)" };
/** The themes differ only in colour, so the other rules need one run. */
const AXE_RULES = {
  light: ["color-contrast", "link-in-text-block"],
  dark: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"],
};
const PREFS_KEY = "v1/prefs";

/** Changes the theme under whatever is on screen, as choosing it in another tab does. */
export async function setTheme(page: Page, theme: "dark" | "light"): Promise<void> {
  await page.evaluate(
    ([key, theme]) => {
      const newValue = JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? "{}"), theme });
      localStorage.setItem(key, newValue);
      dispatchEvent(new StorageEvent("storage", { key, newValue }));
    },
    [PREFS_KEY, theme] as const,
  );
  await expect(page.locator("body")).toHaveCSS("background-color", PAGE_COLORS[theme]);
}

function smallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROLS).evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const hidden = width === 0 || control.closest("[aria-hidden=true],[inert]");
      const name = control.ariaLabel ?? control.textContent;
      return hidden || Math.min(width, height) >= 43.5 ? [] : [`${name}: ${width} x ${height}`];
    }),
  );
}

/** Starting axe costs as much as running it, so each frame gets it once. */
async function violationsOf(page: Page, rules: string[]): Promise<string[]> {
  const start = `${AXE}; axe.configure({ allowedOrigins: ["<unsafe_all_origins>"] })`;
  for (const frame of page.frames()) {
    // A frame that goes meanwhile needs no check.
    await frame
      .evaluate(() => "axe" in globalThis)
      .then((started) => started || frame.evaluate(start))
      .catch((error: Error) => expect(frame.isDetached(), error.message).toBe(true));
  }
  return page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({ runOnly, resultTypes: ["violations"] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
    );
  }, rules);
}

/** What is on screen passes axe in both themes, and every control is at least 44 px. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const theme of ["light", "dark"] as const) {
    await setTheme(page, theme);
    expect(await violationsOf(page, AXE_RULES[theme]), theme).toEqual([]);
  }
  expect(await smallTargets(page)).toEqual([]);
}
