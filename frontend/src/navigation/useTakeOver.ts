import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { queryClient } from "../data/api/queryClient";
import { takeOver } from "../platform/firstPage";

const isLoading = (): boolean =>
  queryClient.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0;

/** Once the screen at the address has its code and its answers, it replaces the server's drawing. */
export function useTakeOver(hasCode: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!hasCode) return;
    if (navigation.isFocused()) takeOver(isLoading);
    // The browser's Back can leave a screen whose code has not arrived.
    else return navigation.addListener("focus", () => takeOver(isLoading));
  }, [navigation, hasCode]);
}
