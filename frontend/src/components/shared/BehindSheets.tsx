import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { NavigationRouteContext } from "@react-navigation/native";
import { type ReactElement, use, useEffect } from "react";
import { Platform, View, type ViewProps } from "react-native";

/** How many sheets cover each screen, by its route's key. */
const covering$ = observable<Record<string, number | undefined>>({});

function useScreenKey(): string {
  return use(NavigationRouteContext)?.key ?? "";
}

/** For a sheet: while `covers` is true, its screen's `BehindSheets` is out of TalkBack's reach. */
export function useCoverScreen(covers: boolean): void {
  const key = useScreenKey();
  useEffect(() => {
    if (!covers || Platform.OS !== "android") return;
    const add = (sheets: number): void =>
      void covering$.assign({ [key]: (covering$.peek()[key] ?? 0) + sheets });
    add(1);
    return () => add(-1);
  }, [covers, key]);
}

/**
 * Holds all of a screen but its sheets. On iOS and the web a sheet can keep a screen reader inside
 * itself; on Android what lies behind it has to step aside.
 */
export function BehindSheets(props: ViewProps): ReactElement {
  const key = useScreenKey();
  const covered = useSelector(() => !!covering$.get()[key]);
  // Were the view flattened until then, a sheet would move the map or the page to a new parent.
  return <View collapsable={false} aria-hidden={covered || undefined} {...props} />;
}
