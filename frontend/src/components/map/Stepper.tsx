import { ownerOf } from "@ggr/domain/ids";
import { countedIds, type MapPath, stepFrom, stepOnward } from "@ggr/domain/mapView/paths";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useChecklist } from "../../data/checklists/checklists";
import { useViewPart } from "../../data/mapView/mapView";
import { isFound, useFoundCount } from "../../data/progress/ticks";
import { COLUMN_WIDTH, GUTTER, RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Button } from "../shared/Button";
import { IconButton } from "../shared/IconButton";
import { Text } from "../shared/Text";
import { Toggle } from "../shared/Toggle";
import { Touch } from "../shared/Touch";
import { useDockWidth } from "../shared/useDockWidth";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";
import { describeMarker, joined } from "./describeMarker";
import { FoundButton } from "./FoundButton";
import { MapButton } from "./MapButton";
import { MarkerHeading } from "./MarkerHeading";
import type { MapSession } from "./session";

interface Props {
  session: MapSession;
  path: MapPath;
  step: number;
  onHeight: (height: number) => void;
}

/** Walks a route or a checklist. While found steps are skipped, a tick also moves on. */
export function Stepper({ session, path, step, onHeight }: Props): ReactElement {
  const { t } = useTranslation("map");
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const dockWidth = useDockWidth();
  const { markers, remembered, change, goToStep, flyToMarker, open } = session;
  const { name, steps } = path;
  const skipFound = useViewPart(remembered, "skipFound");
  const titles = useVeiledTitles(session.map.gameId);
  const counted = useMemo(() => countedIds(path), [path]);
  const tally = { found: useFoundCount(counted), total: counted.length };
  const locations = useChecklist(path.id, path.kind === "checklist").data?.locations;
  const locationAt = (place: number): NonNullable<typeof locations>[number] | undefined =>
    locations?.find(({ id }) => id === steps[place]!.id);

  const { id, where } = steps[step]!;
  const marker = describeMarker(session, markers?.indexOf(id) ?? -1);
  const location = locationAt(step);
  const title =
    marker?.title || location?.title || t(where === "locked" ? "paths.extra" : "marker.untitled");
  const isVeiled = titles.hidesMarker(id);
  const text = isVeiled ? undefined : steps[step]!.text || location?.text;
  const onward = where === "elsewhere" ? null : stepOnward(steps, isFound);

  const towards = (direction: 1 | -1): number | null =>
    stepFrom(steps, step, direction, (other) => skipFound && isFound(other.id));
  const go = (direction: 1 | -1): void => {
    const next = towards(direction);
    if (next !== null) goToStep(path, next);
  };
  const continueAt = (place: number, style?: object): ReactElement => {
    const { id: stepId } = steps[place]!;
    const map = locationAt(place)?.mapName;
    const params = { id: ownerOf(stepId), checklist: path.id, step: stepId };
    return (
      <Button
        look="primary"
        label={map ? t("paths.continueOn", { map }) : t("paths.continue")}
        onPress={() => navigation.dispatch(StackActions.push("Map", params))}
        style={style}
      />
    );
  };

  const frame = {
    maxWidth: dockWidth ?? COLUMN_WIDTH,
    alignSelf: dockWidth ? "flex-start" : "center",
    paddingBottom: bottom + 4,
    backgroundColor: usePalette().surface,
  } as const;
  return (
    <View
      role="region"
      aria-label={name}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.panel, frame]}
    >
      <View style={[styles.row, styles.top]}>
        <Touch
          style={styles.grow}
          onPress={() => {
            if (!marker && path.kind === "route") return open({ kind: "locked" });
            if (!marker) return navigation.navigate("Checklist", { id: path.id, marker: id });
            open({ kind: "marker", id });
            flyToMarker(id);
          }}
        >
          <MarkerHeading
            announced
            title={isVeiled ? titles.standIn : title}
            detail={joined(t("paths.step", { step: step + 1, total: steps.length }), name)}
            category={marker?.category}
          />
        </Touch>
        <IconButton
          icon="close"
          color="muted"
          label={t("paths.stop", { name })}
          onPress={() => change({ following: null })}
        />
      </View>
      {!!text && (
        <ScrollView key={step} tabIndex={0} style={styles.words}>
          <Text>{text}</Text>
        </ScrollView>
      )}
      <View style={styles.row}>
        <MapButton
          icon="chevron-left"
          label={t("paths.previous")}
          disabled={towards(-1) === null}
          onPress={() => go(-1)}
        />
        {where === "elsewhere" ? (
          continueAt(step, styles.grow)
        ) : where === "locked" ? (
          <Button
            icon="lock"
            label={t("paths.unlock")}
            onPress={() => open({ kind: "locked" })}
            style={styles.grow}
          />
        ) : (
          <FoundButton
            markerId={id}
            title={title}
            onFound={() => skipFound && go(1)}
            onUndo={() => goToStep(path, step)}
            style={styles.grow}
          />
        )}
        <MapButton
          icon="chevron-right"
          label={t("paths.next")}
          disabled={towards(1) === null}
          onPress={() => go(1)}
        />
      </View>
      {onward !== null && continueAt(onward)}
      <View style={styles.row}>
        <Text
          type="caption"
          color={tally.found === tally.total ? "success" : "muted"}
          style={styles.grow}
        >
          {tally.total > 0 && tally.found === tally.total ? t("paths.done") : t("foundOf", tally)}
        </Text>
        <Toggle
          label={t("paths.skipFound")}
          value={skipFound}
          onChange={(skips) => change({ skipFound: skips })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: "100%",
    flexShrink: 1,
    gap: 8,
    padding: GUTTER,
    paddingTop: 12,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  top: { marginRight: -10 },
  grow: { flex: 1 },
  words: { maxHeight: 76 },
});
