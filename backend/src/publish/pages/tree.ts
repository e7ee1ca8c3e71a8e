import { Parser } from "htmlparser2";
import { LIMITS } from "../limits";
import { Fault } from "../problems";
import { LOST_TEXT } from "../warningKinds";
import type { Warn } from "./remarks";

export interface Element {
  tag: string;
  attributes: Record<string, string>;
  children: Node[];
  /** The names by which the editor's links may point here. */
  anchors: string[];
  /** Where it starts in the source, from 1. */
  line?: number;
  /** On a link that stands for a video or a sound, whose words are not the editor's. */
  isMedia?: boolean;
  /** On a list item that is a step. It is no attribute, so that it moves no split and no revision. */
  step?: StepMark;
}

/** What the source says of a step. Each text is empty where it says nothing. */
export interface StepMark {
  id: string;
  tags: string[];
  classes: string[];
  until: string;
  marker: string;
}

export type Node = Element | string;

/** On a wiki link or picture, whose address is a name. It holds the part after the bar. */
export const WIKI_ATTRIBUTE = "data-wiki";
/** In HTML made from Markdown, these tell the source's line. The element is not kept. */
export const LINE_ATTRIBUTE = "data-source-line";
export const LINE_MARK = "wbr";
/** Without its closing tag, each of these takes the rest of the file. */
const GREEDY = new Set(["script", "style", "title", "textarea", "template", "noscript"]);

export function element(
  tag: string,
  children: Node[] = [],
  attributes: Record<string, string> = {},
): Element {
  return { tag, attributes, children, anchors: [], line: undefined };
}

/** A place that links may point at, with nothing to show. */
export function anchorMark(anchors: string[]): Element {
  return { ...element("span"), anchors };
}

export function parseHtml(html: string, file: string, warn: Warn): Element {
  const root = element("div");
  const open = [root];
  let line = 1;
  let counted = 0;
  const lineHere = (): number => {
    line += lineBreaksIn(html, counted, parser.startIndex);
    counted = Math.max(counted, parser.startIndex);
    return line;
  };
  const unclosed = (at: number | undefined, opening: string): void =>
    warn(at, `This ${opening} is never closed, so what follows it is left out.`, LOST_TEXT);
  const parser: Parser = new Parser(
    {
      onopentag(tag, attributes) {
        lineHere();
        line = Number(attributes[LINE_ATTRIBUTE]) || line;
        const child = element(tag, [], attributes);
        child.line = line;
        if (tag !== LINE_MARK) open.at(-1)?.children.push(child);
        if (open.push(child) > LIMITS.nesting) {
          throw new Fault(
            { file, line },
            `Elements may nest ${LIMITS.nesting} deep. Look for a <${tag}> that is never closed.`,
          );
        }
      },
      onclosetag(tag, isImplied) {
        const closed = open.length > 1 ? open.pop() : undefined;
        if (isImplied && GREEDY.has(tag) && closed?.children.length)
          unclosed(closed.line, `<${tag}>`);
      },
      oncomment() {
        const isLast = parser.endIndex >= html.length - 1;
        if (isLast && !html.endsWith("-->")) unclosed(lineHere(), "comment");
      },
      ontext: (text) => addNode((open.at(-1) ?? root).children, text),
    },
    { recognizeSelfClosing: true },
  );
  parser.end(html);
  return root;
}

export function lineBreaksIn(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = from; at < to; at++) if (text.charCodeAt(at) === 10) count++;
  return count;
}

/** Appends a node, joining neighbouring text. */
export function addNode(nodes: Node[], node: Node): void {
  const last = nodes.at(-1);
  if (typeof node !== "string") nodes.push(node);
  else if (typeof last === "string") nodes[nodes.length - 1] = last + node;
  else if (node) nodes.push(node);
}

export function isElement(node: Node | undefined, tag?: string): node is Element {
  return typeof node === "object" && (tag === undefined || node.tag === tag);
}

/** Every element under the nodes, in reading order. */
export function elementsIn(nodes: Node[], found: Element[] = []): Element[] {
  for (const node of nodes) {
    if (typeof node === "string") continue;
    found.push(node);
    elementsIn(node.children, found);
  }
  return found;
}

export function textIn(nodes: Node[]): string {
  return nodes
    .map((node) => (!isElement(node) ? node : node.tag === "br" ? " " : textIn(node.children)))
    .join("");
}

export function classesOf({ attributes }: Element): string[] {
  return attributes.class?.toLowerCase().split(/\s+/) ?? [];
}

/** From 1 to 6 for a heading, and 0 for anything else. */
export function headingLevel(node: Node | undefined): number {
  return isElement(node) && /^h[1-6]$/.test(node.tag) ? Number(node.tag[1]) : 0;
}

/** True for a block made from plain text. */
export function isTyped(node: Node | undefined): boolean {
  return isElement(node) && node.attributes.class === "typed";
}
