import { createRequire } from "node:module";
import type { Sharp, SharpOptions } from "sharp";

/** Loads the picture library at its first use, as a publish that changes no picture has none. */
export function sharp(input: Buffer, options: SharpOptions): Sharp {
  const load = createRequire(import.meta.url);
  return (load("sharp") as typeof sharp)(input, options);
}
