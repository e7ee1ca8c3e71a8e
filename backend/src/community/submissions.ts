import type { NewMarker, Submission } from "@ggr/domain/api/community";
import type { Marker } from "@ggr/domain/content/map";
import type { Viewer } from "../http/viewer";
import { asMember } from "../accounts/users";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { timedId } from "../db/timedId";
import { fromJson } from "../db/json";
import { Refusal } from "../http/refusal";
import { locked, withheldCategories } from "../maps/access";
import { getMap } from "../maps/service";
import { attachUpload } from "../uploads/service";
import { categoryOn, toMarker } from "../maps/submittedMarkers";
import { type Listed, pageOfStored, type Paging } from "../listing/paging";
import { refusePast } from "./quota";

const MOST_PENDING = 200;

export async function submitMarker(
  context: Context,
  viewer: Viewer,
  mapId: string,
  marker: NewMarker,
): Promise<Marker> {
  const map = await getMap(context.db, mapId);
  if ((await withheldCategories(context, viewer, map)).includes(marker.categoryId)) throw locked();
  if (!categoryOn(map, marker)) {
    throw new Refusal(400, "invalid", "This map has no such floor or category.");
  }
  const waiting = { authorId: viewer.id, status: "pending" } as const;
  const { imageUrl, ...facts } = { ...marker, ...waiting, mapId };

  return asMember(context.db, viewer.id, async (db) => {
    // A player whose call timed out sends the same marker again.
    const sentBefore = await db
      .selectFrom("submissions")
      .selectAll()
      .where((row) => row.and(facts))
      .executeTakeFirst();
    if (sentBefore && !!sentBefore.imageUrl === !!imageUrl) return toMarker(sentBefore);

    if (imageUrl !== null) await attachUpload(db, viewer.id, imageUrl, "staff");
    const time = context.now();
    const row = {
      ...facts,
      imageUrl,
      id: timedId(time),
      rejectReason: null,
      createdAt: time.toISOString(),
    };
    await db.insertInto("submissions").values(row).execute();
    await refusePast(
      MOST_PENDING,
      db.selectFrom("submissions").where((row) => row.and(waiting)),
      `${MOST_PENDING} of your markers are waiting for review. Add more once staff have seen them.`,
    );
    return toMarker(row);
  });
}

/** One member's markers, newest first, or without one the review queue, oldest first. */
export async function listSubmissions(
  db: Db,
  paging: Paging,
  authorId?: string,
): Promise<Listed<Submission>> {
  const listed = db
    .selectFrom("submissions")
    .innerJoin("maps", "maps.id", "submissions.mapId")
    .innerJoin("games", "games.id", "maps.gameId")
    .leftJoin("users", "users.id", "submissions.authorId")
    .selectAll("submissions")
    .select(["maps.record as map", "games.record as game", "displayName as authorName"])
    .where("listed", "=", 1)
    .where((row) => (authorId ? row("authorId", "=", authorId) : row("status", "=", "pending")))
    .orderBy("submissions.id", authorId ? "desc" : "asc");
  const { items, nextCursor } = await pageOfStored(paging, {
    order: authorId ? "mine" : "queue",
    rowsAfter: (id, count) =>
      listed
        .$if(id !== "", (query) => query.where("submissions.id", authorId ? "<" : ">", id))
        .limit(count)
        .execute(),
    placeOf: ({ id }) => id,
  });
  return {
    nextCursor,
    items: items.map(({ map: record, game, authorName, ...row }) => {
      const map = fromJson(record);
      return {
        ...toMarker(row),
        gameTitle: fromJson(game).title,
        mapName: map.name,
        categoryName: categoryOn(map, row)?.name ?? null,
        authorName,
        createdAt: row.createdAt,
      };
    }),
  };
}
