import MarkdownIt from "markdown-it";
import container from "markdown-it-container";
import footnote from "markdown-it-footnote";
import { LIMITS } from "../limits";
import { takeStepSettings } from "../steps/stepMarks";
import {
  addNode,
  type Element,
  element,
  headingLevel,
  isElement,
  type Node,
  parseHtml,
} from "./tree";
import { CALLOUT_KINDS, isHtmlTag } from "./vocabulary";

type Plugin = (parser: typeof markdown, ...options: unknown[]) => void;
type Tokens = { content: string; info: string; nesting: number }[];

const markdown = new MarkdownIt({ html: true, linkify: true });
const { escapeHtml } = markdown.utils;

// Past its own limit the library drops text silently; ours refuses the page with a message.
Object.assign(markdown.options, { maxNesting: LIMITS.nesting + 10 });
markdown.linkify.set({ fuzzyLink: false });
// Addresses stay as typed until links are resolved, which also decides which are allowed.
markdown.normalizeLink = (address) => address;
markdown.validateLink = () => true;
markdown.use(footnote as unknown as Plugin);
markdown.renderer.rules.footnote_anchor = () => "";
markdown.renderer.rules.html_inline = markdown.renderer.rules.html_block = (tokens, index) =>
  // `/give <player>` is prose, not an element.
  (tokens[index]?.content ?? "").replace(
    /<\/?([a-z][\w-]*)(?![\w-])[^<>]*>/gi,
    (whole, tag: string) => (isHtmlTag(tag.toLowerCase()) ? whole : escapeHtml(whole)),
  );

addContainer(["spoiler", "details"], "details", (_, title) =>
  title ? `<details><summary>${title}</summary>` : "<details>",
);
addContainer(
  [...CALLOUT_KINDS.keys()],
  "aside",
  (name, title) => `<aside class="${name}">${title && `<p><strong>${title}</strong></p>`}`,
);

/** `::: name Title`, closed by `:::`. */
function addContainer(
  names: string[],
  tag: string,
  opening: (name: string, title: string) => string,
): void {
  const partsOf = (info: string): [name: string, title: string] => {
    const [name = "", ...title] = info.trim().split(" ");
    return [name.toLowerCase(), title.join(" ")];
  };
  markdown.use(container as unknown as Plugin, tag, {
    validate: (info: string) => names.includes(partsOf(info)[0]),
    render(tokens: Tokens, index: number) {
      if (tokens[index]?.nesting !== 1) return `</${tag}>`;
      const [name, title] = partsOf(tokens[index].info);
      return opening(name, escapeHtml(title));
    },
  });
}

export function parseMarkdown(source: string, file: string): Element {
  const root = parseHtml(markdown.render(source), file);
  applyConventions(root);
  return root;
}

/** What GitHub, Discord and documentation generators add to Markdown. */
function applyConventions(node: Element): void {
  if (node.tag === "code" || node.tag === "pre") return;
  if (node.tag === "blockquote") markCallout(node);
  else if (node.tag === "li") markTask(node);
  else if (headingLevel(node)) takeHeadingId(node);
  node.children.forEach((child, index) => {
    if (isElement(child)) return applyConventions(child);
    const before = node.children[index - 1];
    if (isElement(before, "img") || isElement(before, "a")) {
      node.children[index] = child.replace(/^\{:? ?(?:[.#]|[\w-]+=)[^{}\n]*\}/, "");
    }
  });
  if (node.children.some((child) => !isElement(child) && child.includes("||"))) {
    node.children = withSpoilers(node.children);
  }
}

/** Removes a pattern from the start of an element's text, and returns its first group. */
function takePrefix(node: Element, pattern: RegExp): string | undefined {
  const first = node.children.find((child) => isElement(child) || child.trim());
  if (isElement(first)) return first.tag === "p" ? takePrefix(first, pattern) : undefined;
  const match = first && pattern.exec(first);
  if (!match) return undefined;
  node.children[node.children.indexOf(first)] = first.slice(match[0].length);
  return match[1];
}

const CALLOUT = new RegExp(String.raw`^\[!(${[...CALLOUT_KINDS.keys()].join("|")})\]`, "i");

function markCallout(node: Element): void {
  const kind = takePrefix(node, CALLOUT);
  if (kind) Object.assign(node, { tag: "aside", attributes: { class: kind } });
}

function markTask(node: Element): void {
  const mark = takePrefix(node, /^\[([ xX])\]\s/);
  if (!mark) return;
  node.attributes.class = mark === " " ? "task" : "task task-done";
  takeStepSettings(node);
}

function takeHeadingId(node: Element): void {
  const last = node.children.at(-1);
  const match = typeof last === "string" && /\{#([^\s{}#]+)\}$/.exec(last);
  if (!match) return;
  node.children[node.children.length - 1] = last.slice(0, match.index);
  node.attributes.id = match[1] ?? "";
}

/** `||text||`. With a space after the first pair, as in `a || b`, it is only text. */
function withSpoilers(children: Node[]): Node[] {
  const pieces = children.flatMap((child): Node[] =>
    isElement(child) ? [child] : child.split(/(\|\|)/).filter(Boolean),
  );
  const output: Node[] = [];
  let hidden: Node[] | undefined;
  pieces.forEach((piece, index) => {
    const next = pieces[index + 1];
    if (piece === "||" && hidden) {
      output.push(element("span", hidden, { class: "spoiler" }));
      hidden = undefined;
    } else if (piece === "||" && (isElement(next) || /^[^\s|]/.test(next ?? ""))) hidden = [];
    else addNode(hidden ?? output, piece);
  });
  if (hidden) for (const piece of ["||", ...hidden]) addNode(output, piece);
  return output;
}
