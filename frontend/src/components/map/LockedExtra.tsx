import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../shared/Button";
import { Empty } from "../shared/States";

/** Stands wherever a map, a category or a marker needs Map Explorer or a Map Pass. */
export function LockedExtra({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "locked" });
  const { navigate } = useNavigation();
  return (
    <Empty icon="lock" title={t("title")} message={t("message")}>
      <Button
        look="primary"
        label={t("action")}
        onPress={() => navigate("Membership", { gameId, wants: "mapExtras" })}
      />
    </Empty>
  );
}
