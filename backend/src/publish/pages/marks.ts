import { addNode, type Element, element, isElement, isTyped, type Node } from "./tree";
import { BLOCKS, DROPPED, WRAPPERS } from "./vocabulary";

/** Two marks in running text, and what becomes of all that lies between them. */
export interface Marks {
  effect: "hide" | "drop";
  /** Patterns. An opening's one group, if it has any, is a title that stays in view. */
  pairs: [open: string, close: string][];
}

const FORUM_SPOILER: Marks["pairs"][number] = [
  String.raw`\[(?:spoilers?|hide|details)(?:\s?=([^[\]]{0,200}))?\]`,
  String.raw`\[\/(?:spoilers?|hide|details)\]`,
];

export const FORUM_SPOILERS: Marks = { effect: "hide", pairs: [FORUM_SPOILER] };

export const SPOILERS: Marks = {
  effect: "hide",
  pairs: [
    [String.raw`\|\|`, String.raw`\|\|`],
    [">!", "!<"],
    ["~!", "!~"],
    FORUM_SPOILER,
    [String.raw`\{\{spoiler\s?\|`, String.raw`\}\}(?!\})`],
    [String.raw`\{%\s?spoiler\s?%\}`, String.raw`\{%\s?endspoiler\s?%\}`],
    [String.raw`\{\{[<%]\s?spoiler\s?[>%]\}\}`, String.raw`\{\{[<%]\s?\/spoiler\s?[>%]\}\}`],
  ],
};

/** Notes to other editors, in Obsidian, Liquid, Jinja, MDX and CriticMarkup. */
export const COMMENTS: Marks = {
  effect: "drop",
  pairs: [
    ["%%", "%%"],
    [String.raw`\{%-?\s?comment\s?-?%\}`, String.raw`\{%-?\s?endcomment\s?-?%\}`],
    [String.raw`\{#(?=\s)`, String.raw`#\}`],
    [String.raw`\{>>`, String.raw`<<\}`],
  ],
};

interface Mark {
  pair: number;
  text: string;
  title: string;
  /** The nearest block around it. */
  block: Element;
  ancestors: Element[];
  mayOpen: boolean;
  mayClose: boolean;
  /** True when it follows a word with no space between. */
  isAttached: boolean;
  /** 1 where it opens a pair and -1 where it closes one; without a partner it is only text. */
  step: number;
}

/** Applies the marks wherever their two ends are: in other elements, or in other paragraphs. */
export function applyMarks(root: Element, { effect, pairs }: Marks): void {
  const marks = takeMarks(root, pairs);
  if (marks.size === 0) return;
  pairUp([...marks.values()], pairs, effect);
  const holders = new Set([...marks.values()].flatMap(({ ancestors }) => ancestors));

  let depth = 0;
  const rebuild = (node: Element): void => {
    const output: Node[] = [];
    let spoiler: Element | undefined;
    for (const child of node.children) {
      const mark = isElement(child) ? marks.get(child) : undefined;
      const content = mark?.text ?? child;
      if (mark?.step) {
        if (depth === 0) spoiler = undefined;
        if (mark.title) addNode(spoiler?.children ?? output, `${mark.title}: `);
        depth += mark.step;
      } else if (
        isElement(content) &&
        (holders.has(content) || (depth > 0 && effect === "hide" && isBlock(content)))
      ) {
        const beganInside = depth > 0 && effect === "drop";
        rebuild(content);
        if (!beganInside || content.children.some((each) => isElement(each) || each.trim()))
          output.push(content);
        spoiler = undefined;
      } else if (depth === 0) addNode(output, content);
      else if (effect === "drop") continue;
      else if (!spoiler && !isElement(content) && !content.trim()) addNode(output, content);
      else {
        if (!spoiler) output.push((spoiler = element("span", [], { class: "spoiler" })));
        addNode(spoiler.children, content);
      }
    }
    node.children = output;
  };
  rebuild(root);
}

function isBlock({ tag }: Element): boolean {
  return BLOCKS.has(tag) || WRAPPERS.has(tag);
}

/** Puts an empty element in the place of each mark. They are returned in reading order. */
function takeMarks(root: Element, pairs: Marks["pairs"]): Map<Element, Mark> {
  const any = new RegExp(pairs.flat().join("|"), "gi");
  const ends = pairs.map((pair) => pair.map((end) => new RegExp(end, "iy")));
  const marks = new Map<Element, Mark>();
  const path: Element[] = [];
  const split = (text: string, hasNeighbour: boolean[]): Node[] => {
    const pieces: Node[] = [];
    const ancestors = [...path];
    let done = 0;
    for (const { 0: written, index } of text.matchAll(any)) {
      const matches = ends.map((pair) =>
        pair.map((end) => Object.assign(end, { lastIndex: index }).exec(text)),
      );
      const pair = matches.findIndex((each) => each.some(Boolean));
      const [opening, closing] = matches[pair] ?? [];
      const before = text[index - 1] ?? (hasNeighbour[0] ? ">" : " ");
      const after = text[index + written.length] ?? (hasNeighbour[1] ? "<" : " ");
      // `a || b` and `50%% off` open nothing.
      const isText =
        written === "||"
          ? /[\s|]/.test(after)
          : written === "%%" && /^[\d%]|^\S\s|%$/.test(before + after);
      const place = element("span");
      marks.set(place, {
        pair,
        text: written,
        title: opening?.[1]?.replace(/^["']|["']$/g, "").trim() ?? "",
        block: ancestors.findLast(isBlock) ?? root,
        ancestors,
        mayOpen: !!opening && !isText,
        mayClose: !!closing,
        isAttached: /\S/.test(before),
        step: 0,
      });
      pieces.push(text.slice(done, index), place);
      done = index + written.length;
    }
    return [...pieces, text.slice(done)];
  };
  const visit = (node: Element): void => {
    if (node.tag === "code" || DROPPED.has(node.tag) || (node.tag === "pre" && !isTyped(node)))
      return;
    path.push(node);
    const { children } = node;
    const parts = new Map<number, Node[]>();
    children.forEach((child, index) => {
      if (isElement(child)) visit(child);
      else if (child.search(any) >= 0)
        parts.set(index, split(child, [index > 0 || !isBlock(node), index < children.length - 1]));
    });
    if (parts.size > 0)
      node.children = children.flatMap((child, index) => parts.get(index) ?? [child]);
    path.pop();
  };
  visit(root);
  return marks;
}

function pairUp(marks: Mark[], pairs: Marks["pairs"], effect: Marks["effect"]): void {
  const waiting = pairs.map((): Mark[] => []);
  for (const mark of marks) {
    const open = waiting[mark.pair] ?? [];
    const opening = open.at(-1);
    // Marks that are alike at both ends pair across paragraphs only where this one ends a word.
    const isAlike = pairs[mark.pair]?.[0] === pairs[mark.pair]?.[1];
    const isFar = isAlike && effect === "hide" && opening?.block !== mark.block;
    if (opening && mark.mayClose && (!isFar || mark.isAttached)) {
      [opening.step, mark.step] = [1, -1];
      open.pop();
    } else if (mark.mayOpen) {
      if (isAlike) open.pop();
      open.push(mark);
    }
  }
}
