import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { GameSearch } from "../../components/search/GameSearch";
import { Screen } from "../../components/shared/Screen";
import { useGuide } from "../../data/guides/guide";
import type { RouteProps } from "../../navigation/screenTable";

export default function SearchScreen({ route: { params } }: RouteProps<"Search">): ReactElement {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const [typed, setTyped] = useState(params.q ?? "");
  return (
    <Screen title={useGuide(params.id).data?.title ?? t("title")}>
      <GameSearch
        gameId={params.id}
        typed={typed}
        onType={setTyped}
        // So that the browser's Back finds the results again, even after a reload.
        onLeave={() => navigation.setParams({ q: typed })}
      />
    </Screen>
  );
}
