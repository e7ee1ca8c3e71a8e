import { randomUUID } from "node:crypto";
import { storeUpload } from "../uploads/service";
import { grant } from "./grant";
import { MAPPED_GUIDE } from "./mappedGuide";
import { publishFiles } from "./publishFiles";
import type { TestServer } from "./testServer";

export const SCENE = {
  game: "ember",
  page: "ember~belfry",
  map: "ember~vale",
  marker: "ember~vale~shard-1",
  extraMarker: "ember~vale~secret-1",
  checklist: "ember~shards",
  item: "ember~shard",
  spot: { floorId: "surface", x: 0.5, y: 0.5 },
};

/** Publishes a game with one of everything, and gives the ids and addresses that publishing chose. */
export async function publishScene(server: TestServer) {
  await publishFiles(server, SCENE.game, {
    ...MAPPED_GUIDE,
    "achievements.csv": "name,platform\nRing it,pc",
    "updates/news.md": "---\nkind: news\ntitle: Out now\ndate: 2026-01-02\n---\nIt is out.",
  });
  const ofGame = { params: { id: SCENE.game } };
  const [achievement] = (await server.call("GET /api/games/:id/achievements", ofGame)).body.items;
  const [article] = (await server.call("GET /api/updates")).body.items;
  const checklist = (
    await server.call("GET /api/checklists/:id", { params: { id: SCENE.checklist } })
  ).body;
  const map = (await server.call("GET /api/maps/:id", { params: { id: SCENE.map } })).body;
  return {
    achievement: achievement?.id ?? "",
    article: article?.id ?? "",
    picture: /[0-9a-f]{32}\.webp/.exec(JSON.stringify(checklist))?.[0] ?? "",
    tileSet: map.tileUrlTemplate?.split("/").at(-4) ?? "",
  };
}

/** A member who has bought everything and has a note, a comment and a pending marker with a photo. */
export async function addOwner(server: TestServer) {
  const owner = await server.addMember();
  await grant(server.context, owner.id, "legend");
  await grant(server.context, owner.id, "mapexplorer");
  const note = randomUUID();
  // In everything that only its owner, or staff, may read.
  const secret = `secret ${randomUUID()}`;
  const imageUrl = await storeUpload(server.context, owner.id, Buffer.from(secret));
  const onMap = { id: SCENE.map };
  await server.call(
    "PUT /api/maps/:id/notes/:noteId",
    { params: { ...onMap, noteId: note }, body: { ...SCENE.spot, text: secret } },
    owner,
  );
  const submitted = await server.call(
    "POST /api/maps/:id/markers",
    { params: onMap, body: { ...SCENE.spot, categoryId: "chest", title: secret, imageUrl } },
    owner,
  );
  const comment = await server.call(
    "POST /api/pages/:id/comments",
    { params: { id: SCENE.page }, body: { text: "Well put." } },
    owner,
  );
  return {
    owner,
    secret,
    note,
    upload: imageUrl.split("/").at(-1) ?? "",
    pending: submitted.body.id,
    comment: comment.body.id,
  };
}
