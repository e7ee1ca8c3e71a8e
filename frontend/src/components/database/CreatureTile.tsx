import { type EntryRow, groupsOf, numberLabel } from "@ggr/domain/database/entryFinder";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { Artwork } from "./Artwork";
import { EntryTick } from "./EntryTick";

export const LEAST_TILE_WIDTH = 124;

export const CreatureTile = memo(function CreatureTile({ row }: { row: EntryRow }): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const number = numberLabel(row);
  const types = groupsOf(row);
  return (
    <View style={[styles.frame, { backgroundColor: palette.card }]}>
      <Touch
        aria-label={[row.name, number, ...types].filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("Creature", { id: row.id })}
        style={styles.tile}
      >
        <Artwork entry={row} size={80} />
        <Text type="label" color="cyanText" style={styles.number}>
          {number}
        </Text>
        <Text type="button" center numberOfLines={2} style={styles.words}>
          {row.name}
        </Text>
        <Text type="caption" color="muted" center numberOfLines={2} style={styles.words}>
          {types.join(" · ")}
        </Text>
      </Touch>
      <View style={styles.tick}>
        <EntryTick entry={row} kind="creature" place="tile" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderRadius: RADIUS.tile },
  tick: { alignItems: "center", paddingRight: 10, paddingBottom: 4 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: 4,
    paddingTop: 12,
  },
  number: { paddingTop: 6 },
  words: { alignSelf: "stretch" },
});
