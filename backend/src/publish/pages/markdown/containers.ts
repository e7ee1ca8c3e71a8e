import type { MarkdownIt, StateBlock } from "markdown-it";
import { quote } from "../../problems";
import { REDRAWN } from "../remarks";
import { indentAt, INTERRUPTS, lineText, warnIn } from "./blockRules";
import { type Box, pushBox } from "./boxes";

/** `open` captures the fence, the name and the rest; `close` captures the fence. */
interface Spelling {
  open: RegExp;
  close: RegExp;
}

const TAGS = "spoiler|details|expand|hideToggle|fold|hint|note|notice|tabs|tab";
const SPELLINGS: Spelling[] = [
  // markdown-it, Docusaurus, VitePress, Pandoc and MyST
  { open: /^(:{3,}) *(?:\{\.?)?([a-z][\w-]*)\}?(?!.*:::$)(.*)$/i, close: /^(:{3,})$/ },
  // Python Markdown's blocks
  { open: /^(\/{3,}) ([a-z][\w-]*)(?: *\|(.*))?$/, close: /^(\/{3,})$/ },
  // GitBook, Jekyll and Hexo
  {
    open: new RegExp(`^(\\{%) *(${TAGS})\\b([^%]*)%\\}$`),
    close: new RegExp(`^(\\{%) *end(?:${TAGS}) *%\\}$`),
  },
  // Hugo
  {
    open: new RegExp(`^(\\{\\{)[<%] *(${TAGS})\\b([^{}]*)[>%]\\}\\}$`),
    close: new RegExp(`^(\\{\\{)[<%] */(?:${TAGS}) *[>%]\\}\\}$`),
  },
];
const CODE_FENCE = /^(`{3,}(?=[^`]*$)|~{3,})/;
/** Zulip, mdbook-admonish and Obsidian put a box in a code fence. */
const FENCED_BOX =
  /^(`{3,}|~{3,}) *(?:(spoiler)\b|admonish\b(?: +([a-z]+)(?![\w=]))?|ad-([a-z]+))(.*)$/;
const LIST_MARKS = /^(?:(?:[-*+:]|\d+[.)]) +)+/;
const LONGEST_OPENING = 600;

/** Boxes between an opening and a closing line. They nest, also where their fences are equal. */
export function containers(parser: MarkdownIt): void {
  parser.block.ruler.before("table", "container", container, INTERRUPTS);
}

function container(state: StateBlock, line: number, limit: number, silent: boolean): boolean {
  if (!":/{`~".includes(state.src.charAt((state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0))))
    return false;
  const text = lineText(state, line);
  if (indentAt(state, line) >= 4 || text.length > LONGEST_OPENING) return false;
  const spelling = SPELLINGS.find(({ open }) => open.test(text));
  const [, fence, ...parts] = (spelling?.open ?? FENCED_BOX).exec(text) ?? [];
  if (!fence) return false;
  if (silent) return true;

  const rest = parts.pop() ?? "";
  const { end, isClosed } = closingLine(state, line, limit, fence, spelling);
  if (!isClosed) {
    warnIn(state.env)(
      line + 1,
      `${quote(text)} is never closed, so it takes in what follows.`,
      REDRAWN,
    );
  }
  pushBox(state, boxOf(parts.find(Boolean) ?? "note", rest.trim()), line, end);
  state.line = end + Number(isClosed);
  return true;
}

function closingLine(
  state: StateBlock,
  line: number,
  limit: number,
  fence: string,
  spelling: Spelling | undefined,
): { end: number; isClosed: boolean } {
  const open = spelling ? [fence] : [];
  let code = spelling ? "" : fence;
  for (let end = line + 1; end < limit; end++) {
    const whole = lineText(state, end);
    if (whole && indentAt(state, end) < 0) return { end, isClosed: false };
    if (whole.length > LONGEST_OPENING) continue;
    const text = code ? whole : whole.replace(LIST_MARKS, "");
    const codeFence = CODE_FENCE.exec(text)?.[0];
    if (code) code = codeFence === text && text.startsWith(code) ? "" : code;
    else if (codeFence) code = codeFence;
    else {
      const [opened, closed] = [spelling?.open.exec(text)?.[1], spelling?.close.exec(text)?.[1]];
      if (opened) open.push(opened);
      // A closing fence ends the innermost box of its length, and whatever was left open in that.
      else if (closed && open.includes(closed)) open.length = open.lastIndexOf(closed);
      else if (closed && closed.length > (open.at(-1) ?? "").length) open.pop();
    }
    if (open.length === 0 && !code) return { end, isClosed: true };
  }
  return { end: limit, isClosed: false };
}

/** What follows the name is a title, or settings such as `style="tip" title="Hint"`. */
function boxOf(name: string, rest: string): Box {
  const setting = (names: string): string | undefined =>
    new RegExp(`\\b(?:${names})=(?:"([^"]*)"|(\\w+))`).exec(rest)?.slice(1).find(Boolean);
  const words = rest
    .replace(/\b\w+=(?:"[^"]*"|\w+)|\{[.#][^{}]*\}$/g, "")
    .replace(/^\{ *\}$/, "")
    .trim();
  const title = setting("title|summary|label") ?? words.replace(/^["[](.*)["\]]$/, "$1");
  const isShut = setting("collapsible|collapse") === "true";
  const kind = /^(hint|note|notice)$/.test(name) ? setting("style|type") : undefined;
  return { name: kind ?? name, title, isShut };
}
