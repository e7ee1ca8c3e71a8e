import { oneLine } from "../names";
import { stepMarkOf } from "../steps/stepMarks";
import { arrange } from "./flow";
import { isFurniture, linkToMedia, warnOfLosses } from "./html/furniture";
import type { Warn } from "./remarks";
import {
  addNode,
  anchorMark,
  classesOf,
  type Element,
  element,
  elementsIn,
  headingLevel,
  isElement,
  type Node,
  WIKI_ATTRIBUTE,
} from "./tree";
import {
  ATTRIBUTES,
  BLOCKS,
  CALLOUT_KINDS,
  FRAMES,
  INLINES,
  MEDIA,
  SECTIONS,
  SYNONYMS,
  WRAPPERS,
} from "./vocabulary";

/** Reduces any HTML to a flat list of blocks in the reader's vocabulary. Links are not resolved. */
export function tidy(root: Element, warn: Warn): Element[] {
  warnOfLosses(root, warn);
  const blocks = arrange(tidyNode(root, false), "section").filter((node) => isElement(node));
  // Search takes any summary to be in view, which only the one that opens a shut block is.
  const elements = elementsIn(blocks);
  const labels = new Set(elements.map(({ tag, children }) => tag === "details" && children[0]));
  for (const node of elements) if (node.tag === "summary" && !labels.has(node)) node.tag = "p";
  return blocks;
}

function tidyChildren(parent: Element, verbatim: boolean): Node[] {
  const nodes: Node[] = [];
  for (const child of parent.children) {
    if (!isElement(child)) addNode(nodes, child);
    else for (const node of tidyNode(child, verbatim)) addNode(nodes, node);
  }
  return nodes;
}

/** `verbatim` is true inside `pre`, where white space is content. */
function tidyNode(node: Element, verbatim: boolean): Node[] {
  if (isFurniture(node)) return [];
  if (MEDIA.has(node.tag)) return linkToMedia(node);
  const kept = keptForm(node);
  const children = tidyChildren(node, verbatim || kept?.tag === "pre");
  const anchors = anchorsOf(node);
  if (kept) kept.line = node.line;

  // An inline element cannot hold blocks, and unclosed ones often do.
  if (!kept || (INLINES.has(kept.tag) && children.some(isBlock))) {
    if (WRAPPERS.has(node.tag) && !kept && !verbatim) return dissolve(node, children, anchors);
    const content = anchors.length > 0 ? [anchorMark(anchors), ...children] : children;
    if (kept?.attributes.class === "spoiler") return [spoilerBlock(element("details", content))];
    if (kept) return spread(kept, content);
    return WRAPPERS.has(node.tag) ? [...content, "\n"] : content;
  }

  kept.anchors = anchors;
  kept.children = children;
  if (kept.tag === "pre") return [trimmedPre(kept)];
  if (verbatim || INLINES.has(kept.tag)) return [kept];
  if (kept.tag === "p") return dissolve(node, children, anchors);
  if (kept.tag === "details") return [spoilerBlock(kept)];
  if (headingLevel(kept)) kept.children = children.flatMap(asInline);
  const kind = SECTIONS.has(kept.tag) ? "section" : FRAMES.has(kept.tag) ? "frame" : "line";
  kept.children = arrange(kept.children, kind);
  return [kept];
}

function isBlock(node: Node): boolean {
  return isElement(node) && BLOCKS.has(node.tag);
}

function asInline(node: Node): Node[] {
  if (!isElement(node) || !isBlock(node)) return [node];
  const content = node.children.flatMap(asInline);
  return [
    ...(node.tag === "details" ? [element("span", content, { class: "spoiler" })] : content),
    " ",
  ];
}

/** Applies a link or a strike-out to the text of each block that it was wrapped around. */
function spread(inline: Element, nodes: Node[]): Node[] {
  // Emphasis around whole blocks is nearly always a tag that was left open.
  if (inline.tag !== "a" && inline.tag !== "del") return nodes;
  return arrange(nodes, "section").map((node) => {
    if (!isElement(node)) return node;
    if (node.children.some(isBlock) && inline.tag === "del")
      return { ...node, children: spread(inline, node.children) };
    if (!(node.tag === "p" || headingLevel(node) || inline.tag === "del")) return node;
    if (isElement(node.children[0], "a") || isElement(node.children[0], "del")) return node;
    return {
      ...node,
      children: [
        { ...inline, attributes: { ...inline.attributes }, anchors: [], children: node.children },
      ],
    };
  });
}

