import { quote } from "../../problems";
import { RAW_SYNTAX, type Warn } from "../remarks";
import { type Element, isElement, lineBreaksIn, type Node } from "../tree";
import { DROPPED } from "../vocabulary";

type Sign = [what: string, pattern: RegExp];

const TEMPLATES: Sign[] = [["a template's tag", /\{\{|\{%/g]];
/** What is left of a construct that the parser did not take. */
const SIGNS: Sign[] = [
  ...TEMPLATES,
  [
    "a box that does not open or close here",
    /^(?::{3}|\/{3}(?= |$)|[!?]{3}\+? [a-z"]|=== "|[!?]> )|\[(?:![a-z]+|toc)\]/gim,
  ],
  [
    "a spoiler without its other end",
    /\|\|[^\s|]|[^\s|]\|\||\|\| [^|]{1,200} \|\||>!\S|\S!<|\[\/?spoiler\b/gi,
  ],
  ["a comment without its other end", /(?<![\w%])%%/g],
  ["a link that is not well formed", /\]\([^()]{1,200}\)|\]\[[^[\]]{3,60}\]|\[\[\p{L}/gu],
  ["a footnote that is not written", /\[\^[^[\]\s]{1,60}\]/g],
  ["emphasis without its other end", /(?:\*\*|~~)\p{L}|\p{L}(?:\*\*|~~)/gu],
  ["a table whose header and rule differ in their cells", /^\|? ?:?-{2,200}:? ?\|/gm],
  [
    "a forum's code",
    /\[\/(?:[bius]|url|img|color|size|quote|list|code|table|h\d|hide|details)\]/gi,
  ],
  [
    "a component or an unknown tag",
    /<\/[a-z][\w.-]{0,40}>|<[a-z][\w.-]{0,40}(?:\s+[\w:-]{1,40}=["'{]| ?\/>)|^import .{1,200} from ["']/gim,
  ],
  ["a list of attributes", /\{:?\s?[#.][a-z][^{}]{0,200}\}|\{:[a-z: ][^{}]{0,200}\}/gi],
  ["a formula", /\$\$[^$]|\$[^$\s]{0,40}[\\^_][^$]{0,200}\$/g],
  [
    "another tool's markup",
    /^(?:\+\+\+$|--8<--|\*\[[^\]]{1,60}\]:|={2,6} .{1,200} ={2,6}$)|'''\p{L}|\{(?:\+\+|--|~~)|\+\+[a-z][\w+-]{0,40}\+\+|~[^\s~]{1,40}~|\^[^\s^]{1,20}\^/gmu,
  ],
  ["an emoji's name", /(?<![\w:]):[a-z][a-z_-]{2,40}:(?![\w:])/g],
];
const DIAGRAM = /\blanguage-(mermaid|plantuml|dot|math|dataview)\b/;

/** Warns of markup that reached the page as text. Of an HTML page, only of templates. */
export function warnOfForeignSyntax(root: Element, isMarkdown: boolean, warn: Warn): void {
  const signs = isMarkdown ? SIGNS : TEMPLATES;
  const any = new RegExp(isMarkdown ? String.raw`[{:/!?=[\]|%*~<$+'^]|^import|--` : "\\{", "m");
  let line = 1;
  let warned = 0;
  const visit = (node: Node): void => {
    if (isElement(node)) {
      line = node.line ?? line;
      const diagram = DIAGRAM.exec(node.attributes.class ?? "")?.[1];
      if (diagram)
        warn(line, `This ${diagram} block is shown as its source. Use a picture.`, RAW_SYNTAX);
      const isVerbatim = ["code", "kbd", "tt"].includes(node.tag) || DROPPED.has(node.tag);
      if (node.tag === "pre")
        visit({
          ...node,
          tag: "div",
          children: node.children.filter((child) => isElement(child, "code")),
        });
      else if (!isVerbatim) node.children.forEach(visit);
      return;
    }
    const found = any.test(node)
      ? signs.flatMap(([what, pattern]) =>
          [...node.matchAll(pattern)].map(({ index }) => ({ what, index })),
        )
      : [];
    let counted = 0;
    for (const { what, index } of found.sort((a, b) => a.index - b.index)) {
      line += lineBreaksIn(node, counted, index);
      counted = index;
      if (line === warned) continue;
      warned = line;
      const [excerpt = ""] = node.slice(index, index + 40).split("\n");
      warn(
        line,
        `${quote(excerpt)} looks like ${what}, and is shown as typed. If that is meant, mark it as code.`,
        RAW_SYNTAX,
      );
    }
    line += lineBreaksIn(node, counted, node.length);
  };
  visit(root);
}
