import MarkdownIt, { type Env, type StateBlock } from "markdown-it";
import type { Warn } from "../remarks";

type BlockRule = (state: StateBlock, line: number, limit: number, silent: boolean) => boolean;

/** For a rule whose opening line ends the block before it. */
export const INTERRUPTS = { alt: ["paragraph", "reference", "blockquote", "list"] };

/** The library's own rule of that name, for one of ours to build on. */
export function libraryRule(name: string): BlockRule {
  return new MarkdownIt("zero").enable(name).block.ruler.getRules("")[0] as BlockRule;
}

export function warnIn(env: Env): Warn {
  return env.warn as Warn;
}

export function lineText({ src, bMarks, tShift, eMarks }: StateBlock, line: number): string {
  return src.slice((bMarks[line] ?? 0) + (tShift[line] ?? 0), eMarks[line]).trimEnd();
}

/** How far a line is indented inside the block that holds it. */
export function indentAt(state: StateBlock, line: number): number {
  return (state.sCount[line] ?? 0) - state.blkIndent;
}
