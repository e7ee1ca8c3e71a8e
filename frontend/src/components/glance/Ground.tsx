import { closeUp } from "@ggr/domain/map/closeUp";
import { tileUrl } from "@ggr/domain/map/tiles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";
import type { PlacedMarker } from "../../data/maps/placedMarker";
import { useFound } from "../../data/progress/ticks";
import { mapInkFor, PIN_INK } from "../../theme/mapInk";
import { COLUMN_WIDTH, GUTTER, RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { MapChip } from "../map/MapChip";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { TilePicture } from "../mapCanvas/FloorPreview";
import { Icon } from "../shared/Icon";
import { usePaneSize } from "../shared/Pane";
import { SketchedGround } from "./SketchedGround";

const PIN = 40;
/** Its height, as a share of the pane's and in points. */
const HEIGHT = { share: 0.24, least: 112, most: 260 };
/** In a narrower frame the button would reach the pin, unless the frame is this high. */
const NARROW = { below: 340, least: 152 };
/** Finer tiles than this are four times the download for little gain. */
const MOST_DENSITY = 1.5;

interface Props {
  /** Without it, the frame holds its room. */
  marker: PlacedMarker | undefined;
  onOpenMap(): void;
}

/** The ground around a pin, as wide as a sheet. It is made of plain pictures, and needs no Skia. */
export function Ground({ marker, onOpenMap }: Props): ReactElement {
  const { t } = useTranslation("map");
  const pane = usePaneSize();
  // Worked out and not measured, so that the tiles are asked for in the first render.
  const width = Math.min(pane.width, COLUMN_WIDTH) - 2 * GUTTER;
  const { least } = width < NARROW.below ? NARROW : HEIGHT;
  const height = Math.round(Math.min(HEIGHT.most, Math.max(least, pane.height * HEIGHT.share)));
  const { backdrop } = mapInkFor(usePalette());
  return (
    <View style={[styles.frame, { height, backgroundColor: backdrop }]}>
      {marker && <Surroundings marker={marker} width={width} height={height} />}
      <View style={styles.corner}>
        <MapChip icon="open-in-full" words={t("openMap")} onPress={onOpenMap} />
      </View>
    </View>
  );
}

function Surroundings({
  marker,
  ...size
}: {
  marker: PlacedMarker;
  width: number;
  height: number;
}): ReactElement {
  const { t } = useTranslation("map");
  const { id, title, map, floor, point, category } = marker;
  const density = Math.min(PixelRatio.get(), MOST_DENSITY);
  const view = closeUp(floor, map.markerCount, point, { ...size, density });
  const ink = mapInkFor(usePalette());
  const found = useFound(id);
  return (
    <View
      accessible
      role="img"
      testID="ground"
      aria-label={t("marker.ground", { title })}
      style={[styles.middle, size]}
    >
      {floor.tileUrlTemplate === null ? (
        <SketchedGround marker={marker} view={view} ink={ink} {...size} />
      ) : (
        view.tiles.map(({ tile, box }) => {
          const url = tileUrl(floor.tileUrlTemplate ?? "", tile);
          return <TilePicture key={url} url={url} place={box} />;
        })
      )}
      <View style={styles.pin}>
        {category && <CategoryBadge category={category} size={PIN} />}
        {found && (
          <View style={styles.tick}>
            <Icon name="check" size={14} tint={PIN_INK.outline} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADIUS.tile },
  middle: { alignItems: "center", justifyContent: "center" },
  corner: { position: "absolute", right: 6, bottom: 6 },
  pin: {
    borderWidth: 3,
    borderColor: PIN_INK.halo,
    borderRadius: RADIUS.pill,
    boxShadow: `0 0 0 1px ${PIN_INK.outline}`,
  },
  tick: {
    position: "absolute",
    top: -6,
    right: -6,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: PIN_INK.tick,
  },
});
