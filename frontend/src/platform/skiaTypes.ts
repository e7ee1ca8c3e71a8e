import type { SkCanvas } from "@shopify/react-native-skia";
import type { ReactElement } from "react";

export interface Lettering {
  /** In pixels, as are `widest` and `haloWidth`. */
  size: number;
  color: string;
  /** Longer text ends in an ellipsis. */
  widest: number;
  halo: string;
  haloWidth: number;
}

export interface SkiaSurface {
  element: ReactElement;
  /** A worklet that replaces what is shown. The canvas is measured in points. */
  paint: (draw: (canvas: SkCanvas) => void) => void;
}
