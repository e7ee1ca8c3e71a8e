import { expect, test } from "vitest";
import { GRID, usePublisher } from "./publisher";

const { newGame, published, refusal } = usePublisher();

const MAP = {
  ...GRID,
  "maps/m/m.csv": "id,title,category,x,y\nkey,Key,Keys,1,1\ngem,Gem,Gems,2,2\ninn,Inn,Towns,3,3",
};
const playthroughOf = async (game) => (await game.records("playthroughs"))[0];
const stepsOf = async (game) => (await playthroughOf(game)).pages.flatMap(({ steps }) => steps);
const stepsIn = async (files) => stepsOf(await published(files));

test("tasks, boxes and data-ids are steps, which start empty and keep nested lists apart", async () => {
  const game = await published({
    "pages/a.md":
      "- [x] Rest {#rest .Boss}\n  - [ ] Eat ||the pie||\n- plain {.x}\n\n::: spoiler\n- [ ] Win\n:::",
    "pages/b.html": `<ul><li data-id="y1" onclick="x()">Greet</li><li data-id="e"></li>
      <li><span><input type=checkbox checked></span> Wave</li><li data-step="x">No</li></ul>`,
  });
  expect(game.report.guide.stepCount).toBe(5);
  expect((await stepsOf(game)).map(({ text }) => text)).toEqual([
    "Rest",
    "Eat …",
    "",
    "Greet",
    "Wave",
  ]);
  const [a, b] = (await game.rows("pages")).map(({ html }) => html);
  expect(a).toContain(
    `<li class="task" data-step="${game.id}~_steps~rest" data-tags="boss">Rest<ul>`,
  );
  expect(a).toContain("<li>plain {.x}</li>");
  expect(b).toContain(`<li class="task" data-step="${game.id}~_steps~y1">Greet</li>`);
  expect(b).toContain("<li>No</li>");
});

test.each([
  ["[k](marker:key)", "key"],
  ["[k](marker:key) near [i](marker:inn), [k](marker:key)", "key"],
  ["[i](marker:inn)", undefined],
  ["[k](marker:key) and [g](marker:gem)", undefined],
  ["[k](marker:key) {marker=none}", undefined],
  ["[k](marker:key) and [g](marker:gem){marker=gem}", "gem"],
  ["there {marker=Inn}", "inn"],
  ["here\n  - [k](marker:key)", undefined],
])("the step %j shares the tick of %s", async (words, marker) => {
  const [step] = await stepsIn({ ...MAP, "pages/a.md": `- [ ] Go ${words}` });
  expect(step.markerId?.split("~")[2]).toBe(marker);
});

test("classes are tags only where guide.yaml maps them, or they are built in", async () => {
  const game = await published({
    "guide.yaml": `title: T
tags:
  - { name: Missable, class: f_miss }
  - { name: Later run, class: [s_ng+, s_ng++], off: true }
  - { name: Unused }`,
    "pages/a.html": `<ul><li data-id=1 class="f_miss wide">A</li><li data-id=2 class="S_ng++">B</li>
      <li data-id=3 class="second-run missable">C</li></ul>`,
  });
  const { tags, missables } = await playthroughOf(game);
  expect((await stepsOf(game)).map((step) => step.tags)).toEqual([
    ["missable"],
    ["later-run"],
    ["missable", "second-run"],
  ]);
  expect(tags.map(({ name, offAtFirst }) => [name, offAtFirst])).toEqual([
    ["Missable", false],
    ["Later run", true],
    ["Second run", true],
  ]);
  expect(missables.map(({ text }) => text)).toEqual(["A", "C"]);
});

test("a missable is lost by the page that it names, or else the next point of no return", async () => {
  const game = await published({
    ...MAP,
    "guide.yaml": "title: T\npages: guide.md\npointsOfNoReturn: [guide.md#gate]",
    "maps/m/more.csv":
      "id,title,category,x,y,missable\nmap,Map,Keys,5,5,guide.md#end\no,O,Keys,6,6,no",
    "guide.md": `## Yard
- [ ] A {.missable}
- [ ] B {until=#well}
- [ ] C [m](marker:map)
- [ ] D {until=nowhere.md marker=nothing}
## Well
x
## Gate
- [ ] E {.missable}
- [ ] F {until=#yard}
## End
x`,
  });
  const { missables } = await playthroughOf(game);
  const lostBy = missables.map(({ text, lostByPageId }) => [text, lostByPageId?.split("~")[1]]);
  expect(Object.fromEntries(lostBy)).toEqual({ A: "gate", B: "well", "C m": "end", D: "gate" });
  expect(lostBy).toHaveLength(6);
  expect(game.report.problems.map(({ line }) => line).sort()).toEqual([10, 5, 5]);
});

test("an id that two steps have is a warning, and they stay two steps", async () => {
  const list = (text) => `<ul><li data-id="1">${text}</li></ul>`;
  const game = await published({ "pages/a.html": list("Run"), "pages/b.html": list("Hide") });
  expect(new Set((await stepsOf(game)).map(({ id }) => id)).size).toBe(2);
  expect(game.report.problems).toMatchObject([{ file: "pages/b.html", severity: "warning" }]);
});

test("tagging steps is no content update", async () => {
  const game = await published({ "pages/a.md": "- [x] Rest\n- [ ] Run" });
  const before = await stepsOf(game);
  const { changes } = await game.publish({
    "pages/a.md": "- [x] Rest {#r}\n- [ ] Run {.missable}",
  });
  expect(changes).toEqual([]);
  expect((await stepsOf(game)).map(({ id }) => id)).toEqual(before.map(({ id }) => id));
});

test("a step or row that gains or loses its marker keeps its id, and says which tick it had", async () => {
  const game = newGame();
  const publish = async (step, marker, more = {}) => {
    const checklist = `text,marker\nLift the mat,${marker}`;
    await game.publish({
      ...MAP,
      "pages/a.md": `- [ ] ${step}`,
      "checklists/c.csv": checklist,
      ...more,
    });
    return playthroughOf(game);
  };
  await publish("Take the key", "");
  const ids = [(await stepsOf(game))[0].id, (await game.records("checklists"))[0].locationIds[0]];
  const markerId = `${game.id}~m~key`;

  const linked = await publish("Take the [key](marker:key)", "key");
  expect(linked.sharedTicks).toEqual({ [ids[0]]: markerId, [ids[1]]: markerId });
  const uncounted = `${GRID["maps/m/map.yaml"]}\ncategories: [{name: Keys, collectible: false}]`;
  const parted = await publish("Take the [key](marker:key)", "", { "maps/m/map.yaml": uncounted });
  expect(parted.formerTicks).toMatchObject(ids.map((id) => ({ id, markerId })));
  expect((await publish("Take the key", "")).formerTicks).toEqual(parted.formerTicks);
  expect((await publish("Take the [key](marker:gem)", "gem")).formerTicks).toEqual([]);
});

test("a checklist needs no map, and its rows keep their ids through edits", async () => {
  const game = await published({ "checklists/c.csv": "text\nBow\nWave\nSit down" });
  const [bow, wave, sit] = (await game.records("checklists"))[0].locationIds;
  await game.publish({ "checklists/d.csv": "text\nWave\nCheer\nBow\nSit down quietly" });
  const ids = (await game.records("checklists"))[0].locationIds;
  expect([ids[0], ids[2]]).toEqual([wave, bow]);
  expect([bow, wave, sit]).not.toContain(ids[1]);
  expect(await refusal({ "checklists/c.csv": "gesture\nBow" })).toMatch(/"marker" or a "text"/);
});
