import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../shared/Button";

export function SearchButton({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation("search");
  const { navigate } = useNavigation();
  return (
    <Button icon="search" label={t("title")} onPress={() => navigate("Search", { id: gameId })} />
  );
}
