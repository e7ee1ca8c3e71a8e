import { z } from "zod";
import { typedText } from "../accounts/inputs";

export const LIMITS = { comment: 2000, note: 500, title: 80, description: 1000, reason: 500 };

export const CommentInput = z.object({ text: typedText(LIMITS.comment, "Write a comment first.") });
export type CommentInput = z.infer<typeof CommentInput>;

export const NoteInput = z.object({ text: typedText(LIMITS.note, "Write a note first.") });
export type NoteInput = z.infer<typeof NoteInput>;

export const MarkerInput = z.object({
  categoryId: z.string().min(1, "Choose a category.").max(500),
  title: typedText(LIMITS.title, "Give the marker a title."),
  description: typedText(LIMITS.description),
});
export type MarkerInput = z.infer<typeof MarkerInput>;

export const RejectionInput = z.object({
  reason: typedText(LIMITS.reason, "Tell the author why."),
});
export type RejectionInput = z.infer<typeof RejectionInput>;

const Across = z.number().min(0).max(1);

/** A point on one floor of a map. */
export const Spot = z.object({ floorId: z.string().max(500), x: Across, y: Across });
export type Spot = z.infer<typeof Spot>;
