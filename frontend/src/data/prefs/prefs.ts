import { storedValue } from "../storage/storedValue";

/** The values each preference may take. The first is its default. */
export const PREF_CHOICES = {
  theme: ["dark", "light"],
  paper: ["default", "light", "sepia"],
  textSize: [18, 12, 14, 16, 20, 22, 24, 26, 28],
  typeface: ["manrope", "serif", "atkinson", "openDyslexic"],
  navMode: ["swipe", "tap"],
  animate: [true, false],
  pinContents: [false, true],
  pinMap: [false, true],
  originalLayout: [false, true],
  hintSeen: [false, true],
  guideSort: ["updated", "title", "releaseDate", "publisher"],
} as const;

export type Prefs = { [Name in keyof typeof PREF_CHOICES]: (typeof PREF_CHOICES)[Name][number] };

/** Each preference falls back on its own, so one bad value spoils no other. */
function restorePrefs(stored: unknown): Prefs {
  const saved = Object(stored) as Record<string, unknown>;
  const entries = Object.entries(PREF_CHOICES).map(
    ([name, choices]: [string, readonly unknown[]]) => [
      name,
      choices.includes(saved[name]) ? saved[name] : choices[0],
    ],
  );
  return Object.fromEntries(entries) as Prefs;
}

export const prefs = storedValue("prefs", restorePrefs);

export function setPrefs(changes: Partial<Prefs>): void {
  void prefs.set({ ...prefs.get(), ...changes });
}
