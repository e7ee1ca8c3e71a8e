import { oneLine } from "../../names";
import { quote } from "../../problems";
import { LOST_TEXT } from "../../warningKinds";
import { FURNITURE, REDRAWN, type Warn } from "../remarks";
import { classesOf, type Element, element, elementsIn, isElement, type Node } from "../tree";
import { DROPPED, MEDIA } from "../vocabulary";

/** What these hold was never text for a reader. */
const UNREAD = new Set(["head", "title", "script", "style", "template", "annotation"]);

/** Scripts, and the controls and menus of the site that a page was saved from. */
export function isFurniture(node: Element): boolean {
  const { role, href = "#" } = node.attributes;
  if (DROPPED.has(node.tag) || role === "dialog" || role === "navigation") return true;
  const classes = classesOf(node);
  if (isDocsComment(node)) return true;
  if (classes.includes("modal") || classes.includes("headerlink")) return true;
  const looksLikeButton = role === "button" || classes.includes("btn");
  return looksLikeButton && (node.tag !== "a" || href.startsWith("#"));
}

/** Google Docs exports the comments in a document's margin, each with a mark in the text. */
function isDocsComment({ tag, attributes, children: [first] }: Element): boolean {
  const link = tag === "div" && isElement(first, "p") ? first.children[0] : undefined;
  return /^cmnt(_ref)?\d+$/.test((isElement(link, "a") ? link.attributes.id : attributes.id) ?? "");
}

/** Names the words that tidying will remove or flatten. */
export function warnOfLosses(node: Element, warn: Warn): void {
  if (UNREAD.has(node.tag)) return;
  if (node.tag === "math") {
    return warn(
      node.line,
      "A formula is shown as its bare letters. Use <sup> and <sub>, or a picture.",
      REDRAWN,
    );
  }
  const isMedia = MEDIA.has(node.tag);
  if (!isFurniture(node) && !isMedia) {
    for (const child of node.children) if (isElement(child)) warnOfLosses(child, warn);
    return;
  }
  const words = oneLine(wordsIn(node));
  if (!/[\p{L}\p{N}]/u.test(words) || (isMedia && linkToMedia(node).length > 0)) return;
  const isControl = !isMedia && !["svg", "textarea", "noscript"].includes(node.tag);
  warn(
    node.line,
    `${quote(words)} is in a <${node.tag}> that is left out.`,
    isControl ? FURNITURE : LOST_TEXT,
  );
}

function wordsIn(node: Node): string {
  if (!isElement(node)) return node;
  return UNREAD.has(node.tag) ? "" : node.children.map(wordsIn).join(" ");
}

export function linkToMedia(node: Element): Node[] {
  const address = elementsIn([node])
    .map(({ attributes }) => attributes.src ?? attributes.data)
    .find(Boolean);
  if (!address) return [];
  const href = address
    .replace(
      /^(https?:)?\/\/(www\.)?youtube(-nocookie)?\.com\/embed\/([\w-]+)\??/,
      (...parts) => `https://www.youtube.com/watch?v=${parts[4]}&`,
    )
    .replace(/&$/, "");
  const label = node.attributes.title || (node.tag === "audio" ? "Listen" : "Watch the video");
  return [{ ...element("a", [label], { href }), line: node.line, isMedia: !node.attributes.title }];
}
