import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { isGone } from "../../data/api/client";
import { useGuide } from "../../data/guides/guide";
import { useLastGuideRead, useReadingPosition } from "../../data/guides/reading";
import { usePageAhead } from "../../data/reader/pages";
import { runName, useRunNote, useRuns } from "../../data/progress/useRuns";
import { RADIUS, TARGET } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { AccentFill } from "../shared/AccentFill";
import { Icon } from "../shared/Icon";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { Cover } from "../listing/Cover";

/** In less room, as with large text, the words need the cover's place. */
const COVER_FROM = 300;

/** One tap to where the player stopped, in the last guide read that is still published. */
export function ResumeCard(): ReactElement | null {
  const [gone, setGone] = useState<string[]>([]);
  const id = useLastGuideRead(gone);
  return id ? <ResumeGuide key={id} id={id} onGone={() => setGone([...gone, id])} /> : null;
}

function ResumeGuide({ id, onGone }: { id: string; onGone: () => void }): ReactElement | null {
  const { t } = useTranslation("guides");
  const palette = usePalette();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const position = useReadingPosition(id);
  usePageAhead(id, position);
  const { data: guide, error } = useGuide(id);
  const note = useRunNote(id);
  const { runs, current } = useRuns(id);
  const game = [guide?.title, runs.length > 1 && runName(current)].filter(Boolean).join(" · ");
  const unreadable = isGone(error) || guide?.pageCount === 0;
  useEffect(() => {
    if (unreadable) onGone();
  }, [unreadable, onGone]);
  if (!position || unreadable) return null;

  return (
    <Touch
      aria-label={[t("continueReading"), position.title, game, note].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Reader", { id })}
      style={[styles.card, { backgroundColor: palette.tile, borderColor: palette.border }]}
    >
      {width / fontScale >= COVER_FROM && (
        <Cover game={guide ?? { id, title: "", coverUrl: null }} width={40} />
      )}
      <View style={styles.words}>
        <Text type="eyebrow" color="cyanText">
          {t("continueReading")}
        </Text>
        <Text type="strong" numberOfLines={1}>
          {position.title}
        </Text>
        <Text type="caption" color="muted" numberOfLines={1}>
          {game || " "}
        </Text>
        {!!note && (
          <Text type="caption" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
      <View style={styles.play}>
        <AccentFill />
        <Icon name="play-arrow" size={24} color="onFill" />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginVertical: 6,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
  },
  words: { flex: 1 },
  play: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
});
