import { z } from "zod";
import { Goals } from "../content/goals";
import { Guide } from "../content/guide";
import { PageEntry } from "../content/page";
import { Playthrough } from "../content/playthrough";
import { DOWNLOAD_FORMAT, PART_FILES } from "../downloads/parts";
import type { Endpoints } from "./endpoint";

/** A hash and `.json` for a page or `.webp` for a picture. One name is always the same bytes. */
const FileName = z.string().regex(/^[0-9a-f]{32}\.(json|webp)$/);

export const Manifest = z.object({
  format: z.literal(DOWNLOAD_FORMAT),
  /** Differs exactly when the pages, their pictures or their steps do. */
  edition: z.string(),
  guide: Guide,
  /** Each `file` holds the page's `html` and `imageUrls`. */
  pages: z.array(PageEntry.extend({ file: FileName })),
  files: z.array(z.object({ name: FileName, bytes: z.int() })),
  /** A copy that release 0.1.0 made has neither. `goals` is as it was then, for want of a later one. */
  playthrough: Playthrough.optional(),
  goals: Goals.optional(),
});
export type Manifest = z.infer<typeof Manifest>;

export const downloadEndpoints = {
  "GET /api/guides/:id/download": {
    summary: "Every file of a guide's offline copy. Needs Premium or Legend",
    access: "member",
    response: Manifest,
  },
  "POST /api/guides/:id/download/part": {
    summary:
      "A zip of some of the manifest's files; 409 once one is no longer in the guide. Needs Premium or Legend",
    access: "member",
    body: z.object({ names: z.array(FileName).min(1).max(PART_FILES) }),
    rateLimit: { max: 3000, perSeconds: 60 },
  },
  "GET /api/guides/:id/download/edition": {
    summary: "The edition that a download would bring now",
    access: "member",
    response: Manifest.pick({ edition: true }),
  },
} as const satisfies Endpoints;
