import { percentOf } from "@ggr/domain/playthrough/tally";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGameTally } from "../../data/playthrough/goals";
import { usePlaythroughAhead } from "../../data/playthrough/steps";
import { RADIUS } from "../../theme/metrics";
import { Icon } from "../shared/Icon";
import { ProgressBar } from "../shared/ProgressBar";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";

/** The overview's way to the Progress screen. A game with nothing to tick has none. */
export function ProgressLink({ gameId }: { gameId: string }): ReactElement | null {
  const { t } = useTranslation("playthrough");
  const { navigate } = useNavigation();
  const tally = useGameTally(gameId);
  usePlaythroughAhead(gameId);
  if (!tally) return null;
  const percent = t("percent", { percent: percentOf(tally) });
  const count = t("doneOf", { ...tally });
  return (
    <Touch
      aria-label={[t("title"), percent, count].join(", ")}
      onPress={() => navigate("Progress", { id: gameId })}
    >
      <Row gap={14} padding={14} borderRadius={RADIUS.tile} backgroundColor="tile">
        <Text type="display">{percent}</Text>
        <Column flex={1} gap={6}>
          <Row justifyContent="space-between" flexWrap="wrap" columnGap={8}>
            <Text type="eyebrow" color="muted">
              {t("title")}
            </Text>
            <Text type="caption" color="muted">
              {count}
            </Text>
          </Row>
          <ProgressBar share={tally.done / tally.total} />
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Touch>
  );
}
