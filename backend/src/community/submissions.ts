import type { NewMarker, Submission } from "@ggr/domain/api/community";
import type { Marker } from "@ggr/domain/content/map";
import { nameOf, ownerOf } from "@ggr/domain/ids";
import type { Viewer } from "../http/viewer";
import { asMember } from "../accounts/users";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { timedId } from "../db/timedId";
import { fromJson } from "../db/json";
import { notFound, Refusal } from "../http/refusal";
import { locked, withheldCategories } from "../maps/access";
import { getMap } from "../maps/service";
import { attachUpload, discardUpload } from "../uploads/service";
import { categoryOn, toMarker } from "../maps/submittedMarkers";
import { type Listed, pageOfStored, type Paging } from "../listing/paging";
import { refusePast } from "./quota";

const MOST_PENDING = 200;

export function keyOf(markerId: string): { id: string; mapId: string } {
  return { id: nameOf(markerId), mapId: ownerOf(markerId) };
}

/** Why a marker was not in the state that a change to it needs. */
export async function whyUnchanged(db: Db, markerId: string, authorId?: string): Promise<Refusal> {
  const known = await db
    .selectFrom("submissions")
    .select("status")
    .where((row) => row.and({ ...keyOf(markerId), ...(authorId && { authorId }) }))
    .executeTakeFirst();
  if (!known) return notFound("marker");
  const state = known.status === "pending" ? "still waiting for review" : `already ${known.status}`;
  return new Refusal(409, "already_reviewed", `This marker is ${state}.`);
}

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
    // A player whose call timed out sends the same marker again, perhaps with another photo.
    const sentBefore = await db
      .selectFrom("submissions")
      .selectAll()
      .where((row) => row.and(facts))
      .executeTakeFirst();
    if (sentBefore && sentBefore.imageUrl === imageUrl) return toMarker(sentBefore);

    if (imageUrl !== null) await attachUpload(db, viewer.id, imageUrl, "staff");
    if (sentBefore) {
      const { numUpdatedRows } = await db
        .updateTable("submissions")
        .set({ imageUrl })
        .where((row) => row.and({ id: sentBefore.id, ...waiting }))
        .executeTakeFirstOrThrow();
      if (!numUpdatedRows) throw await whyUnchanged(db, toMarker(sentBefore).id);
      if (sentBefore.imageUrl) await discardUpload(db, sentBefore.imageUrl);
      return toMarker({ ...sentBefore, imageUrl });
    }
    const time = context.now();
    const row = {
      ...facts,
      imageUrl,
      id: timedId(time),
      rejectReason: null,
      isNews: 0,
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

export function withdrawMarker(db: Db, authorId: string, markerId: string): Promise<void> {
  return db.transaction().execute(async (db) => {
    const withdrawn = await db
      .deleteFrom("submissions")
      .where((row) => row.and({ ...keyOf(markerId), authorId, status: "pending" }))
      .returning("imageUrl")
      .executeTakeFirst();
    if (!withdrawn) throw await whyUnchanged(db, markerId, authorId);
    if (withdrawn.imageUrl) await discardUpload(db, withdrawn.imageUrl);
  });
}

/** Newest first, but for the queue of pending ones, which runs oldest first. */
export async function listSubmissions(
  db: Db,
  paging: Paging,
  wanted: { authorId: string } | Pick<Marker, "status">,
): Promise<Listed<Submission>> {
  const isQueue = "status" in wanted && wanted.status === "pending";
  const listed = db
    .selectFrom("submissions")
    .innerJoin("maps", "maps.id", "submissions.mapId")
    .innerJoin("games", "games.id", "maps.gameId")
    .leftJoin("users", "users.id", "submissions.authorId")
    .selectAll("submissions")
    .select(["maps.record as map", "games.record as game", "displayName as authorName"])
    .where("listed", "=", 1)
    .where((row) => row.and(wanted))
    .orderBy("submissions.id", isQueue ? "asc" : "desc");
  const { items, nextCursor } = await pageOfStored(paging, {
    order: isQueue ? "queue" : "submitted",
    rowsAfter: (id, count) =>
      listed
        .$if(id !== "", (query) => query.where("submissions.id", isQueue ? ">" : "<", id))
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
