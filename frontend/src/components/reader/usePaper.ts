import { prefs } from "../../data/prefs/prefs";
import { type Paper, PAPERS } from "../../theme/papers";

export function usePaper(): Paper {
  return PAPERS[prefs.useValue().paper];
}

/** For an article or a policy, which sits under the app's own bar: never dark in the Light theme. */
export function useDocumentPaper(): Paper {
  const { paper, theme } = prefs.useValue();
  return PAPERS[theme === "light" && paper === "default" ? "sepia" : paper];
}
