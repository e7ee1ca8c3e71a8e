import { classesOf, type Element, element, elementsIn, headingLevel, isElement } from "../tree";
import { BLOCKS, FRAMES, SECTIONS, WRAPPERS } from "../vocabulary";
import type { Style } from "./styles";

/** As forums, wikis and stores name it: `spoiler`, `bb_spoiler`, `md-spoiler-text`. */
const SPOILER_CLASS =
  /^(?:(?!no|has|with|show|contains)[a-z_-]{0,20}spoilers?[_-]{0,2}(?:text|content|body|block|inline|box)?|mw-collapsed)$/;

/** True for an element whose markup says that a player must ask to see its content. */
export function hidesContent(node: Element): boolean {
  if (/^(?:details|(?:\w+-)?spoiler)$/.test(node.tag) || "data-spoiler" in node.attributes)
    return true;
  return (
    node.tag !== "body" &&
    !!node.attributes.class &&
    classesOf(node).some((name) => SPOILER_CLASS.test(name))
  );
}

/** True for text that a browser would not show at first: black on black, or folded away. */
export function isOutOfSight(node: Element, style: Style): boolean {
  const { color, background = style["background-color"] } = style;
  if (color && (color === "transparent" || sameColour(color, background))) return true;
  const classes = classesOf(node);
  // Tabs are all meant to be read.
  if (node.attributes.role === "tabpanel" || classes.some((name) => /^tab(?!le)/.test(name)))
    return false;
  if ("hidden" in node.attributes || /display: ?none/i.test(node.attributes.style ?? ""))
    return true;
  const isFolded =
    classes.includes("collapse") && !classes.includes("in") && !classes.includes("show");
  // A script shows such chapters one at a time.
  return (isFolded || style.display === "none") && !elementsIn(node.children).some(headingLevel);
}

function sameColour(a: string, b = ""): boolean {
  const plain = (colour: string): string =>
    colour
      .replace("black", "#000")
      .replace("white", "#fff")
      .replace(/^#(.)(.)(.)$/, "#$1$1$2$2$3$3")
      .replace(/\s/g, "");
  return plain(a) === plain(b);
}

/** Rewrites an element that hides as one of the reader's two spoilers, `details` and a span. */
export function hide(node: Element): void {
  if (node.tag === "details") return;
  const { tag, attributes, children } = node;
  if (tag === "p" || WRAPPERS.has(tag) || SECTIONS.has(tag)) node.tag = "details";
  else if (tag === "span") node.attributes = { ...attributes, class: "spoiler" };
  else if (["table", "ul", "ol", "dl", "pre"].includes(tag) || !BLOCKS.has(tag)) {
    const inner = { ...node, attributes: { ...attributes, class: "" } };
    Object.assign(node, element("span", [inner], { class: "spoiler" }));
  } else if (FRAMES.has(tag)) {
    for (const child of children) if (isElement(child)) hide(child);
  } else node.children = [element("span", children, { class: "spoiler" })];
}
