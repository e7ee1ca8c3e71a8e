import type { Tally } from "@ggr/domain/playthrough/tally";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ColorName } from "../../theme/palettes";
import { RADIUS } from "../../theme/metrics";
import { Icon, type IconName } from "../shared/Icon";
import { ProgressBar } from "../shared/ProgressBar";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";

export const BADGE_SIZE = 34;

export function Badge({ icon, fill }: { icon: IconName; fill: ColorName }): ReactElement {
  return (
    <Column padding={7} borderRadius={RADIUS.pill} backgroundColor={fill}>
      <Icon name={icon} size={BADGE_SIZE - 14} color="onFill" />
    </Column>
  );
}

interface Props {
  title: string;
  tally: Tally;
  /** Without one, the line is a part of the one above. */
  badge?: ReactNode;
  /** In place of "6/16". */
  figure?: string;
  onPress: () => void;
}

/** A name, a bar and a count, which lead to what is left. */
export function TallyRow({ title, tally, badge, figure, onPress }: Props): ReactElement {
  const { t } = useTranslation("playthrough");
  const { done, total } = tally;
  return (
    <Touch aria-label={`${title}, ${figure ?? t("doneOf", { done, total })}`} onPress={onPress}>
      <Row gap={12} paddingVertical={10}>
        <Column width={BADGE_SIZE}>{badge}</Column>
        <Column flex={1} gap={6}>
          <Row justifyContent="space-between" alignItems="flex-end" gap={12}>
            <Column flex={1}>
              <Text type={badge ? "strong" : "body"}>{title}</Text>
            </Column>
            <Text type="caption" color={done === total ? "success" : "muted"}>
              {figure ?? t("fraction", { done, total })}
            </Text>
          </Row>
          <ProgressBar share={done / total} />
        </Column>
      </Row>
    </Touch>
  );
}
