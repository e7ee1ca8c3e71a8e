import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";
import type { Guide } from "@ggr/domain/content/guide";
import {
  achievementAddress,
  entryAddress,
  guideAddress,
  mapAddress,
  pageAddress,
} from "@ggr/domain/site/addresses";
import type { FastifyInstance } from "fastify";
import { encode } from "html-entities";
import { cached, perCatalogue } from "../cache/contentCache";
import type { Db } from "../db/database";
import { BATCH, readInTurns } from "../db/inBatches";
import { fromJson } from "../db/json";
import { giveWay, mapInTurns } from "../giveWay";
import { notFound } from "../http/refusal";
import { originOf, type SiteSettings, UNLISTED } from "./settings";

/** The protocol allows 50,000 addresses in a file, and the first also lists the tabs. */
const MOST_ADDRESSES = 49_990;
const TABS = ["/guides", "/maps", "/achievements", "/updates"];
const PLATFORMS = 3;
const NAMESPACE = 'xmlns="http://www.sitemaps.org/schemas/sitemap/0.9"';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

type Listed = Pick<Guide, "id" | "contentUpdatedAt">;

function mostAddressesOf(guide: Guide): number {
  const { pageCount, mapCount, itemCount, creatureCount, achievementCount } = guide;
  return 1 + pageCount + mapCount + itemCount + creatureCount + PLATFORMS * achievementCount;
}

/** The games of each of the sitemap's files. */
const files = perCatalogue(async (db) => {
  const all: Listed[][] = [[]];
  let room = MOST_ADDRESSES;
  for (let after: string | undefined = ""; after !== undefined;) {
    await giveWay();
    const rows: Guide[] = await db
      .selectFrom("games")
      .select("record")
      .where("listed", "=", 1)
      .where("id", ">", after)
      .orderBy("id")
      .limit(BATCH.rows)
      .execute()
      .then((batch) => batch.map(({ record }) => fromJson(record)));
    for (const guide of rows) {
      const size = mostAddressesOf(guide);
      if (size > room && room < MOST_ADDRESSES) {
        all.push([]);
        room = MOST_ADDRESSES;
      }
      room -= size;
      all.at(-1)?.push({ id: guide.id, contentUpdatedAt: guide.contentUpdatedAt });
    }
    after = rows[BATCH.rows - 1]?.id;
  }
  return all;
});

async function addressesOf(db: Db, gameId: string): Promise<string[]> {
  const listed = (
    table: "pages" | "items" | "creatures",
    addressOf: (id: string) => string,
  ): Promise<string[]> =>
    readInTurns(
      db.selectFrom(table).select(["id", "position"]).where("gameId", "=", gameId),
      ({ id }) => addressOf(id),
    );
  const maps = await readInTurns(
    db.selectFrom("maps").select(["record", "position"]).where("gameId", "=", gameId),
    ({ record }) => fromJson(record),
  );
  const achievements = await readInTurns(
    db.selectFrom("achievements").select(["record", "position"]).where("gameId", "=", gameId),
    ({ record }) => fromJson(record),
  );
  return [
    guideAddress(gameId),
    ...(await listed("pages", (id) => pageAddress(id))),
    ...maps.filter(({ isExtra }) => !isExtra).map(({ id }) => mapAddress(id)),
    ...(await listed("items", (id) => entryAddress("item", id))),
    ...(await listed("creatures", (id) => entryAddress("creature", id))),
    ...achievements.filter(({ isSecret }) => !isSecret).map(({ id }) => achievementAddress(id)),
  ].slice(0, MOST_ADDRESSES);
}

/** Without `file` it is the only file, or else the index of several. */
async function writeSitemap(db: Db, origin: string, file: string | undefined): Promise<string> {
  const all = await files(db);
  const loc = (address: string): string => `<loc>${encode(origin + address)}</loc>`;
  if (file === undefined && all.length > 1) {
    const entries = all.map((_, at) => `<sitemap>${loc(`/sitemap.xml?file=${at}`)}</sitemap>`);
    return `${DECLARATION}<sitemapindex ${NAMESPACE}>${entries.join("\n")}</sitemapindex>`;
  }
  const games = all[Number(file ?? 0)];
  if (!games) throw notFound("sitemap");
  const parts = games === all[0] ? TABS.map((address) => `<url>${loc(address)}</url>`) : [];
  for (const { id, contentUpdatedAt } of games) {
    const entries = await mapInTurns(
      await addressesOf(db, id),
      (address) => `<url>${loc(address)}<lastmod>${contentUpdatedAt}</lastmod></url>`,
    );
    parts.push(entries.join("\n"));
  }
  return `${DECLARATION}<urlset ${NAMESPACE}>${parts.join("\n")}</urlset>`;
}

/** Tells search engines what there is to find. */
export function serveSitemap(app: FastifyInstance, db: Db, settings: SiteSettings): void {
  app.get("/robots.txt", UNLISTED, async (request) =>
    ["User-agent: *", "Allow: /", `Sitemap: ${originOf(settings, request)}/sitemap.xml\n`].join(
      "\n",
    ),
  );
  app.get<{ Querystring: { file?: string } }>("/sitemap.xml", UNLISTED, async (request, reply) => {
    const [origin, { file }] = [originOf(settings, request), request.query];
    const gzipped = await cached(db, {
      gameId: null,
      name: `sitemap ${origin} ${file}`,
      load: async () => promisify(gzip)(await writeSitemap(db, origin, file)),
      bytesOf: ({ buffer }) => buffer.byteLength,
    });
    reply.type("application/xml; charset=utf-8").header("vary", "accept-encoding");
    if (!request.headers["accept-encoding"]?.includes("gzip")) return promisify(gunzip)(gzipped);
    return reply.header("content-encoding", "gzip").send(gzipped);
  });
}
