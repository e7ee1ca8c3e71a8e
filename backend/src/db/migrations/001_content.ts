import { type CreateTableBuilder, type Kysely, sql } from "kysely";
import { ownedBy, primary, required, sortedText } from "../columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const sorted = sortedText(db);
  const ofGame = (table: string): CreateTableBuilder<string, string> =>
    schema
      .createTable(table)
      .addColumn("id", sorted, primary)
      .addColumn("gameId", sorted, ownedBy("games.id"))
      .addColumn("position", "integer", required);

  await schema
    .createTable("catalogue")
    .addColumn("id", "integer", primary)
    .addColumn("revision", "integer", required)
    .execute();
  await sql`insert into catalogue values (1, 0)`.execute(db);

  await schema
    .createTable("games")
    .addColumn("id", sorted, primary)
    .addColumn("listed", "integer", required)
    .addColumn("pageCount", "integer", required)
    .addColumn("achievementCount", "integer", required)
    .addColumn("releaseDate", sorted)
    .addColumn("contentUpdatedAt", sorted, required)
    .addColumn("steamAppId", "integer")
    .addColumn("roadmapPageId", "text")
    .addColumn("searchKey", "text", required)
    .addColumn("titleKey", sorted, required)
    .addColumn("publisherKey", sorted, required)
    .addColumn("record", "text", required)
    .execute();

  await schema
    .createTable("publications")
    .addColumn("gameId", sorted, (column) => ownedBy("games.id")(column).primaryKey())
    .addColumn("serial", "integer", required)
    .addColumn("folderName", "text", required)
    .addColumn("receipt", "text", required)
    .addColumn("ledger", "text", required)
    .execute();
  await schema
    .createIndex("publicationsByFolder")
    .on("publications")
    .column("folderName")
    .execute();

  await schema
    .createTable("contentUpdates")
    .addColumn("gameId", sorted, ownedBy("games.id"))
    .addColumn("at", sorted, required)
    .addColumn("changes", "text", required)
    .addPrimaryKeyConstraint("contentUpdatesKey", ["gameId", "at"])
    .execute();

  await ofGame("pages")
    .addColumn("depth", "integer", required)
    .addColumn("title", "text", required)
    .addColumn("revision", "text", required)
    .addColumn("imageUrls", "text", required)
    .addColumn("html", "text", required)
    .execute();

  await schema
    .createTable("pageMentions")
    .addColumn("gameId", sorted, ownedBy("games.id"))
    .addColumn("pageId", sorted, required)
    .addColumn("targetId", sorted, required)
    .addPrimaryKeyConstraint("pageMentionsKey", ["gameId", "targetId", "pageId"])
    .execute();

  await ofGame("maps")
    .addColumn("searchKey", "text", required)
    .addColumn("record", "text", required)
    .addColumn("removedMarkerIds", "text", required)
    .addColumn("shapes", "text", required)
    .execute();

  await schema
    .createTable("markers")
    .addColumn("id", sorted, primary)
    .addColumn("mapId", sorted, ownedBy("maps.id"))
    .addColumn("position", "integer", required)
    .addColumn("floorId", "text", required)
    .addColumn("x", "double precision", required)
    .addColumn("y", "double precision", required)
    .addColumn("categoryId", "text", required)
    .addColumn("title", "text", required)
    .addColumn("description", "text", required)
    .addColumn("imageUrl", "text")
    .addColumn("itemId", "text")
    .addColumn("checklistId", "text")
    .execute();
  await schema.createIndex("markersByMap").on("markers").columns(["mapId", "position"]).execute();

  for (const table of ["checklists", "items", "creatures"]) {
    await ofGame(table).addColumn("record", "text", required).execute();
  }
  await ofGame("achievements")
    .addColumn("searchKey", "text", required)
    .addColumn("record", "text", required)
    .execute();
  await ofGame("articles")
    .addColumn("kind", "text", required)
    .addColumn("date", sorted, required)
    .addColumn("record", "text", required)
    .execute();
  await schema.createIndex("articlesByDate").on("articles").columns(["date", "id"]).execute();

  const listedByGame = [
    "pages",
    "maps",
    "checklists",
    "items",
    "creatures",
    "achievements",
    "articles",
  ];
  for (const table of listedByGame) {
    await schema.createIndex(`${table}ByGame`).on(table).columns(["gameId", "position"]).execute();
  }
}
