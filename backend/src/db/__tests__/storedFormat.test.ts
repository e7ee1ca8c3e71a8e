import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { openContext } from "../../context";
import { createServer } from "../../server";
import { MAPPED_GUIDE } from "../../testing/mappedGuide";
import { publishFiles } from "../../testing/publishFiles";
import { DATABASE_FILE } from "../database";

test("the first release's database opens whole, and its ids outlast a publish", async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "guide-release-"));
  const dump = readFileSync(new URL("fixtures/server-v1.sql", import.meta.url), "utf8");
  new Sqlite(join(DATA_DIR, DATABASE_FILE)).exec(dump).close();
  const context = await openContext({ DATA_DIR });
  const app = await createServer(context);
  onTestFinished(async () => {
    await app.close();
    await context.db.destroy();
    rmSync(DATA_DIR, { recursive: true });
  });
  const ask = async (url, payload?) =>
    (
      await app.inject({
        url,
        payload,
        method: payload ? "POST" : "GET",
        headers: { authorization: "Bearer fixture" },
      })
    ).json();

  const { id: userId } = await ask("/api/me");
  expect(await ask(`/api/profiles/${userId}`)).toMatchObject({ bio: "Rings every bell." });
  expect((await ask("/api/sync", { userId, cursor: "", changes: [] })).records).toMatchObject([
    { kind: "found", id: "ember~vale~shard-1", value: true },
    { kind: "bookmark", id: "ember~belfry", value: null },
  ]);
  expect({
    notes: (await ask("/api/maps/ember~vale/notes")).items,
    markers: (await ask("/api/me/markers")).items,
    comments: (await ask("/api/pages/ember~belfry/comments")).items,
    shelf: (await ask("/api/shelf")).items,
    achievements: (await ask("/api/games/ember/achievement-progress")).items,
  }).toMatchObject({
    notes: [{ floorId: "surface", x: 0.5, text: expect.stringMatching(/^secret/) }],
    markers: [{ status: "pending", categoryId: "chest" }],
    comments: [{ text: "Well put." }],
    shelf: [{ title: "Emberreach", status: "playing" }],
    achievements: [{ earned: true, myDifficulty: 4 }],
  });

  const { "pages/belfry.md": page, ...rest } = MAPPED_GUIDE;
  await publishFiles({ context }, "ember", { ...rest, "pages/renamed.md": page });
  expect((await ask("/api/guides/ember/pages")).items).toMatchObject([{ id: "ember~belfry" }]);
});
