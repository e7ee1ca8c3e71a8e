import { useWindowDimensions } from "react-native";
import { useIsTablet } from "../../theme/useIsTablet";

/**
 * A phone on its side has no height to spare, so what lies over a map keeps to the left of its
 * middle, at this width. Null on any other screen.
 */
export function useDockWidth(): number | null {
  const { width, height } = useWindowDimensions();
  return !useIsTablet() && width > height ? width / 2 - 32 : null;
}
