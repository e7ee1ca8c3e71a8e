import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DocumentView } from "../../components/reader/DocumentView";
import { Screen } from "../../components/shared/Screen";
import { Loaded } from "../../components/shared/States";
import { useInfoPage } from "../../data/account/infoPage";
import type { RouteProps } from "../../navigation/screenTable";

export default function InfoScreen({ route }: RouteProps<"Info">): ReactElement {
  const { t } = useTranslation("common", { keyPrefix: "settings" });
  const { name } = route.params;
  return (
    <Screen title={t([name, "info"])}>
      <Loaded query={useInfoPage(name)}>{(page) => <DocumentView {...page} />}</Loaded>
    </Screen>
  );
}
