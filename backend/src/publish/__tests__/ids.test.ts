import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();

/** Sixty words that no other seed shares. */
const prose = (seed) => Array.from({ length: 60 }, (_, index) => `${seed}${index}`).join(" ");

describe("pages", () => {
  /** Publishes each edition in turn, and gives the last one's ids without the game's. */
  async function idsAfter(...editions) {
    const game = publisher.newGame();
    for (const pages of editions) {
      await game.publish(
        Object.fromEntries(Object.entries(pages).map(([path, text]) => [`pages/${path}.md`, text])),
      );
    }
    return (await game.rows("pages")).map(({ id }) => id.split("~")[1]);
  }
  const [cave, town, keep] = ["Cave", "Town", "Keep"].map((name) => `# ${name}\n${prose(name)}`);

  test("keep their ids when moved, retitled and edited at once", async () => {
    const edited = `# The grotto\nNew opening. ${prose("Cave").slice(60)}`;
    expect(await idsAfter({ cave, town }, { "act-grotto": edited, town })).toEqual([
      "cave",
      "town",
    ]);
  });

  test("keep their ids when rewritten in place", async () => {
    expect(await idsAfter({ cave }, { cave: keep })).toEqual(["cave"]);
  });

  test("keep their ids when moved and rewritten under a title that only they have", async () => {
    expect(await idsAfter({ cave }, { moved: "# Cave\nAll new." })).toEqual(["cave"]);
  });

  test("take their ids along when files are renumbered", async () => {
    expect(await idsAfter({ 1: cave, 2: town }, { 1: keep, 2: `${cave} more`, 3: town })).toEqual([
      "1-2",
      "1",
      "2",
    ]);
  });

  test("leave a chapter's id with its text when a new one takes its number", async () => {
    const chapter = (number, text) => `# Chapter ${number}\n${text}`;
    const edited = prose("Old")
      .split(" ")
      .map((word, at) => (at % 5 < 2 ? `new${at}` : word))
      .join(" ");
    expect(
      await idsAfter(
        { 3: chapter(3, prose("Old")) },
        { 3: chapter(3, prose("Fresh")), 4: chapter(4, edited) },
      ),
    ).toEqual(["3-2", "3"]);
  });

  test("get their id back when they return, and nothing else gets it meanwhile", async () => {
    expect(await idsAfter({ cave, town }, { town }, { cave: keep, town })).toEqual([
      "cave-2",
      "town",
    ]);
    expect(await idsAfter({ cave, town }, { town }, { cave: keep }, { back: cave })).toEqual([
      "cave",
    ]);
  });

  test("are not mistaken for each other because they share a template", async () => {
    const boss = (name) => `# ${name}\n${prose("template")} ${name} is ${name}ish`;
    const before = { a: boss("Ant"), b: boss("Bat"), c: boss("Cat") };
    expect(await idsAfter(before, { a: before.a, b: before.b, d: boss("Dog") })).toEqual([
      "a",
      "b",
      "d",
    ]);
  });

  test("have distinct, URL-safe ids whatever their names", async () => {
    const ids = await idsAfter({ 旗: "a", 球: "b", "a b": "c", a_b: "d", "é~?#": "e" });
    expect(new Set(ids).size).toBe(5);
    for (const id of ids) expect(id).toMatch(/^[\w-]+$/);
  });
});

