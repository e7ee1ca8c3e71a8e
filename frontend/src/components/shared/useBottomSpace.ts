import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, TAB_BAR_HEIGHT } from "../../theme/metrics";

/** The padding that lets a list's last row scroll clear of the tab bar and the home bar. */
export function useBottomSpace(): number {
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + GUTTER + (inTabs ? TAB_BAR_HEIGHT : 0);
}
