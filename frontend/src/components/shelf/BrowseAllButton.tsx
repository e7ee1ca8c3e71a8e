import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../shared/Button";

/** The way to a game that no other tab lists, such as one with only a database. */
export function BrowseAllButton(): ReactElement {
  const { t } = useTranslation("shelf");
  const navigation = useNavigation();
  return (
    <Button look="quiet" label={t("browse")} onPress={() => navigation.navigate("AllGames")} />
  );
}
