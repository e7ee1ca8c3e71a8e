import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { queryClient } from "../data/api/queryClient";
import { saveTicks } from "../data/progress/ticks";
import { takeOver } from "../platform/firstPage";

/** The first ad stands below the first screen, so only a list that is scrolled waits for it. */
function isLoading(scrolled: boolean): boolean {
  const awaited = queryClient.isFetching({
    predicate: ({ state, queryKey: [route] }) =>
      state.data === undefined && (scrolled || route !== "GET /api/ads"),
  });
  return awaited > 0;
}

/** Once the screen at the address has its code and its answers, it replaces the server's drawing. */
export function useTakeOver(hasCode: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!hasCode) return;
    if (navigation.isFocused()) takeOver({ isLoading, saveTicks });
    // The browser's Back can leave a screen whose code has not arrived.
    else return navigation.addListener("focus", () => takeOver({ isLoading, saveTicks }));
  }, [navigation, hasCode]);
}
