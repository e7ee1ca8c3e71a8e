import { contentHash, tileKey } from "../../../media/mediaStore";
import type { Build } from "../../build";
import { readText } from "../../folder/text";
import { LIMITS } from "../../limits";
import { keyOf } from "../../parsedFiles";
import { Fault, type Place } from "../../problems";
import { advice } from "../../warningKinds";
import { levelsFor, type TileSet } from "../tiles";
import { findFrame, type Frame, type Size } from "./frame";
import { type Listing, listTiles, type NamedTile, withoutTwins } from "./listing";
import { fittingOrientations, type Orientation } from "./orientation";
import { gapBetween, pyramidOf, tileSizeOf } from "./pyramid";
import { recut } from "./recut";

/** What `map.yaml` says about a floor's tiles. */
export interface TileSettings {
  tiles: string;
  rowsFrom?: "top" | "bottom";
  pictureSize?: Size;
}

/** What the tiles' pixels show. */
interface Survey {
  orientation: Orientation;
  isRowOrderCertain: boolean;
  frame: Frame;
}

const DEEPEST_ZOOM = 20;
const GUESSED = advice("Tiles that could be read in two ways");

/** Plans the storing of a folder of tiles, so that the floor is exactly the picture that they hold. */
export async function tilesFromFolder(
  { folder, parsed, pictures, problems }: Build,
  settings: TileSettings,
  bases: string[],
  place: Place,
): Promise<TileSet> {
  const listing = await listTiles({ folder, parsed }, settings.tiles, bases, place);
  const files = contentHash(
    JSON.stringify(listing.tiles.map(({ z, x, y, source }) => [[z, x, y], source.hash])),
  );
  const tiles = withoutTwins(listing.tiles);
  const xmlFile = folder.resolve("tilemapresource.xml", [listing.root]);
  const xml = xmlFile && readText(folder, xmlFile, LIMITS.yamlBytes);
  const { orientation, isRowOrderCertain, frame } = await parsed.keep(
    keyOf("tiles", files, settings, xml),
    () => survey(tiles, listing, settings, xml),
  );

  const pyramid = pyramidOf(tiles, orientation);
  const { tileSize, square, levels, deepest } = pyramid;
  const { left, top, right, bottom } = frame.box;
  const [width, height] = [right - left, bottom - top];
  const isUsual = !orientation.isFlipped && !orientation.isSwapped;
  const isAsGiven =
    isUsual && square && levels.length === deepest + 1 && gapBetween(square, frame.box) === 0;
  const set = isAsGiven ? files : contentHash(JSON.stringify([files, orientation, frame.box]));
  const maxZoom = levelsFor(width, height, tileSize);
  if (maxZoom > DEEPEST_ZOOM) {
    throw new Fault(place, `The tiles span more than ${DEEPEST_ZOOM} levels of zoom.`);
  }
  if (!isRowOrderCertain) {
    const message =
      "The tiles do not show which way their rows count. As tilemapresource.xml is there, they " +
      'are read from the bottom. Set "rowsFrom" to top or bottom.';
    problems.warn(place, message, GUESSED);
  }
  if (!frame.isCertain) {
    const message =
      `The tiles do not show for certain where the picture ends, and "bounds" are its edges. It ` +
      `is taken to be ${width} x ${height} pixels. Set "pictureSize: [${width}, ${height}]", or the true size.`;
    problems.warn(place, message, GUESSED);
  }

  const cutFrom = isUsual ? { set: files, left, top } : undefined;
  const tileSet = { set, width, height, tileSize, maxZoom, cutFrom };
  pictures.add({
    key: tileKey(set, 0, 0, 0),
    sources: tiles.map(({ source }) => source),
    run: (media) => recut(pyramid, frame.box, tileSet, media),
  });
  return tileSet;
}

async function survey(
  tiles: NamedTile[],
  { isOrderKnown, isFromBottom }: Listing,
  { rowsFrom = isFromBottom ? "bottom" : undefined, pictureSize }: TileSettings,
  xml: string | undefined,
): Promise<Survey> {
  // The likelier comes first. Many folders that have the file still count from the top.
  const flips = rowsFrom ? [rowsFrom === "bottom"] : xml ? [true, false] : [false, true];
  const candidates = (isOrderKnown ? [false] : [false, true]).flatMap((isSwapped) =>
    flips.map((isFlipped) => ({ isFlipped, isSwapped })),
  );
  const hasRows = tiles.some(({ y }) => y !== 0);
  const fitting = await fittingOrientations(tiles, tileSizeOf(tiles), candidates);
  const upright = fitting.find(({ isFlipped }) => !isFlipped);
  const orientation = ((!hasRows && upright) || fitting[0]) as Orientation;
  return {
    orientation,
    isRowOrderCertain: !orientation.isFlipped || !upright,
    frame: await findFrame(pyramidOf(tiles, orientation), pictureSize, xml),
  };
}
