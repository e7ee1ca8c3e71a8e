const FOLD = { lines: 8, characters: 600 };
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** A comment without runs of blank lines, and its opening when it is too long to show at once. */
export function foldText(text: string): { whole: string; opening: string | null } {
  const lines = text
    .split(LINE_BREAK)
    .filter((line, place, all) => line.trim() !== "" || !!all[place - 1]?.trim());
  const whole = lines.join("\n");
  const opening = [...lines.slice(0, FOLD.lines).join("\n")].slice(0, FOLD.characters).join("");
  return { whole, opening: opening === whole ? null : `${opening.trimEnd()}…` };
}
