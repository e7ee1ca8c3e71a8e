import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deadlineWords } from "../../components/playthrough/deadlineWords";
import { ErrandList } from "../../components/playthrough/ErrandList";
import type { RouteProps } from "../../navigation/screenTable";

export default function MissablesScreen({ route }: RouteProps<"Missables">): ReactElement {
  const { t } = useTranslation("playthrough");
  return (
    <ErrandList
      gameId={route.params.id}
      list="missables"
      sectionsOf={({ ahead }) => ahead.map((next) => [deadlineWords(t, next), next.missables])}
    />
  );
}
