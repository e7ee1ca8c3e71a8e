import type { Guide } from "@ggr/domain/content/guide";
import { matchRanges } from "@ggr/domain/text/search";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useReadingPosition } from "../../data/guides/reading";
import type { RowProps } from "../listing/BrowseList";
import { BrowseRow } from "../listing/BrowseRow";
import { guideFacts, updatedWords } from "./guideWords";

export const GuideRow = memo(function GuideRow({
  row: guide,
  ...place
}: RowProps<Guide>): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const position = useReadingPosition(guide.id);
  const total = guide.pageCount;
  const page = Math.min(position?.order ?? 0, total);
  // Says why a search has found it, when its title does not.
  const hasTerm = (text: string): boolean => matchRanges(text, place.terms).length > 0;
  const otherName = hasTerm(guide.title) ? undefined : guide.otherNames?.find(hasTerm);
  return (
    <BrowseRow
      {...place}
      testID="guide-row"
      game={guide}
      title={guide.title}
      byline={[guide.publisher, guide.releaseDate?.slice(0, 4), guide.isSample && t("sample")]}
      summary={otherName ? t("alsoCalled", { name: otherName }) : guide.summary}
      facts={guideFacts(t, guide)}
      progress={page > 0 ? { share: page / total, text: t("pageOf", { page, total }) } : undefined}
      footnote={updatedWords(t, guide)}
      onPress={() => navigation.navigate("GuideOverview", { id: guide.id })}
    />
  );
});