describe("markers", () => {
  async function editions(header, ...tables) {
    const game = publisher.newGame();
    const ids = [];
    for (const rows of tables) {
      await game.publish({ ...GRID, "maps/m/a.csv": [header, ...rows].join("\n") });
      ids.push((await game.markers()).map(({ id }) => id));
    }
    return { ids, game };
  }

  test("keep their ids when reordered, nudged and retitled, with or without ids", async () => {
    const edit = fc.record({
      title: fc.constantFrom("Chest", "Old key", "Bell shard"),
      nudge: fc.tuple(fc.integer({ min: -6, max: 6 }), fc.integer({ min: -6, max: 6 })),
      kind: fc.constantFrom("none", "nudge", "retitle", "typo and nudge"),
      hasId: fc.tuple(fc.boolean(), fc.boolean()),
      rank: fc.nat(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(edit, { minLength: 1, maxLength: 40, size: "max" }),
        async (edits) => {
          const row = (index, after) => {
            const { title, nudge, kind, hasId } = edits[index];
            const [dx, dy] = after && kind.includes("nudge") ? nudge : [0, 0];
            const retitled = { retitle: "Something else", "typo and nudge": `${title}s` }[kind];
            const [x, y] = [100 + (index % 6) * 25 + dx, 100 + Math.floor(index / 6) * 25 + dy];
            return [
              hasId[Number(after)] ? `m${index}` : "",
              (after && retitled) || title,
              x,
              y,
            ].join();
          };
          const order = [...edits.keys()].sort((a, b) => edits[a].rank - edits[b].rank);
          const { ids } = await editions(
            "id,title,x,y",
            edits.map((_, index) => row(index, false)),
            order.map((index) => row(index, true)),
          );
          expect(ids[1]).toEqual(order.map((index) => ids[0][index]));
        },
      ),
      { numRuns: 40 },
    );
  });

  test("on one spot with one title stay apart", async () => {
    const { ids } = await editions(
      "title,x,y",
      Array(20).fill("Pot,5,5"),
      Array(20).fill("Pot,6,5"),
    );
    expect(new Set(ids[0]).size).toBe(20);
    expect(new Set(ids[1])).toEqual(new Set(ids[0]));
  });

  test("get their id back when they return, and nothing else gets it meanwhile", async () => {
    const { ids, game } = await editions(
      "title,x,y",
      ["Chest 1,5,5", "Well,900,900"],
      ["Chest 7,12,5", "Well,300,300"],
      ["Ladder,5,5", "Chest 1,500,500"],
      ["Chest 1,6,5"],
    );
    const [chest, well] = ids[0];
    expect(ids[1][1]).toBe(well);
    expect([...ids[1], ...ids[2]]).not.toContain(chest);
    expect(ids[3]).toEqual([chest]);
    const removed = JSON.parse((await game.rows("maps"))[0].removedMarkerIds);
    expect(new Set(removed)).toEqual(new Set([...ids[1], ...ids[2]]));
  });

  test("with different ids never become one, and follow their ids anywhere", async () => {
    const { ids } = await editions(
      "id,x,y",
      ["a b,1,1", "a-b,1,1", "A-B,1,1", "a~b,1,1"],
      ["a~b,900,900", "new,1,1"],
    );
    expect(new Set([...ids[0], ids[1][1]]).size).toBe(5);
    expect(ids[0][1]).toMatch(/~m~a-b$/);
    expect(ids[1][0]).toBe(ids[0][3]);
  });
});

test("a map, its floor and its category keep their ids when all are renamed", async () => {
  const game = publisher.newGame();
  await game.publish({ ...GRID, "maps/m/pots.csv": "title,x,y\nA,1,1" });
  const before = await game.markers();
  await game.publish({
    "maps/vale/map.yaml": `${GRID["maps/m/map.yaml"]}\nfloors: [{id: top}, {id: cave}]`,
    "maps/vale/urns.csv": "title,x,y\nA,1,1",
  });
  expect(await game.markers()).toEqual(before);
});

test("an achievement keeps its id when it is renamed or gains an id", async () => {
  const game = publisher.newGame();
  await game.publish({ "achievements.csv": "name,requirement\nWinn,Beat it\nLose," });
  await game.publish({ "achievements.csv": "id,name,requirement\nx,Lose,Fall\n,Win,Beat it" });
  expect((await game.rows("achievements")).map(({ id }) => id)).toEqual([
    `${game.id}~lose`,
    `${game.id}~winn`,
  ]);
});