/** The element as the reader knows it, or undefined when only its content is kept. */
function keptForm(node: Element): Element | undefined {
  const classes = classesOf(node);
  const tag = SYNONYMS.get(node.tag) ?? node.tag;
  const attributes = languageOf(node);
  const isBox = WRAPPERS.has(tag) || tag === "aside" || tag === "blockquote";
  const callout = classes
    .map((name) => CALLOUT_KINDS.get(name.replace(/^(callout|alert)-/, "")))
    .find(Boolean);
  if (tag === "aside" || (isBox && callout)) {
    return element("aside", [], { ...attributes, class: `callout callout-${callout ?? "note"}` });
  }
  if (tag === "span" && node.attributes.class === "spoiler") {
    return element("span", [], { ...attributes, class: "spoiler" });
  }
  if (!BLOCKS.has(tag) && !INLINES.has(tag)) return undefined;
  if (tag === "a" && node.attributes.href === undefined) return undefined;
  if (tag === "span" && Object.keys(attributes).length === 0) return undefined;

  for (const name of [...(ATTRIBUTES[tag] ?? []), WIKI_ATTRIBUTE]) {
    const value = name === "align" ? alignmentOf(node) : node.attributes[name];
    if (value !== undefined) attributes[name] = oneLine(value);
  }
  if (tag !== "li") return element(tag, [], attributes);
  const task = taskClass(node, classes);
  const item = element(tag, [], task ? { ...attributes, class: task } : attributes);
  return { ...item, step: stepMarkOf(node) };
}

function languageOf({ attributes }: Element): Record<string, string> {
  const kept: Record<string, string> = {};
  const { dir, lang } = attributes;
  if (dir && /^(ltr|rtl|auto)$/i.test(dir)) kept.dir = dir.toLowerCase();
  if (lang && /^[a-z]{2,3}(-[a-z0-9]{1,8}){0,4}$/i.test(lang)) kept.lang = lang;
  return kept;
}

function alignmentOf({ attributes }: Element): string | undefined {
  const { align, style } = attributes;
  return /text-align: ?(center|right)/.exec(style ?? `text-align:${align}`)?.[1];
}

function taskClass(item: Element, classes: string[]): string | undefined {
  if (classes.includes("task")) return classes.includes("task-done") ? "task task-done" : "task";
  let first = item.children.find((child) => isElement(child) || child.trim());
  while (isElement(first) && ["p", "label"].includes(first.tag)) {
    first = first.children.find((child) => isElement(child) || child.trim());
  }
  if (!isElement(first, "input") || first.attributes.type !== "checkbox") return undefined;
  return "checked" in first.attributes ? "task task-done" : "task";
}

function anchorsOf({ tag, attributes: { id, name } }: Element): string[] {
  return [id, tag === "a" ? name : undefined].filter((anchor): anchor is string => !!anchor);
}

/** A wrapper's content as blocks, which inherit its language and direction. */
function dissolve(wrapper: Element, content: Node[], anchors: string[]): Node[] {
  const blocks = arrange(content, "section");
  const [first] = blocks;
  if (isElement(first)) first.anchors = first.anchors.concat(anchors);
  else if (anchors.length > 0) blocks.push(anchorMark(anchors));
  const language = languageOf(wrapper);
  if (language.dir || language.lang) {
    for (const block of blocks) {
      if (isElement(block)) block.attributes = { ...language, ...block.attributes };
    }
  }
  return blocks;
}

function spoilerBlock(details: Element): Element {
  const content = arrange(details.children, "section");
  const summary = content.find((node) => isElement(node, "summary"));
  const rest = content.filter((node) => node !== summary);
  return { ...details, children: [summary ?? element("summary", ["Spoiler"]), ...rest] };
}

/** Browsers ignore a line break that opens a `pre`, and one that closes it shows nothing. */
function trimmedPre(pre: Element): Element {
  if (typeof pre.children[0] === "string") pre.children[0] = pre.children[0].replace(/^\n/, "");
  const [only] = pre.children;
  const { children } = pre.children.length === 1 && isElement(only, "code") ? only : pre;
  const last = children.at(-1);
  if (typeof last === "string") children[children.length - 1] = last.trimEnd();
  return pre;
}
