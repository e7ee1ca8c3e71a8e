import { randomBytes } from "node:crypto";
import JSZip from "jszip";
import { afterAll, beforeAll, expect, test } from "vitest";
import { unpublishGame } from "../../publish/unpublish";
import { grant, plainPicture, publishFiles, startTestServer } from "../../testing";

let server, member;
beforeAll(async () => {
  server = await startTestServer();
  member = await server.addMember();
  await grant(server.context, member.id, "legend");
});
afterAll(() => server.close());

const manifestOf = (id, as = member) =>
  server.call("GET /api/guides/:id/download", { params: { id } }, as);
const partOf = (id, names, as = member) =>
  server.call("POST /api/guides/:id/download/part", { params: { id }, body: { names } }, as);
const editionOf = (id) =>
  server.call("GET /api/guides/:id/download/edition", { params: { id } }, member);
const namesIn = ({ body }) => body.files.map(({ name }) => name);

async function publish(id, second = "Bring a rope.") {
  await publishFiles(server, id, {
    "pages/1.md": "# Gate\n\nCafé ![A view](view.png)",
    "pages/2.md": `# Stair\n\n${second} ![The same view](view.png)`,
    "pages/view.png": await plainPicture(40, 30),
  });
  return manifestOf(id);
}

test("a part holds each page and picture once, at the manifest's size", async () => {
  const manifest = await publish("vale");
  const { pages, files } = manifest.body;
  expect(files).toHaveLength(3);
  expect(Object.keys(files[0])).toEqual(["name", "bytes"]);

  const zip = await JSZip.loadAsync((await partOf("vale", namesIn(manifest))).body);
  for (const { name, bytes } of files) {
    expect(await zip.file(name).async("uint8array")).toHaveLength(bytes);
  }
  const { file, ...entry } = pages[0];
  const online = await server.call("GET /api/pages/:id", { params: { id: entry.id } });
  expect(online.body).toMatchObject({
    ...entry,
    ...JSON.parse(await zip.file(file).async("text")),
  });
});

test("a new edition renames only what changed, and refuses what it replaced", async () => {
  const before = await publish("salt");
  expect((await publish("salt")).body.edition).toBe(before.body.edition);
  const after = await publish("salt", "Bring a ladder.");
  expect(after.body.edition).not.toBe(before.body.edition);
  expect((await editionOf("salt")).body.edition).toBe(after.body.edition);
  expect(namesIn(after).filter((name) => !namesIn(before).includes(name))).toHaveLength(1);
  expect((await partOf("salt", namesIn(before))).status).toBe(409);
});

test("only Premium and Legend download, and only what is published", async () => {
  const names = namesIn(await publish("gone"));
  const other = await server.addMember();
  const statuses = async (as) => [
    (await manifestOf("gone", as)).status,
    (await partOf("gone", names, as)).status,
  ];
  await grant(server.context, other.id, "mapexplorer");
  expect(await statuses(null)).toEqual([401, 401]);
  expect(await statuses(other)).toEqual([403, 403]);
  await grant(server.context, other.id, "premium");
  expect(await statuses(other)).toEqual([200, 200]);
  server.skip(31 * 24 * 3_600_000);
  expect(await statuses(other)).toEqual([403, 403]);
  server.skip(-31 * 24 * 3_600_000);

  await unpublishGame(server.context.db, "gone");
  expect([...(await statuses(member)), (await editionOf("gone")).status]).toEqual([404, 404, 404]);
});

test("a part that is too large, or names a path, is refused", async () => {
  const page = (n) => `# Page ${n}\n\n${randomBytes(550_000).toString("hex")}`;
  await publishFiles(server, "long", { "pages/1.md": page(1), "pages/2.md": page(2) });
  const names = namesIn(await manifestOf("long"));
  expect((await partOf("long", names)).status).toBe(413);
  expect((await partOf("long", ["../uploads/a.webp"])).status).toBe(400);
});
