import type { BrowsePage, BrowseQuery, MapRow } from "@ggr/domain/api/guides";
import { mapEntry, toMapRow } from "@ggr/domain/guides/mapRow";
import { Listing } from "@ggr/domain/listing/listing";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { perCatalogue } from "../cache/contentCache";
import { listedGames, pageOfCatalogue } from "../guides/browse";
import { countSubmitted } from "./submittedMarkers";

const mapListing = perCatalogue(async (db) => {
  const games = new Map((await listedGames(db)).map(({ guide }) => [guide.id, guide]));
  const rows = await db.selectFrom("maps").select(["searchKey", "record"]).execute();
  const maps = await countSubmitted(
    db,
    rows.map(({ record }) => fromJson(record)),
  );
  return new Listing(
    maps.flatMap((map, place) => {
      const game = games.get(map.gameId);
      return game ? [mapEntry(toMapRow(map, game), rows[place]!.searchKey)] : [];
    }),
  );
});

export async function listMapRows(db: Db, query: BrowseQuery): Promise<BrowsePage<MapRow>> {
  return pageOfCatalogue(db, mapListing, "maps", query);
}
