import { classesOf, type Element, element, isElement, type Node, textIn } from "../tree";

/** The CSS `content` that numbers the items of a list, by the list's class. */
export type Numbering = Map<string, string>;

/** Some items of a list that an export wrote flat, and the level that they belong at. */
interface Stretch {
  level: number;
  list: Element;
}

const TYPES: [RegExp, string][] = [
  [/lower-roman|^\(?(?:i|[ivx]{2,})[.)]$/, "i"],
  [/upper-roman|^\(?(?:I|[IVX]{2,})[.)]$/, "I"],
  [/lower-(?:latin|alpha)|^\(?[a-z][.)]$/, "a"],
  [/upper-(?:latin|alpha)|^\(?[A-Z][.)]$/, "A"],
];

/** Google Docs writes each level as a list of its own, and Word each item as a paragraph. */
export function nestExportedLists(parent: Element, numbering: Numbering): void {
  const stretches = parent.children.map((child) =>
    isElement(child) ? (ofDocs(child, numbering) ?? ofWord(child)) : undefined,
  );
  if (!stretches.some(Boolean)) return;
  const output: Node[] = [];
  let open: Stretch[] = [];
  parent.children.forEach((child, index) => {
    const stretch = stretches[index];
    if (!stretch) {
      if (isElement(child) || child.trim()) open = [];
      return void output.push(child);
    }
    while ((open.at(-1)?.level ?? -1) > stretch.level) open.pop();
    const peer = open.at(-1)?.level === stretch.level ? open.pop() : undefined;
    if (peer && continues(peer.list, stretch.list)) {
      for (const item of stretch.list.children) peer.list.children.push(item);
      return void open.push(peer);
    }
    const holder = open.at(-1)?.list.children.findLast((item) => isElement(item, "li"));
    (holder?.children ?? output).push(stretch.list);
    open.push(stretch);
  });
  parent.children = output;
}

function continues(list: Element, next: Element): boolean {
  return list.tag === next.tag && (next.tag === "ul" || next.attributes.start !== undefined);
}

function ofDocs(node: Element, numbering: Numbering): Stretch | undefined {
  if (node.tag !== "ol" && node.tag !== "ul") return undefined;
  const name = classesOf(node).find((each) => /^lst-kix_.*-\d$/.test(each));
  if (!name) return undefined;
  const list = listOf(
    node.tag,
    node.children,
    numbering.get(name) ?? "",
    Number(node.attributes.start),
  );
  return { level: Number(name.at(-1)), list };
}

function ofWord(node: Element): Stretch | undefined {
  const level =
    node.tag === "p" && /mso-list: ?l\d+ level(\d)/.exec(node.attributes.style ?? "")?.[1];
  if (!level) return undefined;
  // The bullet or number is written out, and padded with no-break spaces.
  const first = node.children.find((child) => textIn([child]).trim());
  const written = isElement(first) ? textIn([first]) : "";
  const mark = /^\s*\S{1,8}\s*$/.test(written) && /\u00a0/.test(written) ? written.trim() : "";
  const item = {
    ...node,
    tag: "li",
    children: node.children.filter((child) => !mark || child !== first),
  };
  const [, number = "", letter = ""] =
    /^\(?(?:(?:\d+\.)*(\d+)[.)]?|([a-z]+)[.)])$/i.exec(mark) ?? [];
  const start =
    Number(number) ||
    (letter.length === 1 && !/i/i.test(letter)
      ? parseInt(letter, 36) - 9
      : /^i$/i.test(letter)
        ? 1
        : 2);
  return {
    level: Number(level),
    list: listOf(number || letter ? "ol" : "ul", [item], mark, start),
  };
}

function listOf(tag: string, items: Node[], numbering: string, start: number): Element {
  const list = element(tag, items);
  const type = TYPES.find(([pattern]) => pattern.test(numbering))?.[1];
  if (tag === "ol" && type) list.attributes.type = type;
  if (tag === "ol" && start > 1) list.attributes.start = String(start);
  return list;
}
