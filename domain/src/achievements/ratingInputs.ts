import { z } from "zod";
import { HARDEST } from "./ratings";

const MOST_HOURS = 5000;
const HOURS_HINT = `Enter hours above 0 and up to ${MOST_HOURS}, such as 2.5.`;

export const Difficulty = z.int().min(1).max(HARDEST);
export const Hours = z.number(HOURS_HINT).positive(HOURS_HINT).max(MOST_HOURS, HOURS_HINT);

/**
 * Hours as typed, with either decimal mark; blank takes the rating back. Three decimals are
 * refused, because "1,000" may mean one or a thousand.
 */
export const TypedHours = z
  .string()
  .trim()
  .regex(/^\d*([.,]\d{1,2})?$/, HOURS_HINT)
  .transform((text) => (text === "" ? null : Number(text.replace(",", "."))))
  .pipe(Hours.nullable());
