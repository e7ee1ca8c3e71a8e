import { posix } from "node:path";
import { joinPath } from "../../folder/guideFolder";
import { LIMITS } from "../../limits";
import { withoutExtension } from "../../names";
import { Fault, type Place, quote } from "../../problems";
import { inspect, type PictureFiles, type Source } from "../decode";
import { inParallel } from "../pictures";

/** A tile file, with the numbers in its path. */
export interface NamedTile {
  z: number;
  x: number;
  y: number;
  source: Source;
}

export interface Listing {
  root: string;
  tiles: NamedTile[];
  /** True when a template says which number is x and which is y. */
  isOrderKnown: boolean;
  /** True when the template has `{-y}`, as Leaflet writes rows that count from the bottom. */
  isFromBottom: boolean;
}

const TILE_LIMITS = { bytes: LIMITS.pictureBytes, pixels: 1024 * 1024 };
const EXTENSION = "\\.(?:png|jpe?g|webp)$";
const PLACEHOLDERS: Record<string, string> = {
  "{z}": "(?<z>-?\\d{1,2})",
  "{x}": "(?<x>-?\\d{1,8})",
  "{y}": "(?<y>-?\\d{1,8})",
  "{-y}": "(?<y>-?\\d{1,8})",
  "{r}": "",
};
const [Z, X, Y] = Object.values(PLACEHOLDERS);
/** Tried in turn where there is no template. */
const USUAL_PATHS = [
  new RegExp(`(?:^|/)${Z}/${X}/${Y}${EXTENSION}`, "i"),
  new RegExp(`(?:^|[/_]|[a-z]-?)${Z}[/_-](?:[a-z]+[_-]?)?${X}[/_,-]${Y}${EXTENSION}`, "i"),
];

/** `reference` is a folder, or a template such as `tiles/{z}/{x}_{y}.png`. */
export async function listTiles(
  from: PictureFiles,
  reference: string,
  bases: string[],
  place: Place,
): Promise<Listing> {
  const path = reference.replaceAll("\\", "/");
  const isTemplate = path.includes("{");
  const start = isTemplate ? path.lastIndexOf("/", path.indexOf("{")) + 1 : path.length;
  const patterns = isTemplate ? [patternOf(path.slice(start), place)] : USUAL_PATHS;
  for (const root of bases.map((base) => joinPath(base, path.slice(0, start)))) {
    for (const pattern of patterns) {
      const files = from.folder.under(root, pattern);
      if (files.length === 0) continue;
      const tiles = await inParallel(files, async (file) => {
        const name = root === "." ? file : file.slice(root.length + 1);
        const { z, x, y } = pattern.exec(name)?.groups ?? {};
        const source = await inspect(from, file, TILE_LIMITS);
        return { z: Number(z), x: Number(x), y: Number(y), source };
      });
      return { root, tiles, isOrderKnown: isTemplate, isFromBottom: path.includes("{-y}") };
    }
  }
  throw new Fault(
    place,
    `There are no tiles at ${quote(reference)}. Name a folder of z/x/y pictures, or give a ` +
      'template such as "tiles/{z}/{x}_{y}.png".',
  );
}

function patternOf(template: string, place: Place): RegExp {
  const parts = template.split(/(\{[^{}]*\})/);
  const named = parts.filter((part) => part.startsWith("{") && part !== "{r}");
  if (
    named
      .map((part) => part.replace("-", ""))
      .sort()
      .join("") !== "{x}{y}{z}"
  ) {
    throw new Fault(place, "A template of tiles has {z}, {x} and {y} once each, and no others.");
  }
  const source = parts.map((part) =>
    part.startsWith("{") ? PLACEHOLDERS[part] : part.replace(/[^\w/]/g, "\\$&"),
  );
  return new RegExp(`^${source.join("")}${posix.extname(template) ? "$" : EXTENSION}`, "i");
}

/** One file for each address. A tile may be there in two formats, but not in two folders. */
export function withoutTwins(tiles: NamedTile[]): NamedTile[] {
  const byAddress = new Map<string, NamedTile>();
  for (const tile of tiles) {
    const address = [tile.z, tile.x, tile.y].join("/");
    const twin = byAddress.get(address)?.source.file;
    if (twin && withoutExtension(twin) !== withoutExtension(tile.source.file)) {
      throw new Fault(tile.source, `${twin} is tile ${address} too. Name one floor's tiles.`);
    }
    byAddress.set(address, tile);
  }
  return [...byAddress.values()];
}
