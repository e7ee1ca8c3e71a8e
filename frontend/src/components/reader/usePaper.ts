import { prefs } from "../../data/prefs/prefs";
import { type Paper, PAPERS } from "../../theme/papers";

export function usePaper(): Paper {
  return PAPERS[prefs.useValue().paper];
}
