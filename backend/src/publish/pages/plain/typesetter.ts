import MarkdownIt from "markdown-it";
import { addNode, type Element, element, type Node } from "../tree";
import { UNSPACED } from "../vocabulary";
import { ANY_CODE, type Label, SPACED_OUT } from "./labels";
import { indentOf } from "./lines";

/** Line ends that are no gap between words: in a split word, and in scripts without spaces. */
const TIGHT_BREAK = new RegExp(
  String.raw`(?=-\n)(?<=(\p{L}{1,30}))-\n *(?=(\p{L}{1,30}))|(?<=${UNSPACED})\n *(?=${UNSPACED})`,
  "gu",
);

const ADDRESSES = new MarkdownIt().linkify.set({ fuzzyLink: false });

/** What only the original layout shows. */
export function raw(text: string): Element {
  return element("span", [], { "data-raw": text });
}

/** Turns source text into inline nodes that read well reflowed, and still spell the source. */
export class Typesetter {
  private vocabulary: Set<string> | undefined;
  /** True for a file that a program has set, splitting words to fill its lines. */
  private isHyphenated: boolean | undefined;

  constructor(
    private readonly source: string,
    /** The anchor of the heading that has each code. */
    private readonly anchors: Map<string, string>,
  ) {}

  prose(text: string): Node[] {
    return replaced(
      text,
      TIGHT_BREAK,
      (part) => this.linked(part),
      ([gap, before, after]) =>
        before && !this.splitsWord(before, after) ? ["-", raw(gap.slice(1))] : [raw(gap)],
    );
  }

  /** Web addresses, and mentions of a heading's code, become links. */
  linked(text: string): Node[] {
    const withCodes = (part: string): Node[] =>
      replaced(
        part,
        ANY_CODE,
        (rest) => [rest],
        ([code]) => {
          const anchor = this.anchors.get(code);
          return [anchor ? element("a", [code], { href: `#${anchor}` }) : code];
        },
      );
    const nodes: Node[][] = [];
    let done = 0;
    for (const { index, lastIndex, url } of ADDRESSES.match(text) ?? []) {
      const link = element("a", [text.slice(index, lastIndex)], { href: url });
      nodes.push(withCodes(text.slice(done, index)), [link]);
      done = lastIndex;
    }
    return [...nodes.flat(), ...withCodes(text.slice(done))];
  }

  title(line: string, { start, end }: Label): Node[] {
    const written = line.slice(start, end);
    if (!SPACED_OUT.test(written)) return [written];
    return replaced(
      written,
      /(?<=\b\w) (?=\w\b)/g,
      (part) => [part],
      () => [raw(" ")],
    );
  }

  /** A line of the contents. Its dots and its code give way to a link. */
  entry(line: string, label: Label, anchor: string | undefined): Node[] {
    const title = this.title(line, label);
    const [, after = "", pageNumber = ""] =
      /^(.*?)((?<![\d#\w])\d+)?$/.exec(line.slice(label.end)) ?? [];
    return [
      raw(line.slice(0, label.start)),
      ...(anchor ? [element("a", title, { href: `#${anchor}` })] : title),
      ...(pageNumber && after.endsWith(" ")
        ? [raw(after.slice(0, -1)), " "]
        : pageNumber
          ? [after]
          : [raw(after)]),
      `${pageNumber}\n`,
    ];
  }

  /** A drawing without its indent, so that it needs less shrinking to fit. */
  drawing(text: string): Node[] {
    const indent = text
      .split("\n")
      .reduce((least, line) => (line ? Math.min(least, indentOf(line)) : least), Infinity);
    if (indent === 0) return this.linked(text);
    return replaced(
      text,
      new RegExp(`^ {${indent}}`, "gm"),
      (part) => this.linked(part),
      ([spaces]) => [raw(spaces)],
    );
  }

  /** Whether a hyphen at a line's end is only there to split a word. */
  private splitsWord(before: string, after = ""): boolean {
    const words = (this.vocabulary ??= new Set(
      this.source.toLowerCase().match(/\p{L}+(?:-\p{L}+)?/gu),
    ));
    const has = (...parts: string[]): boolean => words.has(parts.join("").toLowerCase());
    if (this.isHyphenated === undefined) {
      const splits = [...this.source.matchAll(TIGHT_BREAK)].filter((match) => match[1]);
      const known = splits.filter(([, start = "", end = ""]) => has(start, end));
      this.isHyphenated = known.length >= 5 && known.length > splits.length / 2;
    }
    return has(before, after) || (this.isHyphenated && !has(before, "-", after));
  }
}

function replaced(
  text: string,
  pattern: RegExp,
  between: (text: string) => Node[],
  matched: (match: RegExpExecArray) => Node[],
): Node[] {
  const nodes: Node[] = [];
  let done = 0;
  for (const match of text.matchAll(pattern)) {
    for (const node of [...between(text.slice(done, match.index)), ...matched(match)])
      addNode(nodes, node);
    done = match.index + match[0].length;
  }
  for (const node of between(text.slice(done))) addNode(nodes, node);
  return nodes;
}
