import { guideAddress } from "@ggr/domain/site/addresses";
import type { Guide } from "@ggr/domain/content/guide";
import { matchRanges } from "@ggr/domain/text/search";
import { percentOf, type Tally } from "@ggr/domain/playthrough/tally";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useReadingPosition } from "../../data/guides/reading";
import { useGameTally } from "../../data/playthrough/goals";
import { useHasTicks } from "../../data/progress/ticks";
import type { RowProps } from "../listing/BrowseList";
import { BrowseRow } from "../listing/BrowseRow";
import { guideFacts, updatedWords } from "./guideWords";

/** Only a game in which something is ticked pays for counting. */
export const GuideRow = memo(function GuideRow(props: RowProps<Guide>): ReactElement {
  return useHasTicks(props.row.id) ? <PlayedRow {...props} /> : <Row {...props} />;
});

function PlayedRow(props: RowProps<Guide>): ReactElement {
  return <Row {...props} tally={useGameTally(props.row.id)} />;
}

function Row({ row: guide, tally, ...place }: RowProps<Guide> & { tally?: Tally }): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const position = useReadingPosition(guide.id, guide.contentUpdatedAt);
  const total = guide.pageCount;
  const page = Math.min(position?.order ?? 0, total);
  // Says why a search has found it, when its title does not.
  const hasTerm = (text: string): boolean => matchRanges(text, place.terms).length > 0;
  const otherName = hasTerm(guide.title) ? undefined : guide.otherNames?.find(hasTerm);
  const text = [
    tally && t("percentDone", { percent: percentOf(tally) }),
    page > 0 && t("pageOf", { page, total }),
  ]
    .filter(Boolean)
    .join(" · ");
  const share = tally ? tally.done / tally.total : page / total;
  return (
    <BrowseRow
      {...place}
      testID="guide-row"
      game={guide}
      title={guide.title}
      byline={[guide.publisher, guide.releaseDate?.slice(0, 4), guide.isSample && t("sample")]}
      summary={otherName ? t("alsoCalled", { name: otherName }) : guide.summary}
      facts={guideFacts(t, guide)}
      progress={text ? { share, text } : undefined}
      footnote={updatedWords(t, guide)}
      href={guideAddress(guide.id)}
      onPress={() => navigation.navigate("GuideOverview", { id: guide.id })}
    />
  );
}
