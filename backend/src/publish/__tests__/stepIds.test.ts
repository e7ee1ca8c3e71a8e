import fc from "fast-check";
import { expect, test } from "vitest";
import { Ledger } from "../identity/ledger";
import { STEP_RULES, stepClaimants } from "../identity/stepRules";

/** Publishes pages of `{ text }` in turn, and gives each edition's ids in reading order. */
function idsOf(...editions) {
  let stored;
  return editions.map((pages) => {
    const ledger = new Ledger(stored);
    const homes = pages.map((steps, page) => ({
      id: `g~${page}`,
      steps: steps.map(({ text }) => ({ text, section: "", marker: "", editorId: "" })),
    }));
    const assigned = ledger.assign(
      "g",
      "steps",
      stepClaimants(homes, () => {}),
      STEP_RULES,
    );
    stored = JSON.parse(JSON.stringify(ledger.toStored()));
    return assigned.map(([id]) => id);
  });
}

const page = (...texts) => texts.map((text) => ({ text }));

function keepsId(before, after) {
  const [was, now] = idsOf(
    ...[before, after].map((text) => [page("Wake up.", text, "Go to sleep.")]),
  );
  return was[1] === now[1];
}

test.each([
  ["Pick up the rusty key by the well", "Grab the old rusty key beside the well"],
  ["Buy a second rope from Maud.", "Buy another rope from Maud at the quay."],
  ["Greet the porter before you ring the bell", "Say hello to the porter before ringing the bell"],
  ["Talk to the smith", "Speak with the blacksmith"],
  ["Light the brazeir", "Light the brazier"],
  ["Open the gate", "Open the gate with the iron key"],
  ["Rede mit dem alten Schmied im Dorf", "Sprich mit dem alten Schmied im Dorf"],
  ["在井边拿到生锈的钥匙", "在井边捡起生锈的钥匙"],
])("%j reworded as %j keeps its id", (before, after) => expect(keepsId(before, after)).toBe(true));

test.each([
  ["Open chest 1 in the old cellar", "Open chest 7 in the old cellar"],
  ["Light the brazier in the north tower", "Light the brazier in the south tower"],
  ["Talk to the smith", "Talk to the baker"],
  ["Talk to Greirat", "Kill Greirat"],
  ["Buy rope from Maud", "Buy bait from Maud"],
  [
    "Drop down the ledge and pick up the Ember",
    "Drop down the ledge and pick up the Titanite Shard",
  ],
  ["Crest Shield", "Golden Crest Shield"],
  ["Feed the cat", "Ring the bell"],
])("%j replaced by %j does not", (before, after) => expect(keepsId(before, after)).toBe(false));

test("repeats of one line are told apart by their neighbours, or get new ids", () => {
  const [was, now, back] = idsOf(
    [page("Climb", "Rest", "Swim", "Rest", "Dig")],
    [page("Swim", "Rest", "Dig"), page("Rest")],
    [page("Climb", "Rest", "Swim", "Rest", "Dig")],
  );
  expect(now.slice(0, 3)).toEqual(was.slice(2));
  expect(was).not.toContain(now[3]);
  expect(back).toEqual(was);
});

const VERBS = ["Take", "Open", "Kill", "Light"];
const THINGS = "key lamp rope chest hound barrel statue lever ladder crow".split(" ");
const PLACES = "well cellar bridge chapel orchard harbour".split(" ");
const REWORDINGS = [
  (text) => text.replace("by the", "beside the"),
  (text) => `${text}, then carry on`,
  (text) => `Now ${text.toLowerCase()}!`,
];

/** Steps from one template, so that each has many near twins. */
const steps = fc
  .uniqueArray(fc.tuple(...[VERBS, THINGS, PLACES].map((words) => fc.constantFrom(...words))), {
    selector: String,
    minLength: 4,
    maxLength: 40,
  })
  .map((all) => all.map(([verb, thing, place]) => `${verb} the ${thing} by the ${place}`));
const edit = fc.record({
  fate: fc.constantFrom("stays", "stays", "reworded", "moved", "removed", "added"),
  pick: fc.nat(99),
});

test("whatever an editor does at once, no step gets another's id, and moved ones keep theirs", () => {
  const reworded = { all: 0, kept: 0 };
  fc.assert(
    fc.property(steps, fc.infiniteStream(edit), (texts, edits) => {
      const [before, after] = [
        [[], [], []],
        [[], [], []],
      ];
      texts.forEach((text, key) => {
        const { fate, pick } = edits.next().value;
        const home = key % 3;
        if (fate !== "added") before[home].push({ key, text });
        if (fate === "moved") after[pick % 3].splice(pick % 7, 0, { key, text, fate });
        else if (fate === "reworded")
          after[home].push({ key, text: REWORDINGS[pick % 3](text), fate });
        else if (fate !== "removed") after[home].push({ key, text, fate });
      });
      const [was, now] = idsOf(before, after);
      const keyOf = new Map(before.flat().map(({ key }, index) => [was[index], key]));
      after.flat().forEach(({ key, fate }, index) => {
        const had = keyOf.get(now[index]);
        if (fate === "stays" || fate === "moved" || had !== undefined) expect(had).toBe(key);
        if (fate !== "reworded") return;
        reworded.all++;
        reworded.kept += Number(had === key);
      });
    }),
    { numRuns: 300 },
  );
  expect(reworded.kept / reworded.all).toBeGreaterThan(0.95);
});
