import { randomBytes } from "node:crypto";

/** An id that sorts by its time, so that it is also a list's order. */
export function timedId(time: Date): string {
  return time.getTime().toString(36).padStart(9, "0") + randomBytes(8).toString("hex");
}
