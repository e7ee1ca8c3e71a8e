import { z } from "zod";

/** An entry of the Updates area. */
export const Article = z.object({
  id: z.string(),
  gameId: z.string(),
  kind: z.enum(["news", "review", "preview", "video"]),
  title: z.string(),
  date: z.iso.date(),
  /** Out of 10. */
  score: z.number().nullable(),
  /** A video's address, or where to read more. */
  url: z.string().nullable(),
  /** The opening words, as plain text. */
  summary: z.string(),
  /** In the same form as a page's. */
  html: z.string(),
});
export type Article = z.infer<typeof Article>;
