import type { Point } from "@ggr/domain/content/map";
import type { CloseUp } from "@ggr/domain/map/closeUp";
import { boundsOf, overlap } from "@ggr/domain/map/geometry";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { useMapShapes } from "../../data/maps/maps";
import type { PlacedMarker } from "../../data/maps/placedMarker";
import { MAP_TYPE, type MapInk, zoneInk } from "../../theme/mapInk";
import { TYPE } from "../../theme/typography";

const SQUARE = 32;
/** Of each kind of shape. More would be a blur at this size. */
const MOST_SHAPES = 60;

interface Props {
  marker: PlacedMarker;
  view: CloseUp;
  ink: MapInk;
  width: number;
  height: number;
}

/** A floor without a picture: squared paper, with the zones, lines and labels near the pin. */
export function SketchedGround({ marker, view, ink, width, height }: Props): ReactElement {
  const { zones = [], lines = [], labels = [] } = useMapShapes(marker.map.id).data ?? {};
  const { floor, shown } = view;
  const at = ([x, y]: Point): Point => [floor.left + x * floor.width, floor.top + y * floor.height];
  const through = (points: Point[]): string => `M${points.map(at).join("L")}`;

  function near<Shape extends { floorId: string }>(
    shapes: Shape[],
    pointsOf: (shape: Shape) => Point[],
  ): Shape[] {
    const isNear = (shape: Shape): boolean =>
      shape.floorId === marker.floor.id && overlap(boundsOf(pointsOf(shape)), shown);
    return shapes.filter(isNear).slice(0, MOST_SHAPES);
  }

  const [left, top] = [Math.max(-2, floor.left), Math.max(-2, floor.top)];
  const right = Math.min(width + 2, floor.left + floor.width);
  const bottom = Math.min(height + 2, floor.top + floor.height);
  let grid = "";
  for (let x = left + SQUARE; x < right; x += SQUARE) grid += `M${x},${top}V${bottom}`;
  for (let y = top + SQUARE; y < bottom; y += SQUARE) grid += `M${left},${y}H${right}`;

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={`M${left},${top}H${right}V${bottom}H${left}Z`}
        fill={ink.floor}
        stroke={ink.floorEdge}
        strokeWidth={2}
      />
      <Path d={grid} stroke={ink.boldGrid} />
      {near(zones, ({ polygon }) => polygon).map((zone) => (
        <Path
          key={zone.id}
          d={[zone.polygon, ...(zone.holes ?? [])].map((ring) => `${through(ring)}Z`).join("")}
          fillRule="evenodd"
          fill={zoneInk(zone, ink)}
          fillOpacity={0.2}
          stroke={zoneInk(zone, ink)}
        />
      ))}
      {near(lines, ({ points }) => points).map(({ id, points, color }) => (
        <Path key={id} d={through(points)} fill="none" stroke={color ?? ink.line} strokeWidth={2} />
      ))}
      {near(labels, ({ x, y }) => [[x, y]]).map(({ id, text, x, y }) => (
        <Text
          key={id}
          x={at([x, y])[0]}
          y={at([x, y])[1]}
          textAnchor="middle"
          fill={ink.text}
          fontFamily={TYPE.label.fontFamily}
          fontSize={MAP_TYPE.caption}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}
