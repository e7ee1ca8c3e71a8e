import type { MarkdownIt, StateBlock, Token } from "markdown-it";
import { quote } from "../../problems";
import { REDRAWN } from "../remarks";
import { libraryRule, lineText, warnIn } from "./blockRules";

const plainTable = libraryRule("table");

const WIKI_LINK = String.raw`\[\[[^[\]]*\]\]|\{\{spoiler\|[^{}]*\}\}`;
const SPOILER = String.raw`\|\|[^|\s](?:[^|]|(?<=\\|\[\[[^[\]|]{0,300})\|){0,2000}\|\|`;
/** The pipes in these never divide cells. `a||b||c` may, so it is tried only in a row too long. */
const CERTAIN = new RegExp(String.raw`(${WIKI_LINK}|(?<=[\s(*])${SPOILER}|\\\|)|\|`, "g");
const LIKELY = new RegExp(String.raw`(${WIKI_LINK}|${SPOILER}|\x60[^\x60]*\x60|\\\|)|\|`, "g");

/** Tables that lose no cell to a spoiler, a wiki link or a header that is too short. */
export function wholeTables(parser: MarkdownIt): void {
  parser.block.ruler.at("table", table, { alt: ["paragraph", "reference"] });
}

function table(state: StateBlock, line: number, limit: number, silent: boolean): boolean {
  const start = state.tokens.length;
  if (!plainTable(state, line, limit, silent)) return false;
  let row: { line: number; cells: Token[] } | undefined;
  for (const token of state.tokens.splice(start)) {
    if (token.type === "tr_open" && token.map) row = { line: token.map[0], cells: [] };
    else if (token.type === "inline") row?.cells.push(token);
    else if (token.type === "tr_close" && row && row.line > line)
      refill(state, row.line, row.cells);
    state.tokens.push(token);
  }
  return true;
}

function refill(state: StateBlock, line: number, cells: Token[]): void {
  const text = lineText(state, line);
  let written = cellsOf(text, CERTAIN);
  if (written.length > cells.length) written = cellsOf(text, LIKELY);
  cells.forEach((cell, index) => (cell.content = written[index] ?? ""));
  const extra = written.slice(cells.length).filter(Boolean);
  const last = cells.at(-1);
  if (extra.length === 0 || !last) return;
  last.content = [last.content, ...extra].join(" | ");
  warnIn(state.env)(
    line + 1,
    `This row has more cells than the header, so ${quote(extra.join(" | "))} joins its last cell.`,
    REDRAWN,
  );
}

function cellsOf(row: string, pattern: RegExp): string[] {
  // The library has replaced every NUL in the source.
  const cells = row
    .replace(pattern, (_, kept?: string) => kept?.replaceAll("\\|", "|") ?? "\0")
    .split("\0");
  if (cells[0] === "") cells.shift();
  if (cells.at(-1) === "") cells.pop();
  return cells.map((cell) => cell.trim());
}
