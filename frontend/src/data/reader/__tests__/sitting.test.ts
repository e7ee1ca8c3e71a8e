import { positionAt } from "@ggr/domain/reader/place";
import { onProgress, progress } from "../../progress/progress";
import { startRun, switchRun } from "../../progress/runs";
import { Sitting } from "../sitting";

let guides = 0;
const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

/** A guide of 50 pages, and ways to act in it as the reader's screen does. */
function newGuide() {
  const id = `guide${guides++}`;
  const contents = Array.from({ length: 50 }, (_, at) => {
    return {
      id: `${id}~${at + 1}`,
      order: at + 1,
      title: `Page ${at + 1}`,
      depth: 0,
      revision: "r",
    };
  });
  const place = () => progress().get("position", id);

  function open(order, more) {
    const sitting = new Sitting(id, { pageId: order && `${id}~${order}`, ...more });
    stops.push(sitting.watchProgress());
    const entry = () =>
      contents.find((one) => one.id === sitting.journey.visit.pageId) ?? contents[0];
    const draw = async (act) => {
      act?.();
      sitting.see(contents, entry(), entry());
      await new Promise((resolve) => setTimeout(resolve));
      sitting.flush();
    };
    const go = (type, to, by) => {
      const pageId = `${id}~${to}`;
      return draw(() =>
        sitting.move({ type, pageId, target: sitting.targetIn(pageId, by < 0), by }),
      );
    };
    void draw();
    return {
      sitting,
      draw,
      go,
      shown: () => [entry().order, sitting.target().anchor],
      turn: (by) => go("turn", entry().order + by, by),
      scroll: (anchor, byHand = true) =>
        draw(() => sitting.notePlace(sitting.journey.visit.serial, anchor, byHand)),
    };
  }
  const readElsewhere = (order) =>
    progress().set("position", id, {
      ...positionAt(contents, contents[order - 1], ""),
      device: "B",
    });
  return { id, open, readElsewhere, place: () => place() && [place().order, place().anchor] };
}

async function writesDuring(act) {
  const written = [];
  const stop = onProgress((records) => written.push(...records.map(({ kind }) => kind)));
  await act();
  stop();
  return written.filter((kind) => ["position", "spot", "read"].includes(kind));
}

test("opening a guide writes nothing, however often it is drawn", async () => {
  const guide = newGuide();
  const openEveryWay = async () => {
    for (const order of [undefined, 1, 39]) await guide.open(order).draw();
  };
  expect(await writesDuring(openEveryWay)).toEqual([]);
  await guide.readElsewhere(39);
  expect(await writesDuring(openEveryWay)).toEqual([]);
});

test("a turn, a scroll, a tick, a jump and the way back each move the place", async () => {
  const guide = newGuide();
  const reader = guide.open();
  await reader.draw(() => reader.sitting.readHere());
  expect(guide.place()).toEqual([1, ""]);
  await reader.turn(1);
  await reader.scroll("in 2");
  expect(guide.place()).toEqual([2, "in 2"]);
  await reader.go("jump", 9);
  await reader.scroll("where the link led", false);
  expect(guide.place()).toEqual([9, "where the link led"]);
  await reader.go("back", 2);
  expect(guide.place()).toEqual([2, "in 2"]);
});

test("a friend's link leaves the place, even when scrolled, until a turn or a tick", async () => {
  const guide = newGuide();
  await guide.open().go("jump", 3);
  const linked = guide.open(39);
  expect(await writesDuring(() => linked.scroll("in 39"))).toEqual([]);
  await linked.draw(() => linked.sitting.readHere());
  expect(guide.place()).toEqual([39, "in 39"]);
  await guide.open(20).turn(1);
  expect(guide.place()).toEqual([21, ""]);
});

test("in a guide with no place yet, scrolling a look-up is reading", async () => {
  const guide = newGuide();
  const linked = guide.open(39);
  await linked.scroll("at the match", false);
  expect(guide.place()).toBeUndefined();
  await linked.scroll("in 39");
  expect(guide.place()).toEqual([39, "in 39"]);
});

test("a device that lies on page 8 leaves another's page 14, and knows of it", async () => {
  const guide = newGuide();
  const reader = guide.open();
  await reader.go("jump", 8);
  await guide.readElsewhere(14);
  await reader.scroll("drawn again", false);
  await reader.draw(() => reader.sitting.comeBack());
  await guide.open(8).draw();
  expect([guide.place(), reader.shown()[0], reader.sitting.overtaken]).toEqual([[14, ""], 8, true]);
});

test("going Back from a reader that was opened over this one returns the place to it", async () => {
  const guide = newGuide();
  const under = guide.open();
  await under.turn(1);
  await guide.open(4, { peek: true }).turn(1);
  expect(guide.place()).toEqual([5, ""]);
  await under.draw(() => under.sitting.comeBack());
  expect(guide.place()).toEqual([2, ""]);
});

test("two turns on and two back, in one sitting or over two, end at the same paragraph", async () => {
  const guide = newGuide();
  const reader = guide.open();
  await reader.scroll("in 1");
  for (const by of [1, 1, -1, -1]) await reader.turn(by);
  expect(reader.shown()).toEqual([1, "in 1"]);
  await reader.turn(1);
  const later = guide.open();
  await later.turn(-1);
  expect(later.shown()).toEqual([1, "in 1"]);
});

test("another run shows its own place, and nothing is written into it", async () => {
  const guide = newGuide();
  const reader = guide.open();
  await reader.go("jump", 12);
  await reader.scroll("in 12");
  const first = progress().currentRun(guide.id);
  const written = await writesDuring(async () => {
    await startRun(guide.id, "Second");
    await reader.draw();
    expect([reader.shown(), guide.place()]).toEqual([[1, undefined], undefined]);
    await reader.draw(() => switchRun(guide.id, first));
  });
  expect([written, reader.shown()]).toEqual([[], [12, "in 12"]]);
});

test("a reader with no place yet goes to the first that arrives", async () => {
  const guide = newGuide();
  const reader = guide.open();
  await guide.readElsewhere(47);
  expect(reader.shown()[0]).toBe(47);
});
