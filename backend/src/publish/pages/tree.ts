import { Parser } from "htmlparser2";
import { LIMITS } from "../limits";
import { Fault } from "../problems";

export interface Element {
  tag: string;
  attributes: Record<string, string>;
  children: Node[];
  /** The names by which the editor's links may point here. */
  anchors: string[];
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

export function element(
  tag: string,
  children: Node[] = [],
  attributes: Record<string, string> = {},
): Element {
  return { tag, attributes, children, anchors: [] };
}

/** A place that links may point at, with nothing to show. */
export function anchorMark(anchors: string[]): Element {
  return { ...element("span"), anchors };
}

export function parseHtml(html: string, file: string): Element {
  const root = element("div");
  const open = [root];
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        const child = element(tag, [], attributes);
        open.at(-1)?.children.push(child);
        if (open.push(child) > LIMITS.nesting) {
          throw new Fault(
            { file },
            `Elements may nest ${LIMITS.nesting} deep. Look for a <${tag}> that is never closed.`,
          );
        }
      },
      onclosetag: () => void (open.length > 1 && open.pop()),
      ontext: (text) => addNode((open.at(-1) ?? root).children, text),
    },
    { recognizeSelfClosing: true },
  );
  parser.end(html);
  return root;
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
