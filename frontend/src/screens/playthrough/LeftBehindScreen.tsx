import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrandList } from "../../components/playthrough/ErrandList";
import type { RouteProps } from "../../navigation/screenTable";

export default function LeftBehindScreen({ route }: RouteProps<"LeftBehind">): ReactElement {
  const { t } = useTranslation("playthrough");
  return (
    <ErrandList
      gameId={route.params.id}
      list="behind"
      sectionsOf={({ behind }) => [[t("behindCount", { count: behind.length }), behind]]}
    />
  );
}
