import fc from "fast-check";
import { expect, test } from "vitest";
import { EntryFinder } from "../entryFinder";
import { evolutionChains } from "../evolution";
import { matchupCells } from "../matchupCells";

const evolutionChain = (creatures, id) => evolutionChains(creatures)(id);

const creaturesOf = (table) => Object.entries(table).map(([id, evolvesTo]) => ({ id, evolvesTo }));
const outline = (table, id) =>
  evolutionChain(creaturesOf(table), id).map(
    ({ creature, stage, from }) => `${stage} ${creature.id}<${from.map(({ id }) => id)}`,
  );

test("a chain holds every branch, and a merge comes after all that lead to it", () => {
  const table = { d: [], c: ["d"], b: [], a: ["b", "c", "d", "gone"], lone: ["lone"] };
  expect(outline(table, "b")).toEqual(["0 a<", "1 c<a", "1 b<a", "2 d<c,a"]);
  expect(outline(table, "lone")).toEqual([]);
});

test("forms that turn back into each other still have stages", () => {
  expect(outline({ a: ["b"], b: ["a"] }, "b")).toEqual(["0 a<b", "1 b<a"]);
  expect(outline({ c: ["b"], b: ["c"], a: ["b"] }, "a")).toEqual(["0 a<", "1 b<c,a", "2 c<b"]);
});

test("every member of a chain gives that chain", () => {
  const ids = ["a", "b", "c", "d", "e", "f"];
  const table = fc.record(
    Object.fromEntries(ids.map((id) => [id, fc.subarray(ids, { maxLength: 2 })])),
  );
  fc.assert(
    fc.property(table, (table) => {
      for (const { creature } of evolutionChain(creaturesOf(table), "a")) {
        expect(outline(table, creature.id)).toEqual(outline(table, "a"));
      }
    }),
  );
});

test("a creature's own lists add to the type chart and outrank it", () => {
  const matchups = Object.entries({ fire: 4, water: 1, earth: 0, wood: 1 }).map(
    ([type, multiplier]) => ({ type, multiplier }),
  );
  expect(matchupCells({ matchups, weakTo: ["Fire", "ice"], resists: ["earth", "wood"] })).toEqual([
    { type: "fire", effect: "weak", multiplier: 4 },
    { type: "water", effect: "neutral", multiplier: 1 },
    { type: "earth", effect: "immune", multiplier: 0 },
    { type: "wood", effect: "resists", multiplier: null },
    { type: "ice", effect: "weak", multiplier: null },
  ]);
});

test("creatures are found by name, type and number", () => {
  const finder = new EntryFinder([
    { id: "a", name: "Éclaw", number: 7, types: ["fire", "metal"], artUrl: null },
    { id: "b", name: "Drip", number: null, types: ["fire"], artUrl: null },
  ]);
  const found = (query, group = null) => finder.find(query, group).map(({ id }) => id);
  expect(finder.groups).toEqual([
    ["fire", 2],
    ["metal", 1],
  ]);
  expect([found("ECL"), found("#007"), found("fire"), found("", "metal")]).toEqual([
    ["a"],
    ["a"],
    ["a", "b"],
    ["a"],
  ]);
  expect(found("drip", "metal")).toEqual([]);
});
