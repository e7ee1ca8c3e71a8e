import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, GUTTER } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { BehindSheets } from "./BehindSheets";
import { StatusBanners } from "./StatusBanners";
import { TopBar, type TopBarProps } from "./TopBar";
import { useBottomSpace } from "./useBottomSpace";

export interface ScreenProps extends TopBarProps {
  children: ReactNode;
  /** Puts the children in a padded column that scrolls. Without it they fill the screen. */
  scroll?: boolean;
  /** Sheets, drawn over the whole screen. */
  overlay?: ReactNode;
}

export function Screen({ children, scroll, overlay, ...bar }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const focused = useIsFocused();
  const { left, right } = useSafeAreaInsets();
  // The browser's tab and history show it.
  useLayoutEffect(() => navigation.setOptions({ title: bar.title }), [navigation, bar.title]);
  return (
    <View style={[styles.fill, { backgroundColor: palette.page }]}>
      <BehindSheets style={styles.fill}>
        <TopBar {...bar} />
        {focused && <StatusBanners />}
        <KeyboardAvoidingView
          role="main"
          behavior={Platform.OS === "web" ? undefined : "padding"}
          style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
        >
          {scroll ? <ScrollColumn>{children}</ScrollColumn> : children}
        </KeyboardAvoidingView>
      </BehindSheets>
      {overlay}
    </View>
  );
}

/** A readable column that scrolls, clear of the tab bar, the home bar and the keyboard. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomSpace();
  return (
    <ScrollView
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scroller}
    >
      <View style={[styles.column, { paddingBottom }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroller: { flexGrow: 1, alignItems: "center" },
  column: { flexGrow: 1, width: "100%", maxWidth: COLUMN_WIDTH, padding: GUTTER, gap: GUTTER },
});
