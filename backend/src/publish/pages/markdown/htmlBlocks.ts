import type { MarkdownIt, StateBlock } from "markdown-it";
import { INLINES, SYNONYMS, VOID } from "../vocabulary";
import { libraryRule, lineText } from "./blockRules";

const rawHtml = libraryRule("html_block");
const LOOK_AHEAD = 2000;
/** A comment none of whose lines could open a block, and whether words follow it. */
const SHORT_COMMENT =
  /^<!--(?:[^\n]|\n(?=[ >]*(?:\p{L}|-->)))*?-->( *(?:[^\s<]|<[^a-z/!]|<(?:a|b|i|img|span|abbr)\b))?/u;

/** A comment or a tag that wrapping has put at the start of a line stays in its paragraph. */
export function htmlBlocks(parser: MarkdownIt): void {
  parser.block.ruler.at("html_block", htmlBlock, { alt: ["paragraph", "reference", "blockquote"] });
}

function htmlBlock(state: StateBlock, line: number, limit: number, silent: boolean): boolean {
  const start = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
  if (state.src[start] !== "<") return false;
  const [paragraph = ""] = state.src.slice(start, start + LOOK_AHEAD).split(/\n[ >]*\n/, 1);
  const [comment, hasWords] = SHORT_COMMENT.exec(paragraph) ?? [];
  if (comment && (hasWords || (silent && state.parentType !== "table"))) return false;

  const name = /^<(\w+)/.exec(paragraph)?.[1]?.toLowerCase() ?? "";
  const isInline = INLINES.has(SYNONYMS.get(name) ?? name);
  const endsHere = VOID.has(name) || paragraph.toLowerCase().includes(`</${name}>`);
  const opensBlock = /^<(?:div|table|p|[uo]l|h\d|center)\b/i.test(lineText(state, line + 1));
  return !(isInline && endsHere && !opensBlock) && rawHtml(state, line, limit, silent);
}
