import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useIsTablet } from "../../theme/useIsTablet";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import type { Fact } from "../listing/BrowseRow";
import { Cover } from "../listing/Cover";
import { reviewFact, videoFact } from "./guideWords";

/** A longer title is set smaller, so that its words stay whole beside the cover. */
const DISPLAY_UP_TO = 32;

function FactLink({ fact, onPress }: { fact: Fact; onPress: () => void }): ReactElement {
  return (
    <Touch aria-label={fact.spoken ?? fact.text} onPress={onPress}>
      <Row gap={5}>
        <Icon name={fact.icon} size={18} color="limeText" />
        <Text type="label" style={{ textDecorationLine: "underline" }}>
          {fact.text}
        </Text>
      </Row>
    </Touch>
  );
}

export function OverviewHeader({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const tablet = useIsTablet();
  const { id, title, publisher, releaseDate } = guide;
  const lines = [
    publisher,
    releaseDate && format(parseISO(releaseDate), t("dateFormat.long")),
    guide.isSample && t("sampleGame"),
  ].filter((line) => !!line);
  return (
    <Row alignItems="flex-end" flexWrap="wrap" gap="gutter">
      <Cover game={guide} width={tablet ? 168 : Math.min(132, Math.round(width / 3))} />
      <Column flexGrow={1} flexShrink={1} flexBasis={150 * fontScale} minWidth={0} gap={4}>
        <Text type={tablet || title.length <= DISPLAY_UP_TO ? "display" : "title"} heading={2}>
          {title}
        </Text>
        <Column>
          {lines.map((line, index) => (
            <Text key={index} color="muted">
              {line}
            </Text>
          ))}
        </Column>
        <Row flexWrap="wrap" columnGap={14}>
          {guide.hasReview && (
            <FactLink
              fact={reviewFact(t, guide)}
              onPress={() => navigation.navigate("GameUpdates", { id, kind: "review" })}
            />
          )}
          {guide.videoCount > 0 && (
            <FactLink
              fact={videoFact(t, guide)}
              onPress={() => navigation.navigate("GameUpdates", { id, kind: "video" })}
            />
          )}
        </Row>
      </Column>
      {!!guide.summary && <Text style={{ width: "100%" }}>{guide.summary}</Text>}
    </Row>
  );
}
