import {
  type ColumnDefinitionBuilder,
  type Kysely,
  type RawBuilder,
  sql,
  SqliteAdapter,
} from "kysely";

export function required(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull();
}

export function primary(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.primaryKey().notNull();
}

/** A row that goes when its owner does, as in `ownedBy("users.id")`. */
export function ownedBy(reference: string): typeof required {
  return (column) => column.notNull().references(reference).onDelete("cascade");
}

/** Text that sorts by its bytes, whatever the database's own collation is. */
export function sortedText(db: Kysely<unknown>): RawBuilder<unknown> {
  return db.getExecutor().adapter instanceof SqliteAdapter ? sql`text` : sql`text collate "C"`;
}
