import type { Page, PageEntry } from "@ggr/domain/content/page";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { getGuide } from "../guides/service";
import { notFound } from "../http/refusal";

const ENTRY = ["pages.id", "position as order", "title", "depth", "revision"] as const;

export async function listPages(db: Db, guideId: string): Promise<PageEntry[]> {
  await getGuide(db, guideId);
  return db
    .selectFrom("pages")
    .select(ENTRY)
    .where("gameId", "=", guideId)
    .orderBy("position")
    .execute();
}

export async function getPage(db: Db, id: string): Promise<Page> {
  const row = await db
    .selectFrom("pages")
    .innerJoin("games", "games.id", "pages.gameId")
    .select([...ENTRY, "gameId as guideId", "html", "imageUrls"])
    .where("pages.id", "=", id)
    .where("listed", "=", 1)
    .executeTakeFirst();
  if (!row) throw notFound("page");
  return { ...row, imageUrls: fromJson(row.imageUrls), screenshotGroup: null };
}
