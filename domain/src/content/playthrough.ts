import { z } from "zod";

/** A label on steps, by which players filter them. */
export const Tag = z.object({ id: z.string(), name: z.string(), offAtFirst: z.boolean() });
export type Tag = z.infer<typeof Tag>;

export const Step = z.object({
  id: z.string(),
  /** The marker whose tick it shares. Without one, it is ticked under its own id. */
  markerId: z.string().optional(),
  /** Its first words, without spoilers. Empty when all of it is in one. */
  text: z.string(),
  tags: z.array(z.string()),
});
export type Step = z.infer<typeof Step>;

/** What there is to do on a page. */
export const PlayedPage = z.object({
  id: z.string(),
  isPointOfNoReturn: z.boolean(),
  /** It is no part of the story, and so is never ahead of the player. */
  isReference: z.boolean().optional(),
  steps: z.array(Step),
  /** Every marker that it links to. */
  markerIds: z.array(z.string()),
});
export type PlayedPage = z.infer<typeof PlayedPage>;

/** A step or a marker, as a line that can be ticked away from its page or map. */
export const Errand = z.object({
  tickId: z.string(),
  /** Null for a marker that no step stands for. */
  stepId: z.string().nullable(),
  /** The title of a map extra is withheld, and its category's name stands in. */
  text: z.string(),
  tags: z.array(z.string()),
  /** The step's page, or the first that names the marker. */
  pageId: z.string().nullable(),
  isExtra: z.boolean(),
});
export type Errand = z.infer<typeof Errand>;

export const Missable = Errand.extend({
  /** It can no longer be done after this page. Null when the guide does not say. */
  lostByPageId: z.string().nullable(),
});
export type Missable = z.infer<typeof Missable>;

/** The walkthrough as things to do. Every list is in reading order. */
export const Playthrough = z.object({
  tags: z.array(Tag),
  /** Pages with nothing to say here are left out. */
  pages: z.array(PlayedPage),
  missables: z.array(Missable),
  /** The collectible markers that pages name and no step stands for. */
  finds: z.array(Errand),
});
export type Playthrough = z.infer<typeof Playthrough>;
