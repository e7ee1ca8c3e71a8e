import { expect, test } from "vitest";
import { TypedHours } from "../ratingInputs";

test.each([
  ["2.5", 2.5],
  [" 2,5 ", 2.5],
  [".25", 0.25],
  ["", null],
])("%j hours are %j", (typed, hours) => {
  expect(TypedHours.parse(typed)).toBe(hours);
});

test.each(["0", "-1", "1,000", "1e3", "5001", "two", "."])("%j hours are refused", (typed) => {
  expect(TypedHours.safeParse(typed).error?.issues[0]?.message).toMatch(/such as 2.5/);
});
