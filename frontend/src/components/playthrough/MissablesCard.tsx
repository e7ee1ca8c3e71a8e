import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Outlook } from "../../data/playthrough/outlook";
import { RADIUS } from "../../theme/metrics";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { deadlineWords } from "./deadlineWords";
import { ErrandRow } from "./ErrandRow";

const MOST_SHOWN = 4;

/** The missables that will be lost first, and the way to the rest. */
export function MissablesCard({
  gameId,
  outlook,
}: {
  gameId: string;
  outlook: Outlook;
}): ReactElement | null {
  const { t } = useTranslation("playthrough");
  const { navigate } = useNavigation();
  const [next] = outlook.ahead;
  if (!next) return null;
  const shown = next.missables.slice(0, MOST_SHOWN);
  const count = outlook.ahead.reduce((sum, { missables }) => sum + missables.length, 0);
  return (
    <Column
      backgroundColor="warningTile"
      borderColor="warningBorder"
      borderWidth={1}
      borderRadius={RADIUS.tile}
      paddingHorizontal={14}
      paddingTop={12}
      paddingBottom={6}
    >
      <Row gap={10}>
        <Icon name="warning" color="warning" />
        <Column flex={1}>
          <Text type="button" color="warning" heading={2}>
            {deadlineWords(t, next)}
          </Text>
        </Column>
      </Row>
      {shown.map((missable) => (
        <ErrandRow key={missable.tickId} errand={missable} outlook={outlook} />
      ))}
      {count > shown.length && (
        <Touch onPress={() => navigate("Missables", { id: gameId })}>
          <Row flexGrow={1} justifyContent="space-between" gap={8}>
            <Text type="strong" color="cyanText">
              {t("allMissables", { count })}
            </Text>
            <Icon name="chevron-right" color="muted" />
          </Row>
        </Touch>
      )}
    </Column>
  );
}
