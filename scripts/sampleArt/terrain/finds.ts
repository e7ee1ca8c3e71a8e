import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "yaml";
import type { Find } from "./scatter";

/** What grows, swims and lurks on a game's map, from the list beside that game's scripts. */
export const readFinds = (game: string): Find[] =>
  parse(readFileSync(join(import.meta.dirname, "..", game, "finds.yaml"), "utf8"));
