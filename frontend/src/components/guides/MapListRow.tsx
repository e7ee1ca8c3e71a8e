import type { MapRow } from "@ggr/domain/api/guides";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFoundOnMap } from "../../data/guides/foundOnMap";
import { prefetchMap } from "../../data/maps/maps";
import type { RowProps } from "../listing/BrowseList";
import { BrowseRow, type Fact } from "../listing/BrowseRow";

export const MapListRow = memo(function MapListRow({
  row: map,
  ...place
}: RowProps<MapRow>): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const { found, total } = useFoundOnMap(map);
  const facts: (Fact | false)[] = [
    total > 0 && { icon: "place", text: t("count.marker", { count: total }) },
    map.categoryCount > 1 && {
      icon: "category",
      text: t("count.category", { count: map.categoryCount }),
    },
    map.zoneCount > 0 && { icon: "pentagon", text: t("count.zone", { count: map.zoneCount }) },
    map.routeCount > 0 && { icon: "route", text: t("count.route", { count: map.routeCount }) },
    map.floorCount > 1 && { icon: "layers", text: t("count.floor", { count: map.floorCount }) },
    map.regionCount > 0 && { icon: "public", text: t("count.region", { count: map.regionCount }) },
    map.isExtra && { icon: "workspace-premium", text: t("mapExtra") },
  ];
  return (
    <BrowseRow
      {...place}
      testID="map-row"
      game={{ id: map.gameId, title: map.gameTitle, coverUrl: map.coverUrl }}
      pictureUrl={map.pictureUrl}
      title={map.name}
      byline={[map.gameTitle, map.publisher]}
      facts={facts.filter((fact) => fact !== false)}
      progress={
        found !== undefined && total > 0
          ? { share: found / total, text: t("foundOf", { found, total }) }
          : undefined
      }
      onPress={() => {
        prefetchMap(map.id);
        navigation.navigate("Map", { id: map.id });
      }}
    />
  );
});
