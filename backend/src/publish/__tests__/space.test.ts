import { readdirSync, statSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { openContext } from "../../context";
import { DATABASE_FILE } from "../../db/database";
import { plainPicture } from "../../testing/guideFolder";
import { publishFiles } from "../../testing/publishFiles";
import { pruneMedia } from "../media/prune";
import { unpublishGame } from "../unpublish";
import { usePublisher } from "./publisher";

const publisher = usePublisher();

async function illustrated(colour) {
  const [a, b, c, d] = await Promise.all(
    [9, 10, 11, 300].map((side) => plainPicture(side, side, colour)),
  );
  return {
    "guide.yaml": "title: T\ncover: a.png",
    "pages/a.md": "Text ![](b.png)",
    "items.csv": "name,image\nA,c.png",
    "maps/m/map.yaml": "image: d.png",
    ...{ "a.png": a, "b.png": b, "c.png": c, "d.png": d },
  };
}

async function keysIn({ media }) {
  const keys = [];
  for (const prefix of ["public/", "tiles/", "uploads/"]) {
    for await (const { key } of media.list(prefix)) keys.push(key);
  }
  return keys.sort();
}

test("prune deletes what no game uses, and keeps a hidden game's media and players' photos", async () => {
  const context = publisher.context();
  const hidden = await publisher.published(await illustrated("red"));
  await unpublishGame(context.db, hidden.id);
  const game = await publisher.published(await illustrated("green"));
  await context.media.put("uploads/photo.webp", Buffer.from("photo"));
  const used = await keysIn(context);
  await game.publish(await illustrated("blue"));
  await game.publish(await illustrated("green"));

  const unused = { pictures: 3, tiles: 5 };
  expect(await pruneMedia(context, { dryRun: true })).toMatchObject(unused);
  expect(await pruneMedia(context)).toMatchObject(unused);
  expect(await keysIn(context)).toEqual(used);
});

/** A store that lets a test step in after each write. */
function watched(afterPut) {
  const context = publisher.context();
  const put = (key, bytes) => context.media.put(key, bytes).then(afterPut);
  return { context: { ...context, media: { ...context.media, put } } };
}

test("prune waits for a publish whose pictures nothing names yet", async () => {
  let pruning;
  const server = watched(
    () =>
      pruning || new Promise((onWait) => (pruning = pruneMedia(publisher.context(), { onWait }))),
  );
  await publishFiles(server, "waited", {
    "pages/a.md": "A ![](a.png)",
    "a.png": await plainPicture(5, 5),
  });
  expect(await pruning).toMatchObject({ pictures: 0 });
});

test("a publish that stood still while prune went ahead stores its pictures again", async () => {
  const context = publisher.context();
  let pruned;
  const server = watched(async () => {
    if (pruned) return;
    await context.db.updateTable("mediaHolds").set({ endsAt: 0 }).execute();
    pruned = await pruneMedia(context);
  });
  const files = {
    "guide.yaml": "title: T\ncover: a.png",
    "pages/a.md": "A",
    "a.png": await plainPicture(6, 6),
  };
  const { guide } = await publishFiles(server, "stalled", files);
  expect(pruned).toMatchObject({ pictures: 1 });
  expect(await keysIn(context)).toContain(guide.coverUrl.replace("/media", "public"));
});

test("a publish waits for a prune", async () => {
  const { db } = publisher.context();
  await db
    .insertInto("mediaHolds")
    .values({ id: "p", purpose: "prune", endsAt: Date.now() + 60_000 })
    .execute();
  const steps = [];
  const publishing = publisher
    .newGame()
    .attempt({ "pages/a.md": "A" }, { onProgress: (step) => steps.push(step) });
  while (steps.length === 0) await sleep(5);
  expect(steps[0]).toMatch(/waiting/);
  await db.deleteFrom("mediaHolds").where("id", "=", "p").execute();
  expect((await publishing).outcome).toBe("new");
});

test("a full disk gives its own error, and leaves the old guide and no large file", async () => {
  const context = await openContext({ DATA_DIR: publisher.scratch("full") });
  await publishFiles({ context }, "g", { "pages/a.md": "Old" });
  await sql`pragma max_page_count = 400`.execute(context.db);
  await sql`pragma cache_size = 10`.execute(context.db);
  const files = { ...(await illustrated("red")), "pages/long.md": "word ".repeat(400_000) };
  await expect(publishFiles({ context }, "g", files)).rejects.toMatchObject({
    code: "SQLITE_FULL",
  });

  expect(await context.db.selectFrom("pages").select("html").execute()).toEqual([
    { html: "<p>Old</p>" },
  ]);
  expect(statSync(publisher.scratch("full", `${DATABASE_FILE}-wal`)).size).toBe(0);
  expect(readdirSync(publisher.scratch("full/media"), { recursive: true }).sort()).toEqual([
    "public",
    "tiles",
  ]);
  await context.db.destroy();
});
