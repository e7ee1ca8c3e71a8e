import { z } from "zod";
import { RUN_LIMITS } from "./runs";

function line(most: number): z.ZodString {
  return z.string().trim().max(most, `Keep it to ${most} characters.`);
}

export const RunName = line(RUN_LIMITS.name).min(1, "Give the run a name.");
export const RunNoteText = line(RUN_LIMITS.note);
