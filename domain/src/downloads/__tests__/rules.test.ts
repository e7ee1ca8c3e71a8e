import fc from "fast-check";
import { expect, test } from "vitest";
import { GRACE_MS, graceEnd } from "../lapse";
import { bytesOf, PART_BYTES, PART_FILES, splitIntoParts } from "../parts";

test("parts hold every file once, within the limits, and the server accepts each", () => {
  const sizes = fc.oneof(
    fc.array(fc.nat(3 * PART_BYTES)),
    fc.array(fc.nat(9000), { minLength: 600, maxLength: 700 }),
  );
  fc.assert(
    fc.property(sizes, (list) => {
      const files = list.map((bytes, n) => ({ name: String(n), bytes }));
      const parts = splitIntoParts(files);
      expect(parts.flat()).toEqual(files);
      for (const part of parts) {
        expect(part.length).toBeLessThanOrEqual(PART_FILES);
        expect(part.length === 1 || bytesOf(part) <= PART_BYTES).toBe(true);
        expect(splitIntoParts(part)).toEqual([part]);
      }
    }),
    { numRuns: 30 },
  );
});

const held = (kind, active, endsAt) => ({ kind, active, endsAt, gameId: null });
const [MARCH, JUNE] = ["2027-03-01T00:00:00.000Z", "2027-06-01T00:00:00.000Z"];
const LATER = Date.parse("2028-01-01");

test("an end date that passes unconfirmed is not a lapse", () => {
  expect(graceEnd([held("premium", true, MARCH)], null, LATER)).toBeNull();
  expect(graceEnd([held("premium", false, MARCH), held("legend", true, null)], 5, 0)).toBeNull();
});

test("seven days run from the end of the last plan that gave downloads", () => {
  const plans = [held("premium", false, MARCH), held("adfree", false, JUNE)];
  expect(graceEnd(plans, null, LATER)).toBe(Date.parse("2027-03-08"));
  expect(graceEnd([...plans, held("legend", false, JUNE)], 5, LATER)).toBe(
    Date.parse("2027-06-08"),
  );
});

test("without an end date they run from the first hearing", () => {
  expect(graceEnd([], null, 100)).toBe(100 + GRACE_MS);
  expect(graceEnd([], 100 + GRACE_MS, LATER)).toBe(100 + GRACE_MS);
});
