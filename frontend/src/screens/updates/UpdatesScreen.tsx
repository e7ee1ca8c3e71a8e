import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TabScreen } from "../../components/shared/TabScreen";
import { UpdateList } from "../../components/updates/UpdateList";

export default function UpdatesScreen(): ReactElement {
  const { t } = useTranslation("updates");
  return (
    <TabScreen title={t("title")}>
      <UpdateList />
    </TabScreen>
  );
}
