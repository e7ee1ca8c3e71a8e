/** A picture's scale, and how far its middle is from the stage's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

/** The window that a picture of this `aspect`, width over height, is fitted into. */
interface Stage {
  width: number;
  height: number;
  aspect: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;

/** Moves the picture, but never so far that a gap opens at a side it could fill. */
export function panned({ scale, x, y }: Zoom, byX: number, byY: number, stage: Stage): Zoom {
  "worklet";
  const width = scale * Math.min(stage.width, stage.height * stage.aspect);
  const roomX = Math.max(0, width - stage.width) / 2;
  const roomY = Math.max(0, width / stage.aspect - stage.height) / 2;
  return {
    scale,
    x: Math.max(-roomX, Math.min(roomX, x + byX)),
    y: Math.max(-roomY, Math.min(roomY, y + byY)),
  };
}

/** Scales the picture, keeping what is at this point of the stage where it is. */
export function zoomedAbout(zoom: Zoom, factor: number, x: number, y: number, stage: Stage): Zoom {
  "worklet";
  const scale = Math.max(1, Math.min(MAX_SCALE, zoom.scale * factor));
  const shrink = 1 - scale / zoom.scale;
  const byX = (x - stage.width / 2 - zoom.x) * shrink;
  const byY = (y - stage.height / 2 - zoom.y) * shrink;
  return panned({ scale, x: zoom.x, y: zoom.y }, byX, byY, stage);
}
