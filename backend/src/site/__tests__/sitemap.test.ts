import { expect, onTestFinished, test } from "vitest";
import { fromJson, toJson } from "../../db/json";
import { publishFiles } from "../../testing/publishFiles";
import { startTestServer } from "../../testing/testServer";

test("a catalogue too large for one file gets an index of several", async () => {
  const server = await startTestServer({ env: { SITE_URL: "https://guides.example" } });
  onTestFinished(() => server.close());
  const { db } = server.context;
  for (const id of ["ash", "birch"]) {
    await publishFiles(server, id, { "pages/gate.md": "# Gate\n\nKnock." });
  }
  // Files are planned from each game's counts.
  for (const { id, record } of await db.selectFrom("games").select(["id", "record"]).execute()) {
    const large = toJson({ ...fromJson(record), itemCount: 30_000 });
    await db.updateTable("games").set({ record: large }).where("id", "=", id).execute();
  }
  const listedIn = async (address: string) =>
    Array.from(
      (await server.app.inject(address)).body.matchAll(/<loc>https:..guides.example([^<]+)/g),
      ([, path]) => path!,
    );

  const files = await listedIn("/sitemap.xml");
  expect(files).toEqual(["/sitemap.xml?file=0", "/sitemap.xml?file=1"]);
  expect(await listedIn(files[0]!)).toContain("/guides/ash/read/ash~gate");
  expect(await listedIn(files[1]!)).toEqual(["/guides/birch", "/guides/birch/read/birch~gate"]);
  expect((await server.app.inject("/sitemap.xml?file=2")).statusCode).toBe(404);
});
