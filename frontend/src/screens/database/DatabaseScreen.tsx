import type { DatabaseIndex } from "@ggr/domain/api/database";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EntryBrowser } from "../../components/database/EntryBrowser";
import { Choices } from "../../components/shared/Choices";
import { Screen } from "../../components/shared/Screen";
import { Column } from "../../components/shared/Stack";
import { Empty, Loaded } from "../../components/shared/States";
import { useDatabase } from "../../data/database/database";
import { useGuide } from "../../data/guides/guide";
import type { RouteProps } from "../../navigation/screenTable";

const KINDS = ["items", "creatures"] as const;

export default function DatabaseScreen({ route }: RouteProps<"Database">): ReactElement {
  const { t } = useTranslation("database");
  const title = useGuide(route.params.id).data?.title;
  const database = useDatabase(route.params.id);
  const [chosen, setChosen] = useState<keyof DatabaseIndex>();

  function browse(index: DatabaseIndex): ReactElement {
    const kinds = KINDS.filter((kind) => index[kind].length > 0);
    const kind = kinds.find((kind) => kind === chosen) ?? kinds[0];
    if (!kind) {
      return <Empty icon="inventory-2" title={t("emptyTitle")} message={t("emptyMessage")} />;
    }
    const options = kinds.map((value) => ({
      value,
      label: t("counted", { name: t(`${value}.name`), total: index[value].length }),
    }));
    return (
      <>
        {kinds.length > 1 && (
          <Column paddingHorizontal="gutter" paddingTop={12}>
            <Choices label={t("show")} options={options} value={kind} onChange={setChosen} />
          </Column>
        )}
        <EntryBrowser key={kind} kind={kind} rows={index[kind]} onRefresh={database.refetch} />
      </>
    );
  }

  return (
    <Screen title={title ? t("titleOf", { title }) : t("title")}>
      <Loaded query={database}>{browse}</Loaded>
    </Screen>
  );
}
