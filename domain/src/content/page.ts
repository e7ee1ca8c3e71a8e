import { z } from "zod";

/** A line of a guide's contents. */
export const PageEntry = z.object({
  id: z.string(),
  /** From 1. */
  order: z.int(),
  title: z.string(),
  /** Nesting in the contents, from 0. */
  depth: z.int(),
  /** Differs exactly when the page's text, links or pictures do. */
  revision: z.string(),
});
export type PageEntry = z.infer<typeof PageEntry>;

export const Page = PageEntry.extend({
  guideId: z.string(),
  /**
   * Sanitised, and without the title. Links are `page:<id>#anchor`, `marker:<id>`, `item:<id>`,
   * `checklist:<id>` (all with full ids), `#anchor`, http(s) or mailto. Images are `/media/…`
   * with `width` and `height`. The only classes are `spoiler` (on a span; a block spoiler is
   * `details`), `callout` with `callout-note`, `-tip` or `-warning` (on an aside), and `task`
   * with `task-done` (on a list item).
   */
  html: z.string(),
  imageUrls: z.array(z.string()),
  screenshotGroup: z.string().nullable(),
});
export type Page = z.infer<typeof Page>;
