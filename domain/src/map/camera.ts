/** Where the map is seen from. It does not depend on the screen's size, so it can be stored. */
export interface Camera {
  /** The point of the floor at the middle of the screen, from 0 to 1 across it. */
  x: number;
  y: number;
  /** There, the floor's longer side is drawn `2 ** zoom` points long. */
  zoom: number;
  /** Radians that the floor is turned clockwise on the screen, from -π to π. */
  bearing: number;
  /** Radians from looking straight down. */
  pitch: number;
}
