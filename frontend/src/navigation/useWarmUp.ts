import { useEffect } from "react";
import { loadAhead } from "../data/api/loadAhead";
import { preload } from "./lazyScreen";
import { SCREENS } from "./routes";
import type { ScreenEntry } from "./screenTable";

/** Long enough for the first rows and their covers to be on screen. */
const AFTER_FIRST_SCREEN_MS = 500;
/** The screens a player is likely to open next, likeliest first. */
const LIKELY = [
  "GuideOverview",
  "Reader",
  "Progress",
  "Maps",
  "Achievements",
  "Updates",
  "MyGames",
] as const;

async function warmUp(entry: ScreenEntry): Promise<void> {
  await preload(entry);
  (await entry.load()).warmUp?.();
}

/** Loads, once the first screen has settled, the code that the next taps will need. */
export function useWarmUp(): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const name of LIKELY) loadAhead(() => warmUp(SCREENS[name]));
    }, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
}
