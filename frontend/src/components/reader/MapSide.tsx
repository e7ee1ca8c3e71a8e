import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ApiError } from "../../data/api/client";
import { queryKeyOf } from "../../data/api/queryKey";
import { usePalette } from "../../theme/usePalette";
import { MapButton } from "../map/MapButton";
import { Pane } from "../shared/Pane";
import { Loaded } from "../shared/States";
import type { MapBesideProps } from "./MapBeside";
import { usePaper } from "./usePaper";

/** The map's code comes only when it is opened. As a query, a failed load can be tried again. */
const MAP_CODE = {
  queryKey: queryKeyOf("map beside the page", {}, null),
  queryFn: () =>
    import("./MapBeside").then(
      ({ MapBeside }) => ({ MapBeside }),
      () => Promise.reject(new ApiError("offline", "")),
    ),
  staleTime: Infinity,
};

/** The side of the reader that holds the map. */
export function MapSide(props: Omit<MapBesideProps, "frame" | "closeButton">): ReactElement {
  const { t } = useTranslation("map");
  const { top, right } = useSafeAreaInsets();
  const backgroundColor = usePalette().page;
  const borderColor = usePaper().rule;
  const code = useQuery(MAP_CODE);
  const closeButton = (
    <MapButton icon="close" label={t("closeMap")} onPress={props.pageMap.toggle} />
  );
  const frame = (state: ReactElement): ReactElement => (
    <>
      {state}
      <View style={styles.corner}>{closeButton}</View>
    </>
  );
  return (
    <View
      role="complementary"
      aria-label={t("title")}
      // The status bar takes its colour from the paper, so paper must lie under all of it.
      style={[styles.side, { marginTop: top, marginRight: right, backgroundColor, borderColor }]}
    >
      <Pane>
        {code.data ? (
          <code.data.MapBeside {...props} frame={frame} closeButton={closeButton} />
        ) : (
          frame(<Loaded query={code}>{() => null}</Loaded>)
        )}
      </Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { width: "44%", overflow: "hidden", borderLeftWidth: 1 },
  corner: { position: "absolute", top: 12, right: 12 },
});
