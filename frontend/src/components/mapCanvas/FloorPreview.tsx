import type { Floor } from "@ggr/domain/content/map";
import type { Stage } from "@ggr/domain/map/camera";
import { childrenOf, ROOT_TILE, type Tile, tileBounds, tileUrl } from "@ggr/domain/map/tiles";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePrivateSource } from "../../data/forms/photos";

interface Props {
  floor: Floor;
  template: string;
  stage: Stage;
  /** The coarsest tile has arrived, or will not. */
  onSettled: () => void;
}

/** The whole floor from plain pictures, which need no Skia. Finer tiles follow the first. */
export function FloorPreview({ floor, template, stage, onSettled }: Props): ReactElement {
  const [settled, setSettled] = useState(false);
  const side = Math.min(stage.width / stage.spanX, stage.height / stage.spanY);
  const size = { width: side * stage.spanX, height: side * stage.spanY };
  const tiles = [ROOT_TILE, ...(settled ? childrenOf(floor, ROOT_TILE) : [])];

  function settle(): void {
    setSettled(true);
    onSettled();
  }

  const placeOf = (tile: Tile): TilePlace => {
    const { left, top, right, bottom } = tileBounds(floor, tile);
    const [width, height] = [(right - left) * size.width, (bottom - top) * size.height];
    return { left: left * size.width, top: top * size.height, width, height };
  };
  return (
    <View aria-hidden style={styles.middle}>
      <View testID="floor-preview" style={[styles.floor, size]}>
        {tiles.map((tile) => {
          const url = tileUrl(template, tile);
          return <TilePicture key={url} url={url} place={placeOf(tile)} onSettled={settle} />;
        })}
      </View>
    </View>
  );
}

type TilePlace = Record<"left" | "top" | "width" | "height", number>;

export function TilePicture(props: {
  url: string;
  place: TilePlace;
  onSettled?: () => void;
}): ReactElement {
  return (
    <Image
      source={usePrivateSource(props.url)}
      alt=""
      accessibilityLabel=""
      // In a sheet, a lazy picture would wait for the slide to bring it into the window.
      loading="eager"
      onLoad={props.onSettled}
      onError={props.onSettled}
      style={[styles.tile, props.place]}
    />
  );
}

const styles = StyleSheet.create({
  middle: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  floor: { overflow: "hidden" },
  tile: { position: "absolute" },
});
