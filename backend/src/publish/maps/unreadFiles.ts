import { posix } from "node:path";
import type { Build } from "../build";
import { withoutExtension } from "../names";
import { UNREAD_FILE } from "../warningKinds";

/** What to do with each kind of file that may hold markers and is not read. */
const REMEDIES: [extension: RegExp, remedy: string][] = [
  [
    /\.([ct]sv|geojson|ya?ml)$/i,
    "Only map.yaml, tables and GeoJSON directly in maps/<map>/ are read.",
  ],
  [/\.[cm]?[jt]s$/i, "Scripts are never run. Save the data, from { or [ on, as a .geojson file."],
  [/\.json$/i, "If it is GeoJSON, rename it to .geojson; otherwise save its rows as CSV."],
  [/\.(mbtiles|pmtiles)$/i, "Unpack it into a folder of tiles."],
  [
    /\.(topojson|geojsonl|ndjson|kml|kmz|gpx|shp|gpkg|tmx|xml|sqlite|db)$/i,
    "Convert it to GeoJSON or CSV.",
  ],
];
/** What tile cutters leave among their tiles. */
const CUTTERS_OWN =
  /(tilemapresource|\.aux|ImageProperties|vips-properties)\.xml$|\/\d+\/\d+\.kml$/i;

/** A file beside one of the same name that is read is taken for that one's source. */
export function warnOfUnreadFiles({ folder, problems }: Build, read: string[]): void {
  const stems = new Set(read.map(withoutExtension));
  for (const file of folder.under("maps", /\.(?!(png|jpe?g|webp)$)\w+$/i)) {
    if (stems.has(withoutExtension(file)) || CUTTERS_OWN.test(file)) continue;
    const [, remedy] = REMEDIES.find(([extension]) => extension.test(file)) ?? [];
    if (remedy)
      problems.warn({ file }, `${posix.basename(file)} is not read. ${remedy}`, UNREAD_FILE);
  }
}
