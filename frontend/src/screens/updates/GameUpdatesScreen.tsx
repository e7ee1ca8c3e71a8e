import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/shared/Screen";
import { UpdateList } from "../../components/updates/UpdateList";
import { useGuide } from "../../data/guides/guide";
import type { RouteProps } from "../../navigation/screenTable";

export default function GameUpdatesScreen({ route }: RouteProps<"GameUpdates">): ReactElement {
  const { t } = useTranslation("updates");
  const { id, kind } = route.params;
  const title = useGuide(id).data?.title;
  return (
    <Screen title={title ? t("titleOf", { title }) : t("title")}>
      <UpdateList key={kind} gameId={id} kind={kind} />
    </Screen>
  );
}
