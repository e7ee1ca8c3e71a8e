import { stepFrom } from "@ggr/domain/mapView/stepping";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MapPath } from "../../data/mapView/usePaths";
import { isFound, useFoundCount } from "../../data/progress/ticks";
import { COLUMN_WIDTH, RADIUS } from "../../theme/metrics";
import { IconButton } from "../shared/IconButton";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Toggle } from "../shared/Toggle";
import { Touch } from "../shared/Touch";
import { useDockWidth } from "../shared/useDockWidth";
import { FoundButton } from "./FoundButton";
import { MapButton } from "./MapButton";
import { MarkerHeading } from "./MarkerHeading";
import { describeMarker, type MapSession } from "./session";

interface Props {
  session: MapSession;
  path: MapPath;
  step: number;
  onHeight: (height: number) => void;
}

/** Walks a route or a checklist. While found steps are skipped, a tick also moves on. */
export function Stepper({ session, path, step, onHeight }: Props): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "paths" });
  const { bottom } = useSafeAreaInsets();
  const dockWidth = useDockWidth();
  const { markers, view, change, goToStep, flyToMarker, open } = session;
  const { name, markerIds, texts } = path;
  const total = markerIds.length;
  const done = useFoundCount(markerIds) === total;
  const { id, title, category } = describeMarker(session, markers!.indexOf(markerIds[step]!))!;

  const towards = (direction: 1 | -1): number | null =>
    stepFrom(markerIds, step, direction, (marker) => view.skipFound && isFound(marker));
  const go = (direction: 1 | -1): void => {
    const next = towards(direction);
    if (next !== null) goToStep(path, next);
  };
  const detail = [t("step", { step: step + 1, total }), name, done && t("done")];

  return (
    <Column
      role="region"
      aria-label={name}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      width="100%"
      maxWidth={dockWidth ?? COLUMN_WIDTH}
      alignSelf={dockWidth ? "flex-start" : "center"}
      gap={8}
      padding="gutter"
      paddingTop={12}
      paddingBottom={bottom + 4}
      borderTopLeftRadius={RADIUS.card}
      borderTopRightRadius={RADIUS.card}
      backgroundColor="surface"
    >
      <Row marginRight={-10}>
        <Touch
          aria-live="polite"
          style={styles.grow}
          onPress={() => {
            open({ kind: "marker", id });
            flyToMarker(id);
          }}
        >
          <MarkerHeading
            title={title}
            detail={detail.filter(Boolean).join(" · ")}
            category={category}
          />
        </Touch>
        <IconButton
          icon="close"
          color="muted"
          label={t("stop", { name })}
          onPress={() => change({ following: null })}
        />
      </Row>
      {!!texts?.[step] && (
        <ScrollView key={step} tabIndex={0} style={styles.words}>
          <Text>{texts[step]}</Text>
        </ScrollView>
      )}
      <Row gap={8}>
        <MapButton
          icon="chevron-left"
          label={t("previous")}
          disabled={towards(-1) === null}
          onPress={() => go(-1)}
        />
        <FoundButton
          markerId={id}
          title={title}
          onFound={() => view.skipFound && go(1)}
          style={styles.grow}
        />
        <MapButton
          icon="chevron-right"
          label={t("next")}
          disabled={towards(1) === null}
          onPress={() => go(1)}
        />
      </Row>
      <Toggle
        label={t("skipFound")}
        value={view.skipFound}
        onChange={(skipFound) => change({ skipFound })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, words: { maxHeight: 76 } });
