import { countSubmitted, submittedMarkers } from "./submittedMarkers";
import { listMapRows } from "./browse";
import type { Context } from "../context";
import { notFound } from "../http/refusal";
import type { Router } from "../http/router";
import { tileKey, tileUrlTemplate } from "../media/mediaStore";
import { sendMedia } from "../http/sendMedia";
import { withheldCategories } from "./access";
import { getMarker, listMarkers, packedMarkers, sightOf, variantOf } from "./markers";
import { rowPictureOf } from "./rowPicture";
import { getMap, getShapes, listMaps } from "./service";

const WHOLE_NUMBER = /^\d{1,7}$/;

export function mapRoutes(router: Router, context: Context): void {
  const { db } = context;

  router.handle("GET /api/maps", ({ query }) => listMapRows(db, query));
  router.handle("GET /api/games/:id/maps", async ({ params }) => ({
    items: await countSubmitted(db, await listMaps(db, params.id)),
  }));
  router.handle("GET /api/maps/:id", async ({ params }) => {
    const map = await getMap(db, params.id);
    await countSubmitted(db, [map]);
    return map;
  });
  router.handle("GET /api/maps/:id/picture", async ({ params, reply }) => {
    const picture = await rowPictureOf(context, params.id);
    await reply.type("image/webp").header("cache-control", "public, max-age=86400").send(picture);
  });
  router.handle("GET /api/markers/:id", ({ params, viewer }) =>
    getMarker(context, viewer, params.id),
  );

  router.handle("GET /api/maps/:id/markers", async ({ params, viewer, reply }) => {
    const sight = await sightOf(context, viewer, params.id);
    const pending = viewer ? await submittedMarkers(db, sight.map, viewer.id) : [];
    return router.shared(reply, variantOf(sight, pending), async () => ({
      items: listMarkers(db, sight, pending),
    }));
  });

  router.handle("GET /api/maps/:id/marker-table", async ({ params, viewer, reply }) => {
    const sight = await sightOf(context, viewer, params.id);
    return router.shared(reply, variantOf(sight), () => packedMarkers(db, sight));
  });

  router.handle("GET /api/maps/:id/zones", async ({ params, viewer, reply }) => {
    await withheldCategories(context, viewer, await getMap(db, params.id));
    return router.shared(reply, "", async () => ({
      items: (await getShapes(db, params.id, [])).zones,
    }));
  });

  router.handle("GET /api/maps/:id/shapes", async ({ params, viewer, reply }) => {
    const withheld = await withheldCategories(context, viewer, await getMap(db, params.id));
    return router.shared(reply, JSON.stringify(withheld), () => getShapes(db, params.id, withheld));
  });

  router.handle("GET /api/maps/:id/tiles/:set/:z/:x/:y", async ({ params, viewer, reply }) => {
    const { id, set, z, x, y } = params;
    const map = await getMap(db, id);
    // Otherwise a free map's address would serve the tiles of an extra one.
    const isOwn = map.floors.some((floor) => floor.tileUrlTemplate === tileUrlTemplate(id, set));
    if (!isOwn || ![z, x, y].every((part) => WHOLE_NUMBER.test(part))) throw notFound("tile");
    if (map.isExtra) await withheldCategories(context, viewer, map);
    const key = tileKey(set, Number(z), Number(x), Number(y));
    await sendMedia(reply, context.media, key, map.isExtra ? "private" : "public");
  });
}
