import { gameOf } from "@ggr/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMissable } from "../../data/playthrough/steps";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";

/** Nothing, unless the marker can be missed. */
export function MissableWarning({ markerId }: { markerId: string }): ReactNode {
  const { t } = useTranslation("map", { keyPrefix: "marker" });
  const missable = useMissable(markerId);
  const titles = useVeiledTitles(gameOf(markerId));
  if (!missable) return null;
  return (
    <Row gap={8}>
      <Icon name="warning" size={18} color="warning" />
      <Column flex={1}>
        <Text type="strong" color="warning">
          {missable.lostBy ? t("missableBy", titles.page(missable.lostBy)) : t("missable")}
        </Text>
      </Column>
    </Row>
  );
}
