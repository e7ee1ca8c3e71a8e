import { type CompiledQuery, type RawBuilder, sql } from "kysely";
import type { Db } from "../../db/database";
import { fromJson } from "../../db/json";
import type { Tables } from "../../db/tables";
import { tileUrlTemplate } from "../../media/mediaStore";
import type { BuiltMap } from "../maps/readMaps";

/** A floor that was a whole square of tiles and is now the picture within it. */
export interface FloorMove {
  mapId: string;
  floorId: string;
  x: Axis;
  y: Axis;
}

/** In pixels: the floor's length before and now, and where it starts in the old one. */
type Axis = [before: number, now: number, start: number];

export function floorMoves(before: Tables["maps"][], after: BuiltMap[]): FloorMove[] {
  return after.flatMap(({ map: { id: mapId }, planes }) => {
    const row = before.find(({ id }) => id === mapId);
    return planes.flatMap(({ id: floorId, tiles }): FloorMove[] => {
      if (!row || !tiles?.cutFrom || tiles.cutFrom.set === tiles.set) return [];
      const { set, left, top } = tiles.cutFrom;
      const old = fromJson(row.record).floors.find(({ id }) => id === floorId);
      if (old?.tileUrlTemplate !== tileUrlTemplate(mapId, set)) return [];
      return [
        { mapId, floorId, x: [old.width, tiles.width, left], y: [old.height, tiles.height, top] },
      ];
    });
  });
}

/** Players' notes and markers are shares of the floor, and must stay on their ground. */
export function followingStatements(db: Db, { mapId, floorId, x, y }: FloorMove): CompiledQuery[] {
  const moved = (column: string, [before, now, start]: Axis): RawBuilder<number> => {
    const share = sql`(${sql.ref(column)} * ${before} - ${start}) / ${now}`;
    return sql`case when ${share} < 0 then 0 when ${share} > 1 then 1 else ${share} end`;
  };
  return (["notes", "submissions"] as const).map((table) =>
    db
      .updateTable(table)
      .set({ x: moved("x", x), y: moved("y", y) })
      .where("mapId", "=", mapId)
      .where("floorId", "=", floorId)
      .compile(),
  );
}
