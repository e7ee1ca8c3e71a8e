import type { MarkdownIt, StateCore } from "markdown-it";
import { quote } from "../../problems";
import { LOST_TEXT } from "../../warningKinds";
import { hidesContent } from "../html/hiding";
import { type Element, element, isElement } from "../tree";
import { warnIn } from "./blockRules";

const DEFINED_HERE = "data-footnote";

/** Definitions of footnotes and links show only where they are used, so an unused one is lost. */
export function definitions(parser: MarkdownIt): void {
  parser.core.ruler.before("strip_references", "unused_links", unusedLinks);
  parser.core.ruler.before("footnote_tail", "unused_footnotes", unusedFootnotes);
}

/** `[Boss]: weak` is a definition to Markdown, and a sentence to its writer. */
function unusedLinks({ tokens, src, env, md }: StateCore): void {
  const written = tokens.filter(({ type }) => type === "reference_definition");
  if (written.length === 0) return;
  const lines = src.split("\n");
  const labels = [...src.matchAll(/\[([^[\]]{1,999})\](?!:)/g)];
  const used = new Set(labels.map(([, label = ""]) => md.utils.normalizeReference(label)));
  for (const { map } of written) {
    const text = lines[map?.[0] ?? 0] ?? "";
    const [, label = "", address = ""] = /\[([^[\]]*)\]: *(\S*)/.exec(text) ?? [];
    if (used.has(md.utils.normalizeReference(label)) || /[/#<]|\.\w|^$/.test(address)) continue;
    const cause = "defines a link that nothing uses. To show it, write \\[ for its first bracket.";
    warnIn(env)((map?.[0] ?? 0) + 1, `${quote(text.trim())} ${cause}`, LOST_TEXT);
  }
}

/** Also leaves a mark where each footnote was written, for `hideFootnotes`. */
function unusedFootnotes(state: StateCore): void {
  const numbers = (state.env.footnotes as { refs?: Record<string, number> } | undefined)?.refs;
  if (!numbers) return;
  const lines = new Map<string, number | undefined>();
  state.tokens = state.tokens.flatMap((token, index) => {
    if (token.type !== "footnote_reference_open") return [token];
    const label = String(token.meta?.label);
    const line = (state.tokens[index + 1]?.map?.[0] ?? -1) + 1 || undefined;
    const number = numbers[`:${label}`] ?? -1;
    if (number < 0) {
      warnIn(state.env)(
        line,
        `Nothing refers to the footnote [^${label}], so it is left out.`,
        LOST_TEXT,
      );
    } else if (lines.has(label)) {
      warnIn(state.env)(
        lines.get(label),
        `The footnote [^${label}] is written again below, so this one is left out.`,
        LOST_TEXT,
      );
    }
    lines.set(label, line);
    const mark = new state.Token("html_block", "", 0);
    mark.content = `<span ${DEFINED_HERE}="fn${number + 1}"></span>`;
    return [mark, token];
  });
}

/** A footnote stands at the page's end, but hides if it was written or only cited in a spoiler. */
export function hideFootnotes(root: Element): void {
  const citedOpenly = new Map<string, boolean>();
  const writtenHidden = new Set<string>();
  const visit = (node: Element, isHidden: boolean): void => {
    const { id = "", href = "", class: classes, [DEFINED_HERE]: defined } = node.attributes;
    if (defined && isHidden) writtenHidden.add(defined);
    if (id.startsWith("fnref"))
      citedOpenly.set(href.slice(1), citedOpenly.get(href.slice(1)) || !isHidden);
    if (classes === "footnote-item" && (writtenHidden.has(id) || !citedOpenly.get(id))) {
      // What cited it was an editor's comment.
      const isOrphan = !citedOpenly.has(id);
      node.children = isOrphan ? [] : [element("details", node.children)];
    }
    for (const child of node.children) {
      if (isElement(child))
        visit(child, isHidden || (hidesContent(node) && child.tag !== "summary"));
    }
  };
  visit(root, false);
}
