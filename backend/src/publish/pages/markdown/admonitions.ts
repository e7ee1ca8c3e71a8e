import type { MarkdownIt, StateBlock } from "markdown-it";
import { indentAt, INTERRUPTS, lineText } from "./blockRules";
import { pushBox } from "./boxes";

const OPENING = /^(?:(!!!|\?\?\?\+?) ?([\w-]+)((?: [^"]*)?)|===[!+]{0,2} )(?:"(.*)")?$/;
const INDENT = 4;

/** MkDocs: `!!! tip "Title"`, the shut `??? tip` and the tab `=== "Title"`, over indented lines. */
export function admonitions(parser: MarkdownIt): void {
  parser.block.ruler.before("table", "admonition", admonition, INTERRUPTS);
}

function admonition(state: StateBlock, line: number, limit: number, silent: boolean): boolean {
  if (indentAt(state, line) >= INDENT) return false;
  const [opening, mark, name = "tab", words = "", quoted] =
    OPENING.exec(lineText(state, line)) ?? [];
  if (!opening) return false;
  const first = state.skipEmptyLines(line + 1);
  const hasContent = first < limit && indentAt(state, first) >= 2;
  // Without either, it is someone shouting.
  if (!hasContent && quoted === undefined) return false;
  if (silent) return true;

  const indent = hasContent ? Math.min(INDENT, indentAt(state, first)) : INDENT;
  let end = line + 1;
  for (let next = end; next < limit; next++) {
    if (state.isEmpty(next)) continue;
    // A wrapped line may have lost its indent.
    const isWrapped =
      next === end && next > first && /^[\p{L}\p{N}](?!\d*[.)] )/u.test(lineText(state, next));
    if (indentAt(state, next) < indent && !isWrapped) break;
    if (indentAt(state, next) < indent) state.sCount[next] = state.blkIndent + indent;
    end = next + 1;
  }
  const title = quoted ?? words.replace(/\binline( end)?$/, "").trim();
  pushBox(state, { name, title, isShut: mark === "???" }, line, end, indent);
  return true;
}
