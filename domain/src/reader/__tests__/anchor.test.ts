import fc from "fast-check";
import { expect, test } from "vitest";
import { anchorOf, fitOf, sceneOf } from "../anchor";

const paragraphs = (count, word = "Step") =>
  Array.from(
    { length: count },
    (_, n) => `${word} ${n} begins at the gate and ends by ${word} ${n}.`,
  );
const refind = (before, index, after, share = 0.5) =>
  fitOf(after, anchorOf(before, { index, share })).spot;

test("an unchanged page gives back the same spot, even among equal blocks", () => {
  const texts = fc.array(fc.constantFrom("Go left.", "Go right.", ""), { minLength: 1 });
  fc.assert(
    fc.property(texts, fc.nat(), (page, n) => {
      const index = n % page.length;
      expect(refind(page, index, page)).toEqual({ index, share: 0.5 });
    }),
  );
});

test("a block is found wherever insertions and removals have put it", () => {
  const page = paragraphs(30);
  fc.assert(
    fc.property(fc.nat(29), fc.nat(40), fc.subarray(page), (index, added, removed) => {
      const kept = page.filter((text) => text === page[index] || !removed.includes(text));
      const after = [...paragraphs(added, "New"), ...kept];
      expect(after[refind(page, index, after).index]).toBe(page[index]);
    }),
  );
});

test("a rewritten block is found by its neighbours, and opens at its start", () => {
  const page = paragraphs(30);
  const after = [...paragraphs(7, "New"), ...page.with(12, "Entirely other words.")];
  expect(refind(page, 12, after)).toEqual({ index: 19, share: 0 });
});

test("an edited block is found by its first words when its neighbours are gone", () => {
  const page = paragraphs(30);
  const after = [...paragraphs(3, "New"), `${page[12]} Mind the gap.`, ...paragraphs(20, "Other")];
  expect(refind(page, 12, after).index).toBe(3);
});

test("a removed block gives way to the one next to it", () => {
  const page = paragraphs(30);
  const after = [...paragraphs(9, "New"), ...page.toSpliced(12, 1)];
  expect([page[11], page[13]]).toContain(after[refind(page, 12, after).index]);
});

test("a repeated block is told from its twins by what is around it", () => {
  const page = ["North", "Open the chest.", "East", "Open the chest.", "South"];
  expect(refind(page, 3, ["A", "B", ...page]).index).toBe(5);
});

test("a page with nothing in common opens as far down as it can", () => {
  expect(refind(paragraphs(30), 25, paragraphs(4, "Different")).index).toBe(3);
});

test.each(["", "2 4 0.5 a b c", "1 x y", "nonsense", "+open:abc +end"])(
  "the anchor %j leads to the top",
  (anchor) => {
    expect(fitOf(paragraphs(5), anchor)).toBeNull();
  },
);

test("the scene rides along without changing where an anchor leads", () => {
  const [page, scene] = [paragraphs(9), { opened: ["a1", "b2"], atEnd: true }];
  const anchor = anchorOf(page, { index: 4, share: 0.25 }, scene);
  expect([fitOf(page, anchor).spot, sceneOf(anchor)]).toEqual([{ index: 4, share: 0.25 }, scene]);
  expect(anchorOf(page, null, { opened: [], atEnd: false })).toBe("");
});
