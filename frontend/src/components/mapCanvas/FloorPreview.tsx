import type { Floor } from "@ggr/domain/content/map";
import { eyeDistance } from "@ggr/domain/map/camera";
import { patchFor, toPlane } from "@ggr/domain/map/plane";
import { type Tile, tileBounds, tilesInView, tileUrl } from "@ggr/domain/map/tiles";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { usePrivateSource } from "../../data/forms/photos";
import type { CameraDriver, Frame } from "./cameraDriver";

/** A few coarse tiles come quickly on any connection, and finer ones follow the first of them. */
const COARSE = { margin: 0, density: 0.25, most: 6 };
const FINE = { margin: 0, density: 1, most: 9 };

interface Props {
  floor: Floor;
  template: string;
  frame: CameraDriver["frame"];
  /** A first tile has arrived, or will not. */
  onSettled: () => void;
}

/** The floor from plain pictures, which need no Skia, just where the canvas will draw it. */
export function FloorPreview({ floor, template, frame, onSettled }: Props): ReactElement | null {
  const [settled, setSettled] = useState(false);
  const [view, setView] = useState<Frame | null>(null);
  useAnimatedReaction(
    () => frame.get(),
    (now) => scheduleOnRN(setView, now),
  );
  if (!view) return null;

  function settle(): void {
    setSettled(true);
    onSettled();
  }

  const { camera, stage } = view;
  const plane = patchFor(view, 0);
  const placeOf = (tile: Tile): TilePlace => {
    const bounds = tileBounds(floor, tile);
    const [left, top] = toPlane(plane, [bounds.left, bounds.top]);
    const [right, bottom] = toPlane(plane, [bounds.right, bounds.bottom]);
    const [width, height] = [right - left, bottom - top];
    return { left: left + stage.width / 2, top: top + stage.height / 2, width, height };
  };
  const tiles = (settled ? [COARSE, FINE] : [COARSE]).flatMap((budget) =>
    tilesInView(floor, view, budget),
  );
  const places = new Map(tiles.map((tile) => [tileUrl(template, tile), placeOf(tile)]));
  const transform = [
    { perspective: eyeDistance(stage) },
    { rotateX: `${camera.pitch}rad` },
    { rotate: `${camera.bearing}rad` },
  ];
  return (
    <View aria-hidden style={styles.window}>
      <View testID="floor-preview" style={[StyleSheet.absoluteFill, { transform }]}>
        {[...places].map(([url, place]) => (
          <TilePicture key={url} url={url} place={place} onSettled={settle} />
        ))}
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
  window: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  tile: { position: "absolute" },
});
