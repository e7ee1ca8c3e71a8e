import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMissable } from "../../data/playthrough/steps";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";

/** Nothing, unless the marker can be missed. */
export function MissableWarning({ markerId }: { markerId: string }): ReactNode {
  const { t } = useTranslation("map", { keyPrefix: "marker" });
  const missable = useMissable(markerId);
  if (!missable) return null;
  return (
    <Row gap={8}>
      <Icon name="warning" size={18} color="warning" />
      <Column flex={1}>
        <Text type="strong" color="warning">
          {missable.lostBy ? t("missableBy", missable.lostBy) : t("missable")}
        </Text>
      </Column>
    </Row>
  );
}
