import { Parser } from "htmlparser2";
import { CLEAR, colouredPadding, type Drawn, findDrawn, tiledArea } from "./edges";
import { type Box, boxAround, gapBetween, type Pyramid } from "./pyramid";

export type Size = [width: number, height: number];

/** Where the picture lies among the tiles. */
export interface Frame {
  box: Box;
  /** False when the tiles leave room for another answer. */
  isCertain: boolean;
}

/** The editor's word decides, then the tile cutter's, then what the tiles show. */
export async function findFrame(
  pyramid: Pyramid,
  given: Size | undefined,
  tileMapXml: string | undefined,
): Promise<Frame> {
  const drawn = await findDrawn(pyramid, CLEAR);
  if (given) {
    const corners = inCorners(pyramid, given);
    return { box: corners.find((box) => holds(box, drawn)) ?? corners[0], isCertain: true };
  }
  const padding = drawn?.isStraight ? await colouredPadding(pyramid) : undefined;
  const coloured = padding && (await findDrawn(pyramid, padding));
  const stated = tileMapXml && statedSize(tileMapXml, pyramid.deepest);
  // Web Mercator sets state degrees, which fit no picture.
  const box = stated && inCorners(pyramid, stated).find((each) => holds(each, coloured ?? drawn));
  if (box && holds(pyramid.square ?? box, { box, error: 1 })) return { box, isCertain: true };

  if (drawn && coloured?.isStraight && startsInCorner(coloured.box, drawn.box)) {
    return { box: coloured.box, isCertain: false };
  }
  if (drawn?.isStraight)
    return { box: drawn.box, isCertain: (drawn.isExact && !padding) || isWhole(pyramid) };
  return { box: pyramid.square ?? tiledArea(pyramid), isCertain: isWhole(pyramid) };
}

/** Cutters start a picture in the corner that they count from; renumbered sets have the other. */
function inCorners(pyramid: Pyramid, [width, height]: Size): [Box, Box] {
  const { left, top, bottom } = pyramid.square ?? tiledArea(pyramid);
  const upper = { left, top, right: left + width, bottom: top + height };
  const lower = { left, top: bottom - height, right: left + width, bottom };
  return pyramid.isFlipped ? [lower, upper] : [upper, lower];
}

function holds(box: Box, drawn: Pick<Drawn, "box" | "error"> | undefined): boolean {
  return !drawn || gapBetween(boxAround([box, drawn.box]), box) <= drawn.error;
}

/** White or black all round is the picture's own border, not padding. */
function startsInCorner(inner: Box, outer: Box): boolean {
  return inner.left === outer.left && (inner.top === outer.top || inner.bottom === outer.bottom);
}

/** True when the deepest tiles reach every side of the square. */
function isWhole({ square, levels }: Pyramid): boolean {
  return !!square && gapBetween(boxAround(levels.at(-1)?.tiles ?? []), square) === 0;
}

/** The picture's size in pixels of level `z`, from a `tilemapresource.xml`. */
function statedSize(xml: string, z: number): Size | undefined {
  let units: Size | undefined;
  let unitsPerPixel = 1;
  const onopentag = (name: string, attributes: Record<string, string>): void => {
    const number = (key: string): number => Number(attributes[key]);
    if (name === "BoundingBox") {
      units = [number("maxx") - number("minx"), number("maxy") - number("miny")];
    } else if (name === "TileSet") {
      const level = Number(/\d+$/.exec(attributes.href ?? "")?.[0] ?? attributes.order);
      unitsPerPixel = number("units-per-pixel") * 2 ** (level - z);
    }
  };
  new Parser({ onopentag }, { xmlMode: true }).end(xml);
  const size = units?.map((length) => Math.round(Math.abs(length) / unitsPerPixel));
  return size?.every((length) => length > 0 && length < Infinity) ? (size as Size) : undefined;
}
