import { expect, test } from "vitest";
import { matchupsOf, weaknessesIn } from "../matchups";

const chart = new Map(
  Object.entries({
    fire: { wood: 2, metal: 2, water: 0.5 },
    spark: { water: 2, earth: 0 },
    frost: { wood: 1.6, water: 0.625 },
  }).map(([attacker, against]) => [attacker, new Map(Object.entries(against))]),
);

test("two types multiply, and a pair that is not listed is neutral", () => {
  expect(matchupsOf(chart, ["wood", "metal"])).toEqual([
    { type: "fire", multiplier: 4 },
    { type: "spark", multiplier: 1 },
    { type: "frost", multiplier: 1.6 },
  ]);
});

test("a weakness and a resistance cancel, and immunity beats weakness", () => {
  expect(weaknessesIn(matchupsOf(chart, ["wood", "water"]))).toEqual({
    weakTo: ["spark"],
    resists: [],
  });
  expect(weaknessesIn(matchupsOf(chart, ["water", "earth"])).resists).toContain("spark");
});

test("a creature without types has no matchups", () => {
  expect(matchupsOf(chart, [])).toEqual([]);
});
