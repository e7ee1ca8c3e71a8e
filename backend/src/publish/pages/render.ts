import sanitizeHtml from "sanitize-html";
import { shortHash } from "../names";
import { isElement, type Node } from "./tree";
import { ATTRIBUTES, BLOCKS, INLINES, UNSPACED, VOID } from "./vocabulary";

const CONTRACT: sanitizeHtml.IOptions = {
  allowedTags: [...BLOCKS, ...INLINES],
  allowedAttributes: { ...ATTRIBUTES, "*": ["id", "dir", "lang"] },
  allowedClasses: {
    span: ["spoiler"],
    aside: ["callout", "callout-note", "callout-tip", "callout-warning"],
    li: ["task", "task-done"],
  },
  allowedSchemes: ["http", "https", "mailto", "page", "marker", "item", "checklist"],
  allowedSchemesByTag: { img: [] },
  allowProtocolRelative: false,
};
const ESCAPES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };
const SPACE_BESIDE_UNSPACED = new RegExp(` (?=${UNSPACED})|(?<=${UNSPACED}) `, "g");

/** The tree is already clean; the sanitiser is the last word on what may reach a reader. */
export function safeHtml(nodes: Node[]): string {
  return sanitizeHtml(toHtml(nodes), CONTRACT);
}

export function toHtml(nodes: Node[]): string {
  let html = "";
  for (const node of nodes) {
    if (!isElement(node)) {
      html += escape(node);
      continue;
    }
    const attributes = Object.entries(node.attributes)
      .map(([name, value]) => ` ${name}="${escape(value)}"`)
      .join("");
    const content = toHtml(node.children);
    if (node.tag === "span" && !attributes) html += content;
    else if (VOID.has(node.tag)) html += `<${node.tag}${attributes}>`;
    else html += `<${node.tag}${attributes}>${content}</${node.tag}>`;
  }
  return html;
}

function escape(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ESCAPES[character] ?? character);
}

/** What a player reads, with a line break between blocks. */
export function plainText(nodes: Node[]): string {
  return flatten(nodes, () => "");
}

/** Follows the title, words, links and pictures, and not how they are marked up. */
export function revisionOf(title: string, nodes: Node[]): string {
  const content = flatten(nodes, (tag, { href, src, class: classes }) => {
    // Struck-out text and a ticked task say something else than the same words without.
    const meaning = href ?? src ?? (tag === "del" || classes === "task task-done" ? tag : "");
    return meaning && `\0${meaning}\0`;
  });
  return shortHash(`${title}\n${content.replace(SPACE_BESIDE_UNSPACED, "")}`, 10);
}

function flatten(
  nodes: Node[],
  markOf: (tag: string, attributes: Record<string, string>) => string,
): string {
  const lines: string[] = [];
  let line = "";
  let marks = "";
  const endLine = (): void => {
    if (line) lines.push(line);
    line = "";
  };
  const visit = (node: Node): void => {
    if (!isElement(node)) return void (line += node);
    const breaks = BLOCKS.has(node.tag) || node.tag === "br";
    if (breaks) endLine();
    const mark = markOf(node.tag, node.attributes);
    if (mark) marks += `${lines.length}${mark}`;
    node.children.forEach(visit);
    if (breaks) endLine();
  };
  nodes.forEach(visit);
  endLine();
  return lines.join("\n") + marks;
}
