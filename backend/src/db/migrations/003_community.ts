import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from "kysely";
import { ownedBy, primary, required, sortedText } from "../columns";

/** For what other players rely on, which stays without its author. */
function signedBy(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.references("users.id").onDelete("set null");
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const sorted = sortedText(db);
  const onMap = (table: string): CreateTableBuilder<string, string> =>
    schema
      .createTable(table)
      .addColumn("mapId", sorted, required)
      .addColumn("floorId", "text", required)
      .addColumn("x", "double precision", required)
      .addColumn("y", "double precision", required);

  await schema
    .createTable("follows")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("followedId", "text", ownedBy("users.id"))
    .addColumn("createdAt", sorted, required)
    .addPrimaryKeyConstraint("followsKey", ["userId", "followedId"])
    .execute();

  await schema
    .createTable("comments")
    .addColumn("id", sorted, primary)
    .addColumn("pageId", sorted, required)
    .addColumn("userId", "text", signedBy)
    .addColumn("text", "text", required)
    .addColumn("hidden", "integer", required)
    .addColumn("createdAt", sorted, required)
    .execute();

  await schema
    .createTable("commentReports")
    .addColumn("commentId", sorted, ownedBy("comments.id"))
    .addColumn("userId", "text", ownedBy("users.id"))
    .addPrimaryKeyConstraint("commentReportsKey", ["commentId", "userId"])
    .execute();

  await onMap("notes")
    .addColumn("id", sorted, required)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("text", "text", required)
    .addColumn("updatedAt", "text", required)
    .addPrimaryKeyConstraint("notesKey", ["userId", "mapId", "id"])
    .execute();

  await onMap("submissions")
    .addColumn("id", sorted, primary)
    .addColumn("authorId", "text", signedBy)
    .addColumn("categoryId", "text", required)
    .addColumn("title", "text", required)
    .addColumn("description", "text", required)
    .addColumn("imageUrl", "text")
    .addColumn("status", "text", required)
    .addColumn("rejectReason", "text")
    .addColumn("createdAt", "text", required)
    .execute();

  const indexes: [name: string, table: string, columns: string[]][] = [
    ["followsByFollowed", "follows", ["followedId"]],
    ["commentsByPage", "comments", ["pageId", "id"]],
    ["commentsByUser", "comments", ["userId", "createdAt"]],
    ["submissionsByMap", "submissions", ["status", "mapId", "id"]],
    ["submissionsByAuthor", "submissions", ["authorId", "id"]],
  ];
  for (const [name, table, columns] of indexes) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
}
