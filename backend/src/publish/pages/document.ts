import GithubSlugger from "github-slugger";
import { isHtml } from "../folder/text";
import { oneLine } from "../names";
import { lineAt, type Place } from "../problems";
import { parseMarkdown } from "./markdown";
import { tidy } from "./tidy";
import { type Element, elementsIn, headingLevel, parseHtml, textIn } from "./tree";

/** One Markdown or HTML file, parsed and tidied. */
export interface Document {
  file: string;
  blocks: Element[];
  /** From an HTML page's `<title>`. */
  headTitle: string;
  /** Where the file next mentions an address. */
  locate(address: string): Place;
}

/** `body` is `source` without its front matter. Every heading gets an id. */
export function parseDocument(
  file: string,
  source: string,
  body: string,
  language: { lang?: string; dir?: string } = {},
): Document {
  const root = isHtml(file) ? parseHtml(body, file) : parseMarkdown(body, file);
  root.attributes = { lang: language.lang ?? "", dir: language.dir ?? "" };
  const title = isHtml(file) && elementsIn([root]).find(({ tag }) => tag === "title");
  const headTitle = title ? oneLine(textIn([title])) : "";
  const blocks = tidy(root);
  nameHeadings(blocks);
  return { file, blocks, headTitle, locate: locator(file, source) };
}

/** A heading answers to its own anchors, to those inside it, and to its slug as on GitHub. */
function nameHeadings(blocks: Element[]): void {
  const elements = elementsIn(blocks);
  const slugger = new GithubSlugger();
  const written = new Set(elements.flatMap(({ anchors }) => anchors));
  for (const heading of elements.filter(headingLevel)) {
    const inner = elementsIn(heading.children).flatMap(({ anchors }) => anchors.splice(0));
    heading.anchors = heading.anchors.concat(inner);
    const id = slugger.slug(oneLine(textIn(heading.children))) || slugger.slug("section");
    if (!written.has(id)) heading.anchors.push(id);
    heading.attributes.id = heading.anchors.includes(id) ? id : (heading.anchors[0] ?? `${id}-0`);
  }
}

function locator(file: string, source: string): Document["locate"] {
  const lastSeen = new Map<string, number>();
  return (address) => {
    for (const from of [(lastSeen.get(address) ?? -1) + 1, 0]) {
      const offsets = ["(", '"', "'", "<", "=", ": "]
        .map((opener) => source.indexOf(opener + address, from))
        .filter((offset) => offset >= 0);
      if (offsets.length === 0) continue;
      lastSeen.set(address, Math.min(...offsets));
      return { file, line: lineAt(source, Math.min(...offsets)) };
    }
    return { file };
  };
}
