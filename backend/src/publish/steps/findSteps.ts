import { oneLine } from "../names";
import { type Element, headingLevel, isElement, type Node, type StepMark } from "../pages/tree";
import { BLOCKS } from "../pages/vocabulary";
import { ownElements } from "./stepMarks";

/** A step as it stands on a page whose links are resolved. */
export interface FoundStep {
  item: Element;
  mark: StepMark;
  text: string;
  /** What may be shown away from the page. */
  label: string;
  section: string;
  /** The ids of the markers that it links to. */
  links: string[];
}

const LONGEST_LABEL = 100;
const MARKER_LINK = "marker:";

/** In reading order. An item without words of its own is no step. */
export function findSteps(blocks: Element[]): FoundStep[] {
  const found: FoundStep[] = [];
  let heading = "";
  const visit = (node: Node, parent: string, inSpoiler: boolean): void => {
    if (!isElement(node)) return;
    if (headingLevel(node)) heading = wordsOf(node.children, "as written");
    const text = node.step ? wordsOf(node.children, "as written") : "";
    if (node.step && text) {
      const label = inSpoiler ? "" : shortened(wordsOf(node.children, "veiled"));
      const section = `${parent} ${heading}`;
      found.push({ item: node, mark: node.step, text, label, section, links: linksOf(node) });
    }
    for (const child of node.children)
      visit(child, text || parent, inSpoiler || node.tag === "details");
  };
  for (const block of blocks) visit(block, "", false);
  return found;
}

function wordsOf(nodes: Node[], spoilers: "as written" | "veiled"): string {
  const read = (node: Node): string => {
    if (!isElement(node)) return node;
    const { tag, attributes, children } = node;
    if (tag === "ul" || tag === "ol" || tag === "br") return " ";
    if (spoilers === "veiled" && (tag === "details" || attributes.class === "spoiler")) return "…";
    const words = attributes.alt ?? children.map(read).join("");
    return BLOCKS.has(tag) || tag === "img" ? ` ${words} ` : words;
  };
  return oneLine(nodes.map(read).join(""));
}

function shortened(text: string): string {
  const letters = [...text.slice(0, 2 * LONGEST_LABEL)];
  if (letters.length <= LONGEST_LABEL) return text === "…" ? "" : text;
  return `${letters
    .slice(0, LONGEST_LABEL)
    .join("")
    .replace(/ \S{0,20}$/, "")}…`;
}

function linksOf(item: Element): string[] {
  const ids = ownElements(item.children).flatMap(({ attributes: { href } }) =>
    href?.startsWith(MARKER_LINK) ? [href.slice(MARKER_LINK.length)] : [],
  );
  return [...new Set(ids)];
}
