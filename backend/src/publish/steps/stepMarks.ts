import { classesOf, type Element, isElement, type Node, type StepMark } from "../pages/tree";
import { BLOCKS } from "../pages/vocabulary";

// How a source says that a list item is a step, and what it says about it.

const LISTS = new Set(["ul", "ol", "menu"]);
const SETTING = String.raw`([#.]|until=|marker=)("[^"{}]*"|[^\s{}"]+)`;
const SETTINGS = new RegExp(String.raw`\{ *${SETTING}(?:\s+${SETTING})* *\}\s*$`);
const ATTRIBUTE_OF: Record<string, string> = {
  "#": "data-id",
  ".": "data-tags",
  "until=": "data-until",
  "marker=": "data-marker",
};

/** An item's own elements, without those of the lists nested in it. */
export function ownElements(nodes: Node[]): Element[] {
  return nodes.flatMap((node) =>
    isElement(node) && !LISTS.has(node.tag) ? [node, ...ownElements(node.children)] : [],
  );
}

/** Turns the `{#id .tag until=page marker=id}` that ends a Markdown task into its HTML form. */
export function takeStepSettings(item: Element): void {
  for (const { children } of [item, ...item.children.filter((child) => isElement(child, "p"))]) {
    children.forEach((text, index) => {
      const next = children[index + 1];
      if (isElement(text) || (isElement(next) && !BLOCKS.has(next.tag))) return;
      const start = text.lastIndexOf("{");
      const ending = text.slice(start);
      if (start < 0 || !SETTINGS.test(ending)) return;
      children[index] = text.slice(0, start);
      for (const [, sign = "", value = ""] of ending.matchAll(new RegExp(SETTING, "g"))) {
        const name = ATTRIBUTE_OF[sign] as string;
        const earlier = sign === "." ? (item.attributes[name] ?? "") : "";
        item.attributes[name] = `${earlier} ${value.replaceAll('"', "")}`.trim();
      }
    });
  }
}

/** For a list item as the source has it. Undefined unless it is a step. */
export function stepMarkOf(item: Element): StepMark | undefined {
  const given = (name: string): string => item.attributes[`data-${name}`]?.trim() ?? "";
  const classes = classesOf(item);
  const isStep =
    "data-id" in item.attributes ||
    classes.includes("task") ||
    ownElements(item.children).some(
      ({ tag, attributes }) => tag === "input" && attributes.type?.toLowerCase() === "checkbox",
    );
  if (!isStep) return undefined;
  const tags = given("tags")
    .split(/[\s,]+/)
    .filter(Boolean);
  return { id: given("id"), tags, classes, until: given("until"), marker: given("marker") };
}
