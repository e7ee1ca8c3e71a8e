import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/shared/Button";
import { Screen } from "../../components/shared/Screen";
import { Empty } from "../../components/shared/States";

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen title={t("appName")}>
      <Empty icon="explore-off" title={t("notFoundTitle")} message={t("notFoundMessage")}>
        <Button
          look="primary"
          label={t("toGuides")}
          onPress={() => navigate("Home", { screen: "Guides" }, { pop: true })}
        />
      </Empty>
    </Screen>
  );
}
