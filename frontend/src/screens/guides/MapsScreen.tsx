import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BrowseList } from "../../components/listing/BrowseList";
import { MapListRow } from "../../components/guides/MapListRow";
import { TabScreen } from "../../components/shared/TabScreen";
import { MAP_SOURCE } from "../../data/guides/sources";

export default function MapsScreen(): ReactElement {
  const { t } = useTranslation(["guides", "common"]);
  return (
    <TabScreen title={t("common:tabs.Maps")}>
      <BrowseList
        source={MAP_SOURCE}
        Row={MapListRow}
        icon="map"
        words={t("mapList", { returnObjects: true })}
      />
    </TabScreen>
  );
}
