import type { PreviewState } from "@ggr/domain/preview";
import i18next from "i18next";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePreviewState } from "../../data/preview/usePreviewState";
import words from "../../i18n/en/preview.json";
import { GUTTER, RADIUS, TARGET } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Icon } from "../shared/Icon";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { TappedSpot } from "./TappedSpot";

i18next.addResourceBundle("en", "preview", words);

const MOST_OF_WINDOW = 0.45;

/** Above the app under `game-guide-reader preview`: the folder's problems, and the tapped spot. */
export default function PreviewBar(): ReactElement {
  const { t } = useTranslation("preview");
  const palette = usePalette();
  const state = usePreviewState();
  const { errorCount = 0, warningCount = 0, groups = [] } = state ?? {};
  // Errors open the list, as they are why a save does not show. A choice lasts until the next.
  const occasion = errorCount > 0 ? state?.edition : "warnings";
  const [choice, setChoice] = useState<{ occasion?: string; isOpen: boolean }>();
  const isChosen = choice && choice.occasion === occasion;
  const isOpen = groups.length > 0 && (isChosen ? choice.isOpen : errorCount > 0);
  const counts = [
    errorCount > 0 && t("errors", { count: errorCount }),
    warningCount > 0 && t("warnings", { count: warningCount }),
  ].filter(Boolean);
  const ground = { backgroundColor: palette.tile, borderColor: palette.outline };
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;

  return (
    <View
      role="region"
      aria-label={t("title")}
      style={[styles.frame, ground, { paddingTop: useSafeAreaInsets().top }]}
    >
      <View style={styles.bar}>
        <Touch
          aria-expanded={isOpen}
          onPress={() => setChoice({ occasion, isOpen: !isOpen })}
          style={styles.summary}
        >
          <Text type="eyebrow" color="violetText">
            {t("title")}
          </Text>
          <Text
            type="label"
            color={errorCount > 0 ? "error" : "text"}
            aria-live="polite"
            numberOfLines={2}
            style={styles.counts}
          >
            {counts.join(", ") || (state ? t("noProblems") : "")}
          </Text>
          {groups.length > 0 && <Icon name={isOpen ? "expand-less" : "expand-more"} size={20} />}
        </Touch>
        <TappedSpot />
      </View>
      {isOpen && (
        <ScrollView
          tabIndex={0}
          style={[styles.list, ground, { maxHeight }]}
          contentContainerStyle={styles.groups}
        >
          {errorCount > 0 && <Text type="strong">{t("held")}</Text>}
          {groups.map((group, index) => (
            <Group key={index} {...group} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

function Group({ heading, problems, leftOut }: PreviewState["groups"][number]): ReactElement {
  const { t } = useTranslation("preview");
  return (
    <View style={styles.group}>
      {heading && (
        <Text type="eyebrow" color="muted">
          {heading}
        </Text>
      )}
      {problems.map(({ place, message }, index) => (
        <Text key={index} type="caption" selectable>
          <Text type="label" color={heading ? "cyanText" : "error"}>
            {place}
          </Text>{" "}
          {message}
        </Text>
      ))}
      {leftOut > 0 && (
        <Text type="caption" color="muted">
          {t("more", { count: leftOut })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { zIndex: 1, borderBottomWidth: 1 },
  bar: { flexDirection: "row", alignItems: "center", minHeight: TARGET },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: GUTTER },
  counts: { flexShrink: 1 },
  // Over the app, so that the page or map under it keeps its size and place.
  list: {
    position: "absolute",
    top: "100%",
    left: 0,
    right: 0,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADIUS.tile,
    borderBottomRightRadius: RADIUS.tile,
  },
  groups: { padding: GUTTER, paddingTop: 4, gap: 12 },
  group: { gap: 6 },
});
