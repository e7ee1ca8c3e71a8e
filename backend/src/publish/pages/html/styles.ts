import { CssSyntaxError, parse } from "postcss";
import { REDRAWN, type Warn } from "../remarks";
import {
  classesOf,
  type Element,
  element,
  elementsIn,
  headingLevel,
  isElement,
  textIn,
} from "../tree";
import { FRAMES } from "../vocabulary";
import { type Numbering, nestExportedLists } from "./exportedLists";
import { hide, hidesContent, isOutOfSight } from "./hiding";
import { readSymbols } from "./symbolFonts";

/** CSS properties, in lower case. */
export type Style = Record<string, string>;

/** The styles that change what words mean, and the element that says the same. */
const MEANINGS: [tag: string, properties: string[], value: RegExp][] = [
  ["del", ["text-decoration", "text-decoration-line"], /line-through/],
  ["sup", ["vertical-align"], /super/],
  ["sub", ["vertical-align"], /^sub/],
  ["strong", ["font-weight"], /bold|[6-9]00/],
  ["em", ["font-style"], /italic/],
  ["u", ["text-decoration", "text-decoration-line"], /underline/],
];
const MOST_CLASSES = 100;
const PLAIN: Style = {};

interface Surroundings {
  isHidden: boolean;
  isHeading: boolean;
  font: string;
}

/** Word and Google Docs say in CSS what others say in tags. This puts the tags back. */
export function applyStyles(root: Element, warn: Warn): void {
  const { rules, numbering } = styleSheetOf(root, warn);
  const styleOf = (node: Element): Style => {
    const { class: classes, style } = node.attributes;
    if (!style && !(classes && rules.size > 0)) return PLAIN;
    const named = classesOf(node)
      .slice(0, MOST_CLASSES)
      .flatMap((name) => [rules.get(`.${name}`), rules.get(`${node.tag}.${name}`)]);
    const own = (style ?? "")
      .toLowerCase()
      .split(";")
      .map((each) => each.split(":").map((part) => part.trim()));
    return Object.assign({}, ...named, Object.fromEntries(own)) as Style;
  };
  const visit = (node: Element, around: Surroundings): void => {
    const style = styleOf(node);
    const isNamed = hidesContent(node);
    // A widget's wrapper and its content both say that they hide, and one tap should open them.
    const isOwn = node.tag === "spoiler" || classesOf(node).includes("spoiler");
    const hides = around.isHidden ? isOwn : isNamed || isOutOfSight(node, style);
    const font = style["font-family"] ?? node.attributes.face?.toLowerCase() ?? around.font;
    const isHeading = around.isHeading || headingLevel(node) > 0;
    const inside = { isHidden: around.isHidden || hides, isHeading, font };
    node.children.forEach((child, index) => {
      if (isElement(child))
        visit(child, child.tag === "summary" ? { ...inside, isHidden: around.isHidden } : inside);
      else if (font) node.children[index] = readSymbols(child, font, node.line, warn);
    });
    nestExportedLists(node, numbering);
    if (style !== PLAIN) markUp(node, style, isHeading);
    if (hides) hide(node);
  };
  visit(root, { isHidden: false, isHeading: false, font: "" });
}

function markUp(node: Element, style: Style, isHeading: boolean): void {
  // Google Docs wraps what is copied from it in a `b` that is not bold.
  if (node.tag === "b" && /normal|400/.test(style["font-weight"] ?? "")) node.tag = "span";
  const isRun = node.tag === "span" || node.tag === "font";
  const hasLink = node.children.some((child) => isElement(child, "a"));
  for (const [tag, properties, value] of MEANINGS) {
    if (!properties.some((name) => value.test(style[name] ?? ""))) continue;
    const isDecoration =
      ["strong", "em", "u"].includes(tag) && (isHeading || (tag === "u" && hasLink));
    if (tag === "del") strikeOut(node);
    else if (isRun && !isDecoration) node.children = [element(tag, node.children)];
  }
}

function strikeOut(node: Element): void {
  if (!FRAMES.has(node.tag)) node.children = [element("del", node.children)];
  else for (const child of node.children) if (isElement(child)) strikeOut(child);
}

/** The rules for one class, as in `.c1` or `span.c1`, which is all that exports use. */
function styleSheetOf(
  root: Element,
  warn: Warn,
): { rules: Map<string, Style>; numbering: Numbering } {
  const rules = new Map<string, Style>();
  const numbering: Numbering = new Map();
  for (const sheet of elementsIn([root]).filter(({ tag }) => tag === "style")) {
    try {
      // Without `map: false` the library would open any file that a comment names.
      const { nodes } = parse(
        textIn([sheet])
          .toLowerCase()
          .replace(/<!--|-->/g, ""),
        { map: false },
      );
      for (const rule of nodes.filter((node) => node.type === "rule")) {
        const style = Object.fromEntries(
          rule.nodes.flatMap((node) => (node.type === "decl" ? [[node.prop, node.value]] : [])),
        );
        for (const selector of rule.selectors) {
          const list = /^\.([\w-]+) ?> ?li::?before$/.exec(selector)?.[1];
          if (list) numbering.set(list, style.content ?? "");
          else if (/^\w*\.[\w-]+$/.test(selector))
            rules.set(selector, Object.assign(rules.get(selector) ?? {}, style));
        }
      }
    } catch (error) {
      if (!(error instanceof CssSyntaxError)) throw error;
      const line = (sheet.line ?? 1) + (error.line ?? 1) - 1;
      warn(
        line,
        `These styles cannot be read (${error.reason}), so text that they strike out or hide is shown plainly.`,
        REDRAWN,
      );
    }
  }
  return { rules, numbering };
}
