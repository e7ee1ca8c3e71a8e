import { matchRanges } from "@ggr/domain/text/search";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Card } from "../shared/Card";
import { Icon, type IconName } from "../shared/Icon";
import { Marked } from "../shared/Marked";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { Cover, type CoverProps } from "./Cover";
import { ProgressBar } from "../shared/ProgressBar";

/** One thing that a row's subject holds, such as "48 pages". */
export interface Fact {
  icon: IconName;
  text: string;
  /** For a screen reader, where `text` is too terse. */
  spoken?: string;
}

/** What a list tells each of its rows. */
export interface RowPlace {
  index: number;
  /** The search terms to highlight. */
  terms: readonly string[];
}

interface Props extends RowPlace {
  testID?: string;
  game: CoverProps["game"];
  /** In place of the game's cover. */
  pictureUrl?: string;
  title: string;
  /** Under the title; empty parts are left out. */
  byline: (string | false | null | undefined)[];
  summary?: string;
  facts: Fact[];
  progress?: { share: number; text: string };
  footnote?: string;
  href?: string;
  onPress: () => void;
}

export const NARROW_BELOW = 360;
/** With less room than this beside the cover, as with large text, the words go under it. */
const LEAST_WORDS_WIDTH = 140;
const FACTS_THAT_OUTGROW_COVER = 6;
/** This few are drawn large, so that they fill the room beside the cover. */
const FEW_FACTS = 2;

/** Text that needs two lines breaks at its dot, where the part after that is short. */
function keepLastClauseWhole(text: string): string {
  return text.replace(
    / · ([^·]{1,26})$/,
    (_, clause: string) => ` · ${clause.replaceAll(" ", "\u00a0")}`,
  );
}

/** A card of a browse list: one target, which a screen reader reads as one sentence. */
export function BrowseRow(props: Props): ReactElement {
  const { game, title, summary, facts, progress, footnote, terms } = props;
  const { width, fontScale } = useWindowDimensions();
  const tile = { backgroundColor: usePalette().tile };
  const byline = props.byline.filter(Boolean).join(" · ");
  const spokenFacts = facts.map((fact) => fact.spoken ?? fact.text);
  const sentence = [title, byline, ...spokenFacts, progress?.text, footnote, summary]
    .filter(Boolean)
    .join(", ")
    .replaceAll(" · ", ", ");
  const coverWidth = width < NARROW_BELOW ? 88 : 108;
  const fullness = facts.length + (summary ? FEW_FACTS : 0);
  const progressUnderCover = fullness >= FACTS_THAT_OUTGROW_COVER && fontScale === 1;
  const large = fullness + (progress ? 1 : 0) <= FEW_FACTS && fontScale === 1;
  const factType = !large ? "label" : facts.length > 1 ? "strong" : "title";
  const bar = progress && (
    <View style={styles.progress}>
      <Text type="label" color={progress.share > 0 ? "cyanText" : "muted"}>
        {keepLastClauseWhole(progress.text)}
      </Text>
      <ProgressBar share={progress.share} />
    </View>
  );
  return (
    <Touch
      testID={props.testID}
      aria-label={sentence}
      href={props.href}
      onPress={props.onPress}
      style={styles.target}
    >
      <Card stripe={props.index} style={styles.card}>
        <View style={[styles.art, { width: coverWidth }]}>
          <Cover game={game} pictureUrl={props.pictureUrl} width={coverWidth} />
          {progressUnderCover && bar}
        </View>
        <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * fontScale }]}>
          <View>
            <Text type="title" numberOfLines={3}>
              <Marked text={title} ranges={matchRanges(title, terms)} />
            </Text>
            {byline !== "" && (
              <Text type="caption" color="muted" numberOfLines={2}>
                <Marked text={byline} ranges={matchRanges(byline, terms)} />
              </Text>
            )}
          </View>
          {!!summary && (
            <Text type="caption" numberOfLines={3}>
              {summary}
            </Text>
          )}
          <View style={[styles.facts, large && styles.largeFacts]}>
            {facts.map(({ icon, text }) => (
              <View key={icon} style={[styles.fact, large && [styles.largeFact, tile]]}>
                <Icon name={icon} size={large ? 22 : 15} color="cyanText" />
                <Text type={factType} style={styles.factText}>
                  {text}
                </Text>
              </View>
            ))}
          </View>
          {!progressUnderCover && bar}
          {!!footnote && (
            <Text type="caption" color="muted" style={styles.footnote}>
              {keepLastClauseWhole(footnote)}
            </Text>
          )}
        </View>
      </Card>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, borderRadius: RADIUS.card },
  card: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "stretch",
    padding: 12,
    paddingTop: 15,
    gap: 14,
  },
  art: { gap: 8 },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: 8 },
  facts: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
    columnGap: 12,
    rowGap: 6,
  },
  fact: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
  largeFacts: { flexDirection: "column", flexWrap: "nowrap", justifyContent: "center" },
  largeFact: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.small,
  },
  factText: { flexShrink: 1 },
  progress: { gap: 4 },
  footnote: { fontSize: 12, lineHeight: 16 },
});
