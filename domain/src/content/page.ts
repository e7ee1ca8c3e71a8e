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
   * with `task-done` (on a list item), besides `typed` below. Inline text may use `strong`, `em`,
   * `u`, `del`, `ins`, `mark`, `small`, `sub`, `sup`, `code`, `kbd`, `abbr`, `q` and `ruby`.
   *
   * A step is `<li class="task" data-step="<id>">`, with `data-tick="<marker id>"` when it shares
   * a marker's tick, and `data-tags` (ids, with spaces between) when it has any. An `li.task`
   * without `data-step`, in an article or a page from release 0.1.0, cannot be ticked.
   *
   * A link may also lead to a picture: `<a href="/media/…" data-width data-height>`. That picture
   * is in `imageUrls`, and opens in the viewer in place of any thumbnail inside the link.
   *
   * Every block made from plain text has the class `typed`, and holds its source lines exactly,
   * with their indents and line ends. So it reflows under `white-space: normal`, and the blocks
   * together are the original under `white-space: pre` with no margins. They are prose (`p`),
   * headings, rules (an empty `p`), lines that may wrap (`ul` with one `li` each, nested by
   * indent, whose bullets and numbers are in the text) and art or columns (`pre`). What only the
   * original shows, such as a heading's underline, a rule or blank lines, is the value of an
   * empty `<span data-raw="…">`, so that search meets each word once.
   */
  html: z.string(),
  imageUrls: z.array(z.string()),
  screenshotGroup: z.string().nullable(),
});
export type Page = z.infer<typeof Page>;
