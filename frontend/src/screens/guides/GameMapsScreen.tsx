import { toMapRow } from "@ggr/domain/guides/mapRow";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MapListRow } from "../../components/guides/MapListRow";
import { RowGrid } from "../../components/listing/RowGrid";
import { Screen } from "../../components/shared/Screen";
import { Column } from "../../components/shared/Stack";
import { Empty, Loaded } from "../../components/shared/States";
import { useGuide } from "../../data/guides/guide";
import { useGameMaps } from "../../data/maps/maps";
import type { RouteProps } from "../../navigation/screenTable";

export default function GameMapsScreen({ route }: RouteProps<"GameMaps">): ReactElement {
  const { t } = useTranslation("guides");
  const guide = useGuide(route.params.id);
  const maps = useGameMaps(route.params.id);
  return (
    <Screen title={guide.data ? t("gameMaps", { title: guide.data.title }) : t("tiles.maps")}>
      <Loaded query={guide}>
        {(game) => (
          <Loaded query={maps}>
            {({ items }) => (
              <RowGrid
                rows={items.map((map) => toMapRow(map, game))}
                renderRow={(row, index) => <MapListRow row={row} index={index} terms={[]} />}
                onRefresh={maps.refetch}
                ListHeaderComponent={<Column height={10} />}
                ListEmptyComponent={
                  <Empty
                    icon="map"
                    title={t("mapList.emptyTitle")}
                    message={t("mapList.emptyMessage")}
                  />
                }
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
