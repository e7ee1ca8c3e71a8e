import { z } from "zod";
import { Guide } from "../content/guide";
import { PageEntry } from "../content/page";
import { APP_PART, DOWNLOAD_FORMAT, PART_FILES } from "../downloads/parts";
import type { Endpoints } from "./endpoint";

/** A hash and `.json` for text or `.webp` for a picture. One name is always the same bytes. */
const FILE_NAME = "[0-9a-f]{32}\\.(json|webp)";
const FileName = z.string().regex(new RegExp(`^${FILE_NAME}$`));
const Files = z.array(z.object({ name: FileName, bytes: z.int() }));

/** What a game has besides its pages, or what its extras add to that. */
export const Layer = z.object({
  edition: z.string(),
  /** For each route, the files over which its answers are spread, by id. Null there is `locked`. */
  answers: z.record(z.string(), z.array(FileName)),
  files: Files,
  /** Each tile is its z, x, y and size in bytes. */
  tileSets: z.array(
    z.object({
      template: z.string(),
      tiles: z.array(z.tuple([z.int(), z.int(), z.int(), z.int()])),
    }),
  ),
});
export type Layer = z.infer<typeof Layer>;

export const Manifest = z.object({
  format: z.literal(DOWNLOAD_FORMAT),
  /** Differs exactly when the pages or their pictures do. */
  edition: z.string(),
  guide: Guide,
  /** Each `file` holds the page's `html` and `imageUrls`. */
  pages: z.array(PageEntry.extend({ file: FileName })),
  files: Files,
  game: Layer,
  /** Null when the game has no extras, or the caller does not have them. */
  extras: Layer.nullable(),
});
export type Manifest = z.infer<typeof Manifest>;

/** Of the manifest and of its two layers. */
export const Editions = z.object({
  edition: z.string(),
  game: z.string(),
  extras: z.string().nullable(),
});
export type Editions = z.infer<typeof Editions>;

const PART = { access: "member", rateLimit: { max: 3000, perSeconds: 60 } } as const;
const NAME_LIST = new RegExp(`^${FILE_NAME}(,${FILE_NAME}){0,${APP_PART.files - 1}}$`);

export const downloadEndpoints = {
  "GET /api/guides/:id/download": {
    summary: "Every file of a game's offline copy. Needs Premium or Legend",
    access: "member",
    response: Manifest,
  },
  "GET /api/guides/:id/download/part": {
    ...PART,
    summary:
      "A zip of some of the manifest's files, named with commas between; 409 once one is no longer in it. Needs Premium or Legend",
    query: z.object({ names: z.string().regex(NAME_LIST) }),
  },
  "POST /api/guides/:id/download/part": {
    ...PART,
    summary: "The same, for more names than fit in an address",
    body: z.object({ names: z.array(FileName).min(1).max(PART_FILES) }),
  },
  "GET /api/guides/:id/download/files/:name": {
    ...PART,
    summary: "One of those files by itself",
  },
  "GET /api/guides/:id/download/edition": {
    summary: "The editions that a download would bring now",
    access: "member",
    response: Editions,
  },
} as const satisfies Endpoints;
