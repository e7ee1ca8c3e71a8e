import sanitizeHtml from "sanitize-html";
import { oneLine, shortHash } from "../names";
import { type Element, elementsIn, isElement, isTyped, type Node, textIn } from "./tree";
import { ATTRIBUTES, BLOCKS, INLINES, UNSPACED, VOID } from "./vocabulary";

const CONTRACT: sanitizeHtml.IOptions = {
  allowedTags: [...BLOCKS, ...INLINES],
  allowedAttributes: {
    ...ATTRIBUTES,
    li: ["data-step", "data-tick", "data-tags"],
    a: ["href", "title", "data-width", "data-height"],
    span: ["data-raw"],
    "*": ["id", "dir", "lang"],
  },
  allowedClasses: {
    span: ["spoiler"],
    aside: ["callout", "callout-note", "callout-tip", "callout-warning"],
    li: ["task", "task-done"],
    "*": ["typed"],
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
  const lines: string[] = [];
  let line = "";
  const endLine = (): void => {
    if (line) lines.push(line);
    line = "";
  };
  const visit = (node: Node): void => {
    if (!isElement(node)) return void (line += node);
    // Spaces left at the end of a wrapped line become a `br`, and say nothing new.
    if (node.tag === "br") line += " ";
    if (BLOCKS.has(node.tag)) endLine();
    node.children.forEach(visit);
    if (BLOCKS.has(node.tag)) endLine();
  };
  nodes.forEach(visit);
  endLine();
  return lines.join("\n");
}

/** Follows the title, words, links and pictures, and not how they are marked up or spaced. */
export function revisionOf(title: string, nodes: Node[]): string {
  const text = (nodes.some(isTyped) ? typedText(nodes) : plainText(nodes))
    .replace(/(?<![ \t])[ \t]+$/gm, "")
    .replaceAll("\u00a0", " ")
    .replace(SPACE_BESIDE_UNSPACED, "");
  return shortHash(JSON.stringify([title, text, elementsIn(nodes).flatMap(meaningOf)]), 10);
}

/** Where a text file's lines end matters only in its drawings. */
function typedText(blocks: Node[]): string {
  return blocks
    .map((block) =>
      isElement(block, "pre") ? plainText([block]).trimEnd() : oneLine(plainText([block])),
    )
    .filter(Boolean)
    .join(" ");
}

/** What an element tells a player that its words do not. */
function meaningOf({ tag, attributes, children }: Element): string[] {
  const { href, src, class: classes } = attributes;
  if (src) return [src];
  if (href || tag === "del" || classes === "task task-done") {
    return [href ?? tag, textIn(children).replace(/\s/g, "")];
  }
  // Which cells are empty decides the column that a value is in.
  if (tag === "tr") return [children.map((cell) => Number(textIn([cell]) !== "")).join("")];
  return [];
}
