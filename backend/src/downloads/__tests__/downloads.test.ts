import { randomBytes } from "node:crypto";
import { filesOf, listingsOf } from "@ggr/domain/downloads/layers";
import { shardOf, STORED_ROUTES } from "@ggr/domain/downloads/storedRoutes";
import JSZip from "jszip";
import { afterAll, beforeAll, expect, test } from "vitest";
import { unpublishGame } from "../../publish/unpublish";
import { grant, plainPicture, publishFiles, startTestServer } from "../../testing";
import { MAPPED_GUIDE } from "../../testing/mappedGuide";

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

const WHOLE_GAME = {
  ...MAPPED_GUIDE,
  "guide.yaml": "title: Whole\ncover: cover.svg",
  "cover.svg": MAPPED_GUIDE["checklists/nave.svg"].replace("553377", "112233"),
  "creatures.csv": "id,name,number,evolvesTo\nmoth,Moth,2,\ngrub,Grub,1,moth",
  "achievements.csv": "name,platform,requirement\nRinger,pc,Find every shard.",
  "maps/vault/map.yaml": "name: Vault\nextra: true\nimage: vault.svg",
  "maps/vault/vault.svg": MAPPED_GUIDE["checklists/nave.svg"].replace("553377", "445566"),
  "maps/vault/markers.csv": "id,title,category,x,y,item\nhoard,Dragon hoard,Gold,5,5,shard",
};

/** Every file of a member's download, and its answers as the app would look them up. */
async function downloaded(id, as) {
  const manifest = (await manifestOf(id, as)).body;
  const files = [...filesOf(listingsOf(manifest))];
  const names = files.filter(({ url }) => !url).map(({ name }) => name);
  const zip = await JSZip.loadAsync((await partOf(id, names, as)).body);
  const texts = new Map();
  for (const name of names) texts.set(name, await zip.file(name).async("text"));
  const answers = new Map();
  for (const layer of [manifest.game, manifest.extras ?? []].flat()) {
    for (const [route, shards] of Object.entries(layer.answers)) {
      for (const [place, name] of shards.entries()) {
        for (const [id, value] of Object.entries(JSON.parse(texts.get(name)))) {
          expect(shardOf(id, shards.length)).toBe(place);
          answers.set(`${route} ${id}`, { route, id, value });
        }
      }
    }
  }
  return { manifest, files, answers: [...answers.values()], text: [...texts.values()].join() };
}

test("a download answers as the server does, and has extras only for who holds them", async () => {
  await publishFiles(server, "whole", WHOLE_GAME);
  const explorer = await server.addMember();
  for (const kind of ["legend", "mapexplorer"]) await grant(server.context, explorer.id, kind);

  const copies = [];
  for (const as of [member, explorer]) {
    const copy = await downloaded("whole", as);
    copies.push(copy);
    expect(new Set(copy.answers.map(({ route }) => route))).toEqual(new Set(STORED_ROUTES));
    for (const { route, id, value } of copy.answers) {
      const { status, body } = await server.call(route, { params: { id } }, as);
      expect(value).toEqual(status === 403 ? null : { ...body, community: undefined });
    }
    const headers = { authorization: `Bearer ${as.token}` };
    for (const { url, bytes } of copy.files.filter(({ url }) => url)) {
      expect((await server.app.inject({ url, headers })).rawPayload).toHaveLength(bytes);
    }
  }

  const [plain, full] = copies;
  expect(plain.files.map(({ url }) => url)).toContain(plain.manifest.guide.coverUrl);
  for (const secret of ["False wall", "Strike it twice", "Dragon hoard"]) {
    expect(full.text).toContain(secret);
    expect(plain.text + JSON.stringify(plain.manifest)).not.toContain(secret);
  }
  const [extraFile] = full.manifest.extras.answers["GET /api/markers/:id"];
  expect((await partOf("whole", [extraFile])).status).toBe(409);
  expect((await editionOf("whole")).body).toMatchObject({ extras: null });
});
