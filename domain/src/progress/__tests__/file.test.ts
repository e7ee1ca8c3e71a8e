import { readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  PROGRESS_FILE_BYTES,
  ProgressFileError,
  readProgressFile,
  writeProgressFile,
} from "../file";
import type { ProgressRecord } from "../record";

const NOW = new Date("2027-02-01T00:00:00Z");
// Written by the first release. Never edit it: every later release must open it.
const VERSION_1 = readFileSync(new URL("fixtures/progress-v1.json", import.meta.url), "utf8");
const withProgress = (progress: unknown) => JSON.stringify({ ...JSON.parse(VERSION_1), progress });

test("a version 1 file opens, also as a Windows editor saves it", () => {
  const records = readProgressFile(VERSION_1, NOW);
  expect(records.map(({ kind, id }) => `${kind} ${id}`)).toEqual([
    "found vale~surface~shard-1",
    "found vale~surface~shard-2",
    "bookmark vale~belfry",
    "read vale~belfry",
    "position vale",
  ]);
  expect(records[4]).toMatchObject({ updatedAt: 1799000004000, value: { order: 3 } });
  expect(readProgressFile(`\ufeff${VERSION_1.replaceAll("\n", "\r\n")}`, NOW)).toEqual(records);
});

test("a file gives back what was written, without removals", () => {
  const tick = fc.record({
    kind: fc.constant("found" as const),
    id: fc.string({ minLength: 1, unit: "grapheme" }),
    updatedAt: fc.integer({ min: 0, max: NOW.getTime() }),
    value: fc.constantFrom(true as const, null),
  });
  fc.assert(
    fc.property(fc.uniqueArray(tick, { selector: ({ id }) => id }), (records: ProgressRecord[]) => {
      expect(readProgressFile(writeProgressFile(records, NOW), NOW)).toEqual(
        records.filter(({ value }) => value !== null),
      );
    }),
  );
});

test("runs and a later release's kinds travel, and what belongs to the device does not", () => {
  const record = (kind: string, value: unknown) => ({ kind, id: "g", updatedAt: 1, value });
  const kept = [record("note@r2", "At the gate"), record("rating", { stars: 4 })];
  const file = writeProgressFile(
    [...kept, record("playingHere", "r2"), record("download", true)],
    NOW,
  );
  expect(readProgressFile(file, NOW)).toEqual(kept);
});

test("of two rows for one id the later counts, and no time lies ahead", () => {
  const rows = [
    ["g~p", 4e12, "new"],
    ["g~p", 5, "old"],
  ];
  expect(readProgressFile(withProgress({ read: rows }), NOW)).toEqual([
    { kind: "read", id: "g~p", updatedAt: NOW.getTime(), value: "new" },
  ]);
});

test.each([
  ["nothing", "", "notProgress"],
  ["a spreadsheet", "x,y\n1,2", "notProgress"],
  ["other JSON", "[1, 2]", "notProgress"],
  ["half a file", VERSION_1.slice(0, 200), "damaged"],
  ["a row without a time", withProgress({ found: [["a~b", null, true]] }), "damaged"],
  ["a removal", withProgress({ found: [["a~b", 1, null]] }), "damaged"],
  ["a wrong value", withProgress({ position: [["a", 1, true]] }), "damaged"],
  ["a later format", VERSION_1.replace('"version": 1', '"version": 3'), "newerVersion"],
  ["too much", " ".repeat(PROGRESS_FILE_BYTES + 1), "tooLarge"],
] as const)("%s is refused with its cause", (_, text, fault) => {
  expect(() => readProgressFile(text, NOW)).toThrow(new ProgressFileError(fault));
});
