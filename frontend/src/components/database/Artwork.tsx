import type { EntryRow } from "@ggr/domain/database/entryFinder";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Icon } from "../shared/Icon";
import { Picture } from "../shared/Picture";

interface Props {
  entry: EntryRow;
  size: number;
  alt?: string;
}

/** An entry's picture, whole, or an icon where it has none. */
export function Artwork({ entry, size, alt }: Props): ReactElement {
  const palette = usePalette();
  const frame = { width: size, height: size, borderRadius: Math.min(RADIUS.tile, size / 4) };
  if (entry.artUrl)
    return <Picture url={entry.artUrl} alt={alt} contentFit="contain" style={frame} />;
  return (
    <View style={[styles.blank, frame, { backgroundColor: palette.tile }]}>
      <Icon name={"types" in entry ? "pets" : "inventory-2"} size={size / 2} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({ blank: { alignItems: "center", justifyContent: "center" } });
