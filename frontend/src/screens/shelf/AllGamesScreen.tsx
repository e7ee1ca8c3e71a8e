import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GuideRow } from "../../components/guides/GuideRow";
import { Screen } from "../../components/shared/Screen";
import { GameList } from "../../components/shelf/GameList";

export default function AllGamesScreen(): ReactElement {
  const { t } = useTranslation("shelf");
  return (
    <Screen title={t("allGames")}>
      <GameList Row={GuideRow} />
    </Screen>
  );
}
