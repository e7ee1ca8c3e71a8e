import type { Kysely } from "kysely";

/** The tables as they were at this migration. */
interface Then {
  games: { id: string; achievementCount: number; nextUpdateOn: string | null; record: string };
  achievements: { gameId: string; record: string };
  articles: { gameId: string; date: string };
  maps: { id: string; record: string; shapes: string };
  contentUpdates: { gameId: string; at: string; changes: string };
}

interface Line {
  subject: string;
  action: string;
  title: string;
  count: number;
}

/** Makes what release 0.1.0 counted true, without a new publish. */
export async function up(anyDb: Kysely<unknown>): Promise<void> {
  const db = anyDb as Kysely<Then>;
  await db.schema.alterTable("games").addColumn("nextUpdateOn", "text").execute();
  // The server then counts the updates of these games again, and leaves out those not yet due.
  await db
    .updateTable("games")
    .set({ nextUpdateOn: "0001-01-01" })
    .where("id", "in", db.selectFrom("articles").select("gameId").where("date", ">", today()))
    .execute();
  for (const { id, record } of await db.selectFrom("games").select(["id", "record"]).execute()) {
    const achievementCount = await largestSet(db, id);
    const guide = {
      ...JSON.parse(record),
      achievementCount,
      lastChange: await mendUpdates(db, id),
    };
    const columns = { achievementCount, record: JSON.stringify(guide) };
    await db.updateTable("games").set(columns).where("id", "=", id).execute();
  }
  for (const { id } of await db.selectFrom("maps").select("id").execute())
    await countShapes(db, id);
}

/** A day early, as the server's clock need not be this one. */
function today(): string {
  return new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
}

async function largestSet(db: Kysely<Then>, gameId: string): Promise<number> {
  const sizes = new Map<string, number>();
  const rows = db.selectFrom("achievements").select("record").where("gameId", "=", gameId);
  for (const { record } of await rows.execute()) {
    const { platform } = JSON.parse(record) as { platform: string };
    sizes.set(platform, (sizes.get(platform) ?? 0) + 1);
  }
  return Math.max(0, ...sizes.values());
}

/** Names each achievement once in an update. Returns what the latest did to each subject. */
async function mendUpdates(db: Kysely<Then>, gameId: string): Promise<object[]> {
  const updates = db.selectFrom("contentUpdates").selectAll().where("gameId", "=", gameId);
  let latest: Line[] = [];
  for (const { at, changes } of await updates.orderBy("at").execute()) {
    const lines = JSON.parse(changes) as Line[];
    const repeats = (a: Line, b: Line): boolean =>
      a.subject === "achievement" &&
      a.subject === b.subject &&
      a.action === b.action &&
      a.title === b.title;
    latest = lines.filter(
      (line, index) => !lines.slice(0, index).some((other) => repeats(line, other)),
    );
    if (latest.length === lines.length) continue;
    await db
      .updateTable("contentUpdates")
      .set({ changes: JSON.stringify(latest) })
      .where("gameId", "=", gameId)
      .where("at", "=", at)
      .execute();
  }
  return [...new Set(latest.map(({ subject }) => subject))].map((subject) => {
    const lines = latest.filter((line) => line.subject === subject);
    const [action, another] = new Set(lines.map((line) => line.action));
    const count = lines.reduce((sum, line) => sum + line.count, 0);
    return { subject, count, action: another ? "changed" : action };
  });
}

async function countShapes(db: Kysely<Then>, id: string): Promise<void> {
  const row = db.selectFrom("maps").select(["record", "shapes"]).where("id", "=", id);
  const { record, shapes } = await row.executeTakeFirstOrThrow();
  const { zones, routes } = JSON.parse(shapes) as Record<"zones" | "routes", unknown[]>;
  const map = { ...JSON.parse(record), zoneCount: zones.length, routeCount: routes.length };
  await db
    .updateTable("maps")
    .set({ record: JSON.stringify(map) })
    .where("id", "=", id)
    .execute();
}
