import type { FastifyRequest } from "fastify";
import { z } from "zod";

export const SiteSettings = z.object({
  /** Without it, a page names itself by the address at which it was asked for. */
  SITE_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .optional(),
  /** Off saves the drawing thread's memory, and gives every screen the same empty page. */
  DRAW_PAGES: z.stringbool().default(true),
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) =>
      list
        .toUpperCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(
      z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, "expected AB:CD:… (32 pairs)")),
    )
    .optional(),
});
export type SiteSettings = z.output<typeof SiteSettings>;

/** Route options that keep a route out of the API's description. */
export const UNLISTED = { schema: { hide: true } };

export function originOf({ SITE_URL }: SiteSettings, request: FastifyRequest): string {
  return SITE_URL ?? `${request.protocol}://${request.host}`;
}
