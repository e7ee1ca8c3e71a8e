import { useWindowDimensions } from "react-native";
import { TABLET_FROM } from "./metrics";

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_FROM;
}
