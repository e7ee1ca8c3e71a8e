import type { Phrase } from "@ggr/domain/text/phrase";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "../shared/Button";
import { Icon } from "../shared/Icon";
import { Marked } from "../shared/Marked";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";

interface Props {
  title: string;
  detail: string;
  /** What to highlight. */
  phrase?: Phrase;
  /** The title is a sentence, and the detail only says where it is. */
  isProse?: boolean;
  /** The detail is our own words, in which nothing was sought. */
  isSummary?: boolean;
  badge?: ReactNode;
  /** A control of its own, in place of the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ResultRow(props: Props): ReactElement {
  const { title, detail, phrase, isProse, isSummary, badge, trailing, onPress } = props;
  const marked = (text: string): ReactNode => (
    <Marked text={text} ranges={phrase?.rangesIn(text) ?? []} />
  );
  return (
    <Row gap={8}>
      <Column flex={1}>
        <Touch
          aria-label={detail ? `${title}, ${detail}` : title}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        >
          <Row gap={12} paddingVertical={8} minHeight={56}>
            {badge}
            <Column flex={1} gap={2}>
              <Text type={isProse ? "body" : "strong"}>{marked(title)}</Text>
              {!!detail && (
                <Text type="caption" color="muted">
                  {isProse || isSummary ? detail : marked(detail)}
                </Text>
              )}
            </Column>
            {!!badge && !trailing && <Icon name="chevron-right" color="muted" />}
          </Row>
        </Touch>
      </Column>
      {trailing}
    </Row>
  );
}

interface NamesakesProps extends Pick<Props, "title" | "phrase" | "badge" | "onPress"> {
  count: number;
  found: number;
  ahead: number;
  /** Where the results span maps. */
  mapName?: string;
}

/** The markers of one name, which a press leaves alone on their map. */
export function NamesakesRow({
  count,
  found,
  ahead,
  mapName,
  ...row
}: NamesakesProps): ReactElement {
  const { t } = useTranslation("search");
  const facts = [
    mapName,
    t("places", { count }),
    found > 0 && t("foundCount", { count: found }),
    ahead > 0 && ahead < count && t("aheadCount", { count: ahead }),
  ];
  const label = t("showAllOf", { title: row.title });
  return (
    <ResultRow
      {...row}
      isSummary
      detail={facts.filter(Boolean).join(" · ")}
      trailing={<Button label={t("showAll")} aria-label={label} onPress={row.onPress} />}
    />
  );
}
