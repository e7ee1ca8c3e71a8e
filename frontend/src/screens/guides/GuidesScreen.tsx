import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/shared/SearchField";
import { TabScreen } from "../../components/shared/TabScreen";

export default function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  return (
    <TabScreen title={t("tabs.Guides")} scroll>
      <SearchField label={t("tabs.Guides")} value={query} onChangeText={setQuery} />
    </TabScreen>
  );
}
