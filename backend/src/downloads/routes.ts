import type { Layer, Manifest } from "@ggr/domain/api/downloads";
import { bytesOf, DOWNLOAD_FORMAT } from "@ggr/domain/downloads/parts";
import pLimit from "p-limit";
import { requirePremium } from "../billing/entitlements";
import type { Context } from "../context";
import { getGuide } from "../guides/service";
import { notFound } from "../http/refusal";
import type { Call, Router } from "../http/router";
import { getsExtras } from "../maps/access";
import { deflate } from "./compression";
import { type Edition, type EditionFile, editionOf, listed } from "./editions";
import { type BuiltLayer, type Layers, layersOf } from "./layers";
import { findFiles, readFiles } from "./readFiles";
import { zipPart } from "./zipPart";

/** A reply is whole in memory while it is made, so the other askers wait their turn. */
const fewAtOnce = pLimit(4);

type Asker = Pick<Call<"GET /api/guides/:id/download">, "params" | "viewer" | "reply">;

export function downloadRoutes(router: Router, context: Context): void {
  const { db, media } = context;

  /** What this member's download would hold now. */
  async function offerTo({ params: { id }, viewer }: Asker): Promise<Layers & { pages: Edition }> {
    const { game, extras } = await layersOf(context, id);
    const hasExtras = await getsExtras(context, viewer, id);
    return { pages: await editionOf(context, id), game, extras: hasExtras ? extras : null };
  }

  async function withSizes(layer: BuiltLayer): Promise<Layer> {
    return { ...layer, files: await listed(media, layer.files) };
  }

  async function send(
    asker: Asker,
    names: string[],
    type: string,
    bodyOf: (files: EditionFile[], gzipped: boolean) => Promise<Buffer>,
  ): Promise<void> {
    const { viewer, reply } = asker;
    await requirePremium(context, viewer, "downloads");
    const offered = Object.values(await offerTo(asker)).flatMap((part) => part?.files ?? []);
    const gzipped = !!reply.request.headers["accept-encoding"]?.includes("gzip");
    const body = await fewAtOnce(() => bodyOf(findFiles(offered, names), gzipped));
    if (gzipped) reply.header("content-encoding", "gzip");
    await reply.type(type).header("cache-control", "private, no-store").send(body);
  }

  const sendPart = (asker: Asker, names: string[]): Promise<void> =>
    send(asker, names, "application/zip", async (files, gzipped) => {
      const zip = await zipPart(context, files);
      return gzipped ? deflate(zip) : zip;
    });

  async function oneFile(files: EditionFile[], gzipped: boolean): Promise<Buffer> {
    const file = files[0]!;
    if (gzipped && "gzipped" in file) return file.gzipped;
    const [bytes] = await readFiles(context, files);
    if (!bytes) throw notFound("picture");
    return gzipped ? deflate(bytes) : bytes;
  }

  router.handle("GET /api/guides/:id/download", async (call) => {
    await requirePremium(context, call.viewer, "downloads");
    const offer = await offerTo(call);
    const files = await listed(media, offer.pages.files);
    const game = await withSizes(offer.game);
    const extras = offer.extras && (await withSizes(offer.extras));
    // The size changes without a publish when a lost picture is restored.
    const size = bytesOf([files, game.files, extras?.files ?? []].flat());
    const variant = [offer.pages.id, game.edition, extras?.edition, size].join();
    return router.shared<Manifest>(call.reply, variant, async () => ({
      format: DOWNLOAD_FORMAT,
      edition: offer.pages.id,
      guide: await getGuide(db, call.params.id),
      pages: offer.pages.pages,
      files,
      game,
      extras,
    }));
  });

  router.handle("GET /api/guides/:id/download/part", (call) =>
    sendPart(call, call.query.names.split(",")),
  );
  router.handle("POST /api/guides/:id/download/part", (call) => sendPart(call, call.body.names));

  router.handle("GET /api/guides/:id/download/files/:name", (call) =>
    send(call, [call.params.name], "application/octet-stream", oneFile),
  );

  router.handle("GET /api/guides/:id/download/edition", async (call) => {
    const { pages, game, extras } = await offerTo(call);
    return { edition: pages.id, game: game.edition, extras: extras?.edition ?? null };
  });
}
