import fc from "fast-check";
import { expect, test } from "vitest";
import { childId, gameOf, nameOf, ownerOf } from "../ids";

const name = fc.string({ minLength: 1 }).filter((text) => !text.includes("~"));

test("a marker's id gives back its map, its game and its own name", () => {
  fc.assert(
    fc.property(name, name, name, (game, map, marker) => {
      const id = childId(childId(game, map), marker);
      expect([gameOf(id), ownerOf(id), nameOf(id)]).toEqual([game, childId(game, map), marker]);
      expect([gameOf(game), ownerOf(game), nameOf(game)]).toEqual([game, "", game]);
    }),
  );
});
