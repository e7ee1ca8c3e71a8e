import type { StateBlock } from "markdown-it";
import { CALLOUT_KINDS } from "../vocabulary";

/** A stretch of blocks that a tool draws as a callout, a shut block or a tab. */
export interface Box {
  /** As the editor wrote it, such as `tip` or `spoiler`. */
  name: string;
  title: string;
  isShut?: boolean;
}

const SHUT =
  /^(spoilers?|details|hid(e|den)\w*|secret|solution|answer|collaps\w+|expand|fold\w*|dropdown|toggle|accordion)$/i;
const UNFRAMED = /^(tabs?|tab-item|tab-set|code-group|center|left|right|div)$/i;
const WARNS = /^(attention|error|fail(ure)?|bug|missing|missable)$/i;

/** The element that stands for a box, and the title that it shows. */
export function formOf({ name, title, isShut }: Box): { tag: string; kind: string; title: string } {
  const word = name.charAt(0).toUpperCase() + name.slice(1).toLowerCase();
  if (SHUT.test(name)) return { tag: "details", kind: "", title };
  if (isShut) return { tag: "details", kind: "", title: title || word };
  if (UNFRAMED.test(name)) return { tag: "div", kind: "", title };
  const kind = CALLOUT_KINDS.get(name.toLowerCase());
  return {
    tag: "aside",
    kind: kind ?? (WARNS.test(name) ? "warning" : "note"),
    title: title || (kind ? "" : word),
  };
}

/** The lines after `line`, up to `end`, are the box's content. */
export function pushBox(state: StateBlock, box: Box, line: number, end: number, indent = 0): void {
  const { tag, kind, title } = formOf(box);
  const opening = state.push("box_open", tag, 1);
  opening.map = [line, end];
  if (kind) opening.attrSet("class", kind);
  if (title) {
    const tags = tag === "details" ? ["summary"] : ["p", "strong"];
    for (const each of tags) state.push("title_open", each, 1).block = false;
    Object.assign(state.push("inline", "", 0), { content: title, children: [] });
    for (const each of tags.reverse()) state.push("title_close", each, -1).block = false;
  }
  const { parentType, lineMax, blkIndent } = state;
  Object.assign(state, { parentType: "container", lineMax: end, blkIndent: blkIndent + indent });
  state.md.block.tokenize(state, line + 1, end);
  Object.assign(state, { parentType, lineMax, blkIndent, line: end });
  state.push("box_close", tag, -1);
}
