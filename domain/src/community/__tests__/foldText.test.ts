import { expect, test } from "vitest";
import { foldText } from "../foldText";

test.each(["\n", "\r\n", " \n", "\u2028"])("1,990 of %j make one blank line", (lineBreak) => {
  const { whole, opening } = foldText(`Top${lineBreak.repeat(1990)}end`);
  expect([whole.replaceAll(" ", ""), opening]).toEqual(["Top\n\nend", null]);
});

test.each([
  ["a\n".repeat(900), `${"a\n".repeat(7)}a…`],
  ["🎮".repeat(900), `${"🎮".repeat(600)}…`],
])("a long comment opens with its start", (text, opening) => {
  expect(foldText(text)).toEqual({ whole: text, opening });
});
