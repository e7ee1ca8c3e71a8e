import { Canvas, Picture, type SkCanvas, Skia, type SkPicture } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { makeMutable } from "react-native-reanimated";
import type { SkiaSurface } from "./skiaTypes";

function record(draw: (canvas: SkCanvas) => void): SkPicture {
  "worklet";
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** The view draws its last picture again by itself, so `onBlank` is never needed here. */
export function useSkiaSurface(
  _size: { width: number; height: number },
  _onBlank: () => void,
): SkiaSurface {
  return useMemo(() => {
    const picture = makeMutable(record(() => {}));
    const before = makeMutable<SkPicture | null>(null);
    return {
      element: (
        <Canvas style={StyleSheet.absoluteFill} pointerEvents="none">
          <Picture picture={picture} />
        </Canvas>
      ),
      paint: (draw) => {
        "worklet";
        // A picture holds the tiles that it drew, and the collector sees nothing of their size.
        // The last one is spared for a frame, as a canvas that is mounting may be reading it.
        before.get()?.dispose();
        before.set(picture.get());
        picture.set(record(draw));
      },
    };
  }, []);
}
