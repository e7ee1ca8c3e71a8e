import type { Profile } from "@ggr/domain/api/community";
import type { Viewer } from "../http/viewer";
import { asMember } from "../accounts/users";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { notFound, Refusal } from "../http/refusal";
import { refusePast } from "./quota";

const MOST_FOLLOWED = 1000;

export async function getProfile(db: Db, viewer: Viewer | null, id: string): Promise<Profile> {
  const user = await db
    .selectFrom("users")
    .select(["id", "displayName", "bio", "platforms", "setup", "role"])
    .where("id", "=", id)
    .executeTakeFirst();
  if (!user) throw notFound("player");
  const { followerCount, byViewer } = await db
    .selectFrom("follows")
    .select(({ fn }) => [
      fn.countAll<number>().as("followerCount"),
      fn
        .countAll<number>()
        .filterWhere("userId", "=", viewer?.id ?? "")
        .as("byViewer"),
    ])
    .where("followedId", "=", id)
    .executeTakeFirstOrThrow();
  const following = await db
    .selectFrom("follows")
    .innerJoin("users", "users.id", "follows.followedId")
    .select(["id", "displayName"])
    .where("userId", "=", id)
    .orderBy("follows.createdAt", "desc")
    .execute();
  const platforms = fromJson(user.platforms);
  return { ...user, platforms, followerCount, following, isFollowed: byViewer > 0 };
}

export async function follow(context: Context, userId: string, followedId: string): Promise<void> {
  if (followedId === userId) throw new Refusal(400, "invalid", "You cannot follow yourself.");
  await asMember(context.db, userId, async (db) => {
    if (
      !(await db.selectFrom("users").select("id").where("id", "=", followedId).executeTakeFirst())
    )
      throw notFound("player");
    await db
      .insertInto("follows")
      .values({ userId, followedId, createdAt: context.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await refusePast(
      MOST_FOLLOWED,
      db.selectFrom("follows").where("userId", "=", userId),
      `You can follow ${MOST_FOLLOWED} players. Unfollow someone first.`,
    );
  });
}

export async function unfollow(db: Db, userId: string, followedId: string): Promise<void> {
  await db
    .deleteFrom("follows")
    .where((row) => row.and({ userId, followedId }))
    .execute();
}
