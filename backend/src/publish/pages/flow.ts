import { addNode, anchorMark, type Element, element, isElement, type Node } from "./tree";
import { BLOCKS, UNSPACED, VOID } from "./vocabulary";

/**
 * A `section` wraps loose text in paragraphs, a `line` (a list item, a cell or a heading) keeps
 * it as it is, and a `frame` (a list or a table) should have none.
 */
type Container = "section" | "line" | "frame";

const WRAPPED_LINE = new RegExp(`(?<=${UNSPACED})\n(?=${UNSPACED})`, "g");
/** Blocks that keep their place when empty. */
const STRUCTURAL = new Set(["hr", "td", "th", "tr", "li"]);

/** Collapses white space and drops what is empty, so that equivalent sources give equal trees. */
export function arrange(nodes: Node[], container: Container): Node[] {
  const output: Node[] = [];
  let run: Node[] = [];
  let waitingAnchors: string[] = [];

  const addBlock = (block: Element): void => {
    if (block.children.length === 0 && !STRUCTURAL.has(block.tag)) {
      for (const anchor of block.anchors) waitingAnchors.push(anchor);
      return;
    }
    if (waitingAnchors.length > 0) block.anchors = [...block.anchors, ...waitingAnchors];
    waitingAnchors = [];
    output.push(block);
  };
  const endRun = (): void => {
    const inline = collapse(run);
    run = [];
    if (!inline.some(isVisible)) collectAnchors(inline, waitingAnchors);
    else if (container === "section") addBlock(element("p", inline));
    else for (const node of inline) output.push(node);
  };

  for (const node of nodes) {
    if (isElement(node) && BLOCKS.has(node.tag)) {
      endRun();
      addBlock(node);
    } else addNode(run, node);
  }
  endRun();
  if (waitingAnchors.length > 0 && container !== "frame") {
    output.push(anchorMark(waitingAnchors));
  }
  return output;
}

function isVisible(node: Node): boolean {
  if (!isElement(node)) return /\S/.test(node);
  return node.tag === "img" || node.children.some(isVisible);
}

function collectAnchors(nodes: Node[], anchors: string[]): void {
  for (const node of nodes) {
    if (!isElement(node)) continue;
    for (const anchor of node.anchors) anchors.push(anchor);
    collectAnchors(node.children, anchors);
  }
}

/** One space between words and none at a line's ends, across inline elements. */
function collapse(run: Node[]): Node[] {
  let atGap = true;
  let lastText: { nodes: Node[]; index: number } | undefined;
  const trimEnd = (): void => {
    const text = lastText?.nodes[lastText.index];
    if (lastText && typeof text === "string")
      lastText.nodes[lastText.index] = text.replace(/ $/, "");
  };
  const visit = (nodes: Node[]): Node[] => {
    const output: Node[] = [];
    for (const node of nodes) {
      if (!isElement(node)) {
        let text = node.replace(WRAPPED_LINE, "").replace(/[ \t\n\f]{2,}|[\t\n\f]/g, " ");
        if (atGap) text = text.replace(/^ /, "");
        if (!text) continue;
        atGap = text.endsWith(" ");
        addNode(output, text);
        lastText = { nodes: output, index: output.length - 1 };
      } else if (VOID.has(node.tag)) {
        if (node.tag === "br") trimEnd();
        atGap = node.tag === "br";
        lastText = undefined;
        output.push(node);
      } else {
        node.children = visit(node.children);
        if (node.children.length > 0) output.push(node);
        else if (node.anchors.length > 0) output.push(anchorMark(node.anchors));
      }
    }
    return output;
  };
  const output = visit(run);
  trimEnd();
  return output;
}
