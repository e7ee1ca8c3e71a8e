import type { FastifyReply } from "fastify";
import { notFound } from "./refusal";
import type { MediaStore } from "../media/mediaStore";

/** Every stored picture is WebP. `private` keeps shared caches from passing it to others. */
export async function sendMedia(
  reply: FastifyReply,
  media: MediaStore,
  key: string,
  audience: "public" | "private",
): Promise<void> {
  const bytes = await media.get(key);
  if (!bytes) throw notFound("picture");
  const caching =
    audience === "public" ? "public, max-age=31536000, immutable" : "private, no-store";
  await reply.type("image/webp").header("cache-control", caching).send(bytes);
}
