import fc from "fast-check";
import { expect, test } from "vitest";
import { finish } from "../../chunks";
import { isCollectible } from "../collectibles";
import { fromPage, leftBehind, missablesAhead, openBefore, openErrands } from "../errands";
import { nextGoal, sumOf, tallyGroups } from "../goals";
import { NO_PLAYTHROUGH, stepTallies } from "../steps";
import { tagsOff } from "../tags";
import { percentOf } from "../tally";

const step = (id, more = {}) => ({ id, text: id, tags: [], ...more });
const texts = (errands) => errands.map(({ text }) => text).join(" ");

test.each([
  ["Korok seeds, Bank notes, Temple keys, Weapons and gear, Bosses, 宝箱", true],
  ["Towns, Bank, Cities, Enemy camps, Doors and stairs, Points of interest, Fast travel", false],
  ["Fishing spots (rare), Teleportation spells, Ore and resin, Shops of the north", false],
])("by their names, %s count: %s", (names, counts) => {
  expect(names.split(", ").filter((name) => isCollectible({ name }) !== counts)).toEqual([]);
  expect(isCollectible({ name: names, isCollectible: !counts })).toBe(!counts);
});

test("a tag is off as the guide says, until the player chooses", () => {
  const tags = [
    { id: "a", offAtFirst: true },
    { id: "constructor", offAtFirst: true },
    { id: "c", offAtFirst: false },
  ];
  expect([...tagsOff(tags)]).toEqual(["a", "constructor"]);
  expect([...tagsOff(tags, { a: true, c: false })]).toEqual(["constructor", "c"]);
});

test("100% means that nothing is left", () => {
  expect([0, 999, 1000].map((done) => percentOf({ done, total: 1000 }))).toEqual([0, 99, 100]);
  expect(percentOf({ done: 0, total: 0 })).toBe(0);
});

test("a section's tally is that of its page and all those nested under it", () => {
  const pageOf = fc.record({ depth: fc.nat(3), done: fc.nat(2), open: fc.nat(2) });
  fc.assert(
    fc.property(fc.array(pageOf), (all) => {
      const contents = all.map((page, index) => ({ ...page, id: `p${index}` }));
      const pages = contents.map(({ id, done, open }) => ({
        id,
        steps: [
          ...Array(done).fill(step("a", { markerId: "found" })),
          ...Array(open).fill(step("b")),
          step("found", { tags: ["on", "off"] }),
        ],
      }));
      const tallies = stepTallies({ pages }, contents, new Set(["off"]), (id) => id === "found");
      contents.forEach(({ id, depth }, index) => {
        const end = contents.findIndex((page, at) => at > index && page.depth <= depth);
        const under = contents.slice(index, end < 0 ? undefined : end);
        const sum = sumOf(under.map(({ done, open }) => ({ done, total: done + open })));
        expect(tallies.get(id)?.section).toEqual(sum.total > 0 ? sum : undefined);
      });
    }),
  );
});

test("groups count the ticks of their own things, and lead to an open one", () => {
  const names = fc.uniqueArray(fc.nat(30).map(String), { minLength: 2 });
  fc.assert(
    fc.property(names, names, (listed, ticked) => {
      const group = (part, tags) => ({
        ownerId: "m",
        names: part.join(" "),
        count: part.length,
        tags,
      });
      const [left, ...counted] = listed;
      const goals = { groups: [group([left], ["off"]), group(counted, [])] };
      const ticksOf = () => new Map(ticked.map((name) => [`m~${name}`, true]));
      const open = counted.filter((name) => !ticked.includes(name)).map((name) => `m~${name}`);
      const tallies = finish(tallyGroups(goals, new Set(["off"]), ticksOf));
      expect(sumOf(tallies)).toEqual({ done: counted.length - open.length, total: counted.length });
      expect(nextGoal(tallies, [`m~${left}`], ticksOf)).toBe(open[0]);
      expect(nextGoal(tallies, open.slice(-1), ticksOf)).toBe(open.at(-1));
    }),
  );
});

test("a count that hears only of changes equals a recount, also when counts are dropped", () => {
  const change = fc.tuple(fc.nat(5), fc.boolean(), fc.nat(4));
  fc.assert(
    fc.property(fc.array(change, { size: "medium" }), (steps) => {
      const group = (names) => ({ ownerId: "m", names, count: 2, tags: [] });
      const goals = { groups: [group("0 1"), group("2 3")] };
      const ticks = new Map([["m~0", true]]);
      const changes = [];
      const tally = (of, changesOf?) => tallyGroups(of, new Set(), () => ticks, changesOf);
      for (const [name, ticked, slices] of steps) {
        const dropped = tally(goals, () => changes);
        for (let slice = 0; slice < slices; slice++) dropped.next();
        ticks[ticked ? "set" : "delete"](`m~${name}`, true);
        changes.push(`m~${name}`);
      }
      expect(finish(tally(goals, () => changes))).toEqual(finish(tally({ ...goals })));
    }),
  );
});

function standing(playthrough) {
  return {
    playthrough: { ...NO_PLAYTHROUGH, ...playthrough },
    pages: new Map([1, 2, 3, 4, 5].map((order) => [`p${order}`, { id: `p${order}`, order }])),
    off: new Set(["off"]),
    hasExtras: false,
    isTicked: (id) => id === "done",
  };
}

test("missables are ahead until their page is passed, and open before a point of no return", () => {
  const missable = (text, page, lostBy, more = {}) => ({
    ...{ tickId: text, stepId: text, text, tags: [], isExtra: false },
    ...{ pageId: page && `p${page}`, lostByPageId: lostBy && `p${lostBy}`, ...more },
  });
  const now = standing({
    pages: [{ id: "p3", isPointOfNoReturn: true }],
    missables: [
      missable("later", 1, 5),
      missable("lost", 1, 2),
      missable("done", 1, 3),
      missable("tagged", 1, 3, { tags: ["off"] }),
      missable("undated", 2, null),
      missable("due", 2, 3),
      missable("here", 3, 3),
      missable("pin", null, 3, { stepId: null }),
      missable("locked", null, 3, { stepId: null, isExtra: true }),
    ],
  });
  expect(texts(openBefore("p3", now))).toBe("due pin later undated");
  expect(openBefore("p2", now)).toBeUndefined();
  const ahead = (order) => missablesAhead(order, now).map(({ missables }) => texts(missables));
  expect(ahead(0)).toEqual(["lost undated", "due here pin", "later"]);
  expect(ahead(3)).toEqual(["due here pin", "later"]);
});

test("what is open is listed once, and is left behind on the other pages that were read", () => {
  const now = standing({
    pages: [
      { id: "p1", steps: [step("a", { markerId: "m" }), step("done")] },
      { id: "p3", steps: [step("b", { markerId: "m" }), step("c")] },
      { id: "p4", steps: [step("d")] },
    ],
    finds: [{ tickId: "f", text: "f", tags: [], pageId: "p2" }],
  });
  const open = openErrands(now);
  expect(texts(open)).toBe("a f c d");
  expect(texts(leftBehind(open, (id) => id !== "p4", "p3"))).toBe("a f");
  expect(texts(fromPage(3, open, now))).toBe("c d a f");
  expect(texts(fromPage(5, open, now))).toBe("a f c d");
});
