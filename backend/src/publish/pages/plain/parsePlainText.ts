import { type Element, element, isElement, type Node } from "../tree";
import { findContents } from "./contents";
import { findHeadings } from "./headings";
import { labelsOf } from "./labels";
import { indentOf, isRule, linesOf, wrapWidth } from "./lines";
import { outlineOf, type Section } from "./outline";
import { type Passage, passagesIn } from "./passages";
import { raw, Typesetter } from "./typesetter";

const DEEPEST_LIST = 3;

/**
 * A text file as `typed` blocks, which `Page.html` describes. `banner` is the title in a box at
 * its top.
 */
export function parsePlainText(source: string): { blocks: Element[]; banner: string } {
  const lines = linesOf(source);
  const labels = labelsOf(lines);
  const candidates = findHeadings(lines, labels);
  const tables = findContents(lines, labels, candidates);
  const [first, second] = candidates.filter(({ evidence }) => evidence === "sure");
  const isBanner =
    first?.look.startsWith("box") &&
    first.look !== second?.look &&
    first.from === lines.findIndex(Boolean);
  const sections = outlineOf(
    lines,
    candidates.filter((each) => !isBanner || each !== first),
    tables,
  );

  const anchorAt = new Map(sections.map(({ line }) => [line, `line-${line + 1}`]));
  const coded = sections.filter(({ code }) => code);
  const type = new Typesetter(
    source,
    new Map(coded.map(({ code, line }) => [code, anchorAt.get(line) ?? ""])),
  );
  const entries = new Map<number, Node[]>();
  for (const { first, last, targets } of tables) {
    for (let at = first; at <= last; at++) {
      const [label, target] = [labels[at], targets.get(at)];
      if (label && target)
        entries.set(at, type.entry(lines[at] ?? "", label, anchorAt.get(target.line)));
    }
  }

  const page = new Blocks(lines, type);
  const width = wrapWidth(lines);
  const sectionFrom = new Map(sections.map((section) => [section.from, section]));
  for (let at = Math.max(0, lines.findIndex(Boolean)); at < lines.length;) {
    const section = sectionFrom.get(at);
    const entry = entries.get(at);
    let to = section?.to ?? at + 1;
    if (section) page.addHeading(section, anchorAt.get(section.line) ?? "");
    else if (entry) page.addItem(at, entry);
    else if (!lines[at]) page.addBlankLine();
    else {
      while (lines[to] && !sectionFrom.has(to) && !entries.has(to)) to++;
      const isInContents = entries.has(at - 1) || entries.has(to);
      for (const passage of passagesIn(lines, at, to, width)) page.add(passage, isInContents);
    }
    at = to;
  }
  return { blocks: page.finish(), banner: isBanner ? (first?.title ?? "") : "" };
}

/** Collects blocks in the file's order. */
class Blocks {
  private readonly blocks: Element[] = [];
  private readonly drawings = new Map<Element, string>();
  /** The lists that are open, from the outermost. */
  private lists: { indent: number; list: Element }[] = [];
  /** The block or item that was added to last. */
  private last: Element | undefined;
  private blankLines = 0;

  constructor(
    private readonly lines: string[],
    private readonly type: Typesetter,
  ) {}

  finish(): Element[] {
    for (const [pre, text] of this.drawings)
      pre.children = [...this.type.drawing(text), ...pre.children];
    return this.blocks;
  }

  addBlankLine(): void {
    this.blankLines++;
  }

  addHeading(section: Section, anchor: string): void {
    const { from, to, line, start, end, columnsEnd, level } = section;
    const own = this.lines[line] ?? "";
    const heading = this.open(`h${level}`, line, [
      raw(this.text(from, line) + own.slice(0, start)),
      ...this.type.title(own, section),
      ...(columnsEnd > end ? [element("small", [own.slice(end, columnsEnd)])] : []),
      raw(`${own.slice(columnsEnd)}\n${this.text(line + 1, to)}`),
    ]);
    heading.anchors.push(anchor);
  }

  add({ kind, from, to }: Passage, isInList: boolean): void {
    const text = this.text(from, to);
    if (kind === "rule") this.open("p", from, [raw(text)]);
    else if (kind === "drawing") this.addDrawing(from, text);
    else if (kind === "item" || isInList) this.addItem(from, this.type.prose(text));
    else this.open("p", from, this.type.prose(text));
  }

  addItem(line: number, content: Node[]): void {
    const indent = indentOf(this.lines[line] ?? "");
    if (this.blankLines > 0 || this.lists.length === 0) {
      const list = this.open("ul", line, []);
      this.lists = [{ indent, list }];
    }
    // One column of difference only lines up 9 with 10.
    while (this.lists.length > 1 && indent < (this.lists.at(-1)?.indent ?? 0) - 1) this.lists.pop();
    const deeper = indent > (this.lists.at(-1)?.indent ?? 0) + 1;
    if (deeper && this.lists.length < DEEPEST_LIST) {
      const list = element("ul");
      this.last?.children.push(list);
      this.lists.push({ indent, list });
    }
    this.last = element("li", content.filter(isShown));
    this.lists.at(-1)?.list.children.push(this.last);
  }

  /** The parts of a drawing must shrink together, so a blank line does not divide it. */
  private addDrawing(line: number, text: string): void {
    const { last, blankLines } = this;
    if (last?.tag !== "pre" || blankLines > 1 || isRule(this.lines[line])) {
      return void this.drawings.set(this.open("pre", line, []), text);
    }
    this.drawings.set(last, this.drawings.get(last) + "\n".repeat(blankLines) + text);
    this.blankLines = 0;
  }

  private open(tag: string, line: number, content: Node[]): Element {
    if (this.blankLines > 0) this.last?.children.push(raw("\n".repeat(this.blankLines)));
    this.blankLines = 0;
    this.lists = [];
    this.last = { ...element(tag, content.filter(isShown), { class: "typed" }), line: line + 1 };
    this.blocks.push(this.last);
    return this.last;
  }

  private text(from: number, to: number): string {
    return this.lines
      .slice(from, to)
      .map((line) => `${line}\n`)
      .join("");
  }
}

function isShown(node: Node): boolean {
  return !isElement(node) || node.attributes["data-raw"] !== "";
}
