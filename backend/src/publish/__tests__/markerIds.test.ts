import fc from "fast-check";
import { expect, test } from "vitest";
import { EDITS, LAYOUT_NAMES, outcomeOf, seeded, seedMap } from "./markerEdits";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();
const NAMES = Object.keys(EDITS);
const INTACT = { wrong: 0, lost: 0 };

const maps = (count) =>
  fc
    .tuple(
      fc.constantFrom(...LAYOUT_NAMES),
      count,
      fc.record({ described: fc.boolean(), numbered: fc.boolean() }),
      fc.nat(),
    )
    .map(([layout, size, kind, seed]) => ({ layout, size, kind, seed }));

function expectIntact({ layout, size, kind, seed }, names) {
  const random = seeded(seed);
  const before = seedMap(layout, size, kind, random);
  const after = names.reduce((map, name) => EDITS[name](map, random), before);
  expect(outcomeOf(before, after), names.join(" + ")).toEqual(INTACT);
}

test.each(NAMES)("900 markers without ids keep their ticks when editors %s", (name) => {
  fc.assert(
    fc.property(maps(fc.constant(900)), (map) => expectIntact(map, [name])),
    { numRuns: 3, endOnFailure: true },
  );
});

test("and under any two of those edits at once", () => {
  for (const [at, first] of NAMES.entries()) {
    for (const second of NAMES.slice(at + 1)) {
      fc.assert(
        fc.property(maps(fc.integer({ min: 60, max: 200 })), (map) =>
          expectIntact(map, [first, second]),
        ),
        { numRuns: 2, endOnFailure: true },
      );
    }
  }
});

test("a marker removed before the map was shifted gets its id back after it", () => {
  const whole = seedMap("scattered", 60, {}, seeded(1));
  const without = { ...whole, markers: whole.markers.slice(1) };
  const shift = EDITS["add a margin"];
  expect(outcomeOf(whole, without, shift(without), shift(whole))).toEqual(INTACT);
});

test("a map that was redrawn past recognition gives no id away, and all return if it is undone", () => {
  const random = seeded(2);
  const before = seedMap("scattered", 900, {}, random);
  const redrawn = {
    ...before,
    markers: before.markers.map((one) => ({
      ...one,
      x: 50 + random() * 740,
      y: 50 + random() * 740,
    })),
  };
  expect(outcomeOf(before, redrawn).wrong).toBe(0);
  expect(outcomeOf(before, redrawn, before)).toEqual(INTACT);
});

test("a row of markers that loses its first and gains a last has not slid", () => {
  const before = seedMap("grid", 10, { numbered: true }, seeded(3));
  const later = seedMap("grid", 11, {}, seeded(3)).markers.slice(1);
  const markers = later.map((one, at) => ({
    ...one,
    title: `seed ${at + 1}`,
    truth: at < 9 ? one.truth : -1,
  }));
  expect(outcomeOf(before, { ...before, markers })).toEqual(INTACT);
});

const table = (...rows) => ({
  ...GRID,
  "maps/m/a.csv": ["title,x,y,description,continues", ...rows].join("\n"),
});
const idsOf = async (game) => (await game.markers()).map(({ id }) => id);

test("a marker that is renamed and moved is known by its own description", async () => {
  const game = await publisher.published(
    table("Urn,100,100,Behind the mill,", "Pot,110,100,On the roof,"),
  );
  const before = await idsOf(game);
  await game.publish(table("Pot,110,100,On the roof,", "Clay jar,107,100,Behind the mill,"));
  expect(await idsOf(game)).toEqual(before.toReversed());
});

test("a match in doubt is not made, the editor is told, and a row can say which it continues", async () => {
  const game = await publisher.published(table("Chest,100,100,,", "Well,500,500,,"));
  const [chest] = await idsOf(game);
  const doubtful = await game.attempt(
    table("Chest,95,100,,", "Chest,106,100,,", "Well,500,500,,"),
    { dryRun: true },
  );
  expect(doubtful.problems.map(({ message }) => message)).toEqual([
    `"chest" at (100, 100) matches no row. If one is that marker, put ${chest} in its "continues" column.`,
  ]);

  const told = await game.publish(
    table("Chest,95,100,,", `Chest,106,100,,${chest}`, "Well,500,500,,"),
  );
  expect([told.problems, (await idsOf(game))[1]]).toEqual([[], chest]);

  const twice = await game.attempt(
    table(`Chest,95,100,,${chest}`, `Chest,106,100,,${chest}`, "Gate,9,9,,nothing"),
  );
  expect(twice.problems.map(({ severity, line }) => [severity, line])).toEqual(
    expect.arrayContaining([
      ["error", 3],
      ["warning", 4],
    ]),
  );
});
