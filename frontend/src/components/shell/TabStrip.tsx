import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, TAB_BAR_HEIGHT } from "../../theme/metrics";
import { TYPE } from "../../theme/typography";
import { usePalette } from "../../theme/usePalette";
import { AccentFill } from "../shared/AccentFill";
import { Frosted } from "../shared/Frosted";
import { Icon, type IconName } from "../shared/Icon";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";

const ICONS = {
  Guides: "menu-book",
  Maps: "map",
  Achievements: "emoji-events",
  Updates: "newspaper",
  MyGames: "sports-esports",
} satisfies Record<string, IconName>;

const ADDRESSES = {
  Guides: "/guides",
  Maps: "/maps",
  Achievements: "/achievements",
  Updates: "/updates",
  MyGames: "/my-games",
};

/** The five labels need this width at their usual size. With less, only the open tab is named. */
const LABELS_WIDTH = 310;
const LARGEST_LABELS = 2;
const WIDEST = 640;
const ROOMY_FROM = 340;

export function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  // Measured, as a browser that enlarges text does not say so.
  const [labelScale, setLabelScale] = useState(fontScale);
  const namesAll = labelScale * LABELS_WIDTH <= Math.min(width, WIDEST);
  return (
    <View
      role="navigation"
      aria-label={t("tabs.label")}
      style={[
        styles.frame,
        { paddingBottom: insets.bottom, boxShadow: `0 -4px 20px ${palette.glow}` },
      ]}
    >
      <Frosted />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof ICONS;
          const active = index === state.index;
          const open = (): void => {
            // Pressing the active tab scrolls its list to the top.
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touch
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={active}
              href={ADDRESSES[name]}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.pill, width < ROOMY_FROM && styles.narrowPill]}>
                {active && <AccentFill />}
                <Icon name={ICONS[name]} color={active ? "onFill" : "muted"} />
              </View>
              {(active || namesAll) && (
                <Text
                  type="label"
                  color={active ? "text" : "muted"}
                  numberOfLines={1}
                  maxFontSizeMultiplier={LARGEST_LABELS}
                  onLayout={({ nativeEvent: { layout } }) => {
                    if (layout.height > 0) setLabelScale(layout.height / TYPE.label.lineHeight!);
                  }}
                  style={styles.label}
                >
                  {t(`tabs.${name}`)}
                </Text>
              )}
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
    overflow: "hidden",
  },
  tabs: {
    height: TAB_BAR_HEIGHT,
    width: "100%",
    maxWidth: WIDEST,
    flexDirection: "row",
    paddingHorizontal: 4,
  },
  // Each tab is as wide as its label needs, which is what lets five fit in 320 px.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingHorizontal: 2,
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
  },
  pill: {
    width: 52,
    maxWidth: "100%",
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  narrowPill: { width: 44 },
  label: { maxWidth: "100%", letterSpacing: -0.1 },
});
