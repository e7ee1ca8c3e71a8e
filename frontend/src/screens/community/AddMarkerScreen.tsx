import { Spot } from "@ggr/domain/community/inputs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MembersOnly } from "../../components/shared/MembersOnly";
import { MarkerForm } from "../../components/community/MarkerForm";
import { Screen } from "../../components/shared/Screen";
import { Empty, Loaded } from "../../components/shared/States";
import { useGoBack } from "../../components/shared/useGoBack";
import { useGameMap } from "../../data/maps/maps";
import type { RouteProps } from "../../navigation/screenTable";

export default function AddMarkerScreen({ route }: RouteProps<"AddMarker">): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "marker" });
  const { mapId, floorId, x, y } = route.params;
  const query = useGameMap(mapId);
  const goBack = useGoBack();
  const spot = Spot.safeParse({ floorId, x: Number(x), y: Number(y) }).data;
  return (
    <Screen title={t("add")} scroll>
      <MembersOnly>
        <Loaded query={query}>
          {(map) =>
            spot && map.categories.length > 0 ? (
              <MarkerForm map={map} spot={spot} onSubmitted={goBack} />
            ) : (
              <Empty icon="wrong-location" title={t(spot ? "noCategories" : "noSpot")} />
            )
          }
        </Loaded>
      </MembersOnly>
    </Screen>
  );
}
