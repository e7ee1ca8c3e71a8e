import type { Kysely } from "kysely";
import { ownedBy, required } from "../columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("achievementProgress")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("gameId", "text", required)
    .addColumn("achievementId", "text", required)
    .addColumn("earned", "integer", required)
    .addColumn("screenshotUrl", "text")
    .addColumn("myDifficulty", "integer")
    .addColumn("myHours", "double precision")
    .addPrimaryKeyConstraint("achievementProgressKey", ["userId", "gameId", "achievementId"])
    .execute();
  await schema
    .createIndex("ratingsByAchievement")
    .on("achievementProgress")
    .columns(["achievementId", "myDifficulty", "myHours"])
    .execute();

  await schema
    .createTable("shelfRecords")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("key", "text", required)
    .addColumn("name", "text", required)
    .addColumn("status", "text", required)
    .addColumn("chosenAt", "bigint", required)
    .addPrimaryKeyConstraint("shelfRecordsKey", ["userId", "key"])
    .execute();

  await schema
    .createTable("steamLinks")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("steamId", "text", required)
    .addPrimaryKeyConstraint("steamLinksKey", ["userId"])
    .execute();
}
