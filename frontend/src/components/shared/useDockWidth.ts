import { TABLET_FROM } from "../../theme/metrics";
import { usePaneSize } from "./Pane";

const NARROWEST = 280;

/**
 * A phone on its side has no height to spare, so what lies over a map keeps to the left of its
 * middle, at this width. Null in a pane of any other shape.
 */
export function useDockWidth(): number | null {
  const { width, height } = usePaneSize();
  return height < TABLET_FROM && width > height ? Math.max(NARROWEST, width / 2 - 32) : null;
}
