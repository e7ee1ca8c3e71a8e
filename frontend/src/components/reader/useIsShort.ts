import { useWindowDimensions } from "react-native";

const SHORT_BELOW = 480;

/** A phone on its side, where every bar costs the page a line or two. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_BELOW;
}
