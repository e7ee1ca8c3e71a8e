import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { AccentFill } from "./AccentFill";
import { Icon } from "./Icon";
import { Screen, type ScreenProps } from "./Screen";
import { Touch } from "./Touch";

/** One of the five home screens: the app's mark on one side, the way to the account on the other. */
export function TabScreen(props: Omit<ScreenProps, "leading" | "actions">): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const mark = (
    <View style={[styles.centered, styles.mark]}>
      <AccentFill from="cyan" to="violet" />
      <Icon name="explore" size={24} color="onFill" />
    </View>
  );
  const account = (
    <Touch
      aria-label={t("settings.title")}
      style={styles.centered}
      onPress={() => navigation.navigate("Settings")}
    >
      <View style={[styles.centered, styles.avatar, { backgroundColor: palette.cyan }]}>
        <Icon name="person" color="onFill" />
      </View>
    </Touch>
  );
  return <Screen {...props} leading={mark} actions={account} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  mark: { width: 36, height: 36, marginLeft: 6, borderRadius: RADIUS.small, overflow: "hidden" },
  avatar: { width: 36, height: 36, borderRadius: RADIUS.pill },
});
