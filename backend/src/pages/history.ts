import { paragraphsOf } from "@ggr/domain/reader/pageText";
import { wordingOf } from "@ggr/domain/reader/paragraphs";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { notFound } from "../http/refusal";
import { getPage } from "./service";

/** A fingerprint of each paragraph that a page had in a revision, this one or an earlier one. */
export async function wordingIn(db: Db, pageId: string, revision: string): Promise<string[]> {
  const page = await getPage(db, pageId);
  if (page.revision === revision) return paragraphsOf(page.html).map(wordingOf);
  const row = await historyOf(db, pageId).where("revision", "=", revision).executeTakeFirst();
  if (!row) throw notFound("revision");
  return fromJson(row.wording);
}

/** The same for the last revision of a page that is gone; none if it went before any was kept. */
export async function lastWording(db: Db, pageId: string): Promise<string[]> {
  const row = await historyOf(db, pageId).orderBy("endedIn", "desc").limit(1).executeTakeFirst();
  return row ? fromJson(row.wording) : [];
}

function historyOf(db: Db, pageId: string) {
  return db.selectFrom("pageHistory").select("wording").where("pageId", "=", pageId);
}
