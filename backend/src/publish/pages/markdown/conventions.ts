import { takeStepSettings } from "../../steps/stepMarks";
import {
  classesOf,
  type Element,
  element,
  headingLevel,
  isElement,
  type Node,
  textIn,
} from "../tree";
import { type Box, formOf } from "./boxes";

const CALLOUT = /^\[!([a-z-]+)(?:\|[^\]]*)?\]([+-]?)[ \t]*/i;
const CONTENTS_MARK = /^\s*(?:\[toc\]|\{:toc\})\s*$/i;
/** What generators let an editor write at the end of a heading or a paragraph. */
const SETTINGS = /(?:\{:?\s*[#.][^{}]*\}|\{docsify-ignore[\w-]*\}|\s:id=\S+|\s\^[a-z\d]{6})\s*$/;

/** What GitHub, Obsidian and documentation generators add to Markdown. */
export function applyConventions(node: Element): void {
  if (node.tag === "code" || node.tag === "pre") return;
  if (node.tag === "blockquote") markCallout(node);
  else if (node.tag === "li") markTask(node);
  else if (node.tag === "p") markParagraph(node);
  else if (node.tag === "img" || node.tag === "a") readTitle(node);
  else if (headingLevel(node)) takeSettings(node);
  for (const child of node.children) if (isElement(child)) applyConventions(child);
}

function firstContent({ children }: Element): Node | undefined {
  return children.find((child) => isElement(child) || child.trim());
}

/** Removes a pattern from the start of an element's text, and returns its groups. */
function takePrefix(node: Element, pattern: RegExp): string[] {
  const first = firstContent(node);
  if (isElement(first)) {
    return first.tag === "p" || first.attributes.class === "spoiler"
      ? takePrefix(first, pattern)
      : [];
  }
  const match = first && pattern.exec(first);
  if (!match) return [];
  node.children[node.children.indexOf(first)] = first.slice(match[0].length);
  return match.slice(1);
}

/** `> [!TIP] Title`, which a minus after the bracket shuts, and Stack Exchange's `>! text`. */
function markCallout(node: Element): void {
  const paragraph = firstContent(node);
  const [name, fold] = takePrefix(node, CALLOUT);
  if (name) {
    const title = isElement(paragraph) ? takeFirstLine(paragraph) : [];
    become(node, { name, title: "", isShut: fold === "-" }, title);
    // A title that stays in its paragraph is the same text wherever the line is wrapped.
    if (node.tag !== "details" && title.length > 0 && isElement(paragraph)) {
      const rest = firstContent(paragraph) ? [element("br"), ...paragraph.children] : [];
      paragraph.children = rest.length > 0 ? [element("strong", title), ...rest] : title;
    }
  } else if (takePrefix(node, /^(!)(?![!>])/).length > 0) {
    node.tag = "details";
    for (const block of node.children.filter((child) => isElement(child, "p"))) {
      takePrefix(block, /^!/);
      block.children = block.children.map((text) =>
        isElement(text) ? text : text.replace(/\n!/g, "\n"),
      );
    }
  }
}

function become(node: Element, box: Box, ownTitle: Node[] = []): void {
  const { tag, kind, title } = formOf(box);
  Object.assign(node, { tag, attributes: { class: kind } });
  if (tag === "details" && (ownTitle.length > 0 || title)) {
    node.children.unshift(element("summary", ownTitle.length > 0 ? ownTitle : [title]));
  } else if (title && ownTitle.length === 0) {
    node.children.unshift(element("p", [element("strong", [title])]));
  }
}

function takeFirstLine({ children }: Element): Node[] {
  const end = children.findIndex((child) =>
    isElement(child) ? child.tag === "br" : child.includes("\n"),
  );
  const line = children.splice(0, end < 0 ? children.length : end + 1);
  const last = end < 0 ? undefined : line.pop();
  if (typeof last === "string") {
    line.push(last.slice(0, last.indexOf("\n")));
    children.unshift(last.slice(last.indexOf("\n") + 1));
  }
  return line.some((node) => isElement(node) || node.trim()) ? line : [];
}

function markTask(node: Element): void {
  const [mark] = takePrefix(node, /^\[([ xX])\]\s/);
  if (mark) {
    node.attributes.class = mark === " " ? "task" : "task task-done";
    takeStepSettings(node);
  }
  // Other settings belong to a step, and on a plain item they are a slip to warn of.
  if (/(?:\{:[^{}]*\}|\^\w+)\s*$/.test(textIn(node.children.slice(-1)).slice(-300)))
    takeSettings(node);
}

/** Docsify's `!>` and `?>`, a request for the contents that the reader has anyway, and settings. */
function markParagraph(node: Element): void {
  if (node.children.length === 1 && CONTENTS_MARK.test(textIn(node.children))) node.children = [];
  const [sign] = takePrefix(node, /^([!?])>\s/);
  if (sign) become(node, { name: sign === "!" ? "warning" : "tip", title: "" });
  else takeSettings(node);
}

function takeSettings(node: Element): void {
  const last = node.children.at(-1);
  const written = typeof last === "string" && SETTINGS.exec(last.slice(-300))?.[0];
  if (!written) return;
  node.children[node.children.length - 1] = last.slice(0, -written.length);
  const id = /(?:#|:id=|\^)([^\s{}#]+)/.exec(written)?.[1];
  if (id) node.attributes.id = id;
  const classes = [...written.matchAll(/[{:\s]\.([\w-]+)/g)].map(([, name]) => name);
  if (classes.length > 0) node.attributes.class = [...classesOf(node), ...classes].join(" ");
}

/** Docsify keeps settings in the title, as in `':size=50'`, and old Reddit a spoiler. */
function readTitle(node: Element): void {
  const { title = "", href = "" } = node.attributes;
  if (title && /^(?:[/#]s|[/#]spoiler)$/.test(href)) {
    const spoiler = element("span", [title], { class: "spoiler" });
    Object.assign(node, element("span", [...node.children, " ", spoiler]));
  } else if (title.startsWith(":")) {
    const width = /:size=(\d+)(?![\d%])/.exec(title)?.[1];
    if (width) node.attributes.width = width;
    delete node.attributes.title;
  }
}
