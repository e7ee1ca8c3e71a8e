import { useWindowDimensions } from "react-native";
import { prefs, setPrefs } from "../../data/prefs/prefs";
import { useIsTablet } from "../../theme/useIsTablet";

/** In a narrower window, the contents and the map together would leave the page too little. */
const BOTH_FROM = 1280;

/** What stays open beside the page. */
export interface Panels {
  /** The window has room for a panel. */
  possible: boolean;
  contents: boolean;
  map: boolean;
  pinContents(pinned: boolean): void;
  pinMap(pinned: boolean): void;
}

/** Where both do not fit, the contents give way for as long as the map is open. */
export function usePanels(hasMaps: boolean): Panels {
  const possible = useIsTablet();
  const fitsBoth = useWindowDimensions().width >= BOTH_FROM;
  const { pinContents, pinMap } = prefs.useValue();
  const map = possible && hasMaps && pinMap;
  const crowded = map && !fitsBoth;
  return {
    possible,
    map,
    contents: possible && pinContents && !crowded,
    pinContents: (pinned) =>
      setPrefs({ pinContents: pinned, pinMap: pinMap && !(pinned && crowded) }),
    pinMap: (pinned) => setPrefs({ pinMap: pinned }),
  };
}
