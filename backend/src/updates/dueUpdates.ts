import { articleCounts, dayOf } from "@ggr/domain/guides/articleCounts";
import type { FastifyInstance } from "fastify";
import type { Context } from "../context";
import { raiseCatalogueRevision } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import { fromJson, toJson } from "../db/json";

const MINUTE_MS = 60_000;

/** Counts again the videos and reviews of games with an update whose day has come. */
async function release(db: Db, today: string): Promise<void> {
  const dueIn = (tables: Db) => tables.selectFrom("games").where("nextUpdateOn", "<=", today);
  const gameIds = (await dueIn(db).select("id").execute()).map(({ id }) => id);
  if (gameIds.length === 0) return;
  await db.transaction().execute(async (transaction) => {
    // This comes first, as in a publish, so that the two take turns.
    await raiseCatalogueRevision(transaction, gameIds);
    for (const id of gameIds) {
      const game = await dueIn(transaction)
        .select("record")
        .where("id", "=", id)
        .executeTakeFirst();
      if (!game) continue;
      const rows = await transaction
        .selectFrom("articles")
        .select("record")
        .where("gameId", "=", id)
        .orderBy("position")
        .execute();
      const articles = rows.map(({ record }) => fromJson(record));
      const { nextUpdateOn, ...counts } = articleCounts(articles, today);
      const record = toJson({ ...fromJson(game.record), ...counts });
      await transaction
        .updateTable("games")
        .set({ nextUpdateOn, record })
        .where("id", "=", id)
        .execute();
    }
  });
}

/** The first request of each minute sets this off, and a day's first waits for it. */
export function releaseUpdatesOnTheirDay(app: FastifyInstance, { db, now }: Context): void {
  let [minute, day] = [0, ""];
  let waitedFor: Promise<void> | undefined;
  app.addHook("onRequest", (request, _reply, done) => {
    const time = now();
    if (minute !== Math.floor(time.getTime() / MINUTE_MS)) {
      minute = Math.floor(time.getTime() / MINUTE_MS);
      const released = release(db, dayOf(time)).catch((error: unknown) =>
        request.log.error({ err: error }, "Due updates were not released"),
      );
      if (day !== dayOf(time)) waitedFor = released.finally(() => (waitedFor = undefined));
      day = dayOf(time);
    }
    if (waitedFor) void waitedFor.then(() => done());
    else done();
  });
}
